import type { Account } from '../../features/accounts/domain/account';
import { Chip, ChipRow } from '../actions/Chip';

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
  return (
    <ChipRow>
      {accounts.map(({ id, displayName }) => (
        <Chip
          key={id}
          label={displayName}
          icon={id === selectedId ? 'person' : undefined}
          selected={id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
