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

  function sleep(): void {
    clearTimeout(timer);
    const soonest = Math.min(...Array.from(followers, (follower) => follower.dueAt));
    if (soonest === Infinity || !foreground.isVisible()) return;
    // Capped, because a delay of weeks overflows setTimeout and fires at once.
    timer = setTimeout(() => wake(soonest), Math.min(Math.max(0, soonest - now()), 24 * HOUR_MS));
  }

  function wake(dueBy: Instant): void {
    const time = now();
    for (const follower of [...followers]) {
      if (followers.has(follower) && follower.dueAt <= Math.max(dueBy, time)) {
        follower.dueAt = follower.job(time) ?? Infinity;
      }
    }
    sleep();
  }

  foreground.subscribe((isVisible) => (isVisible ? wake(Infinity) : sleep()));

  return {
    now,
    follow(job) {
      const follower = { job, dueAt: job(now()) ?? Infinity };
      followers.add(follower);
      sleep();
      return () => {
        followers.delete(follower);
        sleep();
      };
    },
  };
}

/** Calls `action` once, as soon as the app is on screen at or after `at`. */
export function runAt(clock: Clock, at: Instant, action: (now: Instant) => void): Unsubscribe {
  let hasRun = false;
  return clock.follow((now) => {
    if (hasRun) return null;
    if (now < at) return at;
    hasRun = true;
    action(now);
    return null;
  });
}

export async function sleepUntil(clock: Clock, at: Instant): Promise<void> {
  let stopFollowing: Unsubscribe | undefined;
  await new Promise((wake) => (stopFollowing = runAt(clock, at, wake)));
  stopFollowing?.();
}
