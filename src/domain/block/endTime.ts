import { isSameDay } from 'date-fns/isSameDay';
import type { Parsed } from '../text/input';
import { HOUR_MS, MINUTE_MS, type HourCycle, type Instant } from '../time/time';
import { firstMatchAfter, parseTimeOfDay } from '../time/timeOfDay';
import { timeOfDayText } from '../time/timeText';

// A time just before the start is a slip, and not a block of ten hours or more.
const JUST_BEFORE_START_MS = 2 * HOUR_MS;
const UNLIKELY_LENGTH_MS = 10 * HOUR_MS;

export interface EndTimeContext {
  startedAt: Instant;
  /** When the block after this one started, if there is one. */
  nextStartedAt: Instant | null;
  now: Instant;
  hourCycle: HourCycle;
}

export function latestPossibleEnd({ nextStartedAt, now }: EndTimeContext): Instant {
  return Math.min(now, nextStartedAt ?? now);
}

/** Reads a typed time of day as the first such time from the start's minute on. */
export function parseEndTime(typed: string, context: EndTimeContext): Parsed<Instant> {
  const { startedAt, nextStartedAt, now, hourCycle } = context;
  const time = parseTimeOfDay(typed, now, hourCycle);
  if (!time.ok) return time;

  const startSecondsMs = startedAt % MINUTE_MS;
  const startMinute = startedAt - startSecondsMs;
  const endMinute = firstMatchAfter(startMinute - 1, time.value);
  const isJustBeforeStart =
    firstMatchAfter(startMinute - JUST_BEFORE_START_MS - 1, time.value) < startMinute;
  const refuse = (cause: string, at: Instant): Parsed<Instant> => ({
    ok: false,
    message: `${cause} ${timeOfDayText(at, hourCycle)}.`,
  });

  const isUnlikelyLength = endMinute - startMinute >= UNLIKELY_LENGTH_MS;
  const isAfterToday = endMinute > now && !isSameDay(endMinute, now);
  if (isUnlikelyLength && (isJustBeforeStart || isAfterToday)) {
    return refuse('That time is before this block started, at', startedAt);
  }
  if (nextStartedAt !== null && endMinute > nextStartedAt) {
    return refuse('That time is after your next block started, at', nextStartedAt);
  }
  if (endMinute > now) return refuse('That time is still to come. It is', now);
  // With the start's seconds, 16:05 to 16:30 is 25 minutes and not 24.
  return { ok: true, value: Math.min(endMinute + startSecondsMs, latestPossibleEnd(context)) };
}
