import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '../components/actions/ScalePressable';
import { tabListProps } from '../components/actions/tabListProps';
import { BottomScrim } from '../components/layout/BottomScrim';
import { useIsKeyboardVisible } from '../components/layout/useIsKeyboardVisible';
import { AppText } from '../components/text/AppText';
import { CountBadge } from '../components/text/CountBadge';
import { Icon, type IconName } from '../components/text/Icon';
import { radii, shadows, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import type { TabParamList } from './routes';

const tabIcons: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Search: { active: 'search', inactive: 'search-outline' },
  Wishlist: { active: 'heart', inactive: 'heart-outline' },
  Account: { active: 'person', inactive: 'person-outline' },
  EMedia: { active: 'reader', inactive: 'reader-outline' },
};

/** The floating tab bar. It reports its height, which `useBottomInset` gives to the screens. */
export function Dock({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  if (useIsKeyboardVisible()) {
    return null;
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.frame, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <BottomScrim />
      <View
        {...tabListProps}
        style={[
          styles.dock,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarBadge, tabBarAccessibilityLabel } =
            descriptors[route.key]?.options ?? {};
          const isActive = index === state.index;
          const icons = tabIcons[route.name as keyof TabParamList];
          const color = isActive ? 'primary' : 'onSurfaceVariant';
          const selectTab = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isActive && !event.defaultPrevented) {
              navigation.navigate(route.name);
            }
          };

          return (
            <ScalePressable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={tabBarAccessibilityLabel ?? title}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={selectTab}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isActive ? colors.primaryContainer : colors.surface },
                ]}
              >
                <Icon name={isActive ? icons.active : icons.inactive} size={22} color={color} />
              </View>
              <CountBadge count={Number(tabBarBadge ?? 0)} style={styles.count} />
              <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  dock: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.dock,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: spacing.sm },
  // Anchored on the left, so that a long count grows away from the icon.
  count: { top: 3, left: '50%', marginLeft: 5 },
  indicator: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});
