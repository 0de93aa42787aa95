import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '../../../components/actions/TextLink';
import { AppText } from '../../../components/text/AppText';
import { spacing } from '../../../theme/metrics';

const COLLAPSED_LINE_COUNT = 4;
/** Longer text exceeds `COLLAPSED_LINE_COUNT` lines on the widest phone. */
const MAX_UNCOLLAPSED_LENGTH = 260;

export function ExpandableText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View style={[styles.container, isCollapsible && styles.collapsible]}>
      <AppText
        color="onSurfaceVariant"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
      {isCollapsible && (
        <TextLink
          label={isExpanded ? 'Weniger anzeigen' : 'Weiterlesen'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', paddingHorizontal: 2 },
  collapsible: { marginBottom: -spacing.md },
  text: { alignSelf: 'stretch' },
});
