import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useApi } from '../../../core/api/ApiContext';
import type { Library } from '../../../core/api/generated/types.gen';
import { useConfig } from '../../../core/config/ConfigContext';
import { createRequiredContext } from '../../../core/createRequiredContext';
import { logError } from '../../../core/logError';
import type { LibraryStore } from './libraryStore';

const LIBRARY_STALE_TIME_MS = 15 * 60_000;

const [LibraryProvider, useLibraryStore] = createRequiredContext<LibraryStore>('Library');

export { LibraryProvider };

export function useLibraryQuery() {
  const api = useApi();
  const store = useLibraryStore();
  return useQuery({
    queryKey: ['library'],
    staleTime: LIBRARY_STALE_TIME_MS,
    queryFn: async ({ signal }) => {
      const library = await api.getLibrary(signal);
      await store.update(() => library).catch(logError('store the library description'));
      return library;
    },
  });
}

/** Returns the newest known description, or null if the server has never answered. */
export function useLibrary(): Library | null {
  const storedLibrary = useStore(useLibraryStore(), (state) => state.value);
  return useLibraryQuery().data ?? storedLibrary;
}

/** Returns the e-lending portal's URL; the build's own until the server names one. */
export function usePortalUrl(): string {
  const { portalUrl } = useConfig();
  return useLibrary()?.portalUrl ?? portalUrl;
}
