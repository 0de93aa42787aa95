import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../text/Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'onSurface',
  disabled,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: disabled ? colors.surfaceVariant : colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <Icon name={icon} size={22} color={disabled ? 'outline' : color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
  },
});
