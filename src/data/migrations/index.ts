import { tasksAndBlocks } from './001-tasks-and-blocks';
import { countdowns } from './002-countdowns';
import { notes } from './003-notes';
import { sync } from './004-sync';
import { watch } from './005-watch';
import { runningOver } from './006-running-over';
import { taskIndexes } from './007-task-indexes';
import { outbox } from './008-outbox';
import { editCounts } from './009-edit-counts';
import { eraseDeleted } from './010-erase-deleted';

/** A database's `user_version` counts how many of these it has had. Never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  tasksAndBlocks,
  countdowns,
  notes,
  sync,
  watch,
  runningOver,
  taskIndexes,
  outbox,
  editCounts,
  eraseDeleted,
];
