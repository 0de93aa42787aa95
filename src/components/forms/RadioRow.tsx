import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { RowPressable } from '../layout/RowPressable';
import { useIsCompactWidth } from '../layout/useCompactLayout';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

interface RadioRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Short text before the radio mark, such as a result count. */
  detail?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function RadioRow({
  label,
  description,
  icon,
  detail,
  selected,
  onPress,
  disabled,
}: RadioRowProps) {
  const isCompact = useIsCompactWidth();
  const detailText = detail ? (
    <AppText variant="secondary" color="onSurfaceVariant">
      {detail}
    </AppText>
  ) : null;

  return (
    <RowPressable
      role="radio"
      aria-checked={selected}
      aria-label={[label, description, detail].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={selected ? 'primary' : 'onSurfaceVariant'} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={disabled ? 'onSurfaceVariant' : 'onSurface'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="onSurfaceVariant">
            {description}
          </AppText>
        ) : null}
        {isCompact && detailText}
      </View>
      {!isCompact && detailText}
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={selected ? 'primary' : 'outline'}
      />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
