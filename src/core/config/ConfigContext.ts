import { createRequiredContext } from '../createRequiredContext';
import type { AppConfig } from './appConfig';

export const [ConfigProvider, useConfig] = createRequiredContext<AppConfig>('Config');
