import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { RowPressable, rowStyles } from './RowPressable';
import { useIsCompactWidth } from './useCompactLayout';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      <ListRowContent title={title} description={description} icon={icon} tone={tone} />
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />)}
    </>
  );

  if (!onPress) {
    return <View style={rowStyles.row}>{content}</View>;
  }
  return (
    <RowPressable aria-label={accessibilityLabel} onPress={onPress}>
      {content}
    </RowPressable>
  );
}

export function ListRowContent({
  title,
  description,
  icon,
  tone,
}: Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone'>) {
  const isCompact = useIsCompactWidth();
  return (
    <>
      {icon && !isCompact && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description ? (
          <AppText variant="secondary" color="onSurfaceVariant">
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
