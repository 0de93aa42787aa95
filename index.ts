import { registerApp } from './registerApp';
import { createAppConfig } from './src/core/config/appConfig';
import { createExpoDevice } from './src/core/device/expo/createExpoDevice';

registerApp({
  device: createExpoDevice(),
  config: createAppConfig({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    portalUrl: process.env.EXPO_PUBLIC_PORTAL_URL,
  }),
});
