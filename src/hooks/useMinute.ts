import { MINUTE_MS, nextStepAfter, type Instant } from '@/domain/time/time';
import { useTime } from './useTime';

function nextMinute(now: Instant): Instant {
  return nextStepAfter(now, 0, MINUTE_MS);
}

/** Some instant of the current minute. */
export function useMinute(): Instant {
  return useTime(nextMinute);
}
