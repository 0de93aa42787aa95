import { useCallback } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '../../../core/createRequiredContext';
import type { Settings } from '../domain/settings';
import type { SettingsStore } from './settingsStore';

const [SettingsProvider, useSettingsStore] = createRequiredContext<SettingsStore>('Settings');

export { SettingsProvider };

export function useSettings(): Settings {
  return useStore(useSettingsStore(), (state) => state.value);
}

/** The returned function rejects, and changes nothing, if the settings cannot be saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const store = useSettingsStore();
  return useCallback(
    (changes) => store.update((settings) => ({ ...settings, ...changes })),
    [store],
  );
}
