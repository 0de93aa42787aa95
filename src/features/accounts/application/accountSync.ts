import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../../../core/api/apiClient';
import type { Loan, Reservation } from '../../../core/api/generated/types.gen';
import type { DeviceServices, Unsubscribe } from '../../../core/device/deviceServices';
import { getUserMessage } from '../../../core/userError';
import { mergeLoanList } from '../../loans/domain/loanListMerge';
import type { AccountData, SectionName, SyncFailure, SyncStatus } from '../domain/accountData';
import type { AccountCache } from '../infrastructure/accountCache';
import type { AccountStore } from '../infrastructure/accountStore';
import type { SessionManager } from './sessionManager';

const SECTION_NAMES: readonly SectionName[] = ['loans', 'reservations', 'fees', 'profile'];
const MAX_KNOWN_LOAN_COUNT = 500;

interface SyncDependencies {
  api: ApiClient;
  device: Pick<DeviceServices, 'appState' | 'clock' | 'network'>;
  store: AccountStore;
  cache: AccountCache;
  sessions: SessionManager;
}

interface SectionResult {
  changes: Partial<AccountData>;
  failure?: SyncFailure;
}

type WritableLists = { loans: Loan[]; reservations: Reservation[] };
type WritableSections = { [Name in keyof WritableLists]: { value: WritableLists[Name] } | null };

/** By account id. An entry is absent until the account's first sync starts. */
export type SyncState = Partial<Record<string, SyncStatus>>;
export type AccountSync = ReturnType<typeof createAccountSync>;

/** Refreshes the cache. No method rejects: a failure becomes part of the `status` store. */
export function createAccountSync({ api, device, store, cache, sessions }: SyncDependencies) {
  const { setState, ...status } = createStore<SyncState>(() => ({}));
  const activeRuns = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  const createSection = <Value>(value: Value) => ({
    value,
    lastSyncAt: device.clock.now().toISOString(),
  });

  async function fetchLoans(token: string, accountId: string): Promise<SectionResult> {
    const cachedSection = cache.getState()[accountId]?.loans;
    const cachedLoans = cachedSection?.value ?? [];
    const knownLoanIds = cachedLoans.slice(0, MAX_KNOWN_LOAN_COUNT).map((loan) => loan.id);
    const { loans, isComplete } = mergeLoanList(
      cachedLoans,
      await api.listLoans(token, knownLoanIds),
    );
    if (isComplete) {
      return { changes: { loans: createSection(loans) } };
    }
    // An incomplete reply keeps the earlier sync time, and is never cached as an empty account.
    const section = { ...(cachedSection ?? createSection(loans)), value: loans };
    return {
      changes: { loans: loans.length > 0 ? section : null },
      failure: { kind: 'incomplete' },
    };
  }

  async function fetchSection(
    token: string,
    accountId: string,
    name: SectionName,
  ): Promise<SectionResult> {
    switch (name) {
      case 'loans':
        return fetchLoans(token, accountId);
      case 'reservations': {
        const { reservations } = await api.listReservations(token);
        return { changes: { reservations: createSection(reservations) } };
      }
      case 'fees':
        return { changes: { fees: createSection(await api.listFees(token)) } };
      case 'profile':
        return { changes: { profile: createSection(await api.getProfile(token)) } };
    }
  }

  async function requestSection(accountId: string, name: SectionName): Promise<SectionResult> {
    try {
      await cache.loadData(accountId);
      return await sessions.runWithSession(accountId, (token) =>
        fetchSection(token, accountId, name),
      );
    } catch (error) {
      return { changes: {}, failure: { kind: 'request', message: getUserMessage(error) } };
    }
  }

  function setStatus(accountId: string, isSyncing: boolean, failures: SyncStatus['failures'] = {}) {
    setState((state) => ({
      [accountId]: { isSyncing, failures: { ...state[accountId]?.failures, ...failures } },
    }));
  }

  async function runSync(accountId: string, signal: AbortSignal): Promise<void> {
    setStatus(accountId, true);
    await Promise.all(
      SECTION_NAMES.map(async (name) => {
        const { changes, failure } = await requestSection(accountId, name);
        if (!signal.aborted) {
          cache.updateData(accountId, (data) => ({ ...data, ...changes }));
          setStatus(accountId, true, { [name]: failure });
        }
      }),
    );
    if (!signal.aborted) {
      activeRuns.delete(accountId);
      setStatus(accountId, false);
    }
    await cache.waitForWrites();
  }

  /** Discards the replies of the account's running sync. */
  function cancelSync(accountId: string): void {
    activeRuns.get(accountId)?.controller.abort();
    if (activeRuns.delete(accountId)) {
      setStatus(accountId, false);
    }
  }

  /** Joins the running sync if there is one. Does nothing while offline. */
  async function syncAccount(accountId: string): Promise<void> {
    if (!activeRuns.has(accountId) && device.network.isOnline() && store.findAccount(accountId)) {
      const controller = new AbortController();
      activeRuns.set(accountId, { controller, completion: runSync(accountId, controller.signal) });
    }
    await activeRuns.get(accountId)?.completion;
  }

  /** Call it after a write: a sync that began earlier would restore the state before the write. */
  function restartSync(accountId: string): Promise<void> {
    cancelSync(accountId);
    return syncAccount(accountId);
  }

  /** Shows the result of a write at once, and then syncs what else the write has changed. */
  function applyWrite<Name extends keyof WritableLists>(
    accountId: string,
    name: Name,
    transform: (items: WritableLists[Name]) => WritableLists[Name],
  ): void {
    cache.updateData(accountId, (data) => {
      const sections: WritableSections = data;
      const section = sections[name];
      return { ...data, [name]: section && { ...section, value: transform(section.value) } };
    });
    void restartSync(accountId);
  }

  async function syncAll(): Promise<void> {
    await store.load();
    await Promise.all(store.getState().value.map((account) => syncAccount(account.id)));
  }

  function cancelAll(): void {
    [...activeRuns.keys()].forEach(cancelSync);
  }

  /** A sync that began before a suspension or on a lost connection would end in a timeout. */
  function restartAll(): void {
    cancelAll();
    void syncAll();
  }

  /** Syncs now, on each return from the background and on each reconnection. */
  function start(): Unsubscribe {
    let wasInBackground = device.appState.getStatus() === 'background';
    const unsubscribeAppState = device.appState.subscribe((appStatus) => {
      if (appStatus === 'background') {
        wasInBackground = true;
      } else if (appStatus === 'active' && wasInBackground) {
        wasInBackground = false;
        restartAll();
      }
    });
    const unsubscribeNetwork = device.network.subscribe(restartAll);
    void syncAll();
    return () => {
      unsubscribeAppState();
      unsubscribeNetwork();
      cancelAll();
    };
  }

  return { status, syncAccount, restartSync, cancelSync, applyWrite, syncAll, start };
}
