// A block goes runway → running ⇄ stopping → ended. A step that does not fit the block's state
// returns it unchanged, which makes a second tap or a late message harmless.

import type { Block, BlockBase, EndedBlock, LiveBlock, OpenBlock, StoppingBlock } from './block';
import { cueAt, silenceCue } from '../cue/repeatableCue';
import { plannedEnd, workedSec } from './blockTime';
import { endingFor } from './ending';
import { editRecord, nextUpdatedAt } from '../record/record';
import { DELETED, type Task } from '../task/task';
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
    cue: null,
    cuedUpToSec: 0,
    answeredAt: null,
    updatedAt: now,
  };
}

export function taskOf(block: LiveBlock): BlockPlan['task'] {
  return { id: block.taskId, title: block.taskTitle, firstMove: block.firstMove };
}

export function beginRunning(block: LiveBlock, now: Instant): LiveBlock {
  if (block.state !== 'runway') return block;
  return {
    ...block,
    state: 'running',
    startedAt: now,
    cue: cueAt(now + block.plannedSec * SECOND_MS),
  };
}

export function startBlock(plan: BlockPlan, now: Instant): LiveBlock {
  return beginRunning(enterRunway(plan, now), now);
}

/** The block of a deleted task keeps its title, under which it goes into History. */
export function followTask(block: LiveBlock, task: Task): LiveBlock {
  const taskTitle = task.status === DELETED ? block.taskTitle : task.title;
  if (taskTitle === block.taskTitle && task.firstMove === block.firstMove) return block;
  return { ...block, taskTitle, firstMove: task.firstMove };
}

export function stopBlock(block: LiveBlock, now: Instant): LiveBlock {
  if (block.state !== 'running') return block;
  return {
    ...block,
    state: 'stopping',
    cue: silenceCue(block.cue, now),
    stopTappedAt: now,
    endedAt: Math.max(block.startedAt, now),
    undoDeadline: now + UNDO_WINDOW_MS,
  };
}

/** Says that the work really ended at `endedAt`. The time to undo runs from now. */
export function stopBlockAt(block: LiveBlock, endedAt: Instant, now: Instant): LiveBlock {
  const stopping = stopBlock(block, now);
  if (stopping.state !== 'stopping') return block;
  return {
    ...stopping,
    endedAt: Math.max(block.startedAt, Math.min(endedAt, now)),
    undoDeadline: now + UNDO_WINDOW_MS,
  };
}

export function undoStop(block: LiveBlock, now: Instant): LiveBlock {
  if (block.state !== 'stopping' || !canUndo(block, now)) return block;
  const { stopTappedAt, endedAt, undoDeadline, cue, ...resumed } = block;
  const gap = { from: stopTappedAt, lengthMs: now - stopTappedAt };
  return {
    ...resumed,
    state: 'running',
    undoGaps: [...block.undoGaps, gap],
    cue: cue && !cue.isFinished ? cueAt(cue.at + gap.lengthMs) : cue,
  };
}

/** A clock set back to before the tap closes the window too, or it would stay open for hours. */
export function canUndo(block: StoppingBlock, now: Instant): boolean {
  return block.stopTappedAt <= now && now < block.undoDeadline;
}

export function endIfUndoExpired(block: LiveBlock, now: Instant): Block {
  if (block.state !== 'stopping' || canUndo(block, now)) return block;
  return endBlock(block, block.endedAt, now);
}

export function endBlock(block: LiveBlock, endedAt: Instant, now: Instant): EndedBlock {
  const { id, taskId, taskTitle, plannedSec, startedAt, undoGaps } = block;
  return {
    id,
    taskId,
    taskTitle,
    plannedSec,
    startedAt,
    undoGaps,
    ...outcomeAt(block, endedAt),
    state: 'ended',
    deletedAt: null,
    updatedAt: nextUpdatedAt(block.updatedAt, now),
  };
}

/** Undo for a block that ended while the tap, made in time, was on its way from the watch. */
export function reopenBlock(block: EndedBlock, tappedAt: Instant): Block {
  const { endedAt, ending, actualSec, deletedAt, ...kept } = block;
  const running: OpenBlock = {
    ...kept,
    state: 'running',
    firstMove: null,
    cue: cueAt(plannedEnd(block)),
    cuedUpToSec: actualSec,
    answeredAt: null,
    updatedAt: block.updatedAt + 1,
  };
  const resumed = undoStop(stopBlock(running, endedAt), tappedAt);
  return deletedAt === null && resumed.state === 'running' ? resumed : block;
}

export function changeEnd(block: EndedBlock, endedAt: Instant, now: Instant): EndedBlock {
  return editRecord<EndedBlock>(block, outcomeAt(block, endedAt), now);
}

function outcomeAt(
  block: BlockBase,
  endedAt: Instant,
): Pick<EndedBlock, 'endedAt' | 'actualSec' | 'ending'> {
  const actualSec = workedSec(block, endedAt);
  return { endedAt, actualSec, ending: endingFor(block.plannedSec, actualSec) };
}
