import { StyleSheet, View } from 'react-native';

import type { Reservation, TitleWithCopies } from '../../core/api/generated/types.gen';
import { useDevice } from '../../core/device/DeviceContext';
import { useAccounts, useIsLocked } from '../../features/accounts/application/AccountsContext';
import { useAccountChoice } from '../../features/accounts/application/useAccountOverviews';
import { isPasswordRequired } from '../../features/accounts/domain/account';
import type { AccountOverview } from '../../features/accounts/domain/accountOverview';
import { useReservationForm } from '../../features/reservations/application/useReservationForm';
import { spacing } from '../../theme/metrics';
import { AccountChips } from '../account/AccountChips';
import { LockNotice } from '../account/LockNotice';
import { useAccountToast } from '../account/useAccountToast';
import type { DialogProps } from '../account/useDialog';
import { Banner } from '../feedback/Banner';
import { Sheet } from '../overlay/Sheet';
import { ReservationFooter } from './ReservationFooter';
import { BranchChoice, CopyChoice, FieldGroup } from './ReservationOptions';

interface ReservationSheetProps extends DialogProps {
  detail: TitleWithCopies;
  onEnterPassword: (accountId: string) => void;
}

export function ReservationSheet(props: ReservationSheetProps) {
  const [overview, chooseAccount] = useAccountChoice();
  return (
    overview && (
      <AccountReservationSheet {...props} overview={overview} onChooseAccount={chooseAccount} />
    )
  );
}

interface AccountReservationSheetProps extends ReservationSheetProps {
  overview: AccountOverview;
  onChooseAccount: (accountId: string) => void;
}

function AccountReservationSheet({
  detail,
  visible,
  onClose,
  onEnterPassword,
  overview: { account, data },
  onChooseAccount,
}: AccountReservationSheetProps) {
  const { haptics } = useDevice();
  const showAccountToast = useAccountToast();
  const accounts = useAccounts();
  const isLocked = useIsLocked();
  const passwordProblem = isPasswordRequired(account.signInProblem) ? account.signInProblem : null;
  const form = useReservationForm({
    detail,
    account,
    isActive: visible && !isLocked && passwordProblem === null,
    onPlaced: reportSuccess,
  });
  const isReserved = data.reservations?.value.some(({ titleId }) => titleId === detail.title.id);

  function reportSuccess({ pickupBranchName }: Reservation): void {
    onClose();
    haptics.play('success');
    showAccountToast({
      tone: 'success',
      title: 'Vorbestellt',
      message: `Abholort: ${pickupBranchName}`,
    });
  }

  return (
    <Sheet
      visible={visible}
      onDismiss={onClose}
      dismissable={!form.submission.isPending}
      title="Vorbestellen"
      subtitle={detail.title.title}
      footer={!isLocked && !passwordProblem && <ReservationFooter form={form} />}
    >
      {isLocked ? (
        <LockNotice />
      ) : (
        <View style={styles.fields}>
          {accounts.length > 1 && (
            <FieldGroup title="Ausweis">
              <AccountChips
                accounts={accounts}
                selectedId={account.id}
                disabled={form.submission.isPending}
                onSelect={(accountId) => {
                  form.submission.clearError();
                  onChooseAccount(accountId);
                }}
              />
            </FieldGroup>
          )}
          {passwordProblem ? (
            <Banner
              tone="error"
              icon="key"
              title="Anmeldung nötig"
              message={passwordProblem.message}
              actions={[{ label: 'Passwort eingeben', onPress: () => onEnterPassword(account.id) }]}
            />
          ) : (
            <>
              {isReserved && visible && !detail.requiresCopyId && (
                <Banner
                  tone="info"
                  icon="bookmark"
                  title="Mit diesem Ausweis schon vorbestellt"
                  message="Es entsteht keine zweite Vorbestellung."
                />
              )}
              {detail.requiresCopyId && <CopyChoice form={form} />}
              {!form.isCopyMissing && <BranchChoice form={form} />}
            </>
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
