import { showErrorToast } from '../../components/feedback/showErrorToast';
import {
  useSettings,
  useUpdateSettings,
} from '../../features/settings/application/SettingsContext';
import type { Settings } from '../../features/settings/domain/settings';

/** `saveSettings` reports a failed write in a toast; the controls then keep their old values. */
export function useSettingsForm() {
  const updateSettings = useUpdateSettings();
  return {
    settings: useSettings(),
    saveSettings: (changes: Partial<Settings>) =>
      void updateSettings(changes).catch(showErrorToast('Einstellung nicht gespeichert')),
  };
}
