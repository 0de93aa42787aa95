import { createStore } from 'zustand/vanilla';

import type { OwnedLoan } from '../domain/loanList';
import { getSelectionKey, type RenewalOutcomes } from '../domain/renewal';

export interface RenewalState {
  selectedKeys: ReadonlySet<string>;
  outcomes: RenewalOutcomes;
}

export type RenewalStore = ReturnType<typeof createRenewalStore>;

export function isLoanSelected(state: RenewalState, loan: OwnedLoan): boolean {
  return loan.item.renewable && state.selectedKeys.has(getSelectionKey(loan));
}

/**
 * The selection and the inline results of one loan list. Each row subscribes to its own part, so a
 * change does not render the list.
 */
export function createRenewalStore() {
  const { setState, ...store } = createStore<RenewalState>(() => ({
    selectedKeys: new Set(),
    outcomes: {},
  }));

  function setSelected(loans: readonly OwnedLoan[], isSelected: boolean): void {
    const selectedKeys = new Set(store.getState().selectedKeys);
    for (const key of loans.map(getSelectionKey)) {
      if (isSelected) {
        selectedKeys.add(key);
      } else {
        selectedKeys.delete(key);
      }
    }
    setState({ selectedKeys });
  }

  function recordOutcomes(outcomes: RenewalOutcomes): void {
    setState((state) => ({
      selectedKeys: new Set(),
      outcomes: { ...state.outcomes, ...outcomes },
    }));
  }

  return { ...store, setSelected, recordOutcomes, clearOutcomes: () => setState({ outcomes: {} }) };
}
