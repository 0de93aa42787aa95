import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { getServerProblem } from '../../../core/api/apiError';
import type { Reservation, TitleWithCopies } from '../../../core/api/generated/types.gen';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { useAsyncAction } from '../../../core/useAsyncAction';
import { useAccountServices } from '../../accounts/application/AccountsContext';
import type { Account } from '../../accounts/domain/account';
import { selectCopy, selectPickupBranch } from '../domain/reservationOptions';
import { placeReservation } from './reservationActions';

interface ReservationFormOptions {
  detail: TitleWithCopies;
  account: Account;
  /** While false, the form sends no request. */
  isActive: boolean;
  onPlaced: (reservation: Reservation) => void;
}

export type ReservationForm = ReturnType<typeof useReservationForm>;

/** Loads the fee and the pickup branches for one card, and places the reservation. */
export function useReservationForm({
  detail,
  account,
  isActive,
  onPlaced,
}: ReservationFormOptions) {
  const services = useAccountServices();
  const { api, sessions } = services;
  const isOnline = useIsOnline();
  const homeBranch = useStore(
    services.cache,
    (state) => state[account.id]?.profile?.value.homeBranch,
  );
  const [chosenCopyId, setChosenCopyId] = useState<string | null>(null);
  const [chosenBranchId, setChosenBranchId] = useState<string | null>(null);

  const copies = detail.requiresCopyId ? detail.copies.filter((copy) => copy.reservable) : [];
  const copy = selectCopy(copies, chosenCopyId);
  const isCopyMissing = detail.requiresCopyId && copy === null;
  const target = { titleId: detail.title.id, copyId: copy?.copyId };
  const queryOptions = { enabled: isActive && !isCopyMissing, gcTime: 0, staleTime: 0 };

  const quoteQuery = useQuery({
    ...queryOptions,
    queryKey: ['account', account.id, 'reservation-fee', target],
    queryFn: ({ signal }) =>
      sessions.runWithSession(account.id, (token) => api.getReservationFee(token, target, signal)),
  });
  const branchQuery = useQuery({
    ...queryOptions,
    queryKey: ['account', account.id, 'pickup-branches', target],
    queryFn: ({ signal }) =>
      sessions.runWithSession(account.id, (token) => api.listPickupBranches(token, target, signal)),
  });

  // A fee that is being loaded again is not shown, and so cannot be confirmed.
  const quote = quoteQuery.isSuccess && quoteQuery.fetchStatus === 'idle' ? quoteQuery.data : null;
  const branch = selectPickupBranch(branchQuery.data?.branches ?? [], [
    chosenBranchId,
    account.lastPickupBranch,
    homeBranch,
  ]);
  const request =
    isActive && isOnline && quote && branch
      ? { ...target, branch: branch.id, expectedFee: quote.fee }
      : null;

  const submission = useAsyncAction(async () => {
    if (request === null) {
      return;
    }
    try {
      onPlaced(await placeReservation(services, account.id, request));
    } catch (error) {
      if (isFeeChangedError(error)) {
        await quoteQuery.refetch();
      }
      throw error;
    }
  });

  return {
    copies,
    copy,
    isCopyMissing,
    chooseCopy: setChosenCopyId,
    branchQuery,
    branch,
    chooseBranch: setChosenBranchId,
    quoteQuery,
    quote,
    canSubmit: request !== null,
    submission,
  };
}

export function isFeeChangedError(error: unknown): boolean {
  return getServerProblem(error)?.code === 'fee_changed';
}
