import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAttentionCount } from '../features/accounts/application/useAttentionCount';
import { AccountScreen } from '../screens/account/AccountScreen';
import { EMediaScreen } from '../screens/emedia/EMediaScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { WishlistScreen } from '../screens/wishlist/WishlistScreen';
import { Dock } from './Dock';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const attentionCount = useAttentionCount();
  return (
    <Tab.Navigator tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Search" component={SearchScreen} options={{ title: 'Suche' }} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} options={{ title: 'Merkliste' }} />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{
          title: 'Konto',
          tabBarBadge: attentionCount,
          tabBarAccessibilityLabel:
            attentionCount > 0 ? `Konto, ${attentionCount} fällig oder abholbereit` : 'Konto',
        }}
      />
      <Tab.Screen name="EMedia" component={EMediaScreen} options={{ title: 'E-Medien' }} />
    </Tab.Navigator>
  );
}
