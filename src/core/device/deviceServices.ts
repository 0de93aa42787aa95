import type { Notifications } from './notifications';

export type Unsubscribe = () => void;

/** Unencrypted storage. Use it through `src/core/storage`. Every method may reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * The keychain. Keys must match `/^[\w.-]+$/` and cannot be enumerated. A value should stay below
 * 2048 bytes. `getItem` resolves to null for an absent value and rejects while the keychain is
 * inaccessible.
 */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** True until the system reports that there is no connection. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `inactive` occurs on iOS only: in the app switcher and under system dialogs such as Face ID. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface Clock {
  now(): Date;
  /** Calls `callback` once after `delayMs`. The result cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface IdGenerator {
  createUuid(): string;
}

export type AuthenticationResult = 'success' | 'failure' | 'passcode_not_set';

export interface Authenticator {
  hasPasscode(): Promise<boolean>;
  /** Checks biometrics and falls back to the device passcode. A cancelled check is a `failure`. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface ScreenPrivacy {
  /** While enabled, the app switcher shows no preview. On Android this also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface InAppBrowser {
  open(url: string): Promise<void>;
}

export interface Linking {
  /** Opens a `tel:` or `mailto:` URL. Rejects if no installed app handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type HapticEffect = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface Brightness {
  /** Sets the screen to full brightness and resolves to the function that restores it. */
  maximize(): Promise<() => Promise<void>>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface PickedFile {
  sizeInBytes: number;
  readText(): Promise<string>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null if the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}

export interface BackgroundTasks {
  /** Call it in the entry's global scope: the system can run `task` without mounting the app. */
  defineTask(task: () => Promise<void>): void;
  /** Asks the system to run the task periodically, or to stop. The system decides when. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface SystemUi {
  hideSplashScreen(): void;
  /** Sets the colour of the native root view, which shows during transitions and rotation. */
  setBackgroundColor(color: string): Promise<void>;
}

/** Everything that the app needs from the phone. */
export interface DeviceServices {
  storage: KeyValueStorage;
  secrets: SecretStore;
  network: Network;
  appState: AppState;
  clock: Clock;
  ids: IdGenerator;
  authenticator: Authenticator;
  screenPrivacy: ScreenPrivacy;
  notifications: Notifications;
  browser: InAppBrowser;
  linking: Linking;
  haptics: Haptics;
  brightness: Brightness;
  sharing: Sharing;
  backgroundTasks: BackgroundTasks;
  systemUi: SystemUi;
}
