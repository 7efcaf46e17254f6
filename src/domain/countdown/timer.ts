import type { CueSound } from '../cue/cue';
import type { StoredRecord } from '../record/record';
import { toWholeNumber } from '../text/digits';
import { isBlank, parseLine, type Parsed } from '../text/input';
import type { Instant } from '../time/time';

export const MAX_SAVED_TIMERS = 12;
export const NO_ROOM_FOR_TIMER = `You can keep ${MAX_SAVED_TIMERS} timers. Remove one first.`;

export const MAX_NAME_LENGTH = 60;
export const MAX_COUNTDOWN_SEC = 24 * 60 * 60;

/** What a countdown is started from, and what a saved timer keeps. */
export interface Timer {
  name: string;
  lengthSec: number;
  sound: CueSound;
}

export interface SavedTimer extends StoredRecord, Timer {
  lastUsedAt: Instant;
  deletedAt: Instant | null;
}

export interface TypedLength {
  hours: string;
  minutes: string;
  seconds: string;
}

export function parseTimerName(typed: string): Parsed<string> {
  if (isBlank(typed)) return { ok: false, message: 'Give it a name, such as Pasta.' };
  return parseLine(typed, MAX_NAME_LENGTH);
}

/** An empty part counts as none, and a part may overflow: 90 minutes is fine. */
export function parseTimerLength(typed: TypedLength): Parsed<number> {
  const read = (part: string): number | null => (part.trim() === '' ? 0 : toWholeNumber(part));
  const [hours, minutes, seconds] = [read(typed.hours), read(typed.minutes), read(typed.seconds)];
  if (hours === null || minutes === null || seconds === null) {
    return { ok: false, message: 'Use whole numbers for the hours, minutes and seconds.' };
  }
  const lengthSec = hours * 3600 + minutes * 60 + seconds;
  if (lengthSec < 1) return { ok: false, message: 'Choose a length of at least one second.' };
  if (lengthSec > MAX_COUNTDOWN_SEC)
    return { ok: false, message: 'Choose a length of 24 hours or less.' };
  return { ok: true, value: lengthSec };
}

export function isSameTimer(a: Timer, b: Timer): boolean {
  return a.name === b.name && a.lengthSec === b.lengthSec && a.sound === b.sound;
}
