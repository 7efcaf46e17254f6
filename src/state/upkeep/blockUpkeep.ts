// What has to happen to the live block as time passes, whichever screen is showing.

import type { LiveBlock, StoppingBlock } from '@/domain/block/block';
import { canUndo, UNDO_WINDOW_MS } from '@/domain/block/blockLife';
import { nextElapsedStep, plannedEnd } from '@/domain/block/blockTime';
import { REPEATING_LEVEL, type CueLevel } from '@/domain/cue/cue';
import { stillGoingAt } from '@/domain/block/runningOver';
import { soonestAfter, type Instant } from '@/domain/time/time';
import type { TimedJob } from '@/services/device/clock';
import type { Display } from '@/services/device/display';
import type { BlockStore } from '../stores/blockStore';

export function settleWhenDue(stopping: StoppingBlock, block: BlockStore): TimedJob {
  return (now) => {
    if (canUndo(stopping, now)) return stopping.undoDeadline;
    void block.settle();
    // This job stops once the block has ended, so it runs again only if storage refused.
    return now + UNDO_WINDOW_MS;
  };
}

export function announcePlannedEnd(running: LiveBlock, display: Display): TimedJob {
  let isAhead = false;
  return (now) => {
    const wasAhead = isAhead;
    isAhead = now < plannedEnd(running);
    if (wasAhead && !isAhead)
      display.announce('You have reached the planned end. Stop or carry on, as you like.');
    return isAhead ? plannedEnd(running) : null;
  };
}

/** When level 4 next needs more repeats scheduled, or the screen no longer has to stay awake. */
export function nextMirrorAt(
  live: LiveBlock | null,
  ceiling: CueLevel,
  now: Instant,
): Instant | null {
  if (live?.state !== 'running') return null;
  // On a whole minute of the block, so that it shares the wake-up that redraws the digits.
  if (ceiling === REPEATING_LEVEL && live.cueAt !== null) {
    return nextElapsedStep(live, Math.max(now, live.cueAt), 60);
  }
  return soonestAfter(now, [stillGoingAt(live)]);
}
