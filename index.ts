import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { openBrowserAsync } from 'expo-web-browser';
import { registerApp } from '@/registerApp';
import { deleteCachedExports, phoneExportFiles } from '@/services/archive/exportFiles';
import { createClock } from '@/services/device/clock';
import { phoneCueConsent } from '@/services/cues/cueConsent';
import { phoneCueTaps } from '@/services/cues/cueTaps';
import { phoneDisplay } from '@/services/device/display';
import { appForeground } from '@/services/device/foreground';
import { deviceHourCycle } from '@/services/device/hourCycle';
import { folderInbox } from '@/services/device/inbox';
import { readInstallId } from '@/services/device/installId';
import { phonePhotos } from '@/services/device/photos';
import { randomBytes } from '@/services/device/randomBytes';
import { createPlatformServices } from '@/services/platformServices';
import { relayAddress } from '@/services/sync/relayAddress';
import { createRelayClient } from '@/services/sync/relayClient';
import { phoneSecretStore } from '@/services/sync/secretStore';
import { yieldToScreen } from '@/services/device/yieldToScreen';

const clock = createClock(Date.now, appForeground);
const address = relayAddress(process.env.EXPO_PUBLIC_RELAY_URL, {
  isDevelopment: __DEV__,
});

deleteCachedExports();

registerApp({
  ...createPlatformServices(clock),
  clock,
  foreground: appForeground,
  display: phoneDisplay,
  hourCycle: deviceHourCycle,
  yieldToScreen,
  randomBytes,
  newId: randomUUID,
  installId: readInstallId(),
  // Android can open the app twice in one process, and a shared connection closes with the first.
  connectToDatabase: () => openDatabaseAsync('leeway.db', { useNewConnection: true }),
  cueConsent: phoneCueConsent,
  cueTaps: phoneCueTaps,
  relay: address === null ? null : createRelayClient(address),
  secretStore: phoneSecretStore,
  photos: phonePhotos,
  exportFiles: phoneExportFiles,
  openInBrowser: openBrowserAsync,
  voiceInbox: folderInbox('from-voice'),
});
