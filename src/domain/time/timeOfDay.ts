import { toAsciiDigits } from '../text/digits';
import type { Parsed } from '../text/input';
import { MINUTE_MS, nextStepAfter, type HourCycle, type Instant } from './time';
import { timeOfDayText } from './timeText';

// Takes "14:30", "1430", "14.30", "14h30", "2:30 pm" and "2 p.m.".
const TIME_OF_DAY = /^(\d{1,2})\s*[:.,٫h]?\s*([0-5]\d)?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;

/** Every time zone differs from UTC by a multiple of this. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export interface TimeOfDay {
  /** On a 24-hour clock. There are two when what was typed may be either half of the day. */
  hours: number[];
  minute: number;
}

export function parseTimeOfDay(
  typed: string,
  now: Instant,
  hourCycle: HourCycle,
): Parsed<TimeOfDay> {
  const [, hour, minute = '0', half] =
    TIME_OF_DAY.exec(toAsciiDigits(typed).trim().toLowerCase()) ?? [];
  const hours = hour === undefined ? [] : possibleHours(hour, half);
  if (hours.length === 0) {
    return { ok: false, message: `Type a time of day, such as ${timeOfDayText(now, hourCycle)}.` };
  }
  return { ok: true, value: { hours, minute: Number(minute) } };
}

/** Reads a typed time of day as the next such time. */
export function parseNextTime(typed: string, now: Instant, hourCycle: HourCycle): Parsed<Instant> {
  const time = parseTimeOfDay(typed, now, hourCycle);
  return time.ok ? { ok: true, value: firstMatchAfter(now, time.value) } : time;
}

/**
 * When the local clock next turns to `time`. It looks at real instants in turn, because a local
 * time comes twice on the day that the clocks go back, and not at all when they go forward.
 */
export function firstMatchAfter(after: Instant, time: TimeOfDay): Instant {
  let at = nextStepAfter(after, time.minute * MINUTE_MS, QUARTER_HOUR_MS);
  while (!clockShows(new Date(at), time)) at += QUARTER_HOUR_MS;
  return at;
}

function clockShows(date: Date, { hours, minute }: TimeOfDay): boolean {
  return date.getMinutes() === minute && hours.includes(date.getHours());
}

function possibleHours(typedHour: string, half: string | undefined): number[] {
  const hour = Number(typedHour);
  const fitsHalfDay = hour >= 1 && hour <= 12;
  const [morning, afternoon] = [hour % 12, (hour % 12) + 12];
  if (half !== undefined) {
    if (!fitsHalfDay) return [];
    return half === 'a' ? [morning] : [afternoon];
  }
  // People say "2:30" for the afternoon on any clock, and never "02:30".
  if (fitsHalfDay && !typedHour.startsWith('0')) return [morning, afternoon];
  return hour < 24 ? [hour] : [];
}
