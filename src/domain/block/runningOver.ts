// What a block offers once its plan has passed, and what the user's answers do to it.

import { GIVES_WAY_WITHIN_MS } from '../cue/cue';
import { cueAt, silenceCue } from '../cue/repeatableCue';
import { DOOR_LENGTH_MIN } from '../time/length';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time/time';
import type { LiveBlock } from './block';
import { plannedEnd, workedSec } from './blockTime';

/** What the reserved space on Running offers while no cue is repeating. */
export type Prompt = 'question' | 'door' | 'cueMe' | 'stoppedEarlier';

export function isOver(block: LiveBlock, now: Instant): boolean {
  return block.state === 'running' && now >= plannedEnd(block);
}

/** The planned end, or the last answer if that is later. */
export function unansweredSince(block: LiveBlock): Instant {
  return Math.max(plannedEnd(block), block.answeredAt ?? 0);
}

/** When "Are you still working?" appears. */
export function questionAt(block: LiveBlock): Instant {
  return unansweredSince(block) + HOUR_MS;
}

export function mayBeForgotten(block: LiveBlock, now: Instant): boolean {
  return block.state === 'running' && now >= questionAt(block);
}

export function promptFor(block: LiveBlock, now: Instant): Prompt | null {
  if (block.state === 'stopping') {
    const isPlainStop = block.endedAt === block.stopTappedAt;
    return isPlainStop && block.endedAt > plannedEnd(block) + MINUTE_MS ? 'stoppedEarlier' : null;
  }
  if (!isOver(block, now)) return null;
  if (mayBeForgotten(block, now)) return 'question';
  return block.plannedSec === DOOR_LENGTH_MIN * 60 ? 'door' : 'cueMe';
}

export function confirmStillWorking(block: LiveBlock, now: Instant): LiveBlock {
  return isOver(block, now) ? { ...block, answeredAt: now } : block;
}

/** "Cue me in 5 min". It takes the place of the last cue, and so ends that one's repeats. */
export function askForCue(block: LiveBlock, at: Instant, now: Instant): LiveBlock {
  if (!isOver(block, now)) return block;
  // A regular cue that gave way to the last cue must not come back now that it is replaced.
  const { cue } = block;
  const quietUpToSec = cue && cue.at <= now ? workedSec(block, cue.at + GIVES_WAY_WITHIN_MS) : 0;
  return {
    ...block,
    cue: cueAt(at),
    cuedUpToSec: Math.max(block.cuedUpToSec, quietUpToSec),
    answeredAt: now,
  };
}

export function cancelNextCue(block: LiveBlock, now: Instant): LiveBlock {
  return isOver(block, now) ? { ...block, cue: null, answeredAt: now } : block;
}

export function silenceBlock(block: LiveBlock, now: Instant): LiveBlock {
  const cue = silenceCue(block.cue, now);
  if (block.state !== 'running' || cue === block.cue) return block;
  // Someone who silences a forgotten block has not said that they are still working.
  return { ...block, cue, answeredAt: mayBeForgotten(block, now) ? block.answeredAt : now };
}
