// Which records go in which file of an export.

import type { z } from 'zod';
import { listAllHistory } from '@/data/blocks';
import { listAllNotes } from '@/data/notes';
import { listSavedTimersByName } from '@/data/savedTimers';
import { settingsTable } from '@/data/settings';
import type { Sql } from '@/data/sql';
import type { SyncedType } from '@/data/syncedTypes';
import { listAllTasks, listTaskOrders } from '@/data/tasks';
import * as format from '@/domain/archive/exportFormat';
import type { StoredRecord } from '@/domain/record/record';
import { EXPORTED_SETTINGS } from '@/domain/settings/settings';

/** One array in a file. */
export interface RecordList<T extends StoredRecord = StoredRecord> {
  key: string;
  type: SyncedType;
  codec: z.ZodType<T>;
  read(sql: Sql): Promise<T[]>;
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
        type: 'tasks',
        codec: format.exportedTask,
        read: listAllTasks,
      },
      {
        key: 'order',
        type: 'taskOrder',
        codec: format.exportedTaskOrder,
        read: listTaskOrders,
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
        type: 'blocks',
        codec: format.exportedBlock,
        read: listAllHistory,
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
        type: 'savedTimers',
        codec: format.exportedTimer,
        read: listSavedTimersByName,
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
        type: 'notes',
        codec: format.exportedNote,
        read: listAllNotes,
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
        type: 'settings',
        codec: format.exportedSetting,
        read: (sql) => settingsTable.findByIds(sql, EXPORTED_SETTINGS),
      },
    ],
  },
];
