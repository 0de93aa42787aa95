import type { FakeDevice } from './createFakeDevice';

/** The stand-ins that a browser flow or a screenshot scene can control and inspect. */
export type PreviewControls = Pick<
  FakeDevice,
  | 'authenticator'
  | 'backgroundTasks'
  | 'brightness'
  | 'linking'
  | 'network'
  | 'notifications'
  | 'sharing'
>;

declare global {
  interface Window {
    previewControls: PreviewControls;
    /** Runs before the app starts. Define it in an init script. */
    configurePreview?: (controls: PreviewControls) => void;
  }
}
