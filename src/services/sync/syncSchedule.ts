import { MINUTE_MS, nextStepAfter, SECOND_MS, type Instant } from '@/domain/time/time';
import { runAt, type Clock } from '../device/clock';
import type { Unsubscribe } from '../device/subscription';

const AFTER_CHANGE_MS = 2 * SECOND_MS;
const FIRST_RETRY_MS = 5 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

/** Decides when the next round is due. */
export interface SyncSchedule {
  afterChange(): void;
  afterSuccess(): void;
  afterFailure(): void;
  stop(): void;
}

export function createSyncSchedule(clock: Clock, startRound: () => void): SyncSchedule {
  let failures = 0;
  let next: { at: Instant; cancel: Unsubscribe } | null = null;

  function planAt(at: Instant): void {
    next?.cancel();
    next = { at, cancel: runAt(clock, at, startRound) };
  }

  return {
    afterChange() {
      const soon = clock.now() + AFTER_CHANGE_MS;
      if (failures === 0 && (!next || soon < next.at)) planAt(soon);
    },
    afterSuccess() {
      failures = 0;
      // On the minute, when Running wakes anyway for the time of day.
      planAt(nextStepAfter(clock.now(), 0, MINUTE_MS));
    },
    afterFailure() {
      const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
      failures += 1;
      // With jitter, so that devices do not all return to a recovering relay together.
      planAt(clock.now() + Math.round(longest * (0.5 + Math.random() / 2)));
    },
    stop() {
      next?.cancel();
      next = null;
      failures = 0;
    },
  };
}
