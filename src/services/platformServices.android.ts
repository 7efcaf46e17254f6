import { blockNotification } from '../../modules/block-notification';
import { withSystemAlarms } from './cues/alarmScheduler';
import { androidCuePlayer } from './cues/androidPlayer';
import { createAndroidScheduler } from './cues/androidScheduler';
import { removeLegacyCues } from './cues/legacyCues';
import type { Clock } from './device/clock';
import { createLauncherShortcut } from './device/launcher';
import { logError } from '@/logger/logError';
import type { PlatformServices } from './services';

export function createPlatformServices(clock: Clock): PlatformServices {
  removeLegacyCues().catch((error: unknown) =>
    logError('The cues from before an update were not removed.', error),
  );
  return {
    cueScheduler: withSystemAlarms(createAndroidScheduler(clock, androidCuePlayer)),
    cuePlayer: androidCuePlayer,
    cueLinks: null,
    lockScreen: blockNotification(),
    watch: null,
    addTaskShortcut: createLauncherShortcut(),
  };
}
