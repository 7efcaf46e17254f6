import type { CueSound } from '@/domain/cue/cue';
import { SECOND_MS, type Instant } from '@/domain/time/time';
import { runAt, type Clock } from '../device/clock';
import type { Unsubscribe } from '../device/subscription';
import type { CuePlayer } from './cuePlayer';

/** A cue that came due while the app was away would only startle someone who has just opened it. */
const STALE_AFTER_MS = 3 * SECOND_MS;

/** Cues that need no permission, and sound only while the app is open. */
export interface InAppCues {
  schedule(id: string, at: Instant, sound: CueSound): void;
  cancel(id: string): void;
}

export function createInAppCues(clock: Clock, player: CuePlayer): InAppCues {
  const waiting = new Map<string, Unsubscribe>();

  function cancel(id: string): void {
    waiting.get(id)?.();
    waiting.delete(id);
  }

  return {
    schedule(id, at, sound) {
      cancel(id);
      const stopWaiting = runAt(clock, at, (now) => {
        if (now - at < STALE_AFTER_MS) void player.play(sound);
      });
      waiting.set(id, stopWaiting);
    },
    cancel,
  };
}
