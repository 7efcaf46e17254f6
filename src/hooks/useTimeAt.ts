import { useCallback } from 'react';
import { soonestAfter, type Instant } from '@/domain/time/time';
import { useTime } from './useTime';

/** The time, renewed as each of up to three instants passes. */
export function useTimeAt(
  first: Instant | null,
  second: Instant | null = null,
  third: Instant | null = null,
): Instant {
  return useTime(
    useCallback((now) => soonestAfter(now, [first, second, third]), [first, second, third]),
  );
}
