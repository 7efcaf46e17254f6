import type { CueLevel, CueMessage, CueSound } from '@/domain/cue/cue';
import type { Instant } from '@/domain/time/time';

/** Only Android can tell that Do Not Disturb would keep a cue quiet. */
export type CuePermission = 'granted' | 'denied' | 'undetermined' | 'doNotDisturb';

export interface CueScheduler {
  /** Replaces any cue with the same id. */
  schedule(
    id: string,
    at: Instant,
    level: CueLevel,
    sound: CueSound,
    message: CueMessage,
  ): Promise<void>;
  /** Also takes the notification of a cue that has sounded off the screen. */
  cancel(id: string): Promise<void>;
  /** Whether the system would deliver a cue with this sound. Never prompts. */
  permission(sound: CueSound): Promise<CuePermission>;
}
