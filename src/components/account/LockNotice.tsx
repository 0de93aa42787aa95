import { useState } from 'react';

import { useAsyncAction } from '../../core/useAsyncAction';
import { useAccountServices } from '../../features/accounts/application/AccountsContext';
import { EmptyState } from '../feedback/EmptyState';
import { showErrorToast } from '../feedback/showErrorToast';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

/** Takes the place of account data while it is locked. */
export function LockNotice() {
  const { lock, manager } = useAccountServices();
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const unlock = useAsyncAction(() =>
    lock
      .unlock()
      .then((result) => setIsPasscodeMissing(result === 'passcode_not_set'))
      .catch(showErrorToast('Entsperren nicht möglich')),
  );
  const removal = useAsyncAction(() =>
    manager.removeAllAccounts().catch(showErrorToast('Ausweise nicht entfernt')),
  );

  if (!isPasscodeMissing) {
    return (
      <EmptyState
        icon="finger-print"
        title="Ihr Konto ist geschützt"
        message="Entsperren Sie Ihr Konto mit Fingerabdruck, Gesicht oder Gerätecode."
        action={{ label: 'Entsperren', variant: 'primary', onPress: unlock.run }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="keypad-outline"
        tone="warning"
        title="Kein Gerätecode eingerichtet"
        message="Zum Entsperren braucht das Gerät einen Code. Richten Sie ihn in den Einstellungen ein, oder entfernen Sie die Ausweise und melden Sie sich neu an."
        action={{ label: 'Erneut versuchen', variant: 'primary', onPress: unlock.run }}
        secondaryAction={{
          label: 'Alle Ausweise entfernen',
          onPress: () => setIsConfirmingRemoval(true),
        }}
      />
      <ConfirmDialog
        visible={isConfirmingRemoval}
        destructive
        icon="trash-outline"
        title="Alle Ausweise entfernen?"
        message="Passwörter, Kontodaten und Erinnerungen werden von diesem Gerät gelöscht. Ihre Merkliste und Ihre Konten bei der Bibliothek bleiben bestehen."
        confirmLabel="Entfernen"
        loading={removal.isPending}
        onConfirm={removal.run}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
