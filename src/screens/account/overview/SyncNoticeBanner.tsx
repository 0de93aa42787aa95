import { useNavigation } from '@react-navigation/native';

import type { TextLinkProps } from '../../../components/actions/TextLink';
import { Banner } from '../../../components/feedback/Banner';
import { showErrorToast } from '../../../components/feedback/showErrorToast';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { joinParts } from '../../../core/format/text';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import type { SyncNotice } from '../../../features/accounts/domain/syncNotices';

const noticeTitles: Record<SyncNotice['kind'], string> = {
  password_required: 'Anmeldung nötig',
  sign_in_failed: 'Anmeldung nötig',
  incomplete: 'Konto konnte nicht vollständig geladen werden',
  request: 'Konto konnte nicht aktualisiert werden',
};

export function SyncNoticeBanner({
  notice,
  showsOwner,
}: {
  notice: SyncNotice;
  showsOwner: boolean;
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { manager, sync } = useAccountServices();
  const { kind, accounts, reason, isRetrying } = notice;
  const needsPassword = kind === 'password_required';
  const accountId = accounts[0].id;
  const ownerNames = showsOwner && accounts.map((account) => account.displayName).join(', ');
  useAnnouncement(noticeTitles[kind]);

  function retrySync(): void {
    if (needsPassword) {
      manager.retrySignIn(accountId).catch(showErrorToast('Anmeldung nicht möglich'));
    } else {
      accounts.forEach((account) => void sync.syncAccount(account.id));
    }
  }

  const retryAction: TextLinkProps = {
    label: isRetrying ? 'Wird geladen …' : 'Erneut versuchen',
    disabled: isRetrying || !isOnline,
    onPress: retrySync,
  };
  const passwordAction: TextLinkProps = {
    label: 'Passwort eingeben',
    onPress: () => navigation.navigate('AddCard', { accountId }),
  };

  return (
    <Banner
      tone={needsPassword ? 'error' : 'warning'}
      icon={needsPassword ? 'key' : 'warning'}
      title={noticeTitles[kind]}
      message={joinParts(
        [ownerNames, reason ?? 'Die Liste der Ausleihen ist vielleicht nicht aktuell.'],
        ': ',
      )}
      actions={needsPassword ? [passwordAction, retryAction] : [retryAction]}
    />
  );
}
