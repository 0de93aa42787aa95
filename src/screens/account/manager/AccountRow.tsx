import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/actions/IconButton';
import { TextLink } from '../../../components/actions/TextLink';
import { rowStyles } from '../../../components/layout/RowPressable';
import { useIsCompactWidth } from '../../../components/layout/useCompactLayout';
import { AppText } from '../../../components/text/AppText';
import { IconTile } from '../../../components/text/IconTile';
import { isPasswordRequired, type Account } from '../../../features/accounts/domain/account';
import { spacing } from '../../../theme/metrics';

/** In a narrower window, the icon and both buttons leave too little width for a name. */
const MIN_WIDTH_WITH_ICON = 360;

interface AccountRowProps {
  account: Account;
  onRename: (account: Account) => void;
  onRemove: (account: Account) => void;
}

export function AccountRow({ account, onRename, onRemove }: AccountRowProps) {
  const navigation = useNavigation();
  const showsIcon = !useIsCompactWidth(MIN_WIDTH_WITH_ICON);
  const { id, displayName, cardNumber, signInProblem } = account;
  const needsPassword = isPasswordRequired(signInProblem);

  return (
    <View style={rowStyles.row}>
      {showsIcon && (
        <IconTile
          icon={needsPassword ? 'key-outline' : 'card-outline'}
          tone={needsPassword ? 'error' : 'primary'}
        />
      )}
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
        {signInProblem && !needsPassword && (
          <AppText variant="secondary" color="warning">
            Zurzeit nicht abrufbar
          </AppText>
        )}
        {needsPassword && (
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
