import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/actions/IconButton';
import { showErrorToast } from '../../../components/feedback/showErrorToast';
import { StackHeader } from '../../../components/layout/Header';
import { coverDimensions } from '../../../components/media/coverDimensions';
import { AppText } from '../../../components/text/AppText';
import { useDevice } from '../../../core/device/DeviceContext';
import { formatShareText, type TitleSummary } from '../../../features/catalog/domain/titles';
import { useLibrary } from '../../../features/library/application/LibraryContext';
import {
  useWishlistEntry,
  useWishlistService,
} from '../../../features/wishlist/application/WishlistContext';
import { useColors } from '../../../theme/useColors';

const FADE_DISTANCE = 48;
const BAR_HEIGHT = 62;
/** The scroll offset at which the title below the cover passes under the header. */
const HERO_TITLE_OFFSET = coverDimensions.hero.height + 16;

export function useHeaderHeight(): number {
  return useSafeAreaInsets().top + BAR_HEIGHT;
}

interface TitleHeaderProps {
  title: TitleSummary | undefined;
  scrollOffset: SharedValue<number>;
}

/** Floats over the cover's backdrop and turns opaque as the content scrolls beneath it. */
export function TitleHeader({ title, scrollOffset }: TitleHeaderProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get() - HERO_TITLE_OFFSET,
      [0, FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { backgroundColor: colors.background, borderColor: colors.outlineVariant },
          fadeStyle,
        ]}
      />
      <Animated.View aria-hidden style={[styles.title, { top: insets.top }, titleStyle]}>
        <AppText variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {title?.title}
        </AppText>
      </Animated.View>
      <StackHeader>{title && <TitleActions title={title} />}</StackHeader>
    </View>
  );
}

function TitleActions({ title }: { title: TitleSummary }) {
  const { sharing } = useDevice();
  const library = useLibrary();
  const wishlist = useWishlistService();
  const isSaved = useWishlistEntry(title.id) !== undefined;

  function toggleWishlistEntry() {
    (isSaved ? wishlist.removeTitle(title.id) : wishlist.addTitle(title)).catch(
      showErrorToast('Merkliste nicht geändert'),
    );
  }

  function shareTitle() {
    sharing
      .shareText(formatShareText(title, library?.name))
      .catch(showErrorToast('Teilen nicht möglich'));
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        accessibilityLabel={`${title.title} teilen`}
        onPress={shareTitle}
      />
      <IconButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        color={isSaved ? 'primary' : 'onSurface'}
        accessibilityLabel={
          isSaved ? `${title.title} von der Merkliste entfernen` : `${title.title} merken`
        }
        onPress={toggleWishlistEntry}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  title: { position: 'absolute', bottom: 0, left: 72, right: 120, justifyContent: 'center' },
  background: { borderBottomWidth: 1 },
});
