import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { LockGate } from '../components/account/LockGate';
import { AccountsManagerScreen } from '../screens/account/AccountsManagerScreen';
import { AddCardScreen } from '../screens/account/AddCardScreen';
import { LibraryCardScreen } from '../screens/account/LibraryCardScreen';
import { LoanDetailScreen } from '../screens/account/LoanDetailScreen';
import { LoanHistoryScreen } from '../screens/account/LoanHistoryScreen';
import { LinkedSearchScreen } from '../screens/search/LinkedSearchScreen';
import { NewTitlesScreen } from '../screens/search/NewTitlesScreen';
import { TitleDetailScreen } from '../screens/search/title/TitleDetailScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BranchesScreen } from '../screens/settings/BranchesScreen';
import { LicenseDetailScreen } from '../screens/settings/LicenseDetailScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { navigationThemes } from '../theme/themes';
import { useColorSchemeName } from '../theme/useColors';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationNavigation(isReady ? navigation : null);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={navigationThemes[useColorSchemeName()]}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LinkedSearch" component={LinkedSearchScreen} />
        <Stack.Screen name="NewTitles" component={NewTitlesScreen} />
        <Stack.Screen name="TitleDetail" component={TitleDetailScreen} />
        <Stack.Screen name="AddCard" component={AddCardScreen} />
        <Stack.Group screenLayout={({ children }) => <LockGate>{children}</LockGate>}>
          <Stack.Screen name="AccountsManager" component={AccountsManagerScreen} />
          <Stack.Screen name="LibraryCard" component={LibraryCardScreen} />
          <Stack.Screen name="LoanDetail" component={LoanDetailScreen} />
          <Stack.Screen name="LoanHistory" component={LoanHistoryScreen} />
        </Stack.Group>
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Branches" component={BranchesScreen} />
        <Stack.Screen name="LicenseDetail" component={LicenseDetailScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
