import { useState } from 'react';

import { Chip, ChipRow } from '../../components/actions/Chip';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { useLibrary } from '../../features/library/application/LibraryContext';
import { getBranchName } from '../../features/library/domain/branches';
import { filterByBranch, type WishlistItem } from '../../features/wishlist/domain/wishlistItems';

interface ShelfFilterProps {
  items: readonly WishlistItem[];
  branchId: string | null;
  onChange: (branchId: string | null) => void;
}

/** Narrows the list to what is on the shelf at one branch. */
export function ShelfFilter({ items, branchId, onChange }: ShelfFilterProps) {
  const library = useLibrary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!library?.branches.length) {
    return null;
  }

  const branchName = branchId && getBranchName(library, branchId);
  return (
    <>
      <ChipRow>
        <Chip
          label="Alle"
          accessibilityLabel="Alle gemerkten Titel"
          selected={branchId === null}
          onPress={() => onChange(null)}
        />
        <Chip
          label={branchName ?? 'Jetzt im Regal'}
          accessibilityLabel={`Jetzt im Regal: ${branchName ?? 'Standort wählen'}`}
          icon="location-outline"
          trailingIcon="chevron-down"
          selected={branchId !== null}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <OptionSheet
        title="Jetzt im Regal"
        visible={isSheetOpen}
        onDismiss={() => setIsSheetOpen(false)}
        options={library.branches.map(({ id, name }) => ({
          value: id,
          label: name,
          detail: `${filterByBranch(items, id).length} Titel`,
        }))}
        value={branchId}
        onSelect={onChange}
      />
    </>
  );
}
