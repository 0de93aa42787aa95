import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/actions/Chip';
import { IconButton } from '../../../components/actions/IconButton';
import type { IconName } from '../../../components/text/Icon';
import { useToday } from '../../../core/device/useToday';
import { joinParts } from '../../../core/format/text';
import { HOUSEHOLD_ID } from '../../../features/accounts/application/accountView';
import { MAX_ACCOUNT_COUNT } from '../../../features/accounts/domain/account';
import type { AccountOverview } from '../../../features/accounts/domain/accountOverview';
import {
  countAttentionItems,
  describeAttentionItems,
  summarizeAccounts,
} from '../../../features/accounts/domain/accountSummary';
import { spacing } from '../../../theme/metrics';

interface AccountSwitcherProps {
  overviews: readonly AccountOverview[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

function getChipIcon({ account }: AccountOverview, isSelected: boolean): IconName | undefined {
  if (account.signInProblem) {
    return 'warning';
  }
  return isSelected ? 'person' : undefined;
}

export function AccountSwitcher({ overviews, selectedId, onSelect }: AccountSwitcherProps) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <View style={styles.container}>
      <ChipRow>
        {overviews.length > 1 && (
          <Chip
            label="Alle"
            accessibilityLabel="Alle Ausweise"
            icon="people"
            selected={selectedId === HOUSEHOLD_ID}
            onPress={() => onSelect(HOUSEHOLD_ID)}
          />
        )}
        {overviews.map((overview) => {
          const { id, displayName, signInProblem } = overview.account;
          const summary = summarizeAccounts([overview], today);
          return (
            <Chip
              key={id}
              label={displayName}
              accessibilityLabel={joinParts(
                [displayName, describeAttentionItems(summary), signInProblem && 'Anmeldung nötig'],
                ', ',
              )}
              icon={getChipIcon(overview, id === selectedId)}
              badgeCount={overviews.length > 1 ? countAttentionItems(summary) : 0}
              selected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          );
        })}
        {overviews.length < MAX_ACCOUNT_COUNT && (
          <IconButton
            icon="add"
            accessibilityLabel="Ausweis hinzufügen"
            onPress={() => navigation.navigate('AddCard')}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
