import type { z } from 'zod';
import {
  endedBlockSchema,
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

export const SYNCED: Record<
  SyncedType,
  { table: SyncedTable<StoredRecord>; schema: z.ZodType<StoredRecord> }
> = {
  tasks: { table: tasksTable, schema: taskSchema },
  taskOrder: { table: taskOrderTable, schema: taskOrderSchema },
  blocks: { table: endedBlocksTable, schema: endedBlockSchema },
  savedTimers: { table: savedTimersTable, schema: savedTimerSchema },
  notes: { table: notesTable, schema: noteSchema },
  settings: {
    table: settingsTable,
    schema: settingRecordSchema(SYNCED_SETTINGS, instantSchema),
  },
};

export interface TypedRecord {
  type: SyncedType;
  record: StoredRecord;
}

export async function queueEverything(sql: Sql): Promise<void> {
  for (const type of SYNCED_TYPES) await SYNCED[type].table.queueAll(sql);
}
