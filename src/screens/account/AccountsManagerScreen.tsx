import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useDialog } from '../../components/account/useDialog';
import { Button } from '../../components/actions/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CardList } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { IconText } from '../../components/text/IconText';
import { useAccounts } from '../../features/accounts/application/AccountsContext';
import {
  ACCOUNT_LIMIT_MESSAGE,
  MAX_ACCOUNT_COUNT,
  type Account,
} from '../../features/accounts/domain/account';
import { spacing } from '../../theme/metrics';
import { AccountRow } from './manager/AccountRow';
import { LockSetting } from './manager/LockSetting';
import { RemoveDialog } from './manager/RemoveDialog';
import { RenameSheet } from './manager/RenameSheet';

export function AccountsManagerScreen() {
  const navigation = useNavigation();
  const accounts = useAccounts();
  const renameSheet = useDialog<Account>();
  const removeDialog = useDialog<Account>();
  const addAction = { label: 'Ausweis hinzufügen', onPress: () => navigation.navigate('AddCard') };

  return (
    <ScrollScreen header={<StackHeader title="Ausweise" />}>
      {accounts.length === 0 ? (
        <EmptyState
          icon="card-outline"
          title="Kein Ausweis gespeichert"
          message="Fügen Sie Ihren Ausweis hinzu, um Ausleihen und Vorbestellungen zu sehen."
          action={{ ...addAction, variant: 'primary' }}
        />
      ) : (
        <>
          <SectionHeader title={`Auf diesem Gerät (${accounts.length} von ${MAX_ACCOUNT_COUNT})`} />
          <View style={styles.cards}>
            <CardList>
              {accounts.map((account) => (
                <AccountRow
                  key={account.id}
                  account={account}
                  onRename={renameSheet.open}
                  onRemove={removeDialog.open}
                />
              ))}
            </CardList>
            {accounts.length < MAX_ACCOUNT_COUNT ? (
              <Button variant="tonal" icon="add" {...addAction} />
            ) : (
              <IconText icon="information-circle-outline" text={ACCOUNT_LIMIT_MESSAGE} />
            )}
          </View>
          <SectionHeader title="Schutz" />
          <LockSetting />
        </>
      )}
      {renameSheet.subject && (
        <RenameSheet
          key={`rename-${renameSheet.openCount}`}
          account={renameSheet.subject}
          visible={renameSheet.isOpen}
          onClose={renameSheet.close}
        />
      )}
      {removeDialog.subject && (
        <RemoveDialog
          key={`remove-${removeDialog.openCount}`}
          account={removeDialog.subject}
          visible={removeDialog.isOpen}
          onClose={removeDialog.close}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, marginBottom: spacing.xs },
});
