import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APP_ID = 'com.oatmile.app';
const ICON_BACKGROUND_COLOR = '#2D2A26';
const ACCENT_COLOR = '#1580D8';
const NOTIFICATION_ICON = './assets/icons/notification.png';
const MOTION_PERMISSION_TEXT =
  'Oatmile reads your step count to show your daily steps. It stays on this phone.';

/** Declared by the Expo template or by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no badge. */
const BADGE_PERMISSIONS = [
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

const config: ExpoConfig = {
  name: 'Oatmile',
  slug: 'oatmile',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.health.READ_STEPS',
      // expo-task-manager's persisted jobs require it, and its manifest does not declare it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...BADGE_PERMISSIONS],
  },
  plugins: [
    // Modifications run in reverse order, so the first plugin sees what the others added.
    './plugins/withoutUnusedCapabilities',
    './plugins/withDataExtractionRules',
    ['./plugins/withAccentColor', { color: ACCENT_COLOR }],
    [
      'expo-build-properties',
      {
        // Health Connect requires API level 26.
        android: { minSdkVersion: 26 },
        // The iOS 27 SDK requires the scene life cycle, which the SDK 57 template lacks.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F9F7F5',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Oatmile uses your location during a run or walk to measure your route, distance and pace.',
        locationAlwaysAndWhenInUsePermission:
          'Oatmile keeps recording a run or walk while your screen is locked. It stops when you finish.',
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PERMISSION_TEXT,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PERMISSION_TEXT }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT_COLOR }],
    // The interface is English, so it is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    'react-native-health-connect',
    '@rnmapbox/maps',
  ],
};

export default config;
