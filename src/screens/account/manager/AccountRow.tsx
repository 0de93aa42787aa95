import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/actions/IconButton';
import { TextLink } from '../../../components/actions/TextLink';
import { rowStyles } from '../../../components/layout/RowPressable';
import { AppText } from '../../../components/text/AppText';
import { IconTile } from '../../../components/text/IconTile';
import type { Account } from '../../../features/accounts/domain/account';
import { spacing } from '../../../theme/metrics';

interface AccountRowProps {
  account: Account;
  onRename: (account: Account) => void;
  onRemove: (account: Account) => void;
}

export function AccountRow({ account, onRename, onRemove }: AccountRowProps) {
  const navigation = useNavigation();
  const { id, displayName, cardNumber, signInProblem } = account;

  return (
    <View style={rowStyles.row}>
      <IconTile
        icon={signInProblem ? 'key-outline' : 'card-outline'}
        tone={signInProblem ? 'error' : 'primary'}
      />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={3}>
          {displayName}
        </AppText>
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {cardNumber}
        </AppText>
        {signInProblem && (
          <View style={styles.link}>
            <TextLink
              label="Anmeldung nötig"
              accessibilityLabel={`Anmeldung nötig, Passwort für ${displayName} eingeben`}
              color="error"
              underlined
              onPress={() => navigation.navigate('AddCard', { accountId: id })}
            />
          </View>
        )}
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="create-outline"
          accessibilityLabel={`${displayName} umbenennen`}
          onPress={() => onRename(account)}
        />
        <IconButton
          icon="trash-outline"
          color="error"
          accessibilityLabel={`${displayName} entfernen`}
          onPress={() => onRemove(account)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  link: { alignItems: 'flex-start' },
  actions: { flexDirection: 'row', gap: spacing.xs },
});
