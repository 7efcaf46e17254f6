import { createLiveActivity } from 'expo-widgets';
import { logError } from '@/logger/logError';
import { BlockActivity } from './BlockActivity';
import type { LockScreen } from './lockScreen';

/** The lock screen and dynamic island on iOS. */
export function createLiveActivityLockScreen(): LockScreen {
  const activities = createLiveActivity('BlockActivity', BlockActivity);

  return {
    async show(block) {
      const [current] = activities.getInstances();
      // Going stale is the one moment at which iOS redraws an activity without the app. One that
      // is stale from its start may never be shown.
      const staleDate = block.isOver ? undefined : new Date(block.emptyAt);
      if (current) {
        await current.update(block, staleDate);
        return;
      }
      try {
        activities.start(block, block.openUrl, staleDate);
      } catch (error) {
        // iOS refuses when the user has turned Live Activities off, or the app is in the
        // background. The first is their choice, and the next return to the app mends the second.
        logError('No Live Activity was started.', error);
      }
    },
    async clear() {
      await Promise.all(activities.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}
