import { withSystemAlarms } from './cues/alarmScheduler';
import { notificationLinks } from './cues/cueLinks';
import { createCuePlayer } from './cues/cuePlayer';
import { createNotificationScheduler } from './cues/notificationScheduler';
import type { Clock } from './device/clock';
import { createLiveActivityLockScreen } from './lockScreen/liveActivity';
import type { PlatformServices } from './services';
import { createAppleWatchLink } from './watch/watchLink';

export function createPlatformServices(clock: Clock): PlatformServices {
  const cuePlayer = createCuePlayer();
  return {
    cueScheduler: withSystemAlarms(createNotificationScheduler(clock, cuePlayer)),
    cuePlayer,
    cueLinks: notificationLinks,
    lockScreen: createLiveActivityLockScreen(),
    watch: createAppleWatchLink(),
    addTaskShortcut: null,
  };
}
