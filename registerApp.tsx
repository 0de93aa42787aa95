import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices, type AppEnvironment } from './src/composition/createServices';
import { runBackgroundSync } from './src/composition/serviceLifecycle';

/**
 * The screens and the background task share one set of services, because the system can run both
 * at once. Two sets would each attempt a silent login and overwrite each other's stored values.
 */
export function registerApp(environment: AppEnvironment): void {
  const services = createServices(environment);
  environment.device.backgroundTasks.defineTask(() => runBackgroundSync(services));
  registerRootComponent(() => <App services={services} />);
}
