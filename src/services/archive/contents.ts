// Which records go in which file of an export.

import type { z } from 'zod';
import { listHistoryIds } from '@/data/blocks';
import { listNoteIds } from '@/data/notes';
import { listSavedTimerIds } from '@/data/savedTimers';
import type { Sql } from '@/data/sql';
import type { SyncedType } from '@/data/syncedTypes';
import { listTaskIds, listTaskOrderIds } from '@/data/tasks';
import * as format from '@/domain/archive/exportFormat';
import type { StoredRecord } from '@/domain/record/record';
import { EXPORTED_SETTINGS } from '@/domain/settings/settings';

/** One array in a file. */
export interface RecordList {
  key: string;
  type: SyncedType;
  codec: z.ZodType<StoredRecord>;
  /** Those that are exported, in the file's order. */
  listIds(sql: Sql): Promise<string[]>;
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
        listIds: listTaskIds,
      },
      {
        key: 'order',
        type: 'taskOrder',
        codec: format.exportedTaskOrder,
        listIds: listTaskOrderIds,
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
        listIds: listHistoryIds,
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
        listIds: listSavedTimerIds,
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
        listIds: listNoteIds,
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
        listIds: () => Promise.resolve(EXPORTED_SETTINGS),
      },
    ],
  },
];
