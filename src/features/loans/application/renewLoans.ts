import { isRefusal } from '../../../core/api/apiError';
import type { RenewalResult } from '../../../core/api/generated/types.gen';
import { getUserMessage, UserError } from '../../../core/userError';
import type { AccountServices } from '../../accounts/application/accountServices';
import { getItemKey } from '../../accounts/domain/accountOverview';
import type { OwnedLoan } from '../domain/loanList';
import {
  applyRenewalResult,
  createRenewalRequest,
  toRenewalOutcome,
  type RenewalOutcome,
  type RenewalOutcomes,
} from '../domain/renewal';

/** The ILS renews one loan at a time, so a larger request could exceed the request timeout. */
const RENEWAL_BATCH_SIZE = 10;

async function renewAccountLoans(
  { api, sessions, sync }: AccountServices,
  accountId: string,
  loans: readonly OwnedLoan[],
): Promise<[string, RenewalOutcome][]> {
  const results = new Map<string, RenewalResult>();
  let failureReason = 'Die Bibliothek hat die Verlängerung nicht bestätigt.';
  let isRefused = false;
  try {
    for (let start = 0; start < loans.length; start += RENEWAL_BATCH_SIZE) {
      const batch = loans.slice(start, start + RENEWAL_BATCH_SIZE).map(({ item }) => item);
      const reply = await sessions.runWithSession(accountId, (token) =>
        api.renewLoans(token, createRenewalRequest(batch)),
      );
      reply.results.forEach((result) => results.set(result.id, result));
    }
  } catch (error) {
    failureReason = getUserMessage(error);
    // A `UserError` is a missing sign-in, so the request was not accepted either.
    isRefused = isRefusal(error) || error instanceof UserError;
  }

  sync.applyWrite(accountId, 'loans', (cachedLoans) =>
    cachedLoans.map((loan) => applyRenewalResult(loan, results.get(loan.id))),
  );

  return loans.map((loan) => {
    const result = results.get(loan.item.id);
    const failure: RenewalOutcome = isRefused
      ? { status: 'refused', reason: failureReason }
      : { status: 'unconfirmed', reason: failureReason, renewalsUsed: loan.item.renewalsUsed };
    return [getItemKey(loan), result ? toRenewalOutcome(loan.item, result) : failure];
  });
}

/** Renews `loans` as the member saw them, all cards in parallel. It does not reject. */
export async function renewLoans(
  services: AccountServices,
  loans: readonly OwnedLoan[],
): Promise<RenewalOutcomes> {
  const accountIds = [...new Set(loans.map(({ account }) => account.id))];
  const outcomesByAccount = await Promise.all(
    accountIds.map((accountId) =>
      renewAccountLoans(
        services,
        accountId,
        loans.filter(({ account }) => account.id === accountId),
      ),
    ),
  );
  return Object.fromEntries(outcomesByAccount.flat());
}
