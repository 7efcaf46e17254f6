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
import type { Table } from './table';
import { taskOrderTable, tasksTable } from './tasks';

/** Each is the name of a table, and is part of the format of sync records. */
export const SYNCED_TYPES = [
  'tasks',
  'taskOrder',
  'blocks',
  'savedTimers',
  'notes',
  'settings',
] as const;

export type SyncedType = (typeof SYNCED_TYPES)[number];

export const SYNCED: Record<
  SyncedType,
  { table: Table<StoredRecord>; schema: z.ZodType<StoredRecord> }
> = {
  tasks: { table: tasksTable, schema: taskSchema },
  taskOrder: { table: taskOrderTable, schema: taskOrderSchema },
  blocks: { table: endedBlocksTable, schema: endedBlockSchema },
  savedTimers: { table: savedTimersTable, schema: savedTimerSchema },
  notes: { table: notesTable, schema: noteSchema },
  // The triggers that queue settings name the same two, so another needs a migration as well.
  settings: {
    table: settingsTable,
    schema: settingRecordSchema(SYNCED_SETTINGS, instantSchema),
  },
};

export interface TypedRecord {
  type: SyncedType;
  record: StoredRecord;
}
