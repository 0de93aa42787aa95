import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../registerApp';
import { createAppConfig } from '../src/core/config/appConfig';
import { createExpoDevice } from '../src/core/device/expo/createExpoDevice';
import { createPreviewDevice } from './device/createPreviewDevice';

const DEV_SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8080';
const DEMO_PORTAL_URL = 'https://emedien.lindenau.example/';

const isBrowser = Platform.OS === 'web';

/** A phone finds the server on the computer that serves the bundle; a browser uses the CORS proxy. */
function getDevServerUrl(): string {
  if (isBrowser) return process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? window.location.origin;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

registerApp({
  device: isBrowser ? createPreviewDevice() : createExpoDevice(),
  config: createAppConfig({
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl(),
    portalUrl: process.env.EXPO_PUBLIC_PORTAL_URL ?? DEMO_PORTAL_URL,
  }),
});
