import type { z } from 'zod';
import { mergeByTime, mergeNotes, mergeTasks, type Merged } from '@/domain/archive/merge';
import {
  endedBlockSchema,
  erasedBlockSchema,
  erasedTaskSchema,
  erasedTimerSchema,
  instantSchema,
  noteSchema,
  savedTimerSchema,
  settingRecordSchema,
  taskOrderSchema,
  taskSchema,
} from '@/domain/archive/recordSchemas';
import type { StoredRecord } from '@/domain/record/record';
import { SYNCED_SETTINGS } from '@/domain/settings/settings';
import { endedBlocksTable } from './blocks';
import { notesTable } from './notes';
import { savedTimersTable } from './savedTimers';
import { settingsTable } from './settings';
import type { Sql } from './sql';
import type { SyncedTable } from './syncedTable';
import { taskOrderTable, tasksTable } from './tasks';

/**
 * Each is the name of a table, and is part of the format of sync records. They are sent in this
 * order, so that a new device has its tasks before it has years of History.
 */
export const SYNCED_TYPES = [
  'tasks',
  'taskOrder',
  'settings',
  'savedTimers',
  'notes',
  'blocks',
] as const;

export type SyncedType = (typeof SYNCED_TYPES)[number];

export interface RecordKind<T extends StoredRecord = StoredRecord> {
  table: SyncedTable<T>;
  /** What the relay may bring. */
  schema: z.ZodType<T>;
  merge(a: T, b: T): Merged<T>;
}

export const SYNCED: Record<SyncedType, RecordKind> = {
  tasks: { table: tasksTable, schema: taskSchema.or(erasedTaskSchema), merge: mergeTasks },
  taskOrder: { table: taskOrderTable, schema: taskOrderSchema, merge: mergeByTime },
  settings: {
    table: settingsTable,
    schema: settingRecordSchema(SYNCED_SETTINGS, instantSchema),
    merge: mergeByTime,
  },
  savedTimers: {
    table: savedTimersTable,
    schema: savedTimerSchema.or(erasedTimerSchema),
    merge: mergeByTime,
  },
  notes: { table: notesTable, schema: noteSchema, merge: mergeNotes },
  blocks: {
    table: endedBlocksTable,
    schema: endedBlockSchema.or(erasedBlockSchema),
    merge: mergeByTime,
  },
};

export interface RecordWithType {
  type: SyncedType;
  record: StoredRecord;
}

export async function queueEverything(sql: Sql): Promise<void> {
  for (const type of SYNCED_TYPES) await SYNCED[type].table.queueAll(sql);
}
