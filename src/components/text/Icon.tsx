import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Follows the font scale, for a small icon within a line of text. */
  inline?: boolean;
}

/** A decorative icon. The adjacent text or the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'onSurface', inline = false }: IconProps) {
  const colors = useColors();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={inline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-hidden
    />
  );
}
