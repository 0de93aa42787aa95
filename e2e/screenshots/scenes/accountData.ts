import type { Page } from 'playwright-core';

import {
  addDays,
  buildFee,
  buildLoan,
  buildPastLoan,
  buildReservation,
} from '../../../dev/fake-api/builders';
import { buildMember } from '../../../dev/fake-api/memberData';
import type { FakeApi } from '../../../dev/fake-api/startFakeApi';
import { addCards } from '../../harness/accountActions';
import { getByName, waitForText } from '../../harness/actions';
import { LONG_TITLE } from './catalogData';

const inDays = (dayCount: number) => addDays('2027-03-01', dayCount);

const LONG_NAMES = [
  'Annemarie-Charlotte von Hohenlohe-Schillingsfürst',
  'Konstantinos Papadimitriou-Schneider',
  'Maximiliane Müller-Lüdenscheidt',
  'Friedrich-Wilhelm Oberwiesenthaler',
  'Nguyễn Thị Phương Thảo',
  'Li Na',
];

/** Gives Anna loans, reservations and fees in every state, and a history. */
export function addAccountDetails({ state: { members } }: FakeApi): void {
  const { anna } = members;
  anna.loans.unshift(
    buildLoan({
      id: '100',
      title: 'Die stille Zeugin',
      authors: ['Paul Lindqvist'],
      dueDate: inDays(-2),
      renewalsUsed: 1,
    }),
  );
  anna.renewalRefusals['100'] = 'Von jemand anderem vorbestellt';
  anna.reservations.push(
    buildReservation({
      id: '202',
      title: 'Sterne für Anfänger',
      status: 'ready_for_pickup',
      pickupDeadline: inDays(7),
    }),
    buildReservation({
      id: '203',
      title: 'Eisvogel',
      inTransit: true,
      cancellable: false,
      pausable: false,
      fee: null,
    }),
    buildReservation({
      id: '204',
      title: 'Das letzte Gleis',
      paused: true,
      pausedUntil: inDays(14),
    }),
  );
  anna.fees.push(
    buildFee({
      id: '302',
      reason: 'Vorbestellung',
      description: 'Sterne für Anfänger',
      amount: '1.00',
    }),
  );
  anna.loanHistory = ['Die Stadt aus Glas', 'Brot und Salz', 'Vulkane', 'Die letzte Fähre'].map(
    (title, index) =>
      buildPastLoan({ id: `9${index}`, title, returnDate: inDays(-14 * (index + 1)) }),
  );
}

function buildLongMember(displayName: string, memberIndex: number) {
  const id = `long-${memberIndex}`;
  return buildMember({
    cardNumber: `LINDENAU00000000000${memberIndex}`,
    displayName,
    loans: Array.from({ length: 100 }, (_, index) =>
      buildLoan({
        id: `${id}-${index}`,
        title: (index + memberIndex) % 2 === 0 ? LONG_TITLE : 'Es',
        format: index % 3 === 0 ? 'magazine' : 'music_cd',
        dueDate: inDays(index - 120 + memberIndex),
        renewalsUsed: 10,
        renewalsMax: index % 2 === 0 ? 12 : null,
        renewable: index % 2 === 0,
        notRenewableReason:
          index % 2 === 0 ? null : 'Bitte begleichen Sie zuerst Ihre offenen Gebühren.',
        renewalFee: '12.50',
      }),
    ),
    reservations: [
      buildReservation({
        id,
        title: LONG_TITLE,
        queuePosition: 128,
        pickupBranchName: 'Stadtteil- und Schulbibliothek Lindenau-Oberwiesenthal',
      }),
    ],
    fees: [
      buildFee({
        id,
        reason: 'Wiederbeschaffungskosten',
        description: LONG_TITLE,
        amount: '1234.50',
      }),
    ],
  });
}

/** Signs in six cards with long names and 100 loans each. */
export async function showLongAccounts(page: Page, api: FakeApi): Promise<void> {
  const members = LONG_NAMES.map(buildLongMember).reverse();
  members.forEach((member) => (api.state.members[member.cardNumber] = member));
  await addCards(page, ...members);
  await waitForText(page, 'Ausleihen 100');
}

export async function showAnna(page: Page, api: FakeApi): Promise<void> {
  await addCards(page, { ...api.state.members.anna, nickname: 'Anna' });
  await waitForText(page, /€ offen/);
}

/** Signs in three cards and shows the first. */
export async function showFamily(page: Page, api: FakeApi): Promise<void> {
  const { jonas, mia } = api.state.members;
  await showAnna(page, api);
  await addCards(page, { ...jonas, nickname: 'Jonas' }, { ...mia, nickname: 'Mia' });
  await waitForText(page, 'Keine Ausleihen');
  // A click can be lost while the chip row scrolls to the new card.
  await getByName(page, 'button', /^Anna/).press('Enter');
  await getByName(page, 'button', /^Anna/).blur();
  await waitForText(page, 'Anna Weber');
}
