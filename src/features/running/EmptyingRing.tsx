import { useCallback, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { GlidingRing } from '@/components/GlidingRing';
import { Ring, ringLength } from '@/components/Ring';
import type { LiveBlock } from '@/domain/block/block';
import { nextElapsedStep, plannedEnd, remainingShare } from '@/domain/block/blockTime';
import { soonestAfter, type Instant } from '@/domain/time/time';
import { useSetting } from '@/hooks/useSetting';
import { useTime } from '@/hooks/useTime';

/** On a plan this short, each second's step would be a visible jump. */
const GLIDES_UP_TO_SEC = 5 * 60;

interface EmptyingRingProps {
  block: LiveBlock;
  size: number;
}

/**
 * Glides on a short plan. Otherwise it steps each second, or by one point of its outline with
 * seconds hidden. Once empty, it is not redrawn.
 */
export function EmptyingRing({ block, size }: EmptyingRingProps): ReactElement {
  const glides =
    !useReducedMotion() && block.state === 'running' && block.plannedSec <= GLIDES_UP_TO_SEC;
  const stepSec = useSetting('showSeconds') ? 1 : Math.max(1, block.plannedSec / ringLength(size));
  const nextChange = useCallback(
    (now: Instant) => {
      if (now >= plannedEnd(block)) return null;
      return soonestAfter(now, [
        plannedEnd(block),
        glides ? null : nextElapsedStep(block, now, stepSec),
      ]);
    },
    [block, glides, stepSec],
  );
  const now = useTime(nextChange);
  const share = remainingShare(block, now);

  if (glides && share > 0)
    return <GlidingRing size={size} share={share} emptyInMs={plannedEnd(block) - now} />;
  return <Ring size={size} share={share} />;
}
