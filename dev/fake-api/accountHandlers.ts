import { randomUUID } from 'node:crypto';

import type {
  FeeList,
  LoanHistoryPage,
  LoanList,
  Profile,
  RenewalRequest,
  RenewalResult,
  RenewalResultList,
  Session,
} from '../../src/core/api/generated/types.gen';
import { zCredentials, zRenewalRequest } from '../../src/core/api/generated/zod.gen';
import { addDays } from './builders';
import type { Member } from './memberData';
import {
  ErrorReply,
  findMember,
  getPage,
  requireMember,
  splitIds,
  type RequestContext,
} from './requestContext';
import { toLibraryDate } from './state';

const SESSION_DURATION_MS = 12 * 60 * 60 * 1000;
const RENEWAL_DAY_COUNT = 28;

export function createSession({ state, body, now }: RequestContext): Session {
  const { cardNumber, password } = zCredentials.parse(body);
  const member = findMember(state, cardNumber);
  if (member?.password !== password) {
    throw new ErrorReply(401, 'invalid_credentials', 'Ausweisnummer oder Passwort ist falsch.');
  }
  if (member.isBlocked) {
    throw new ErrorReply(403, 'card_blocked', 'Ihr Ausweis ist gesperrt.');
  }
  const sessionToken = randomUUID();
  const expiresAt = new Date(now.getTime() + SESSION_DURATION_MS);
  state.sessions.set(sessionToken, { cardNumber: member.cardNumber, expiresAt });
  return { sessionToken, expiresAt: expiresAt.toISOString(), displayName: member.displayName };
}

export function deleteSession(context: RequestContext): void {
  requireMember(context);
  context.state.sessions.delete(context.token ?? '');
}

export function getProfile(context: RequestContext): Profile {
  const { displayName, cardNumber, expiryDate } = requireMember(context);
  const expired = expiryDate !== null && expiryDate < toLibraryDate(context.now);
  return { displayName, cardNumber, expiryDate, expired, homeBranch: 'ZB' };
}

/** A known loan that the member no longer has counts as returned. */
export function listLoans(context: RequestContext): LoanList {
  const { loans } = requireMember(context);
  if (context.state.switches.emptyWithError) {
    return { loans: [], error: true, returnedLoanIds: [] };
  }
  return {
    loans: loans.toSorted((a, b) => a.dueDate.localeCompare(b.dueDate)),
    error: false,
    returnedLoanIds: splitIds(context.query.knownLoanIds).filter(
      (knownId) => !loans.some(({ id }) => id === knownId),
    ),
  };
}

export function listLoanHistory(context: RequestContext): LoanHistoryPage {
  const { loanHistory } = requireMember(context);
  const { items, hasMore } = getPage(loanHistory ?? [], context);
  return { loans: items, hasMore, historyKept: loanHistory !== null };
}

function renewLoan(member: Member, id: string, request: RenewalRequest): RenewalResult {
  const loan = member.loans.find((candidate) => candidate.id === id);
  if (!loan) {
    return { id, ok: false, reason: 'Diese Ausleihe gibt es nicht mehr.' };
  }
  const expectedLoan = request.expectedLoans?.find((candidate) => candidate.id === id) ?? loan;
  if (loan.renewalsUsed > expectedLoan.renewalsUsed) {
    return { id, ok: true, dueDate: loan.dueDate, renewalsUsed: loan.renewalsUsed };
  }
  if (loan.renewalFee !== expectedLoan.renewalFee) {
    return { id, ok: false, reason: 'Die Gebühr für die Verlängerung hat sich geändert.' };
  }
  const reason = loan.notRenewableReason ?? member.renewalRefusals[id];
  if (reason !== undefined) {
    return { id, ok: false, reason };
  }
  loan.dueDate = addDays(loan.dueDate, RENEWAL_DAY_COUNT);
  loan.renewalsUsed += 1;
  if (loan.renewalsUsed === loan.renewalsMax) {
    loan.renewable = false;
    loan.notRenewableReason = 'Höchstzahl der Verlängerungen erreicht';
  }
  return { id, ok: true, dueDate: loan.dueDate, renewalsUsed: loan.renewalsUsed };
}

export function renewLoans(context: RequestContext): RenewalResultList {
  const member = requireMember(context);
  const request = zRenewalRequest.parse(context.body);
  return { results: request.loanIds.map((id) => renewLoan(member, id, request)) };
}

export function listFees(context: RequestContext): FeeList {
  const { fees } = requireMember(context);
  const totalCents = fees.reduce((sum, { amount }) => sum + Number(amount.replace('.', '')), 0);
  return { fees, totalAmount: (totalCents / 100).toFixed(2) };
}
