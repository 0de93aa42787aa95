import { StyleSheet, View } from 'react-native';

import { RowPressable } from '../../components/layout/RowPressable';
import { AppText } from '../../components/text/AppText';
import { Icon, type IconName } from '../../components/text/Icon';
import { joinParts } from '../../core/format/text';
import { spacing } from '../../theme/metrics';

interface QueryRowProps {
  icon: IconName;
  query: string;
  /** The search type and filters that the row applies. */
  detail?: string;
  onPress: () => void;
}

/** A row that starts a search: a recent search or a suggestion. */
export function QueryRow({ icon, query, detail, onPress }: QueryRowProps) {
  return (
    <RowPressable aria-label={joinParts([`Nach ${query} suchen`, detail], ', ')} onPress={onPress}>
      <Icon name={icon} color="onSurfaceVariant" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.part}>
          {query}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.part}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  part: { maxWidth: '100%' },
});
