import { showErrorToast } from '../../components/feedback/showErrorToast';
import { showToast } from '../../components/feedback/toast';
import { useDevice } from '../../core/device/DeviceContext';
import {
  useWishlist,
  useWishlistService,
} from '../../features/wishlist/application/WishlistContext';
import { createWishlistFile, readWishlistFile } from '../../features/wishlist/domain/wishlistFile';

/** Exports and imports the wishlist as a file, and reports the outcome in a toast. */
export function useWishlistTransfer() {
  const { sharing, clock } = useDevice();
  const wishlist = useWishlistService();
  const entries = useWishlist().value;

  async function importPickedFile() {
    const file = await sharing.pickFile();
    if (file === null) {
      return;
    }
    const addedCount = await wishlist.addEntries(await readWishlistFile(file));
    showToast(
      addedCount > 0
        ? { tone: 'success', title: `${addedCount} Titel hinzugefügt` }
        : {
            tone: 'info',
            title: 'Keine neuen Titel',
            message: 'Alles aus der Datei steht schon auf Ihrer Merkliste.',
          },
    );
  }

  return {
    exportFile: () =>
      void sharing
        .shareFile(createWishlistFile(entries, clock.now()))
        .catch(showErrorToast('Nicht gesichert')),
    importFile: () => void importPickedFile().catch(showErrorToast('Nichts importiert')),
  };
}
