import { useConfig } from '../../core/config/ConfigContext';

/** Resolves a cover's path against our server. Any other value yields no image and no request. */
export function useCoverSource(coverUrl: string | null): { uri: string } | null {
  const { apiUrl } = useConfig();
  return coverUrl?.startsWith('/') ? { uri: apiUrl + coverUrl } : null;
}
