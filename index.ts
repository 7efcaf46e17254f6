import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { registerApp } from '@/registerApp';
import { phoneExportFiles } from '@/services/archive/exportFiles';
import { createClock } from '@/services/device/clock';
import { withSystemAlarms } from '@/services/cues/alarmScheduler';
import { phoneCueConsent } from '@/services/cues/cueConsent';
import { createCuePlayer } from '@/services/cues/cuePlayer';
import { notificationResponses } from '@/services/cues/cueResponses';
import { createNotificationScheduler } from '@/services/cues/notificationScheduler';
import { phoneDisplay } from '@/services/device/display';
import { appForeground } from '@/services/device/foreground';
import { deviceHourCycle } from '@/services/device/hourCycle';
import { folderInbox } from '@/services/device/inbox';
import { createLauncherShortcut } from '@/services/device/launcher';
import { createLiveActivityLockScreen } from '@/services/lockScreen/liveActivity';
import { phonePhotos } from '@/services/device/photos';
import { randomBytes } from '@/services/device/randomBytes';
import { relayAddress } from '@/services/sync/relayAddress';
import { createRelayClient } from '@/services/sync/relayClient';
import { phoneSecretStore } from '@/services/sync/secretStore';
import { createAppleWatchLink } from '@/services/watch/watchLink';
import { yieldToScreen } from '@/services/device/yieldToScreen';
import { blockNotification } from './modules/block-notification';

const clock = createClock(Date.now, appForeground);
const cuePlayer = createCuePlayer();
const address = relayAddress(process.env.EXPO_PUBLIC_RELAY_URL, {
  isDevelopment: __DEV__,
});

registerApp({
  clock,
  foreground: appForeground,
  display: phoneDisplay,
  hourCycle: deviceHourCycle,
  yieldToScreen,
  randomBytes,
  newId: randomUUID,
  // Android can open the app twice in one process, and a shared connection closes with the first.
  connectToDatabase: () => openDatabaseAsync('leeway.db', { useNewConnection: true }),
  cueScheduler: withSystemAlarms(createNotificationScheduler(clock, cuePlayer)),
  cuePlayer,
  cueConsent: phoneCueConsent,
  cueResponses: notificationResponses,
  lockScreen: Platform.OS === 'ios' ? createLiveActivityLockScreen() : blockNotification(),
  relay: address === null ? null : createRelayClient(address),
  secretStore: phoneSecretStore,
  photos: phonePhotos,
  exportFiles: phoneExportFiles,
  openInBrowser: openBrowserAsync,
  watch: Platform.OS === 'ios' ? createAppleWatchLink() : null,
  voiceInbox: folderInbox('from-voice'),
  addTaskShortcut: Platform.OS === 'android' ? createLauncherShortcut() : null,
});
