import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PastLoan } from '../../core/api/generated/types.gen';
import { spacing } from '../../theme/metrics';
import { RowCover } from '../media/RowCover';
import { AppText } from '../text/AppText';
import { OwnerLabel } from './OwnerLabel';

interface MediaRowContentProps {
  media: Pick<PastLoan, 'id' | 'titleId' | 'title' | 'authors' | 'format' | 'coverUrl'>;
  /** Set in the household view. */
  ownerName?: string;
  children: ReactNode;
}

/** The cover and text column of a loan's or reservation's row. */
export function MediaRowContent({ media, ownerName, children }: MediaRowContentProps) {
  return (
    <>
      <RowCover {...media} titleId={media.titleId ?? media.id} size="compact" />
      <View style={styles.text}>
        <View>
          <OwnerLabel name={ownerName} />
          <AppText variant="title" numberOfLines={2}>
            {media.title}
          </AppText>
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xs },
});
