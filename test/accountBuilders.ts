import type { Account } from '../src/features/accounts/domain/account';
import { EMPTY_ACCOUNT_DATA, type AccountData } from '../src/features/accounts/domain/accountData';
import type { AccountOverview } from '../src/features/accounts/domain/accountOverview';

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    id: 'anna',
    cardNumber: '10000001',
    displayName: 'Anna',
    memberName: 'Anna Weber',
    secretSlot: 0,
    biometricLock: false,
    signInProblem: null,
    lastPickupBranch: null,
    ...fields,
  };
}

export function buildSection<Value>(value: Value, lastSyncAt = '2027-03-01T09:00:00.000Z') {
  return { value, lastSyncAt };
}

export function buildOverview(
  data: Partial<AccountData>,
  fields: Partial<AccountOverview> = {},
): AccountOverview {
  return {
    account: buildAccount(),
    data: { ...EMPTY_ACCOUNT_DATA, ...data },
    isSyncing: false,
    failures: {},
    ...fields,
  };
}
