import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { EMediaScreen } from '../screens/emedia/EMediaScreen';
import { Dock } from './Dock';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="EMedia" component={EMediaScreen} options={{ title: 'E-Medien' }} />
    </Tab.Navigator>
  );
}
