import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/logo.png';
import { useOpenInBrowser } from '../../components/actions/useOpenInBrowser';
import { Card, CardList } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollScreen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { useConfig } from '../../core/config/ConfigContext';
import { useLibrary } from '../../features/library/application/LibraryContext';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

const LEGAL_LINKS = [
  { name: 'imprintUrl', title: 'Impressum', icon: 'document-text-outline' },
  { name: 'privacyUrl', title: 'Datenschutz', icon: 'shield-checkmark-outline' },
  { name: 'accessibilityUrl', title: 'Barrierefreiheit', icon: 'accessibility-outline' },
] as const;

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
  const { appName, appVersion } = useConfig();
  const library = useLibrary();
  const openInBrowser = useOpenInBrowser();

  return (
    <ScrollScreen
      header={<StackHeader title={`Über ${appName}`} />}
      contentContainerStyle={styles.content}
    >
      <View style={styles.identity}>
        <Image source={appIcon} alt="" style={styles.icon} />
        <AppText variant="display" centered>
          {appName}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          Version {appVersion}
        </AppText>
      </View>
      <Card style={styles.card}>
        <AppText variant="title">{library?.name ?? 'Ihre Bibliothek'}</AppText>
        <AppText color="onSurfaceVariant">
          Für die Inhalte dieser App ist die Bibliothek verantwortlich. Bei Fragen zu Katalog, Konto
          und Gebühren hilft Ihnen ihr Team weiter. Die App ist kostenlos.
        </AppText>
      </Card>
      <CardList>
        {LEGAL_LINKS.map(({ name, title, icon }) => {
          const url = library?.links[name];
          return url ? (
            <ListRow
              key={name}
              icon={icon}
              title={title}
              trailing={<Icon name="open-outline" size={18} color="onSurfaceVariant" />}
              onPress={() => openInBrowser(url)}
            />
          ) : null;
        })}
        <ListRow
          icon="code-slash-outline"
          title="Open-Source-Lizenzen"
          onPress={() => navigation.navigate('Licenses')}
        />
      </CardList>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  icon: { width: 96, height: 96, marginBottom: spacing.md, borderRadius: 24 },
  card: { gap: spacing.xs },
});
