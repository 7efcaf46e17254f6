import type { LiveBlock } from './block';
import { plannedEnd } from './blockTime';
import { REPEATING_LEVEL, type CueLevel } from '../cue/cue';
import { HOUR_MS, MINUTE_MS, soonestAfter, type Instant } from '../time/time';

/** What the space above Stop offers once the plan has passed. */
export type Prompt =
  | { kind: 'offerCue' }
  | { kind: 'nextCue'; at: Instant }
  | { kind: 'keepGoing' }
  | { kind: 'stillGoing' };

/** From when the block may have been forgotten. */
export function stillGoingAt(block: LiveBlock): Instant {
  return Math.max(plannedEnd(block), block.answeredAt ?? 0) + HOUR_MS;
}

export function promptFor(block: LiveBlock, ceiling: CueLevel, now: Instant): Prompt | null {
  if (block.state !== 'running' || now < plannedEnd(block)) return null;
  if (now >= stillGoingAt(block)) return { kind: 'stillGoing' };
  if (block.cueAt === null) return { kind: 'offerCue' };
  if (block.cueAt > now) return { kind: 'nextCue', at: block.cueAt };
  return ceiling === REPEATING_LEVEL ? { kind: 'keepGoing' } : { kind: 'offerCue' };
}

/** When the prompt next changes without the user doing anything, if it ever does. */
export function nextPromptChange(block: LiveBlock, now: Instant): Instant | null {
  if (block.state !== 'running') return null;
  return soonestAfter(now, [plannedEnd(block), block.cueAt, stillGoingAt(block)]);
}

export function keepsScreenAwake(block: LiveBlock | null, now: Instant): boolean {
  return block?.state === 'running' && now < stillGoingAt(block);
}

/** "Keep going", "Still going" and cancelling the next cue all say: I am here, and want no cue. */
export function keepGoing(block: LiveBlock, now: Instant): LiveBlock {
  return answer(block, null, now);
}

export function cueAgain(block: LiveBlock, ringAgainMin: number, now: Instant): LiveBlock {
  return answer(block, now + ringAgainMin * MINUTE_MS, now);
}

function answer(block: LiveBlock, cueAt: Instant | null, now: Instant): LiveBlock {
  if (block.state !== 'running' || now < plannedEnd(block)) return block;
  return { ...block, cueAt, answeredAt: now };
}
