import type { ReactNode } from 'react';

import { useIsLocked } from '../../features/accounts/application/AccountsContext';
import { StackHeader } from '../layout/Header';
import { ScrollScreen } from '../layout/Screen';
import { LockNotice } from './LockNotice';

interface LockGateProps {
  /** The header of the lock screen. */
  header?: ReactNode;
  children: ReactNode;
}

/** Unmounts a screen while the accounts are locked, which also closes its sheets and dialogs. */
export function LockGate({ header = <StackHeader />, children }: LockGateProps) {
  if (!useIsLocked()) {
    return children;
  }
  return (
    <ScrollScreen header={header}>
      <LockNotice />
    </ScrollScreen>
  );
}
