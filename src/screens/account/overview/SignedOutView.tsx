import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/actions/Button';
import { CardList } from '../../../components/layout/Card';
import { GradientCard } from '../../../components/layout/GradientCard';
import { ListRow } from '../../../components/layout/ListRow';
import { AppText } from '../../../components/text/AppText';
import { MAX_ACCOUNT_COUNT } from '../../../features/accounts/domain/account';
import { spacing } from '../../../theme/metrics';
import { LibraryName } from '../card/LibraryName';

export function SignedOutView({ onSignIn }: { onSignIn: () => void }) {
  return (
    <View style={styles.content}>
      <GradientCard style={styles.card}>
        <LibraryName />
        <View style={styles.cardText}>
          <AppText variant="display" color="onGradient" role="heading">
            Ihr Ausweis, immer dabei
          </AppText>
          <AppText variant="label" color="onGradient">
            Melden Sie sich mit Ausweisnummer und Passwort an.
          </AppText>
        </View>
      </GradientCard>
      <Button label="Ausweis hinzufügen" icon="add" onPress={onSignIn} />
      <CardList>
        <ListRow
          icon="alarm-outline"
          title="Keine Frist verpassen"
          description="Ausleihen sehen, verlängern und rechtzeitig erinnert werden."
        />
        <ListRow
          icon="bookmark-outline"
          title="Vorbestellen"
          description="Die Gebühr sehen Sie immer vorher."
        />
        <ListRow
          icon="people-outline"
          title="Für die ganze Familie"
          description={`Bis zu ${MAX_ACCOUNT_COUNT} Ausweise auf einen Blick.`}
        />
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  card: { minHeight: 190, justifyContent: 'space-between', gap: spacing.xl, padding: 20 },
  cardText: { gap: spacing.xs },
});
