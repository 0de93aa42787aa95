import { StyleSheet } from 'react-native';

import { Button } from '../../components/actions/Button';
import { useOpenInBrowser } from '../../components/actions/useOpenInBrowser';
import { OfflineBanner } from '../../components/feedback/Banner';
import { Card, CardList } from '../../components/layout/Card';
import { SettingsButton, TabHeader } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollScreen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { useIsOnline } from '../../core/device/DeviceContext';
import { EMPTY_CRITERIA, NO_FILTERS } from '../../features/catalog/domain/searchCriteria';
import { usePortalUrl } from '../../features/library/application/LibraryContext';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { CoverFan } from './CoverFan';

const EBOOK_CRITERIA = { ...EMPTY_CRITERIA, filters: { ...NO_FILTERS, format: 'ebook' as const } };

export function EMediaScreen({ navigation }: TabScreenProps<'EMedia'>) {
  const portalUrl = usePortalUrl();
  const isOnline = useIsOnline();
  const openInBrowser = useOpenInBrowser();

  return (
    <ScrollScreen
      header={
        <TabHeader overline="Rund um die Uhr ausleihen" title="E-Medien">
          <SettingsButton />
        </TabHeader>
      }
      contentContainerStyle={styles.content}
    >
      {!isOnline && <OfflineBanner message="Für das Portal brauchen Sie eine Verbindung." />}
      <Card style={styles.card}>
        <CoverFan />
        <AppText variant="heading" role="heading" centered>
          Die digitale Bibliothek
        </AppText>
        <AppText color="onSurfaceVariant" centered style={styles.explanation}>
          E-Books, Hörbücher und Zeitschriften leihen Sie im Portal Ihrer Bibliothek aus.
        </AppText>
        <Button
          label="Portal öffnen"
          icon="open-outline"
          onPress={() => openInBrowser(portalUrl)}
        />
      </Card>
      <CardList>
        <ListRow
          icon="key-outline"
          title="Eigene Anmeldung"
          description="Im Portal melden Sie sich selbst an."
        />
        <ListRow
          icon="albums-outline"
          title="Eigene Ausleihliste"
          description="Ausleihen aus dem Portal stehen dort, nicht unter „Konto“."
        />
        <ListRow
          icon="tablet-portrait-outline"
          title="E-Books im Katalog"
          description="Stöbern und direkt im Portal öffnen."
          onPress={() =>
            navigation.navigate('LinkedSearch', { heading: 'Stöbern', criteria: EBOOK_CRITERIA })
          }
        />
      </CardList>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  card: { gap: spacing.sm },
  explanation: { marginBottom: spacing.sm },
});
