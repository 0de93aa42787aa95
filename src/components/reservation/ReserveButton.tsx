import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TitleWithCopies } from '../../core/api/generated/types.gen';
import { useIsOnline } from '../../core/device/DeviceContext';
import {
  useAccounts,
  useAccountServices,
} from '../../features/accounts/application/AccountsContext';
import { useDialog } from '../account/useDialog';
import { Button } from '../actions/Button';
import { ReservationSheet } from './ReservationSheet';

/** "Vorbestellen" with its sheet. A visitor without a card signs in and returns to the sheet. */
export function ReserveButton({ detail }: { detail: TitleWithCopies }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { store } = useAccountServices();
  const hasAccount = useAccounts().length > 0;
  const { open, close, isOpen, openCount } = useDialog<void>();

  // Returning from the sign-in screen without a card ends the reservation.
  useFocusEffect(
    useCallback(() => {
      if (store.getState().value.length === 0) {
        close();
      }
    }, [store, close]),
  );

  function startReservation(): void {
    open();
    if (!hasAccount) {
      navigation.navigate('AddCard');
    }
  }

  return (
    <>
      <Button label="Vorbestellen" disabled={!isOnline} onPress={startReservation} />
      {openCount > 0 && hasAccount && (
        <ReservationSheet
          key={openCount}
          detail={detail}
          visible={isOpen && isFocused}
          onClose={close}
          onEnterPassword={(accountId) => navigation.navigate('AddCard', { accountId })}
        />
      )}
    </>
  );
}
