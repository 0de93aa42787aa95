import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ChipSelector, type ChipOption } from '../../../components/account/ChipSelector';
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

const HOUSEHOLD_OPTION: ChipOption = {
  id: HOUSEHOLD_ID,
  label: 'Alle',
  accessibilityLabel: 'Alle Ausweise',
  icon: 'people',
};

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
  const isHousehold = overviews.length > 1;
  const cardOptions = overviews.map((overview): ChipOption => {
    const { id, displayName, signInProblem } = overview.account;
    const summary = summarizeAccounts([overview], today);
    return {
      id,
      label: displayName,
      accessibilityLabel: joinParts(
        [displayName, describeAttentionItems(summary), signInProblem && 'Anmeldung nötig'],
        ', ',
      ),
      icon: getChipIcon(overview, id === selectedId),
      badgeCount: isHousehold ? countAttentionItems(summary) : 0,
    };
  });

  return (
    <View style={styles.container}>
      <ChipSelector
        options={isHousehold ? [HOUSEHOLD_OPTION, ...cardOptions] : cardOptions}
        selectedId={selectedId}
        onSelect={onSelect}
      >
        {overviews.length < MAX_ACCOUNT_COUNT && (
          <IconButton
            icon="add"
            accessibilityLabel="Ausweis hinzufügen"
            onPress={() => navigation.navigate('AddCard')}
          />
        )}
      </ChipSelector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
