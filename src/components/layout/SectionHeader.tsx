import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { TextLink, type TextLinkProps } from '../actions/TextLink';
import { AppText } from '../text/AppText';

interface SectionHeaderProps {
  title: string;
  action?: TextLinkProps;
}

/** Includes its own vertical spacing: place it directly between two cards. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    marginTop: spacing.sm,
    paddingHorizontal: 2,
  },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
});
