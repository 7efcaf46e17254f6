export const tasksAndBlocks = `
  CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    firstMove TEXT,
    status TEXT NOT NULL CHECK (status IN ('open', 'done', 'archived')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX openTasks ON tasks (createdAt) WHERE status = 'open';

  CREATE TABLE taskOrder (
    id TEXT PRIMARY KEY CHECK (id = 'open'),
    taskIds TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE blocks (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL,
    taskTitle TEXT NOT NULL,
    firstMove TEXT,
    plannedSec INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('runway', 'running', 'stopping', 'ended')),
    startedAt INTEGER NOT NULL,
    undoGaps TEXT NOT NULL,
    cueAt INTEGER,
    answeredAt INTEGER,
    undoDeadline INTEGER,
    endedAt INTEGER,
    ending TEXT CHECK (ending IN ('twoMinuteDoor', 'stopped', 'finished', 'overran')),
    actualSec INTEGER CHECK (actualSec >= 0),
    deletedAt INTEGER,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX oneLiveBlock ON blocks ((state <> 'ended')) WHERE state <> 'ended';
  CREATE INDEX history ON blocks (startedAt, id) WHERE state = 'ended' AND deletedAt IS NULL;

  -- A row for each setting that the user has changed.
  CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    value TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE heldCues (id TEXT PRIMARY KEY) STRICT;
`;
