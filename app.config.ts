import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import branding from './branding.json';
import { version } from './package.json';

const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';

const SPLASH_BACKGROUND = { light: '#FAF9F7', dark: '#1E1F22' };
const FACE_ID_PERMISSION = 'Mit Face ID schützen Sie Ihr Bibliothekskonto vor fremden Blicken.';

/** Libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from ShortcutBadger in expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function requireHttpsUrl(variableName: string, value = ''): void {
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(
      `${variableName} must be an HTTPS URL, but is "${value}". Set APP_VARIANT=development for a development build.`,
    );
  }
}

function parseBuildNumber(value = '1'): number {
  if (!/^[1-9]\d{0,8}$/.test(value)) {
    throw new Error(`APP_BUILD_NUMBER must be a positive integer, but is "${value}"`);
  }
  return Number(value);
}

/** expo-notifications always adds the entitlement for remote push, which the app does not use. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-task-manager always adds the `fetch` mode, but the sync is a `processing` task. */
const withProcessingModeOnly: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlist) => {
    infoPlist.modResults.UIBackgroundModes = ['processing'];
    return infoPlist;
  });

export default function createExpoConfig(): ExpoConfig {
  if (!IS_DEVELOPMENT) {
    requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
    requireHttpsUrl('EXPO_PUBLIC_PORTAL_URL', process.env.EXPO_PUBLIC_PORTAL_URL);
  }
  const applicationId = IS_DEVELOPMENT ? `${branding.applicationId}.dev` : branding.applicationId;
  const buildNumber = parseBuildNumber(process.env.APP_BUILD_NUMBER);

  const config: ExpoConfig = {
    name: IS_DEVELOPMENT ? `${branding.name} Dev` : branding.name,
    slug: branding.slug,
    version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'de',
        CFBundleLocalizations: ['de'],
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: IS_DEVELOPMENT,
        },
      },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      // A backup would contain the scheduled notifications, which name borrowed titles.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
      },
    },
    plugins: [
      'expo-background-task',
      ['expo-build-properties', { android: { usesCleartextTraffic: IS_DEVELOPMENT } }],
      ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: branding.colors.light.primary },
      ],
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: SPLASH_BACKGROUND.light,
          dark: { image: './assets/splash-icon.png', backgroundColor: SPLASH_BACKGROUND.dark },
        },
      ],
    ],
  };
  return withoutRemotePush(withProcessingModeOnly(config));
}
