import type { Page } from 'playwright-core';

import type { PreviewControls } from '../../dev/device/previewControls';
import type { FakeApi } from '../../dev/fake-api/startFakeApi';

interface SceneBase {
  /** The file name, as `<area>-<state>`. */
  name: string;
  /** Also captures the scene on a phone that is 320 pt wide. */
  narrow?: boolean;
  /** Runs in the browser before the app starts, so it cannot use variables of its module. */
  configureDevice?: (controls: PreviewControls) => void;
}

/** A scene against its own `dev/fake-api`, at the fake device's default time. */
interface FakeApiScene extends SceneBase {
  backend?: 'fake-api';
  /** Runs before the app starts. */
  arrange?: (api: FakeApi) => void;
  /** Drives a fresh install, and resolves once the state to capture is on the screen. */
  act: (page: Page, api: FakeApi) => Promise<unknown>;
}

/** A scene against the real server and the demo library, which all such scenes share. */
interface DemoLibraryScene extends SceneBase {
  backend: 'demo-library';
  act: (page: Page) => Promise<unknown>;
}

export type Scene = FakeApiScene | DemoLibraryScene;
