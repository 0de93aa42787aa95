import { useState } from 'react';

import { IconButton } from '../../components/actions/IconButton';
import { CardList } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useWishlistTransfer } from './useWishlistTransfer';

export function WishlistMenu() {
  const [isOpen, setIsOpen] = useState(false);
  const { exportFile, importFile } = useWishlistTransfer();
  const closeAndRun = (action: () => void) => () => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Merkliste sichern oder importieren"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title="Merkliste sichern"
        subtitle="Sie ist nur auf diesem Gerät gespeichert."
      >
        <CardList>
          <ListRow
            icon="save-outline"
            title="Als Datei sichern"
            description="Zum Beispiel vor einem Gerätewechsel"
            onPress={closeAndRun(exportFile)}
          />
          <ListRow
            icon="folder-open-outline"
            title="Aus Datei importieren"
            description="Ergänzt Ihre Liste und löscht nichts"
            onPress={closeAndRun(importFile)}
          />
        </CardList>
      </Sheet>
    </>
  );
}
