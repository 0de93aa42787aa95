import { z } from 'zod';

import branding from '../../../branding.json';
import { version } from '../../../package.json';

const REQUEST_TIMEOUT_MS = 15_000;

export interface AppConfig {
  appName: string;
  appVersion: string;
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** The e-lending portal to use until `/library` has answered. */
  portalUrl: string;
  requestTimeoutMs: number;
}

/** The values of `EXPO_PUBLIC_API_URL` and `EXPO_PUBLIC_PORTAL_URL`. */
export interface AppUrls {
  apiUrl: string | undefined;
  portalUrl: string | undefined;
}

function parseUrl(variableName: string, value: string | undefined): string {
  const result = z.url({ protocol: /^https?$/ }).safeParse(value);
  if (!result.success) {
    throw new Error(`${variableName} must be an HTTP or HTTPS URL, but is "${value ?? ''}"`);
  }
  return result.data;
}

/** Throws an error that names the variable if a URL is missing or malformed. */
export function createAppConfig({ apiUrl, portalUrl }: AppUrls): AppConfig {
  return {
    appName: branding.name,
    appVersion: version,
    apiUrl: parseUrl('EXPO_PUBLIC_API_URL', apiUrl).replace(/\/+$/, ''),
    portalUrl: parseUrl('EXPO_PUBLIC_PORTAL_URL', portalUrl),
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  };
}
