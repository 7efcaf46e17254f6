import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { Parsed } from '../text/input';
import type { HourCycle, Instant } from '../time/time';
import { timeOfDayText } from '../time/timeText';

// Takes "14:30", "1430", "14.30", "14h30", "2:30 pm" and "2 p.m.".
const TIME_OF_DAY = /^(\d{1,2})(?:\s*[:.,h]?\s*([0-5]\d))?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;

interface EndTimeContext {
  startedAt: Instant;
  now: Instant;
  hourCycle: HourCycle;
}

/** Reads a typed time of day as the first such time after the start. It is never in the future. */
export function parseEndTime(typed: string, context: EndTimeContext): Parsed<Instant> {
  const { startedAt, now, hourCycle } = context;
  const [, hourText, minuteText = '0', half] =
    TIME_OF_DAY.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? [];
  const hours = hourText === undefined ? [] : possibleHours(Number(hourText), half, hourCycle);
  if (hours.length === 0) {
    return { ok: false, message: `Type a time of day, such as ${timeOfDayText(now, hourCycle)}.` };
  }

  const endedAt = Math.min(...hours.map((hour) => firstAfter(startedAt, hour, Number(minuteText))));
  if (endedAt > now) return { ok: false, message: whyNotYet(endedAt, context) };
  return { ok: true, value: endedAt };
}

/** On a 12-hour clock, "2:30" with no AM or PM may mean either. */
function possibleHours(hour: number, half: string | undefined, hourCycle: HourCycle): number[] {
  const fitsHalfDay = hour >= 1 && hour <= 12;
  const [morning, afternoon] = [hour % 12, (hour % 12) + 12];
  if (half !== undefined) {
    if (!fitsHalfDay) return [];
    return half === 'a' ? [morning] : [afternoon];
  }
  if (hourCycle === 12 && fitsHalfDay) return [morning, afternoon];
  return hour < 24 ? [hour] : [];
}

function firstAfter(startedAt: Instant, hours: number, minutes: number): Instant {
  const startMinute = startOfMinute(startedAt);
  const sameDay = set(startMinute, { hours, minutes });
  if (sameDay >= startMinute) return Math.max(startedAt, sameDay.getTime());
  return set(addDays(startMinute, 1), { hours, minutes }).getTime();
}

function whyNotYet(endedAt: Instant, { startedAt, now, hourCycle }: EndTimeContext): string {
  const cause = isSameDay(endedAt, now)
    ? 'That time is still to come.'
    : 'That time is before this block started.';
  return `${cause} Choose one between ${timeOfDayText(startedAt, hourCycle)} and now.`;
}
