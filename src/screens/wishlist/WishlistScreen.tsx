import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../components/actions/IconButton';
import { EmptyState, ErrorState } from '../../components/feedback/EmptyState';
import { showErrorToast } from '../../components/feedback/showErrorToast';
import { TabHeader } from '../../components/layout/Header';
import { Screen, ScrollScreen } from '../../components/layout/Screen';
import { useDevice } from '../../core/device/DeviceContext';
import { joinParts } from '../../core/format/text';
import { useLibrary } from '../../features/library/application/LibraryContext';
import { getBranchName } from '../../features/library/domain/branches';
import { useWishlistItems } from '../../features/wishlist/application/useWishlistItems';
import { useWishlistService } from '../../features/wishlist/application/WishlistContext';
import {
  countAvailableItems,
  filterByBranch,
  formatListText,
} from '../../features/wishlist/domain/wishlistItems';
import type { TabScreenProps } from '../../navigation/routes';
import { useWishlistTransfer } from './useWishlistTransfer';
import { WishlistContent } from './WishlistContent';
import { WishlistMenu } from './WishlistMenu';

export function WishlistScreen({ navigation }: TabScreenProps<'Wishlist'>) {
  const { sharing } = useDevice();
  const library = useLibrary();
  const service = useWishlistService();
  const wishlist = useWishlistItems(useIsFocused());
  const { importFile } = useWishlistTransfer();
  const [branchId, setBranchId] = useState<string | null>(null);
  const { items } = wishlist;

  if (items.length === 0) {
    return (
      <ScrollScreen header={<TabHeader overline="Für den nächsten Besuch" title="Merkliste" />}>
        {wishlist.status === 'failed' ? (
          <ErrorState
            title="Merkliste nicht geladen"
            message="Der Speicher des Geräts ließ sich nicht lesen. Es wurde nichts gelöscht."
            onRetry={() => void service.load()}
          />
        ) : (
          <EmptyState
            icon="heart-outline"
            title="Noch nichts gemerkt"
            message="Tippen Sie bei einem Titel auf das Herz. Hier sehen Sie dann, was gerade im Regal steht."
            action={{
              label: 'Zur Suche',
              variant: 'primary',
              onPress: () => navigation.navigate('Search'),
            }}
            secondaryAction={{ label: 'Aus Datei importieren', onPress: importFile }}
          />
        )}
      </ScrollScreen>
    );
  }

  const visibleItems = branchId === null ? items : filterByBranch(items, branchId);
  const overline = joinParts([
    `${items.length} Titel`,
    wishlist.checkedAt && `${countAvailableItems(visibleItems)} verfügbar`,
  ]);

  function shareList() {
    sharing
      .shareText(formatListText(visibleItems, branchId && getBranchName(library, branchId)))
      .catch(showErrorToast('Teilen nicht möglich'));
  }

  return (
    <Screen
      header={
        <TabHeader overline={overline} title="Merkliste">
          <IconButton
            icon="share-outline"
            accessibilityLabel="Merkliste teilen"
            disabled={visibleItems.length === 0}
            onPress={shareList}
          />
          <WishlistMenu />
        </TabHeader>
      }
    >
      <WishlistContent
        wishlist={wishlist}
        visibleItems={visibleItems}
        branchId={branchId}
        onChangeBranch={setBranchId}
      />
    </Screen>
  );
}
