import { createRequiredContext } from '../createRequiredContext';
import type { ApiClient } from './apiClient';

export const [ApiProvider, useApi] = createRequiredContext<ApiClient>('Api');
