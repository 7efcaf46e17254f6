import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { SECOND_MS } from '@/domain/time/time';
import { systemAlarms } from '../../../modules/system-alarms';
import type { Clock } from '../device/clock';
import type { CuePlayer } from './cuePlayer';
import type { CuePermission, CueScheduler } from './cueScheduler';
import { createInAppCues } from './inAppCues';
import { prepareNotification } from './notificationRequest';

/** iOS rejects, and Android drops, a notification whose time has passed when it gets there. */
const LEAD_MS = SECOND_MS;

/** Cues as local notifications. Without permission, they still sound while the app is open. */
export function createNotificationScheduler(clock: Clock, player: CuePlayer): CueScheduler {
  const inApp = createInAppCues(clock, player);
  playInOpenApp(player);

  return {
    async schedule(id, at, _level, sound, message) {
      if ((await permission()) !== 'granted') {
        // Android hands the open app a notification from before the refusal: a second sounding.
        await cancelScheduledNotificationAsync(id);
        inApp.schedule(id, at, sound);
        return;
      }
      inApp.cancel(id);
      const soundsAt = Math.max(at, clock.now() + LEAD_MS);
      await scheduleNotificationAsync(
        await prepareNotification({ id, at: soundsAt, sound, message }),
      );
      if (Platform.OS === 'android') await systemAlarms().makeExact(id, soundsAt);
    },
    async cancel(id) {
      inApp.cancel(id);
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },
    permission,
  };
}

/**
 * In the open app a cue shows nothing. The system plays its sound, so that it does not depend on
 * the media volume, and the app adds the buzz that comes only with a notification that is shown.
 */
function playInOpenApp(player: CuePlayer): void {
  setNotificationHandler({
    handleNotification({ request }) {
      void player.play('buzz');
      return Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: request.content.data?.sound !== 'buzz',
        shouldSetBadge: false,
      });
    },
  });
}

/** Android 13 reports "denied" before it has ever asked, so this goes by whether it can ask. */
async function permission(): Promise<CuePermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
