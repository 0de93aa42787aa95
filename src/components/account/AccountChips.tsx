import type { Account } from '../../features/accounts/domain/account';
import { ChipSelector, type ChipOption } from './ChipSelector';

interface AccountChipsProps {
  accounts: readonly Account[];
  selectedId: string;
  onSelect: (accountId: string) => void;
  disabled?: boolean;
}

/** A choice of one card. It renders nothing for a single card. */
export function AccountChips({ accounts, selectedId, onSelect, disabled }: AccountChipsProps) {
  if (accounts.length < 2) {
    return null;
  }
  const options = accounts.map(({ id, displayName }): ChipOption => ({
    id,
    label: displayName,
    icon: id === selectedId ? 'person' : undefined,
    disabled,
  }));
  return <ChipSelector options={options} selectedId={selectedId} onSelect={onSelect} />;
}
