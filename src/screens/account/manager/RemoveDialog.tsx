import { ErrorBanner } from '../../../components/account/ErrorBanner';
import type { DialogProps } from '../../../components/account/useDialog';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { useAsyncAction } from '../../../core/useAsyncAction';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import type { Account } from '../../../features/accounts/domain/account';

export function RemoveDialog({ account, visible, onClose }: DialogProps & { account: Account }) {
  const { manager } = useAccountServices();
  const removal = useAsyncAction(async () => {
    await manager.removeAccount(account);
    onClose();
    showToast({ tone: 'success', title: 'Ausweis entfernt' });
  });

  return (
    <ConfirmDialog
      visible={visible}
      destructive
      icon="trash-outline"
      title="Ausweis entfernen?"
      message={`Passwort, Kontodaten und Erinnerungen für „${account.displayName}“ werden von diesem Gerät gelöscht. Das Konto bei der Bibliothek bleibt bestehen.`}
      confirmLabel="Entfernen"
      loading={removal.isPending}
      onConfirm={removal.run}
      onCancel={onClose}
    >
      <ErrorBanner title="Ausweis nicht entfernt" error={removal.error} />
    </ConfirmDialog>
  );
}
