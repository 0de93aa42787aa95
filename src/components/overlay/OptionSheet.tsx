import { RadioRow } from '../forms/RadioRow';
import { CardList } from '../layout/Card';
import type { IconName } from '../text/Icon';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  detail?: string;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  onDismiss: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A single choice in a sheet that closes on selection. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <CardList>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <RadioRow
            key={optionValue ?? ''}
            {...rowProps}
            selected={optionValue === value}
            onPress={() => {
              sheetProps.onDismiss();
              onSelect(optionValue);
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
