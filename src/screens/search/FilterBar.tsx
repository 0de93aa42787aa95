import { useState } from 'react';

import { Chip, ChipRow } from '../../components/actions/Chip';
import { formatIcons } from '../../components/media/FormatBadge';
import { type Option, OptionSheet } from '../../components/overlay/OptionSheet';
import type { FormatCount, MediaFormat, SearchType } from '../../core/api/generated/types.gen';
import { zSearchType } from '../../core/api/generated/zod.gen';
import { formatInteger } from '../../core/format/numbers';
import { formatNames, MEDIA_FORMATS } from '../../features/catalog/domain/formats';
import {
  countFilters,
  NO_FILTERS,
  type SearchCriteria,
  type SearchFilters,
  searchTypeNames,
} from '../../features/catalog/domain/searchCriteria';
import { useLibrary } from '../../features/library/application/LibraryContext';
import { getBranchName } from '../../features/library/domain/branches';

const typeOptions: Option<SearchType>[] = zSearchType.options.map((type) => ({
  value: type,
  label: searchTypeNames[type],
}));

function createFormatOptions(
  counts: readonly FormatCount[] | undefined,
): Option<MediaFormat | null>[] {
  const formatHitCount = (format: MediaFormat | null) =>
    counts &&
    formatInteger(
      counts.reduce(
        (sum, hits) => (format === null || hits.format === format ? sum + hits.count : sum),
        0,
      ),
    );
  return [
    { value: null, label: 'Alle Formate', icon: 'apps-outline', detail: formatHitCount(null) },
    ...MEDIA_FORMATS.map((format) => ({
      value: format,
      label: formatNames[format].singular,
      icon: formatIcons[format],
      detail: formatHitCount(format),
    })),
  ];
}

interface FilterBarProps {
  criteria: SearchCriteria;
  /** Undefined while there are no results to count. */
  formatCounts: readonly FormatCount[] | undefined;
  onChange: (changes: Partial<SearchCriteria>) => void;
  hidesSearchType?: boolean;
}

export function FilterBar({
  criteria: { type, filters },
  formatCounts,
  onChange,
  hidesSearchType,
}: FilterBarProps) {
  const library = useLibrary();
  const [openSheet, setOpenSheet] = useState<'type' | 'format' | 'branch' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const changeFilters = (changes: Partial<SearchFilters>) =>
    onChange({ filters: { ...filters, ...changes } });

  const filterCount = countFilters(filters);
  const branches = library?.branches ?? [];
  const formatName = filters.format && formatNames[filters.format].singular;
  const branchName = filters.branchId && getBranchName(library, filters.branchId);

  return (
    <>
      <ChipRow>
        {filterCount > 0 && (
          <Chip
            label={`${filterCount} Filter`}
            icon="close"
            accessibilityLabel={`${filterCount} Filter zurücksetzen`}
            onPress={() => changeFilters(NO_FILTERS)}
          />
        )}
        {!hidesSearchType && (
          <Chip
            label={searchTypeNames[type]}
            accessibilityLabel={`Suchen in: ${searchTypeNames[type]}`}
            trailingIcon="chevron-down"
            selected={type !== 'all'}
            onPress={() => setOpenSheet('type')}
          />
        )}
        <Chip
          label={formatName ?? 'Format'}
          accessibilityLabel={`Format: ${formatName ?? 'alle'}`}
          trailingIcon="chevron-down"
          selected={formatName !== null}
          onPress={() => setOpenSheet('format')}
        />
        <Chip
          label="Nur verfügbar"
          icon={filters.availableOnly ? 'checkmark' : undefined}
          selected={filters.availableOnly}
          onPress={() => changeFilters({ availableOnly: !filters.availableOnly })}
        />
        {branches.length > 0 && (
          <Chip
            label={branchName ?? 'Standort'}
            accessibilityLabel={`Standort: ${branchName ?? 'alle'}`}
            trailingIcon="chevron-down"
            selected={branchName !== null}
            onPress={() => setOpenSheet('branch')}
          />
        )}
      </ChipRow>
      <OptionSheet
        title="Suchen in"
        visible={openSheet === 'type'}
        onDismiss={closeSheet}
        options={typeOptions}
        value={type}
        onSelect={(value) => onChange({ type: value })}
      />
      <OptionSheet
        title="Format"
        visible={openSheet === 'format'}
        onDismiss={closeSheet}
        options={createFormatOptions(formatCounts)}
        value={filters.format}
        onSelect={(format) => changeFilters({ format })}
      />
      <OptionSheet
        title="Standort"
        visible={openSheet === 'branch'}
        onDismiss={closeSheet}
        options={[
          { value: null, label: 'Alle Standorte' },
          ...branches.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.branchId}
        onSelect={(branchId) => changeFilters({ branchId })}
      />
    </>
  );
}
