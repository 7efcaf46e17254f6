import { HOUR_MS, type Instant } from '@/domain/time/time';
import type { Foreground } from './foreground';
import type { Unsubscribe } from './subscription';

/**
 * Does what is due at `now`, and returns when it next has something to do, or null for never.
 * It can be called early or late, so it goes by `now` and never by how often it was called.
 */
export type TimedJob = (now: Instant) => Instant | null;

export interface Clock {
  now(): Instant;
  /** Calls `job` at once, at each instant it asks for, and on each return to the foreground. */
  follow(job: TimedJob): Unsubscribe;
}

/** The app's one timer. It sleeps until the soonest job is due, and is off in the background. */
export function createClock(now: () => Instant, foreground: Foreground): Clock {
  const followers = new Set<{ job: TimedJob; dueAt: Instant }>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastWokenAt = now();

  function setTimer(): void {
    clearTimeout(timer);
    const soonest = Math.min(...Array.from(followers, (follower) => follower.dueAt));
    if (soonest === Infinity || !foreground.isVisible()) return;
    // Capped, because a delay of weeks overflows setTimeout and fires at once.
    timer = setTimeout(() => wake(soonest), Math.min(Math.max(0, soonest - now()), 24 * HOUR_MS));
  }

  function wake(dueBy: Instant): void {
    const time = now();
    // After the clock is set back, the time that each job asked for may be hours away.
    const wakeUpTo = time < lastWokenAt ? Infinity : Math.max(dueBy, time);
    lastWokenAt = time;
    for (const follower of [...followers]) {
      if (followers.has(follower) && follower.dueAt <= wakeUpTo) {
        follower.dueAt = follower.job(time) ?? Infinity;
      }
    }
    setTimer();
  }

  foreground.subscribe((isVisible) => (isVisible ? wake(Infinity) : setTimer()));

  return {
    now,
    follow(job) {
      const follower = { job, dueAt: job(now()) ?? Infinity };
      followers.add(follower);
      setTimer();
      return () => {
        followers.delete(follower);
        setTimer();
      };
    },
  };
}

/** Calls `action` once, as soon as the app is on screen at or after `at`. */
export function runAt(clock: Clock, at: Instant, action: (now: Instant) => void): Unsubscribe {
  return runOnceOutside(clock, -Infinity, at, action);
}

/** As `runAt`, but a clock that is set back ends the wait, which could otherwise last for years. */
export function runAfter(clock: Clock, delayMs: number, action: () => void): Unsubscribe {
  const from = clock.now();
  return runOnceOutside(clock, from, from + delayMs, action);
}

/** Waits while the time is between `from` and `until`. */
function runOnceOutside(
  clock: Clock,
  from: Instant,
  until: Instant,
  action: (now: Instant) => void,
): Unsubscribe {
  let hasRun = false;
  return clock.follow((now) => {
    if (hasRun) return null;
    if (from <= now && now < until) return until;
    hasRun = true;
    action(now);
    return null;
  });
}

export async function sleep(clock: Clock, delayMs: number): Promise<void> {
  let stopWaiting: Unsubscribe | undefined;
  await new Promise<void>((wake) => (stopWaiting = runAfter(clock, delayMs, wake)));
  stopWaiting?.();
}

/** One pending call of an action, which can be moved or cancelled. */
export interface WakeUp {
  after(delayMs: number): void;
  cancel(): void;
}

export function createWakeUp(clock: Clock, action: () => void): WakeUp {
  let stopWaiting: Unsubscribe | undefined;
  return {
    after(delayMs) {
      stopWaiting?.();
      stopWaiting = runAfter(clock, delayMs, action);
    },
    cancel: () => stopWaiting?.(),
  };
}
