import { MINUTE_MS, SECOND_MS } from '@/domain/time/time';
import { createWakeUp, type Clock } from '../device/clock';

const AFTER_CHANGE_MS = 2 * SECOND_MS;
const BETWEEN_CHANGE_ROUNDS_MS = 15 * SECOND_MS;
const LONGEST_POLL_MS = 80 * SECOND_MS;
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
  const nextRound = createWakeUp(clock, startRound);
  let failures = 0;
  let isChangeWaiting = false;
  let lastChangeRoundAt = -Infinity;

  /** Between half of `longestMs` and all of it, so that devices do not reach the relay together. */
  function planWithin(longestMs: number): void {
    isChangeWaiting = false;
    nextRound.after(Math.round(longestMs * (0.5 + Math.random() / 2)));
  }

  return {
    afterChange() {
      if (failures > 0 || isChangeWaiting) return;
      // A single change goes out soon, while steady typing goes out a few times a minute.
      const sinceLastMs = Math.abs(clock.now() - lastChangeRoundAt);
      const delayMs = Math.max(AFTER_CHANGE_MS, BETWEEN_CHANGE_ROUNDS_MS - sinceLastMs);
      isChangeWaiting = true;
      lastChangeRoundAt = clock.now() + delayMs;
      nextRound.after(delayMs);
    },
    afterSuccess() {
      failures = 0;
      planWithin(LONGEST_POLL_MS);
    },
    afterFailure() {
      planWithin(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures));
      failures += 1;
    },
    stop() {
      nextRound.cancel();
      isChangeWaiting = false;
      failures = 0;
    },
  };
}
