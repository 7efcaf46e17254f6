// Which records go in which file of an export.

import type { z } from 'zod';
import { endedBlocksTable, listAllHistory } from '@/data/blocks';
import { listAllNotes } from '@/data/notes';
import { listSavedTimersByName } from '@/data/savedTimers';
import { settingsTable } from '@/data/settings';
import type { Sql } from '@/data/sql';
import { listAllTasks, listTaskOrders, taskOrderTable, tasksTable } from '@/data/tasks';
import * as format from '@/domain/archive/exportFormat';
import type { StoredRecord } from '@/domain/record/record';
import { EXPORTED_SETTINGS } from '@/domain/settings/settings';
import { mergeInto, mergeNotes, mergeTimers, type MergeContext } from './merging';

/** One array in a file. */
export interface RecordList<T extends StoredRecord = StoredRecord> {
  key: string;
  codec: z.ZodType<T>;
  read(sql: Sql): Promise<T[]>;
  /** Returns how many records it added or changed. */
  merge(incoming: T[], context: MergeContext): Promise<number>;
}

export interface FileKind {
  kind: string;
  name: string;
  /** What the user calls a record of its first list. */
  noun: string;
  lists: RecordList[];
}

export const FILE_KINDS: FileKind[] = [
  {
    kind: 'tasks',
    name: 'tasks.json',
    noun: 'task',
    lists: [
      {
        key: 'tasks',
        codec: format.exportedTask,
        read: listAllTasks,
        merge: mergeInto(tasksTable, (task) => task.status === 'archived'),
      },
      {
        key: 'order',
        codec: format.exportedTaskOrder,
        read: listTaskOrders,
        merge: mergeInto(taskOrderTable),
      },
    ],
  },
  {
    kind: 'blocks',
    name: 'blocks.json',
    noun: 'block',
    lists: [
      {
        key: 'blocks',
        codec: format.exportedBlock,
        read: listAllHistory,
        merge: mergeInto(endedBlocksTable, (block) => block.deletedAt !== null),
      },
    ],
  },
  {
    kind: 'savedTimers',
    name: 'saved-timers.json',
    noun: 'saved timer',
    lists: [
      {
        key: 'savedTimers',
        codec: format.exportedTimer,
        read: listSavedTimersByName,
        merge: mergeTimers,
      },
    ],
  },
  {
    kind: 'notes',
    name: 'notes.json',
    noun: 'note',
    lists: [
      {
        key: 'notes',
        codec: format.exportedNote,
        read: listAllNotes,
        merge: mergeNotes,
      },
    ],
  },
  {
    kind: 'settings',
    name: 'settings.json',
    noun: 'setting',
    lists: [
      {
        key: 'settings',
        codec: format.exportedSetting,
        read: (sql) => settingsTable.findByIds(sql, EXPORTED_SETTINGS),
        merge: mergeInto(settingsTable),
      },
    ],
  },
];
