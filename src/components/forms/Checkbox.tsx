import { Pressable, StyleSheet, View } from 'react-native';

import { useDevice } from '../../core/device/DeviceContext';
import { MIN_TARGET_SIZE, radii } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon } from '../text/Icon';

interface CheckboxProps {
  checked: boolean;
  onToggle: () => void;
  accessibilityLabel: string;
  disabled?: boolean;
}

/** Paper's checkbox ignores the configured icon set and is smaller than the minimum target size. */
export function Checkbox({ checked, onToggle, accessibilityLabel, disabled }: CheckboxProps) {
  const colors = useColors();
  const { haptics } = useDevice();

  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => {
        haptics.play('selection');
        onToggle();
      }}
      style={({ pressed }) => [
        styles.target,
        pressed && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <View
        style={[
          styles.box,
          { borderColor: colors.onSurfaceVariant },
          checked && { borderColor: colors.primary, backgroundColor: colors.primary },
          disabled && {
            borderColor: colors.outlineVariant,
            backgroundColor: colors.surfaceVariant,
          },
        ]}
      >
        {checked && (
          <Icon name="checkmark-sharp" size={18} color={disabled ? 'outline' : 'onPrimary'} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 2,
  },
});
