import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Clock } from '../device/clock';
import { createCategoryRegistry } from './categories';
import type { CuePlayer } from './cuePlayer';
import type { CuePermission, CueScheduler } from './cueScheduler';
import { createInAppCues } from './inAppCues';
import { toCuePermission } from './notificationPermission';
import { toNotificationRequest } from './notificationRequest';

/** Cues on iOS, as local notifications. Without permission, they sound only in the open app. */
export function createNotificationScheduler(clock: Clock, player: CuePlayer): CueScheduler {
  const inApp = createInAppCues(clock, player);
  const categoryFor = createCategoryRegistry();
  playInOpenApp(player);

  return {
    async schedule(id, at, _level, sound, message) {
      // A request replaces one with its id that is waiting, but not one that is showing.
      await dismissNotificationAsync(id);
      if ((await permission()) !== 'granted') {
        await cancelScheduledNotificationAsync(id);
        inApp.schedule(id, at, sound);
        return;
      }
      inApp.cancel(id);
      const category = await categoryFor(message.buttons);
      await scheduleNotificationAsync(
        toNotificationRequest({ id, at, sound, message }, category, clock.now()),
      );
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
 * An iPad cannot buzz, so there a cue with no sound shows its banner.
 */
function playInOpenApp(player: CuePlayer): void {
  setNotificationHandler({
    handleNotification({ request }) {
      const hasSound = request.content.data?.sound !== 'buzz';
      void player.play('buzz');
      return Promise.resolve({
        shouldShowBanner: !hasSound && Platform.OS === 'ios' && Platform.isPad,
        shouldShowList: false,
        shouldPlaySound: hasSound,
        shouldSetBadge: false,
      });
    },
  });
}

async function permission(): Promise<CuePermission> {
  return toCuePermission(await getPermissionsAsync());
}
