import type { Fee, Loan, PastLoan, Reservation } from '../../src/core/api/generated/types.gen';
import {
  addDays,
  buildFee,
  buildLoan,
  buildPastLoan,
  buildReservation,
  RESERVED_BY_OTHERS,
} from './builders';

export interface Member {
  cardNumber: string;
  password: string;
  displayName: string;
  isBlocked: boolean;
  expiryDate: string | null;
  /** What this member pays for a reservation. Null means the title's standard fee. */
  reservationFee: string | null;
  loans: Loan[];
  /** Maps a loan id to the reason with which its renewal is refused although it is `renewable`. */
  renewalRefusals: Record<string, string>;
  reservations: Reservation[];
  fees: Fee[];
  /** Null means that the member's privacy setting keeps no history. */
  loanHistory: PastLoan[] | null;
}

export type Members = ReturnType<typeof createMembers>;

export function buildMember(
  fields: Partial<Member> & Pick<Member, 'cardNumber' | 'displayName'>,
): Member {
  return {
    password: 'lesen123',
    isBlocked: false,
    expiryDate: null,
    reservationFee: null,
    loans: [],
    renewalRefusals: {},
    reservations: [],
    fees: [],
    loanHistory: [],
    ...fields,
  };
}

export function createMembers(today: string) {
  const inDays = (dayCount: number) => addDays(today, dayCount);
  return {
    anna: buildMember({
      cardNumber: '10000001',
      displayName: 'Anna Weber',
      expiryDate: inDays(200),
      loans: [
        buildLoan({
          id: '101',
          titleId: '5',
          title: 'Der Garten der Stille',
          authors: ['Helene Maurer'],
          dueDate: inDays(3),
        }),
        buildLoan({
          id: '102',
          titleId: '6',
          title: 'Brot backen mit Sauerteig',
          authors: ['Lutz Ahrens'],
          dueDate: inDays(6),
          renewalsUsed: 1,
        }),
        buildLoan({
          id: '103',
          titleId: '7',
          title: 'Sommer am Fluss',
          format: 'dvd',
          dueDate: inDays(20),
          ...RESERVED_BY_OTHERS,
        }),
      ],
      reservations: [
        buildReservation({
          id: '201',
          titleId: '4',
          title: 'Kalte Spuren',
          format: 'audiobook',
          queuePosition: 2,
        }),
      ],
      fees: [
        buildFee({
          id: '301',
          amount: '2.50',
          description: 'Die Stadt aus Glas',
          date: inDays(-14),
        }),
      ],
      loanHistory: [
        buildPastLoan({ id: '91', title: 'Die Stadt aus Glas', returnDate: inDays(-14) }),
      ],
    }),
    jonas: buildMember({
      cardNumber: '10000002',
      displayName: 'Jonas Weber',
      reservationFee: '0.00',
      loans: [
        buildLoan({
          id: '111',
          titleId: '8',
          title: 'Inselbaumeister',
          format: 'game',
          dueDate: inDays(12),
        }),
      ],
      reservations: [
        buildReservation({
          id: '211',
          titleId: '9',
          title: 'Pia und der Drache',
          fee: '0.00',
          feeCharged: false,
        }),
      ],
      fees: [buildFee({ id: '311', reason: 'Ersatzausweis', amount: '3.00', date: inDays(-30) })],
    }),
    mia: buildMember({ cardNumber: '10000003', displayName: 'Mia Weber', reservationFee: '0.00' }),
    blocked: buildMember({ cardNumber: '10000004', displayName: 'Bernd Krause', isBlocked: true }),
    expired: buildMember({
      cardNumber: '10000005',
      displayName: 'Erika Lang',
      expiryDate: inDays(-10),
    }),
  };
}
