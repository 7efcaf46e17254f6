import type { BlockBase, LiveBlock } from './block';
import { nextStepAfter, SECOND_MS, type Instant } from '../time/time';

/** When the block would have started, had its work up to `until` been done in one stretch. */
export function countsFrom(block: BlockBase, until: Instant): Instant {
  return block.undoGaps.reduce(
    (start, gap) => start + Math.min(gap.lengthMs, Math.max(0, until - gap.from)),
    block.startedAt,
  );
}

function workedMs(block: BlockBase, until: Instant): number {
  return Math.max(0, until - countsFrom(block, until));
}

export function workedSec(block: BlockBase, until: Instant): number {
  return Math.floor(workedMs(block, until) / SECOND_MS);
}

function elapsedMs(block: LiveBlock, now: Instant): number {
  if (block.state === 'runway') return 0;
  return workedMs(block, block.state === 'stopping' ? block.endedAt : now);
}

export function elapsedSec(block: LiveBlock, now: Instant): number {
  return Math.floor(elapsedMs(block, now) / SECOND_MS);
}

/** When `sec` seconds of work have been done. Only an Undo before that moment moves it. */
export function whenWorked(block: BlockBase, sec: number): Instant {
  return block.undoGaps.reduce(
    (at, gap) => (gap.from < at ? at + gap.lengthMs : at),
    block.startedAt + sec * SECOND_MS,
  );
}

export function plannedEnd(block: BlockBase): Instant {
  return whenWorked(block, block.plannedSec);
}

export function overSec(block: LiveBlock, now: Instant): number {
  return Math.max(0, elapsedSec(block, now) - block.plannedSec);
}

/** How much of the ring is left, from 1 down to 0, where it stays. */
export function remainingShare(block: LiveBlock, now: Instant): number {
  return Math.max(0, 1 - elapsedMs(block, now) / (block.plannedSec * SECOND_MS));
}

/** When the elapsed time next reaches a multiple of `stepSec`, or null while it stands still. */
export function nextElapsedStep(block: LiveBlock, now: Instant, stepSec: number): Instant | null {
  if (block.state !== 'running') return null;
  return nextStepAfter(now, countsFrom(block, now), Math.round(stepSec * SECOND_MS));
}
