// Lets the config import the theme and our own plugins, which are TypeScript.
import 'tsx/cjs';
import { readdirSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { COLORS } from './src/components/theme';

const APP_ID = 'app.leeway.timer';

const config: ExpoConfig = {
  name: 'Leeway',
  slug: 'leeway',
  version: '1.1.0',
  scheme: 'leeway',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      NSAlarmKitUsageDescription:
        'Countdowns ring as alarms, so that you hear them in silent mode too.',
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: COLORS.light.accent,
    },
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // First, because the mods of a plugin run after those of the plugins below it.
    './plugins/withoutPush.ts',
    './plugins/withExactAlarms.ts',
    ['expo-router', { sitemap: false }],
    './plugins/withDeviceBackup.ts',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: false,
        microphonePermission: false,
        // Never shown, since the system's picker needs no permission. The App Store asks for it even so.
        photosPermission: 'Leeway uses the one photo that you pick as its background.',
      },
    ],
    'expo-sqlite',
    [
      'expo-widgets',
      { bundleIdentifier: `${APP_ID}.activity`, groupIdentifier: `group.${APP_ID}` },
    ],
    './plugins/withAddTaskIntent.ts',
    '@bacons/apple-targets',
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_add: {
            foregroundImage: './assets/shortcut-add.png',
            backgroundColor: COLORS.light.accent,
          },
        },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: COLORS.light.accent,
        sounds: readdirSync('assets/sounds').map((file) => `./assets/sounds/${file}`),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
  ],
};

export default config;
