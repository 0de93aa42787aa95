import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../../../components/actions/IconButton';
import { SettingsButton, TabHeader } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { formatDateTime } from '../../../core/format/dates';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import { HOUSEHOLD_ID, selectOverviews } from '../../../features/accounts/application/accountView';
import { useAccountOverviews } from '../../../features/accounts/application/useAccountOverviews';
import { getLastSyncAt } from '../../../features/accounts/domain/syncNotices';
import { AccountList } from './AccountList';
import { AccountSwitcher } from './AccountSwitcher';

export function SignedInView() {
  const navigation = useNavigation();
  const { view } = useAccountServices();
  const { selectedId, section } = useStore(view);
  const allOverviews = useAccountOverviews();
  const overviews = useMemo(
    () => selectOverviews(allOverviews, selectedId),
    [allOverviews, selectedId],
  );
  const shownId = overviews.length > 1 ? HOUSEHOLD_ID : overviews[0]?.account.id;
  const lastSyncAt = getLastSyncAt(overviews, section);

  return (
    <Screen
      header={
        <>
          <TabHeader title="Konto" overline={lastSyncAt && `Stand: ${formatDateTime(lastSyncAt)}`}>
            <IconButton
              icon="barcode-outline"
              accessibilityLabel="Ausweis anzeigen"
              onPress={() => navigation.navigate('LibraryCard')}
            />
            <IconButton
              icon="people-outline"
              accessibilityLabel="Ausweise verwalten"
              onPress={() => navigation.navigate('AccountsManager')}
            />
            <SettingsButton />
          </TabHeader>
          <AccountSwitcher
            overviews={allOverviews}
            selectedId={shownId}
            onSelect={(id) => view.setState({ selectedId: id })}
          />
        </>
      }
    >
      {/* The key discards the selection, the results and the scroll position of the previous card. */}
      <AccountList key={shownId} overviews={overviews} section={section} />
    </Screen>
  );
}
