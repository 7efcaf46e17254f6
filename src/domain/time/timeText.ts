import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { countText } from '../text/countText';
import type { HourCycle, Instant } from './time';

interface SecondsChoice {
  showSeconds: boolean;
}

/** "7:05", or "1:07:05" from an hour on. */
export function digitsText(totalSec: number): string {
  const hours = secondsToHours(totalSec);
  const minutes = secondsToMinutes(totalSec) % 60;
  const seconds = twoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Whole minutes: "6 min", "2 h" or "25 h 5 min". */
export function minutesText(totalSec: number): string {
  const hours = secondsToHours(totalSec);
  const minutes = secondsToMinutes(totalSec) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** As `minutesText`, for sentences, in which "0 min" would read as nothing done. */
export function spanText(totalSec: number): string {
  return totalSec < 60 ? 'under a minute' : minutesText(totalSec);
}

export function elapsedText(elapsedSec: number, { showSeconds }: SecondsChoice): string {
  return showSeconds ? digitsText(elapsedSec) : minutesText(elapsedSec);
}

/** Minutes are rounded up, so that a countdown never reads "0 min" while it still runs. */
export function remainingText(remainingSec: number, { showSeconds }: SecondsChoice): string {
  return showSeconds ? digitsText(remainingSec) : minutesText(remainingSec + 59);
}

/** An exact length: "45 s", "9 min" or "1 h 5 min 30 s". */
export function lengthText(totalSec: number): string {
  const seconds = totalSec % 60;
  if (totalSec < 60) return `${seconds} s`;
  return seconds === 0 ? minutesText(totalSec) : `${minutesText(totalSec)} ${seconds} s`;
}

export function agoText(at: Instant, now: Instant): string {
  const agoSec = differenceInSeconds(now, at);
  return agoSec < 60 ? 'just now' : `${minutesText(agoSec)} ago`;
}

export function overText(overSec: number, { showSeconds }: SecondsChoice): string {
  return `Over by ${showSeconds && overSec < 60 ? digitsText(overSec) : spanText(overSec)}`;
}

/** "15 min left", rounded up, and from the planned end on "Over by 6 min". */
export function planText(elapsedSec: number, plannedSec: number, choice: SecondsChoice): string {
  if (elapsedSec >= plannedSec) return overText(elapsedSec - plannedSec, choice);
  return `${remainingText(plannedSec - elapsedSec, { showSeconds: false })} left`;
}

/** Writes "1 h 5 min" out as "1 hour 5 minutes", since screen readers spell abbreviations. */
export function spellOutUnits(text: string): string {
  return text.replace(/(\d+) (h|min|s)\b/g, (_, count: string, unit: 'h' | 'min' | 's') =>
    countText(Number(count), { h: 'hour', min: 'minute', s: 'second' }[unit]),
  );
}

export function timeOfDayText(at: Instant, hourCycle: HourCycle): string {
  return lightFormat(at, hourCycle === 24 ? 'HH:mm' : 'h:mm a');
}

export function dayText(at: Instant, now: Instant): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo === -1) return 'Tomorrow';
  return format(at, isSameYear(at, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** A time of day, with its day unless that is today: "10:00" or "yesterday 10:00". */
export function momentText(at: Instant, now: Instant, hourCycle: HourCycle): string {
  const time = timeOfDayText(at, hourCycle);
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return time;
  const day = dayText(at, now);
  return `${Math.abs(daysAgo) === 1 ? day.toLowerCase() : day} ${time}`;
}

/** As `momentText`, but always with its day: "Today 10:00". */
export function dayAndTimeText(at: Instant, now: Instant, hourCycle: HourCycle): string {
  return `${dayText(at, now)} ${timeOfDayText(at, hourCycle)}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
