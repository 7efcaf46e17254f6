// The two ways to a fuller ring: a new length before the planned end, and a new block after it.

import { cueAt } from '../cue/repeatableCue';
import type { Parsed } from '../text/input';
import { parseLengthMin } from '../time/length';
import { MINUTE_MS, type Instant } from '../time/time';
import type { EndedBlock, LiveBlock } from './block';
import { endBlock, startBlock, taskOf } from './blockLife';
import { countsFrom, plannedEnd } from './blockTime';
import { isOver, mayBeForgotten } from './runningOver';

export function canChangeLength(block: LiveBlock, now: Instant): boolean {
  return block.state === 'running' && now < plannedEnd(block);
}

export function parseNewLengthMin(typed: string, block: LiveBlock, now: Instant): Parsed<number> {
  const length = parseLengthMin(typed);
  const leastMin = leastLengthMin(block, now);
  if (!length.ok || length.value >= leastMin) return length;
  return {
    ok: false,
    message: `You have already worked that long. Choose ${leastMin} minutes or more.`,
  };
}

export function changeLength(block: LiveBlock, lengthMin: number, now: Instant): LiveBlock {
  const plannedSec = lengthMin * 60;
  const isPossible = canChangeLength(block, now) && lengthMin >= leastLengthMin(block, now);
  if (!isPossible || plannedSec === block.plannedSec) return block;
  const replanned = { ...block, plannedSec, cuedUpToSec: 0 };
  return { ...replanned, cue: cueAt(plannedEnd(replanned)) };
}

/** Not while the block may be forgotten, since going on records all of its time as work. */
export function canGoOn(block: LiveBlock, now: Instant): boolean {
  return isOver(block, now) && !mayBeForgotten(block, now);
}

/** Ends the block now, with no time to undo, and starts another on the same task. */
export function goOn(
  block: LiveBlock,
  next: { id: string; plannedSec: number },
  now: Instant,
): [EndedBlock, LiveBlock] {
  return [endBlock(block, now, now), startBlock({ ...next, task: taskOf(block) }, now)];
}

function leastLengthMin(block: LiveBlock, now: Instant): number {
  return Math.floor((now - countsFrom(block, now)) / MINUTE_MS) + 1;
}
