import type {
  Availability,
  CatalogTitle,
  Copy,
  Fee,
  Loan,
  PastLoan,
  Reservation,
  TitleWithCopies,
} from '../../src/core/api/generated/types.gen';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Adds `dayCount` to a `YYYY-MM-DD` date. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function buildCopy(fields: Partial<Copy> = {}): Copy {
  return {
    titleId: '1',
    copyId: 'copy-1',
    branch: 'ZB',
    branchName: 'Zentralbibliothek',
    shelfMark: 'SL Ber',
    volume: null,
    status: 'available',
    dueDate: null,
    reservable: true,
    ...fields,
  };
}

export function summarizeCopies(copies: Copy[], isDigital: boolean): Availability {
  const availableCount = copies.filter(({ status }) => status === 'available').length;
  const physicalStatus = availableCount > 0 ? 'available' : (copies[0]?.status ?? 'no_copies');
  return {
    status: isDigital ? 'online' : physicalStatus,
    availableCount,
    copyCount: copies.length,
    nextDueDate: copies.flatMap(({ dueDate }) => dueDate ?? []).sort()[0] ?? null,
  };
}

/** An e-book is digital and has no copies. Any other title has one available copy by default. */
export function buildTitle(
  fields: Partial<CatalogTitle> & Pick<CatalogTitle, 'id' | 'title'>,
  copyFields?: Partial<Copy>[],
): TitleWithCopies {
  const isDigital = fields.isDigital ?? fields.format === 'ebook';
  const authors = fields.authors ?? ['Katrin Berger'];
  const copies = (copyFields ?? (isDigital ? [] : [{}])).map((copy, index) =>
    buildCopy({ titleId: fields.id, copyId: `${fields.id}-${index + 1}`, ...copy }),
  );
  return {
    title: {
      subtitle: null,
      authors,
      format: 'book',
      year: 2025,
      isbn: null,
      coverUrl: null,
      isDigital,
      portalUrl: isDigital ? `https://emedien.lindenau.example/titel/${fields.id}` : null,
      reservable: false,
      reservationFee: null,
      availability: summarizeCopies(copies, isDigital),
      details: buildDetails({ people: authors.map((name) => ({ name, role: null })) }),
      ...fields,
    },
    copies,
    copiesLive: true,
    copiesUpdatedAt: '2027-03-01T08:00:00Z',
    requiresCopyId: copies.some(({ volume }) => volume !== null),
  };
}

type TitleDetails = NonNullable<CatalogTitle['details']>;

export function buildDetails(fields: Partial<TitleDetails> = {}): TitleDetails {
  return {
    people: [],
    isbns: [],
    publisher: 'Lindenauer Verlag',
    edition: null,
    extent: null,
    language: 'Deutsch',
    series: [],
    subjects: [],
    summary: null,
    audience: null,
    ...fields,
  };
}

export function buildLoan(fields: Partial<Loan> & Pick<Loan, 'id' | 'dueDate'>): Loan {
  return {
    titleId: `title-of-${fields.id}`,
    title: `Titel ${fields.id}`,
    authors: [],
    coverUrl: null,
    format: 'book',
    loanDate: addDays(fields.dueDate, -28),
    renewalsUsed: 0,
    renewalsMax: 2,
    renewable: true,
    notRenewableReason: null,
    reservedByOthers: false,
    renewalFee: '0.00',
    ...fields,
  };
}

export const RESERVED_BY_OTHERS = {
  renewable: false,
  reservedByOthers: true,
  notRenewableReason: 'Von anderen vorbestellt',
} satisfies Partial<Loan>;

export function buildPastLoan(
  fields: Partial<PastLoan> & Pick<PastLoan, 'id' | 'returnDate'>,
): PastLoan {
  return {
    titleId: null,
    title: `Titel ${fields.id}`,
    authors: [],
    coverUrl: null,
    format: 'book',
    loanDate: addDays(fields.returnDate, -21),
    ...fields,
  };
}

export function buildReservation(
  fields: Partial<Reservation> & Pick<Reservation, 'id'>,
): Reservation {
  const isWaiting = (fields.status ?? 'waiting') === 'waiting';
  return {
    titleId: `title-of-${fields.id}`,
    title: `Titel ${fields.id}`,
    authors: [],
    coverUrl: null,
    format: 'book',
    pickupBranch: 'ZB',
    pickupBranchName: 'Zentralbibliothek',
    createdAt: '2027-02-20T10:00:00Z',
    queuePosition: isWaiting ? 1 : null,
    status: 'waiting',
    inTransit: false,
    pickupDeadline: null,
    fee: '1.00',
    feeCharged: true,
    cancellable: isWaiting,
    pausable: isWaiting,
    paused: false,
    pausedUntil: null,
    ...fields,
  };
}

export function buildFee(fields: Partial<Fee> & Pick<Fee, 'id' | 'amount'>): Fee {
  return { reason: 'Säumnisgebühr', description: null, date: '2027-02-15', ...fields };
}
