// Checks for records that come from outside: from an import, the relay or the watch. They stand
// apart from the rules so that a launch does not load zod, which is a quarter of the app's code.

import { z } from 'zod';
import type { EndedBlock } from '../block/block';
import { ENDINGS } from '../block/ending';
import {
  MAX_COUNTDOWN_SEC,
  MAX_NAME_LENGTH,
  type SavedTimer,
  type Timer,
} from '../countdown/timer';
import { CUE_SOUNDS } from '../cue/cue';
import { MAX_NOTE_LENGTH, type Note } from '../note/note';
import { isSettingAmong, type SettingName, type SettingRecord } from '../settings/settings';
import {
  DELETED,
  MAX_FIRST_MOVE_LENGTH,
  MAX_TITLE_LENGTH,
  type Task,
  type TaskOrder,
} from '../task/task';
import { fitsIn } from '../text/input';
import { MAX_BLOCK_MIN } from '../time/length';
import type { Instant } from '../time/time';

export const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));

function textUpTo(limit: number): z.ZodString {
  return z.string().refine((text) => fitsIn(limit, text));
}

const editsSchema = z
  .record(z.string().regex(/^[0-9a-z]{1,32}$/), z.int().min(0))
  .nullable()
  .default(null);

export const taskSchema = z.object({
  id: z.uuid(),
  title: textUpTo(MAX_TITLE_LENGTH).min(1),
  firstMove: textUpTo(MAX_FIRST_MOVE_LENGTH).nullable(),
  status: z.enum(['open', 'done', DELETED]),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  edits: editsSchema,
}) satisfies z.ZodType<Task>;

export const taskOrderSchema = z.object({
  id: z.literal('open'),
  taskIds: z.array(z.uuid()),
  updatedAt: instantSchema,
}) satisfies z.ZodType<TaskOrder>;

export const endedBlockSchema = z.object({
  id: z.uuid(),
  taskId: z.uuid(),
  taskTitle: taskSchema.shape.title,
  plannedSec: z
    .int()
    .min(60)
    .max(MAX_BLOCK_MIN * 60),
  startedAt: instantSchema,
  undoGaps: z.array(z.object({ from: instantSchema, lengthMs: z.int().min(0) })),
  updatedAt: instantSchema,
  state: z.literal('ended'),
  endedAt: instantSchema,
  ending: z.enum(ENDINGS),
  actualSec: z.int().min(0),
  deletedAt: instantSchema.nullable(),
}) satisfies z.ZodType<EndedBlock>;

export const timerSchema = z.object({
  name: textUpTo(MAX_NAME_LENGTH).min(1),
  lengthSec: z.int().min(1).max(MAX_COUNTDOWN_SEC),
  sound: z.enum(CUE_SOUNDS),
}) satisfies z.ZodType<Timer>;

export const savedTimerSchema = z.object({
  id: z.uuid(),
  ...timerSchema.shape,
  lastUsedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  updatedAt: instantSchema,
}) satisfies z.ZodType<SavedTimer>;

export const noteSchema = z.object({
  id: z.uuid(),
  body: textUpTo(MAX_NOTE_LENGTH),
  updatedAt: instantSchema,
  edits: editsSchema,
}) satisfies z.ZodType<Note>;

// Sync also carries deletions, whose text has been erased.
export const erasedTaskSchema = taskSchema.extend({
  title: z.literal(''),
  status: z.literal(DELETED),
});
export const erasedBlockSchema = endedBlockSchema.extend({
  taskTitle: z.literal(''),
  deletedAt: instantSchema,
});
export const erasedTimerSchema = savedTimerSchema.extend({
  name: z.literal(''),
  deletedAt: instantSchema,
});

export function settingRecordSchema(
  names: SettingName[],
  updatedAt: z.ZodType<Instant>,
): z.ZodType<SettingRecord> {
  return z
    .object({ id: z.string(), value: z.unknown(), updatedAt })
    .refine((record) => isSettingAmong(names, record));
}
