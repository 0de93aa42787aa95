import { memo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { TitleRow } from '../../components/catalog/TitleRow';
import { useTitleWatch } from '../../components/catalog/useTitleWatch';
import { showErrorToast } from '../../components/feedback/showErrorToast';
import { showToast } from '../../components/feedback/toast';
import { AppText } from '../../components/text/AppText';
import type { BadgeProps } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { isTemporarilyUnavailable } from '../../features/catalog/domain/availability';
import { useWishlistService } from '../../features/wishlist/application/WishlistContext';
import { toTitleSummary, type WishlistEntry } from '../../features/wishlist/domain/wishlist';
import { formatShelfMarks, type WishlistItem } from '../../features/wishlist/domain/wishlistItems';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

const ACTION_WIDTH = 112;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Von der Merkliste entfernen' }];

function getExtraBadge(item: WishlistItem, showsShelfMarks: boolean): BadgeProps | undefined {
  if (item.isMissing) {
    return { icon: 'alert-circle', tone: 'warning', label: 'Nicht mehr im Katalog' };
  }
  const shelfMarks = showsShelfMarks && formatShelfMarks(item);
  return shelfMarks ? { icon: 'location', tone: 'primary', label: shelfMarks } : undefined;
}

interface WishlistRowProps {
  item: WishlistItem;
  showsShelfMarks: boolean;
}

export const WishlistRow = memo(function WishlistRow({ item, showsShelfMarks }: WishlistRowProps) {
  const colors = useColors();
  const wishlist = useWishlistService();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { entry, availability } = item;
  const isWatchable =
    entry.isWatched || (availability !== undefined && isTemporarilyUnavailable(availability));

  async function removeEntry() {
    try {
      await wishlist.removeTitle(entry.titleId);
    } catch (error) {
      swipeableRef.current?.close();
      showErrorToast('Nicht entfernt')(error);
      return;
    }
    const restoreEntry = () =>
      void wishlist.addEntries([entry]).catch(showErrorToast('Nicht wiederhergestellt'));
    showToast({
      tone: 'info',
      title: 'Entfernt',
      message: entry.snapshotTitle,
      action: { label: 'Rückgängig', onPress: restoreEntry },
    });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH * 0.8}
      renderRightActions={() => <RemovalIndicator />}
      onSwipeableOpen={() => void removeEntry()}
      containerStyle={{ backgroundColor: colors.surface }}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <TitleRow
        title={{ ...toTitleSummary(entry), availability }}
        extraBadge={getExtraBadge(item, showsShelfMarks)}
        textInset={isWatchable ? MIN_TARGET_SIZE - spacing.sm : 0}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'remove' && void removeEntry()
        }
      />
      {isWatchable && <WatchToggle entry={entry} />}
    </Swipeable>
  );
});

function RemovalIndicator() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.removal}>
      <View style={[styles.removalBackground, { backgroundColor: colors.error }]} />
      <Icon name="trash-outline" size={22} color="onError" />
      <AppText variant="secondaryStrong" color="onError" maxFontSizeMultiplier={1.4}>
        Entfernen
      </AppText>
    </View>
  );
}

function WatchToggle({ entry }: { entry: WishlistEntry }) {
  const colors = useColors();
  const setWatched = useTitleWatch();
  return (
    <Pressable
      role="switch"
      aria-checked={entry.isWatched}
      aria-label={`${entry.snapshotTitle} beobachten`}
      onPress={() => setWatched(toTitleSummary(entry), !entry.isWatched)}
      style={({ pressed }) => [
        styles.watch,
        pressed && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon
        name={entry.isWatched ? 'notifications' : 'notifications-outline'}
        size={22}
        color={entry.isWatched ? 'primary' : 'onSurfaceVariant'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  removal: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  // Extends under the row, which can be dragged further than the indicator is wide.
  removalBackground: { position: 'absolute', top: 0, bottom: 0, right: 0, width: ACTION_WIDTH * 4 },
  watch: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.xs,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});
