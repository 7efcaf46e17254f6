import type { LiveBlock } from '@/domain/block/block';
import { isOver } from '@/domain/block/runningOver';
import type { Instant } from '@/domain/time/time';
import type { Display } from '@/services/device/display';

/** Tells a screen reader of the planned end once, and only of one that passed since the launch. */
export function createPlannedEndAnnouncer(
  display: Display,
): (live: LiveBlock | null, now: Instant) => void {
  let awaitedBlockId: string | null = null;

  return (live, now) => {
    if (live?.state !== 'running') return;
    if (!isOver(live, now)) {
      awaitedBlockId = live.id;
    } else if (awaitedBlockId === live.id) {
      awaitedBlockId = null;
      display.announce('You have reached the planned end. Stop or carry on, as you like.');
    }
  };
}
