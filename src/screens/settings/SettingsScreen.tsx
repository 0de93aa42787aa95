import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { CardList } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollScreen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useConfig } from '../../core/config/ConfigContext';
import { useLibrary } from '../../features/library/application/LibraryContext';
import type { StackScreenProps } from '../../navigation/routes';
import { NotificationSettings } from './NotificationSettings';
import { useSettingsForm } from './useSettingsForm';

const THEME_SEGMENTS = [
  { value: 'system', label: 'Automatisch' },
  { value: 'light', label: 'Hell' },
  { value: 'dark', label: 'Dunkel' },
] as const;

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { appName } = useConfig();
  const { settings, saveSettings } = useSettingsForm();
  const hasOpeningHours = useLibrary()?.capabilities.openingHours;

  return (
    <ScrollScreen header={<StackHeader title="Einstellungen" />}>
      <NotificationSettings />
      <SectionHeader title="Darstellung" />
      <SegmentedControl
        segments={THEME_SEGMENTS}
        value={settings.theme}
        onChange={(theme) => saveSettings({ theme })}
      />
      <SectionHeader title="Mehr" />
      <CardList>
        <ListRow
          icon="people-outline"
          title="Ausweise verwalten"
          onPress={() => navigation.navigate('AccountsManager')}
        />
        <ListRow
          icon="business-outline"
          title={hasOpeningHours ? 'Standorte und Öffnungszeiten' : 'Standorte'}
          onPress={() => navigation.navigate('Branches')}
        />
        <ListRow
          icon="information-circle-outline"
          title={`Über ${appName}`}
          onPress={() => navigation.navigate('About')}
        />
      </CardList>
    </ScrollScreen>
  );
}
