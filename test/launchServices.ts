import { createServices, type Services } from '../src/composition/createServices';
import {
  loadServices,
  runBackgroundSync,
  startServices,
} from '../src/composition/serviceLifecycle';
import type { TestEnvironment } from './testEnvironment';

export interface LaunchedServices extends Services {
  /** Syncs, and resolves once the reminders and notices reflect the result. */
  refresh(): Promise<void>;
  stop(): void;
}

/** Resolves after all work that waits only for the in-memory device. */
export function flushDeviceTasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the app without its screens and waits for the sync that a launch starts. */
export async function launchServices(environment: TestEnvironment): Promise<LaunchedServices> {
  const services = createServices(environment);
  await loadServices(services);
  const stop = startServices(services);
  async function refresh(): Promise<void> {
    await services.accounts.sync.syncAll();
    await flushDeviceTasks();
  }
  await refresh();
  return { ...services, refresh, stop };
}

/** Runs the background task in a new process, as the system does after the app has been closed. */
export async function runBackgroundTask(environment: TestEnvironment): Promise<void> {
  const { appState, backgroundTasks } = environment.device;
  appState.setStatus('background');
  backgroundTasks.defineTask(() => runBackgroundSync(createServices(environment)));
  await backgroundTasks.run();
}
