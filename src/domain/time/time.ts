export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Wall-clock milliseconds since the Unix epoch. No other clock counts through a phone's sleep. */
export type Instant = number;

export type HourCycle = 12 | 24;

/** The first instant after `now` that is a whole number of steps away from `origin`. */
export function nextStepAfter(now: Instant, origin: Instant, stepMs: number): Instant {
  return origin + (Math.floor((now - origin) / stepMs) + 1) * stepMs;
}

/** The soonest of `instants` that is still to come, if any is. */
export function soonestAfter(now: Instant, instants: (Instant | null)[]): Instant | null {
  const coming = instants.filter((at) => at !== null).filter((at) => at > now);
  return coming.length > 0 ? Math.min(...coming) : null;
}
