import { z } from 'zod';
import { parseInput, textUpTo, toOneLine, type Parsed } from '../text/input';
import { instantSchema, type Instant } from '../time/time';

export const MAX_TITLE_LENGTH = 200;
const MAX_FIRST_MOVE_LENGTH = 500;

/** What the stored formats call the status of a deleted task. */
export const DELETED = 'archived';

export const titleSchema = textUpTo(MAX_TITLE_LENGTH).min(1, 'Give the task a few words.');
const firstMoveSchema = textUpTo(MAX_FIRST_MOVE_LENGTH).nullable();

export const taskSchema = z.object({
  id: z.uuid(),
  title: titleSchema,
  firstMove: firstMoveSchema,
  status: z.enum(['open', 'done', DELETED]),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Task = z.infer<typeof taskSchema>;

export type TaskText = Pick<Task, 'title' | 'firstMove'>;

/** Positions are one record, apart from the tasks, so that a drag never outdates an edit. */
export const taskOrderSchema = z.object({
  id: z.literal('open'),
  taskIds: z.array(z.uuid()),
  updatedAt: instantSchema,
});

export type TaskOrder = z.infer<typeof taskOrderSchema>;

export function parseTitle(typed: string): Parsed<string> {
  return parseInput(titleSchema, toOneLine(typed));
}

export function parseFirstMove(typed: string): Parsed<string | null> {
  return parseInput(firstMoveSchema, toOneLine(typed) || null);
}

/** The task is dated after every open one, which puts it last whatever the clock says. */
export function createTask(fields: Pick<Task, 'id' | 'title'>, open: Task[], now: Instant): Task {
  const createdAt = open.reduce((latest, task) => Math.max(latest, task.createdAt + 1), now);
  return { ...fields, firstMove: null, status: 'open', createdAt, updatedAt: createdAt };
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
