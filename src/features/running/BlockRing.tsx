import type { ReactElement } from 'react';
import { FittedRing } from '@/components/FittedRing';
import type { LiveBlock } from '@/domain/block/block';
import { ElapsedTime } from './ElapsedTime';
import { EmptyingRing } from './EmptyingRing';

const RING_SIZE = 270;

// With less room than a ring needs, the digits stand alone.
const SMALLEST_RING_SIZE = 100;
const DIGITS_HEIGHT = 32;

export function BlockRing({ block }: { block: LiveBlock }): ReactElement {
  return (
    <FittedRing
      fullSize={RING_SIZE}
      smallestSize={DIGITS_HEIGHT}
      ring={(size) => size >= SMALLEST_RING_SIZE && <EmptyingRing block={block} size={size} />}
      inside={(size) => (
        <ElapsedTime block={block} ringSize={size < SMALLEST_RING_SIZE ? RING_SIZE / 2 : size} />
      )}
    />
  );
}
