// A block goes runway → running ⇄ stopping → ended. A step that does not fit the block's state
// returns it unchanged, which makes a second tap or a late message harmless.

import type { Block, BlockBase, EndedBlock, LiveBlock, OpenBlock, StoppingBlock } from './block';
import { plannedEnd, workedSec } from './blockTime';
import { endingFor } from './ending';
import { editRecord, nextUpdatedAt } from '../record/record';
import type { Task } from '../task/task';
import { SECOND_MS, type Instant } from '../time/time';

export const UNDO_WINDOW_MS = 10 * SECOND_MS;

export interface BlockPlan {
  id: string;
  task: Pick<Task, 'id' | 'title' | 'firstMove'>;
  plannedSec: number;
}

export function enterRunway({ id, task, plannedSec }: BlockPlan, now: Instant): OpenBlock {
  return {
    id,
    taskId: task.id,
    taskTitle: task.title,
    firstMove: task.firstMove,
    plannedSec,
    state: 'runway',
    startedAt: now,
    undoGaps: [],
    cueAt: null,
    answeredAt: null,
    updatedAt: now,
  };
}

export function beginRunning(block: LiveBlock, now: Instant): LiveBlock {
  if (block.state !== 'runway') return block;
  return { ...block, state: 'running', startedAt: now, cueAt: now + block.plannedSec * SECOND_MS };
}

export function startBlock(plan: BlockPlan, now: Instant): LiveBlock {
  return beginRunning(enterRunway(plan, now), now);
}

/** Forgets a cue that has sounded, so that nothing can bring it or its repeats back. */
export function dropSoundedCue(block: LiveBlock, now: Instant): LiveBlock {
  return block.cueAt !== null && block.cueAt <= now ? { ...block, cueAt: null } : block;
}

export function stopBlock(block: LiveBlock, now: Instant): LiveBlock {
  return stopBlockAt(block, now, now);
}

/** Stops a block whose work really ended at `endedAt`. The time to undo still runs from now. */
export function stopBlockAt(block: LiveBlock, endedAt: Instant, now: Instant): LiveBlock {
  if (block.state !== 'running') return block;
  return {
    ...dropSoundedCue(block, now),
    state: 'stopping',
    endedAt: Math.max(block.startedAt, Math.min(endedAt, now)),
    undoDeadline: now + UNDO_WINDOW_MS,
  };
}

export function undoStop(block: LiveBlock, now: Instant): LiveBlock {
  if (block.state !== 'stopping' || !canUndo(block, now)) return block;
  const { endedAt, undoDeadline, ...resumed } = block;
  const gap = { from: stopTappedAt(block), lengthMs: now - stopTappedAt(block) };
  return {
    ...resumed,
    state: 'running',
    undoGaps: [...block.undoGaps, gap],
    cueAt: block.cueAt === null ? null : block.cueAt + gap.lengthMs,
  };
}

/** A clock set back to before the tap closes the window too, or it would stay open for hours. */
export function canUndo(block: StoppingBlock, now: Instant): boolean {
  return stopTappedAt(block) <= now && now < block.undoDeadline;
}

/** Ends a stopping block once it can no longer be undone. */
export function settleBlock(block: LiveBlock, now: Instant): Block {
  if (block.state !== 'stopping' || canUndo(block, now)) return block;
  const { firstMove, cueAt, answeredAt, undoDeadline, ...kept } = block;
  return {
    ...kept,
    ...outcomeAt(block, block.endedAt),
    state: 'ended',
    deletedAt: null,
    updatedAt: nextUpdatedAt(block.updatedAt, now),
  };
}

/** Undo for a block that ended while the tap, made in time, was on its way from the watch. */
export function reopenBlock(block: EndedBlock, tappedAt: Instant): Block {
  const { ending, actualSec, deletedAt, ...kept } = block;
  const stopping: StoppingBlock = {
    ...kept,
    state: 'stopping',
    undoDeadline: block.endedAt + UNDO_WINDOW_MS,
    firstMove: null,
    cueAt: plannedEnd(block),
    answeredAt: null,
    updatedAt: block.updatedAt + 1,
  };
  if (deletedAt !== null || !canUndo(stopping, tappedAt)) return block;
  return undoStop(dropSoundedCue(stopping, block.endedAt), tappedAt);
}

export function changeEnd(block: EndedBlock, endedAt: Instant, now: Instant): EndedBlock {
  return editRecord<EndedBlock>(block, outcomeAt(block, endedAt), now);
}

function stopTappedAt(block: StoppingBlock): Instant {
  return block.undoDeadline - UNDO_WINDOW_MS;
}

function outcomeAt(
  block: BlockBase,
  endedAt: Instant,
): Pick<EndedBlock, 'endedAt' | 'actualSec' | 'ending'> {
  const actualSec = workedSec(block, endedAt);
  return { endedAt, actualSec, ending: endingFor(block.plannedSec, actualSec) };
}
