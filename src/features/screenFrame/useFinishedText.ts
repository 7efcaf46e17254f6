import { useCallback } from 'react';
import { useStore } from 'zustand';
import { countdownState, nextRing } from '@/domain/countdown/countdown';
import type { Instant } from '@/domain/time/time';
import { useApp } from '@/hooks/useApp';
import { useTime } from '@/hooks/useTime';

/** Names the countdowns that wait for an answer, or is null when none does. */
export function useFinishedText(): string | null {
  const { active } = useStore(useApp().countdowns);
  const now = useTime(useCallback((time: Instant) => nextRing(active, time), [active]));
  const [first, ...others] = active.filter(
    (countdown) => countdownState(countdown, now) === 'ringing',
  );
  if (!first) return null;
  return others.length === 0
    ? `Finished: ${first.name}`
    : `Finished: ${first.name} and ${others.length} more`;
}
