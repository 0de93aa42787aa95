import { createStore } from 'zustand/vanilla';

import type {
  AppStatus,
  AuthenticationResult,
  DeviceServices,
  Unsubscribe,
} from '../../../core/device/deviceServices';
import { logError } from '../../../core/logError';
import { isLockEnabled } from '../domain/account';
import type { AccountStore } from '../infrastructure/accountStore';

const LOCK_TIMEOUT_MS = 60_000;

interface LockDependencies {
  device: Pick<DeviceServices, 'appState' | 'authenticator' | 'clock' | 'screenPrivacy'>;
  store: AccountStore;
}

/** Account data is hidden while the lock is enabled and `isAuthenticated` is false. */
export function createAccountLock({ device, store }: LockDependencies) {
  const { setState, ...status } = createStore(() => ({ isAuthenticated: false }));
  let backgroundStartMs: number | null = null;

  async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    const result = await device.authenticator.authenticate(promptMessage);
    if (result === 'success') {
      // Android's passcode screen puts the app in the background; that time does not count.
      backgroundStartMs = null;
      setState({ isAuthenticated: true });
    }
    return result;
  }

  /** Changes the setting of every card, but only if the member passes the check. */
  async function setEnabled(biometricLock: boolean): Promise<AuthenticationResult> {
    const result = await authenticate(
      biometricLock ? 'Kontoschutz einschalten' : 'Kontoschutz ausschalten',
    );
    if (result === 'success') {
      await store.update((accounts) => accounts.map((account) => ({ ...account, biometricLock })));
    }
    return result;
  }

  function handleAppStatus(appStatus: AppStatus): void {
    const nowMs = device.clock.now().getTime();
    if (appStatus === 'background') {
      backgroundStartMs ??= nowMs;
    } else if (appStatus === 'active' && backgroundStartMs !== null) {
      const elapsedMs = nowMs - backgroundStartMs;
      backgroundStartMs = null;
      // A negative duration means that the device's clock was set back.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) {
        setState({ isAuthenticated: false });
      }
    }
  }

  function applyScreenPrivacy(): void {
    device.screenPrivacy
      .setEnabled(isLockEnabled(store.getState().value))
      .catch(logError('set screen privacy'));
  }

  function start(): Unsubscribe {
    // Android can mount the app again in a process that is still running.
    setState({ isAuthenticated: false });
    applyScreenPrivacy();
    const unsubscribeAppState = device.appState.subscribe(handleAppStatus);
    const unsubscribeStore = store.subscribe((state, previousState) => {
      if (isLockEnabled(state.value) !== isLockEnabled(previousState.value)) {
        applyScreenPrivacy();
      }
    });
    return () => {
      unsubscribeAppState();
      unsubscribeStore();
    };
  }

  function isLocked(): boolean {
    return isLockEnabled(store.getState().value) && !status.getState().isAuthenticated;
  }

  return { status, isLocked, unlock: () => authenticate('Konto entsperren'), setEnabled, start };
}
