import { mergeTypedText } from '@/domain/archive/merge';
import type { Stamp } from '@/domain/record/editCounts';
import { nextUpdatedAt } from '@/domain/record/record';
import {
  createTask,
  DELETED,
  editTask,
  moveTask,
  sortTasks,
  type Task,
  type TaskOrder,
  type TaskText,
} from '@/domain/task/task';
import type { Instant } from '@/domain/time/time';
import { addCopies } from './notes';
import type { Sql } from './sql';
import { defineSyncedTable } from './syncedTable';
import { replaceById } from './table';

export const tasksTable = defineSyncedTable<Task>({
  name: 'tasks',
  columns: ['id', 'title', 'firstMove', 'status', 'createdAt', 'updatedAt', 'edits'],
  jsonColumns: ['edits'],
  deletion: {
    isDeleted: (task) => task.status === DELETED,
    blanks: { title: '', firstMove: null },
  },
});

/** Holds one row, and none until the user first changes the order. */
export const taskOrderTable = defineSyncedTable<TaskOrder>({
  name: 'taskOrder',
  columns: ['id', 'taskIds', 'updatedAt'],
  jsonColumns: ['taskIds'],
});

export async function listOpenTasks(sql: Sql): Promise<Task[]> {
  const open = await tasksTable.select(sql, "WHERE status = 'open'");
  const [order] = await taskOrderTable.select(sql, '');
  // A damaged order counts as none.
  return sortTasks(open, Array.isArray(order?.taskIds) ? order.taskIds : []);
}

/** A page of done tasks, last done first, that carries on from `last`. */
export function listDoneTasks(sql: Sql, last: Task | undefined, limit: number): Promise<Task[]> {
  return tasksTable.select(
    sql,
    "WHERE status = 'done' AND (updatedAt, id) < (?, ?) ORDER BY updatedAt DESC, id DESC LIMIT ?",
    [last?.updatedAt ?? Number.MAX_SAFE_INTEGER, last?.id ?? '', limit],
  );
}

export async function appendTask(
  sql: Sql,
  fields: Pick<Task, 'id' | 'title'>,
  stamp: Stamp,
): Promise<void> {
  await tasksTable.save(sql, [createTask(fields, stamp)]);
  // A new task normally sorts last by `createdAt`. This puts it last even after a wrong clock.
  await placeTask(sql, fields.id, Infinity, stamp.now);
}

export function editTaskById(
  sql: Sql,
  id: string,
  changes: Partial<Task>,
  stamp: Stamp,
): Promise<void> {
  return replaceById(sql, tasksTable, id, (task) => editTask(task, changes, stamp));
}

export async function saveTypedText(
  sql: Sql,
  id: string,
  { typed, seen }: { typed: TaskText; seen: TaskText },
  stamp: Stamp,
): Promise<void> {
  const [stored] = await tasksTable.findByIds(sql, [id]);
  if (!stored) return;
  const { record, copy } = mergeTypedText(stored, typed, seen);
  await tasksTable.save(sql, [editTask(stored, record, stamp)]);
  await addCopies(sql, [copy]);
}

/** A position past the last puts the task at the end. */
export async function placeTask(
  sql: Sql,
  id: string,
  position: number,
  now: Instant,
): Promise<void> {
  const openIds = (await listOpenTasks(sql)).map((task) => task.id);
  const taskIds = moveTask(openIds, id, position);
  if (taskIds.indexOf(id) === openIds.indexOf(id)) return;
  const [previous] = await taskOrderTable.select(sql, '');
  const updatedAt = nextUpdatedAt(previous?.updatedAt ?? 0, now);
  await taskOrderTable.save(sql, [{ id: 'open', taskIds, updatedAt }]);
}

export function listTaskIds(sql: Sql): Promise<string[]> {
  return tasksTable.selectIds(sql, 'WHERE status <> ? ORDER BY createdAt, id', [DELETED]);
}

export function listTaskOrderIds(sql: Sql): Promise<string[]> {
  return taskOrderTable.selectIds(sql, '');
}
