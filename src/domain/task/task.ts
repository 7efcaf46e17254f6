import { editCounted, firstVersion, type CountedRecord, type Stamp } from '../record/editCounts';
import type { StoredRecord } from '../record/record';
import { isBlank, parseLine, type Parsed } from '../text/input';
import type { Instant } from '../time/time';

export const MAX_TITLE_LENGTH = 200;
export const MAX_FIRST_MOVE_LENGTH = 500;

/** What the stored formats call the status of a deleted task. */
export const DELETED = 'archived';

export interface TaskText {
  title: string;
  firstMove: string | null;
}

export interface Task extends CountedRecord, TaskText {
  status: 'open' | 'done' | typeof DELETED;
  createdAt: Instant;
}

/** Positions are one record, apart from the tasks, so that a drag never outdates an edit. */
export interface TaskOrder extends StoredRecord {
  id: 'open';
  taskIds: string[];
}

export function parseTitle(typed: string): Parsed<string> {
  if (isBlank(typed)) return { ok: false, message: 'Give the task a few words.' };
  return parseLine(typed, MAX_TITLE_LENGTH);
}

export function parseFirstMove(typed: string): Parsed<string | null> {
  return isBlank(typed) ? { ok: true, value: null } : parseLine(typed, MAX_FIRST_MOVE_LENGTH);
}

export function createTask(fields: Pick<Task, 'id' | 'title'>, stamp: Stamp): Task {
  return {
    ...fields,
    firstMove: null,
    status: 'open',
    createdAt: stamp.now,
    ...firstVersion(stamp),
  };
}

/** A deleted task has no text, so only an edit that gives it a title applies, and opens it again. */
export function editTask(task: Task, changes: Partial<Task>, stamp: Stamp): Task {
  if (task.status !== DELETED) return editCounted(task, changes, stamp);
  return changes.title ? editCounted(task, { status: 'open', ...changes }, stamp) : task;
}

/** Tasks that the order does not name go at its end, oldest first. */
export function sortTasks(tasks: Task[], orderedIds: string[]): Task[] {
  const positions = new Map(orderedIds.map((id, position) => [id, position]));
  const positionOf = (task: Task): number => positions.get(task.id) ?? orderedIds.length;
  return [...tasks].sort(
    (a, b) => positionOf(a) - positionOf(b) || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
}

export function moveTask(orderedIds: string[], id: string, position: number): string[] {
  const others = orderedIds.filter((other) => other !== id);
  return [...others.slice(0, position), id, ...others.slice(position)];
}
