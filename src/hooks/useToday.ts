import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { Instant } from '@/domain/time/time';
import { useTime } from './useTime';

function nextMidnight(now: Instant): Instant {
  return startOfDay(addDays(now, 1)).getTime();
}

/** Some instant of the current local day. */
export function useToday(): Instant {
  return useTime(nextMidnight);
}
