import type { Fee } from '../../../core/api/generated/types.gen';
import { parseCents } from '../../../core/format/money';
import {
  listOwnedItems,
  type AccountOverview,
  type Owned,
} from '../../accounts/domain/accountOverview';

export type OwnedFee = Owned<Fee>;

export function listFees(overviews: readonly AccountOverview[]): OwnedFee[] {
  return listOwnedItems(overviews, (data) => data.fees?.value.fees);
}

/** Adds the library's totals of the cards. A negative result is a credit. */
export function sumFeeCents(overviews: readonly AccountOverview[]): number {
  return overviews.reduce(
    (sum, { data }) => sum + parseCents(data.fees?.value.totalAmount ?? '0.00'),
    0,
  );
}
