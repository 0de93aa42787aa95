import type { Library } from '../../../core/api/generated/types.gen';
import { zLibrary } from '../../../core/api/generated/zod.gen';
import type { KeyValueStorage } from '../../../core/device/deviceServices';
import { createPersistedStore, type PersistedStore } from '../../../core/storage/persistedStore';

/** The last reply of `GET /library`, so that hours, links and the barcode settings work offline. */
export type LibraryStore = PersistedStore<Library | null>;

export function createLibraryStore(storage: KeyValueStorage): LibraryStore {
  return createPersistedStore({
    storage,
    key: 'library',
    schema: zLibrary.nullable(),
    defaultValue: null,
  });
}
