import { registerRootComponent } from 'expo';

import { App } from './App';
import type { AppEnvironment } from './src/composition/createServices';

export function registerApp(environment: AppEnvironment): void {
  registerRootComponent(() => <App {...environment} />);
}
