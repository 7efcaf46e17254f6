import { useCallback } from 'react';
import type { LiveBlock } from '@/domain/block/block';
import { elapsedSec, nextElapsedStep, overSec } from '@/domain/block/blockTime';
import { isOver } from '@/domain/block/runningOver';
import type { Instant } from '@/domain/time/time';
import { planText, spellOutUnits } from '@/domain/time/timeText';
import { useSetting } from './useSetting';
import { useTime } from './useTime';

/** "15 min left" or "Over by 6 min", as it is shown and as it is spoken. */
export function usePlanText(block: LiveBlock): { shown: string; spoken: string } {
  const showSeconds = useSetting('showSeconds');
  const nextChange = useCallback(
    (now: Instant) => {
      const countsSeconds = showSeconds && isOver(block, now) && overSec(block, now) < 60;
      return nextElapsedStep(block, now, countsSeconds ? 1 : 60);
    },
    [block, showSeconds],
  );
  const elapsed = elapsedSec(block, useTime(nextChange));
  if (block.state === 'runway') return { shown: 'Not started', spoken: 'Not started' };
  if (block.state === 'stopping') return { shown: 'Stopped', spoken: 'Stopped' };
  return {
    shown: planText(elapsed, block.plannedSec, { showSeconds }),
    spoken: spellOutUnits(planText(elapsed, block.plannedSec, { showSeconds: false })),
  };
}
