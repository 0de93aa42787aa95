import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

/** Names the card that a row belongs to. It renders nothing without a name. */
export function OwnerLabel({ name }: { name: string | undefined }) {
  if (name === undefined) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon inline name="person" size={12} color="primary" />
      <AppText variant="badge" color="primary" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: 1 },
  name: { flexShrink: 1 },
});
