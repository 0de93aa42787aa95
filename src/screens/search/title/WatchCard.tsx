import { StyleSheet } from 'react-native';

import { useTitleWatch } from '../../../components/catalog/useTitleWatch';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { CardList } from '../../../components/layout/Card';
import type { CatalogTitle } from '../../../core/api/generated/types.gen';
import { isTemporarilyUnavailable } from '../../../features/catalog/domain/availability';
import { useWishlistEntry } from '../../../features/wishlist/application/WishlistContext';
import { spacing } from '../../../theme/metrics';

export function WatchCard({ title }: { title: CatalogTitle }) {
  const isWatched = useWishlistEntry(title.id)?.isWatched ?? false;
  const setWatched = useTitleWatch();
  if (!isWatched && !isTemporarilyUnavailable(title.availability)) {
    return null;
  }

  return (
    <CardList style={styles.card}>
      <SwitchRow
        icon="notifications-outline"
        title="Titel beobachten"
        description="Mitteilung, wenn er wieder im Regal steht"
        value={isWatched}
        onValueChange={(value) => setWatched(title, value)}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});
