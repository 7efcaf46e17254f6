import { useLayoutEffect, useState } from 'react';
import type { Instant } from '@/domain/time/time';
import { useApp } from './useApp';

/**
 * The time, renewed only at the instants that `nextChange` names, so that a component redraws when
 * what it shows has changed and not otherwise. `nextChange` must keep its identity between renders.
 */
export function useTime(nextChange: (now: Instant) => Instant | null): Instant {
  const { clock } = useApp().services;
  const [time, setTime] = useState(clock.now);

  useLayoutEffect(
    () =>
      clock.follow((now) => {
        setTime(now);
        return nextChange(now);
      }),
    [clock, nextChange],
  );
  return time;
}
