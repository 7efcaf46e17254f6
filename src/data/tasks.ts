import { nextUpdatedAt } from '@/domain/record/record';
import {
  createTask,
  sortTasks,
  taskOrderSchema,
  taskSchema,
  type Task,
  type TaskOrder,
} from '@/domain/task/task';
import type { Instant } from '@/domain/time/time';
import type { Sql } from './sql';
import { defineTable } from './table';

export const tasksTable = defineTable<Task>({
  name: 'tasks',
  columns: taskSchema.keyof().options,
});

/** Holds one row, and none until the user first changes the order. */
export const taskOrderTable = defineTable<TaskOrder>({
  name: 'taskOrder',
  columns: taskOrderSchema.keyof().options,
  jsonColumns: ['taskIds'],
});

export async function listOpenTasks(sql: Sql): Promise<Task[]> {
  const open = await tasksTable.select(sql, "WHERE status = 'open'");
  const [order] = await taskOrderTable.select(sql, '');
  return sortTasks(open, order?.taskIds ?? []);
}

export async function appendTask(
  sql: Sql,
  fields: Pick<Task, 'id' | 'title'>,
  now: Instant,
): Promise<void> {
  await tasksTable.save(sql, [createTask(fields, await listOpenTasks(sql), now)]);
}

export async function saveTaskOrder(sql: Sql, taskIds: string[], now: Instant): Promise<void> {
  const [previous] = await taskOrderTable.select(sql, '');
  const updatedAt = nextUpdatedAt(previous?.updatedAt ?? 0, now);
  await taskOrderTable.save(sql, [{ id: 'open', taskIds, updatedAt }]);
}

export function listAllTasks(sql: Sql): Promise<Task[]> {
  return tasksTable.select(sql, 'ORDER BY createdAt, id');
}

export function listTaskOrders(sql: Sql): Promise<TaskOrder[]> {
  return taskOrderTable.select(sql, '');
}
