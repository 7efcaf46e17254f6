import { useCallback } from 'react';
import { soonestAfter, type Instant } from '@/domain/time/time';
import { useTime } from './useTime';

/** The time, renewed as each of these instants passes. */
export function useTimeAt(first: Instant | null, second: Instant | null = null): Instant {
  return useTime(useCallback((now) => soonestAfter(now, [first, second]), [first, second]));
}
