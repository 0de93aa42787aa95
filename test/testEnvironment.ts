import { createFakeDevice, type FakeDevice } from '../dev/device/createFakeDevice';
import { startFakeApi, type FakeApi } from '../dev/fake-api/startFakeApi';
import { createAppConfig, type AppConfig } from '../src/core/config/appConfig';

export const FALLBACK_PORTAL_URL = 'https://portal.lindenau.example/';

/** A phone and a server. It outlives the app, so it carries the state across a restart. */
export interface TestEnvironment {
  device: FakeDevice;
  api: FakeApi;
  config: AppConfig;
}

const runningApis: FakeApi[] = [];

afterEach(() => Promise.all(runningApis.splice(0).map((api) => api.close())));

/** Creates a fresh install. The phone and the server share one clock, which starts at `startTime`. */
export async function createTestEnvironment(startTime?: string): Promise<TestEnvironment> {
  const device = createFakeDevice(startTime);
  const api = await startFakeApi({ getNow: device.clock.now });
  runningApis.push(api);
  api.fail(() => !device.network.isOnline(), 'disconnect');
  return {
    device,
    api,
    config: createAppConfig({ apiUrl: api.url, portalUrl: FALLBACK_PORTAL_URL }),
  };
}
