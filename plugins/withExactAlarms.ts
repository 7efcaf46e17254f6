import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// Android 13 and later grant the first at install. Android 12 knows only the second.
const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these, Android delivers cues minutes after their time, and says nothing of it. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const names = PERMISSIONS.map((permission) => permission['android:name']);
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !names.includes($['android:name']),
    );
    manifest['uses-permission'] = [...others, ...PERMISSIONS.map(($) => ({ $ }))];
    return mod;
  });

export default withExactAlarms;
