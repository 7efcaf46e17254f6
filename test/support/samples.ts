import { randomUUID } from 'node:crypto';
import type { EndedBlock } from '@/domain/block/block';
import { endIfUndoExpired, startBlock, stopBlock, UNDO_WINDOW_MS } from '@/domain/block/blockLife';
import type { Note } from '@/domain/note/note';
import type { Task } from '@/domain/task/task';
import type { SavedTimer } from '@/domain/countdown/timer';
import { at } from './time';

export function aTask(fields: Partial<Task> = {}): Task {
  const createdAt = at('09:00:00');
  return {
    id: randomUUID(),
    title: 'Write the report',
    firstMove: null,
    status: 'open',
    createdAt,
    updatedAt: createdAt,
    edits: { sample: 1 },
    ...fields,
  };
}

/** Unless told otherwise: 25 minutes, started at 10:00:00. */
export function aRunningBlock({
  plannedSec = 1500,
  startedAt = at('10:00:00'),
  task = aTask(),
} = {}) {
  return startBlock({ id: randomUUID(), task, plannedSec }, startedAt);
}

export function anEndedBlock({
  workedSec = 1500,
  ...plan
}: { workedSec?: number } & Parameters<typeof aRunningBlock>[0] = {}) {
  const running = aRunningBlock(plan);
  const stoppedAt = running.startedAt + workedSec * 1000;
  return endIfUndoExpired(stopBlock(running, stoppedAt), stoppedAt + UNDO_WINDOW_MS) as EndedBlock;
}

export function aSavedTimer(fields: Partial<SavedTimer> = {}): SavedTimer {
  const updatedAt = at('09:00:00');
  return {
    id: randomUUID(),
    name: 'Pasta',
    lengthSec: 540,
    sound: 'softTone',
    lastUsedAt: updatedAt,
    deletedAt: null,
    updatedAt,
    ...fields,
  };
}

export function aNote(fields: Partial<Note> = {}): Note {
  return {
    id: randomUUID(),
    body: 'A thought',
    updatedAt: at('09:00:00'),
    edits: { sample: 1 },
    ...fields,
  };
}
