import { isValid } from 'date-fns/isValid';
import { MINUTE_MS, SECOND_MS, type Instant } from '../time/time';
import { REPEATING_LEVEL, type Cue, type CueLevel, type CueMessage } from './cue';

export const REPEAT_MS = 30 * SECOND_MS;

/** iOS cannot repeat every 30 s, so this much is scheduled ahead, and renewed while the app runs. */
export const REPEATS_AHEAD_MIN = 20;

const REPEATS_AHEAD = (REPEATS_AHEAD_MIN * MINUTE_MS) / REPEAT_MS;

/** What is stored of a cue that sounds at the ceiling, and so repeats at level 4. */
export interface RepeatableCue {
  at: Instant;
  /** It has sounded for the last time, whatever becomes of the ceiling or the clock. */
  isFinished: boolean;
}

export function isValidStoredCue(value: unknown): boolean {
  const { at } = Object(value) as Partial<RepeatableCue>;
  return typeof at === 'number' && isValid(at);
}

export function cueAt(at: Instant): RepeatableCue {
  return { at, isFinished: false };
}

/** When the cue first sounds, if that is still to come. */
export function comingAt(cue: RepeatableCue | null, now: Instant): Instant | null {
  return cue && !cue.isFinished && cue.at > now ? cue.at : null;
}

export function isRepeating(cue: RepeatableCue | null, ceiling: CueLevel, now: Instant): boolean {
  return ceiling === REPEATING_LEVEL && cue !== null && !cue.isFinished && cue.at <= now;
}

/** Ends a cue that has sounded. One that is still to come is left as it is. */
export function silenceCue(cue: RepeatableCue | null, now: Instant): RepeatableCue | null {
  return cue && !cue.isFinished && cue.at <= now ? { ...cue, isFinished: true } : cue;
}

/** Below level 4, a cue is finished as soon as it has sounded. */
export function finishIfSounded(
  cue: RepeatableCue | null,
  ceiling: CueLevel,
  now: Instant,
): RepeatableCue | null {
  return ceiling === REPEATING_LEVEL ? cue : silenceCue(cue, now);
}

/** `first` alone, or at level 4 its latest sounding and the repeats after that. */
export function withRepeats(
  stored: RepeatableCue,
  first: Cue,
  repeatMessage: CueMessage,
  now: Instant,
): Cue[] {
  if (stored.isFinished) return first.at <= now ? [first] : [];
  if (first.level !== REPEATING_LEVEL) return [first];
  const latest = Math.max(0, Math.floor((now - first.at) / REPEAT_MS));
  return Array.from({ length: 1 + REPEATS_AHEAD }, (_, offset) => {
    const repeatNumber = latest + offset;
    if (repeatNumber === 0) return first;
    return {
      ...first,
      id: `${first.id}.repeat-${repeatNumber}`,
      at: first.at + repeatNumber * REPEAT_MS,
      message: { ...repeatMessage, repeatNumber },
    };
  });
}
