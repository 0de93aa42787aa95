import { Platform, type ViewProps } from 'react-native';

/** For the parent of tabs. iOS has no trait for `tablist` or `tab`, and Android rejects `tabbar`. */
export const tabListProps: ViewProps = {
  collapsable: false,
  ...(Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }),
};
