import { useCallback, type ReactElement } from 'react';
import { Ring } from '@/components/Ring';
import type { LiveBlock } from '@/domain/block/block';
import { nextElapsedStep, remainingShare } from '@/domain/block/blockTime';
import type { Instant } from '@/domain/time/time';
import { useTime } from '@/hooks/useTime';

interface EmptyingRingProps {
  block: LiveBlock;
  size: number;
}

/** Takes a step each second. Once empty, it is never drawn again. */
export function EmptyingRing({ block, size }: EmptyingRingProps): ReactElement {
  const nextChange = useCallback(
    (now: Instant) => (remainingShare(block, now) > 0 ? nextElapsedStep(block, now, 1) : null),
    [block],
  );
  return <Ring size={size} share={remainingShare(block, useTime(nextChange))} />;
}
