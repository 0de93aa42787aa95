import type { Account } from './account';
import type { AccountData, SyncStatus } from './accountData';

/** Everything that the app knows about one stored card. */
export interface AccountOverview extends SyncStatus {
  account: Account;
  data: AccountData;
}

/** A loan, reservation or fee together with the card that it belongs to. */
export interface Owned<Item> {
  account: Account;
  item: Item;
}

export function listOwnedItems<Item>(
  overviews: readonly AccountOverview[],
  selectItems: (data: AccountData) => readonly Item[] | undefined,
): Owned<Item>[] {
  return overviews.flatMap(({ account, data }) =>
    (selectItems(data) ?? []).map((item) => ({ account, item })),
  );
}

export function getItemKey({ account, item }: Owned<{ id: string }>): string {
  return `${account.id}/${item.id}`;
}
