import type { KeyValueStorage } from '../../../core/device/deviceServices';
import { createPersistedStore, type PersistedStore } from '../../../core/storage/persistedStore';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createPersistedStore({
    storage,
    key: 'settings',
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });
}
