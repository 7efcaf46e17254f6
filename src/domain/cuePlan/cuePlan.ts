import type { LiveBlock } from '../block/block';
import { countdownCue, type Countdown } from '../countdown/countdown';
import { selfTestCue, type Cue } from '../cue/cue';
import type { Settings } from '../settings/settings';
import type { HourCycle, Instant } from '../time/time';
import { blockCues } from './blockCues';
import { timeOfDayCues } from './timeOfDayCues';

/** iOS keeps 64 pending notifications for an app, and does not say which it drops beyond that. */
const MAX_PENDING_CUES = 64;

export interface CueSources {
  live: LiveBlock | null;
  countdowns: Countdown[];
  settings: Settings;
  selfTestAt: Instant | null;
  hourCycle: HourCycle;
}

export interface CuePlan {
  /** What the system should hold. */
  coming: Cue[];
  /** Cues whose time has come. They may be sounding, and their notifications can be answered. */
  due: Cue[];
}

/** Every cue that there is, worked out from what is stored. */
export function planCues(sources: CueSources, now: Instant): CuePlan {
  const { live, countdowns, settings, selfTestAt, hourCycle } = sources;
  // A repeat is dropped if a cue before it in this order has the same instant.
  const byPriority = [
    ...blockCues(live, settings, now),
    ...timeOfDayCues(settings, hourCycle, now),
    ...countdowns.map((countdown) => countdownCue(countdown, settings.ringAgainMin)),
    ...(selfTestAt === null ? [] : [selfTestCue(settings.cueCeiling, selfTestAt)]),
  ].sort((a, b) => Number(isRepeat(a)) - Number(isRepeat(b)) || a.at - b.at);
  const cues = byPriority.filter(
    (cue) => !isRepeat(cue) || cue === byPriority.find(({ at }) => at === cue.at),
  );

  return {
    coming: shareRoom(cues.filter((cue) => cue.at > now)),
    due: cues.filter((cue) => cue.at <= now),
  };
}

export function isRepeat(cue: Cue): boolean {
  return cue.message.repeatNumber > 0;
}

/** Two cues that repeat take turns for the room that is left, so neither is left with no repeat. */
function shareRoom(coming: Cue[]): Cue[] {
  const repeats = coming.filter(isRepeat);
  const inTurns = repeats
    .map((cue) => ({ cue, turn: repeats.filter(({ kind }) => kind === cue.kind).indexOf(cue) }))
    .sort((a, b) => a.turn - b.turn)
    .map(({ cue }) => cue);
  return [...coming.filter((cue) => !isRepeat(cue)), ...inTurns].slice(0, MAX_PENDING_CUES);
}
