import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { getMaxFontScale, type TextVariant, typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  centered,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
