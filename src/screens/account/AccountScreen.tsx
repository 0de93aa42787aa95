import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { LockGate } from '../../components/account/LockGate';
import { ErrorState } from '../../components/feedback/EmptyState';
import { SettingsButton, TabHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import {
  useAccounts,
  useAccountServices,
} from '../../features/accounts/application/AccountsContext';
import { SignedInView } from './overview/SignedInView';
import { SignedOutView } from './overview/SignedOutView';

export function AccountScreen() {
  const navigation = useNavigation();
  const { store, sync } = useAccountServices();
  const isStoreUnreadable = useStore(store, (state) => state.status === 'failed');
  const hasAccount = useAccounts().length > 0;
  const header = (
    <TabHeader title="Konto">
      <SettingsButton />
    </TabHeader>
  );

  if (hasAccount) {
    return (
      <LockGate header={header}>
        <SignedInView />
      </LockGate>
    );
  }
  return (
    <ScrollScreen header={header}>
      {isStoreUnreadable ? (
        <ErrorState
          title="Ausweise nicht geladen"
          message="Der Speicher des Geräts ließ sich nicht lesen. Es wurde nichts gelöscht."
          onRetry={() => void sync.syncAll()}
        />
      ) : (
        <SignedOutView onSignIn={() => navigation.navigate('AddCard')} />
      )}
    </ScrollScreen>
  );
}
