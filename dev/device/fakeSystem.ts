import { createEmitter } from '../../src/core/createEmitter';
import type {
  AppState,
  AppStatus,
  Authenticator,
  BackgroundTasks,
  Brightness,
  Network,
  ScreenPrivacy,
  Sharing,
  TextFile,
} from '../../src/core/device/deviceServices';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { emit, subscribe } = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe,
    setOnline(value) {
      isOnline = value;
      emit(value);
    },
  };
}

export interface FakeAppState extends AppState {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const { emit, subscribe } = createEmitter<AppStatus>();
  let status: AppStatus = 'active';
  return {
    getStatus: () => status,
    subscribe,
    setStatus(value) {
      status = value;
      emit(value);
    },
  };
}

export interface FakeAuthenticator extends Authenticator {
  isPasscodeSet: boolean;
  outcome: 'success' | 'failure';
  promptCount: number;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const fake: FakeAuthenticator = {
    isPasscodeSet: true,
    outcome: 'success',
    promptCount: 0,
    hasPasscode: async () => fake.isPasscodeSet,
    async authenticate() {
      fake.promptCount += 1;
      return fake.isPasscodeSet ? fake.outcome : 'passcode_not_set';
    },
  };
  return fake;
}

export function createFakeScreenPrivacy(): ScreenPrivacy & { isEnabled: boolean } {
  const fake = {
    isEnabled: false,
    async setEnabled(isEnabled: boolean) {
      fake.isEnabled = isEnabled;
    },
  };
  return fake;
}

export function createFakeBrightness(): Brightness & { isMaximized: boolean } {
  const fake = {
    isMaximized: false,
    async maximize() {
      fake.isMaximized = true;
      return async () => {
        fake.isMaximized = false;
      };
    },
  };
  return fake;
}

export interface FakeSharing extends Sharing {
  readonly sharedTexts: string[];
  readonly sharedFiles: TextFile[];
  /** The content of the file that the user picks, or null to cancel the picker. */
  pickedFileContent: string | null;
}

export function createFakeSharing(): FakeSharing {
  const fake: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    pickedFileContent: null,
    shareText: async (text) => void fake.sharedTexts.push(text),
    shareFile: async (file) => void fake.sharedFiles.push(file),
    async pickFile() {
      const content = fake.pickedFileContent;
      return content === null
        ? null
        : { sizeInBytes: new TextEncoder().encode(content).length, readText: async () => content };
    },
  };
  return fake;
}

export interface FakeBackgroundTasks extends BackgroundTasks {
  isEnabled: boolean;
  /** Runs the task as the system would: only while it is enabled. */
  run(): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let definedTask: (() => Promise<void>) | undefined;
  const fake: FakeBackgroundTasks = {
    isEnabled: false,
    defineTask(task) {
      definedTask = task;
    },
    async setEnabled(isEnabled) {
      fake.isEnabled = isEnabled;
    },
    async run() {
      if (fake.isEnabled) {
        await definedTask?.();
      }
    },
  };
  return fake;
}
