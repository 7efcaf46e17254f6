import { useCallback } from 'react';
import type { LiveBlock } from '@/domain/block/block';
import { elapsedSec, nextElapsedStep } from '@/domain/block/blockTime';
import type { Instant } from '@/domain/time/time';
import { useSetting } from './useSetting';
import { useTime } from './useTime';

/** Renewed each second, or each minute for a user who has turned seconds off. */
export function useElapsedSec(block: LiveBlock): number {
  const stepSec = useSetting('showSeconds') ? 1 : 60;
  const nextChange = useCallback(
    (now: Instant) => nextElapsedStep(block, now, stepSec),
    [block, stepSec],
  );
  return elapsedSec(block, useTime(nextChange));
}
