CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    firstMove TEXT,
    status TEXT NOT NULL CHECK (status IN ('open', 'done', 'archived')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  , edits TEXT NOT NULL DEFAULT 'null') STRICT;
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
    answeredAt INTEGER,
    undoDeadline INTEGER,
    endedAt INTEGER,
    ending TEXT CHECK (ending IN ('twoMinuteDoor', 'stopped', 'finished', 'overran')),
    actualSec INTEGER CHECK (actualSec >= 0),
    deletedAt INTEGER,
    updatedAt INTEGER NOT NULL
  , cue TEXT, cuedUpToSec INTEGER, stopTappedAt INTEGER) STRICT;
CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    value TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
CREATE TABLE heldCues (id TEXT PRIMARY KEY) STRICT;
CREATE TABLE countdowns (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lengthSec INTEGER NOT NULL,
    sound TEXT NOT NULL,
    startsAt INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    nextRingAt INTEGER,
    dismissedAt INTEGER
  ) STRICT;
CREATE TABLE savedTimers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lengthSec INTEGER NOT NULL,
    sound TEXT NOT NULL,
    lastUsedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    updatedAt INTEGER NOT NULL
  ) STRICT;
CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  , edits TEXT NOT NULL DEFAULT 'null') STRICT;
CREATE TABLE syncState (
    id TEXT PRIMARY KEY,
    groupId TEXT NOT NULL,
    recordFormat INTEGER NOT NULL,
    cursor TEXT,
    lastSyncedAt INTEGER
  , newestFormatSeen INTEGER NOT NULL DEFAULT 0) STRICT;
CREATE TABLE watchCommands (id TEXT PRIMARY KEY) STRICT;
CREATE TABLE outbox (
    serial INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    foundNoRoom INTEGER NOT NULL DEFAULT FALSE,
    UNIQUE (type, id)
  ) STRICT;
CREATE INDEX openTasks ON tasks (createdAt) WHERE status = 'open';
CREATE UNIQUE INDEX oneLiveBlock ON blocks ((state <> 'ended')) WHERE state <> 'ended';
CREATE INDEX history ON blocks (startedAt, id) WHERE state = 'ended' AND deletedAt IS NULL;
CREATE INDEX activeCountdowns ON countdowns (endsAt) WHERE dismissedAt IS NULL;
CREATE INDEX keptNotes ON notes (updatedAt, id) WHERE body <> '';
CREATE INDEX doneTasks ON tasks (updatedAt, id) WHERE status = 'done';
CREATE INDEX blocksOfTask ON blocks (taskId, startedAt) WHERE state = 'ended' AND deletedAt IS NULL;
INSERT INTO tasks VALUES ('c6c3b50c-3f8c-43f2-9989-5b1d64462558', 'Café accounts 🌱', 'Open the folder', 'open', 1799398800000, 1799398800001, '{"legacy":1799398800000,"9ae1580ae075":1}');
INSERT INTO tasks VALUES ('47036a2c-0620-4dea-b555-9aee62404571', '', NULL, 'archived', 1799398800000, 1799398800001, '{"9ae1580ae075":2}');
INSERT INTO taskOrder VALUES ('open', '["c6c3b50c-3f8c-43f2-9989-5b1d64462558"]', 1799398800000);
INSERT INTO blocks VALUES ('19c6ec40-1f85-4acf-8725-f3423388109b', 'c6c3b50c-3f8c-43f2-9989-5b1d64462558', 'Café accounts 🌱', NULL, 1500, 'ended', 1799402400000, '[{"from":1799403000000,"lengthMs":8000}]', NULL, NULL, 1799404388000, 'overran', 1980, NULL, 1799404398000, NULL, NULL, NULL);
INSERT INTO blocks VALUES ('084bab31-98e6-401a-949e-aff955a41ccc', 'c6c3b50c-3f8c-43f2-9989-5b1d64462558', 'Café accounts 🌱', 'Open the folder', 1500, 'running', 1799398800000, '[]', NULL, NULL, NULL, NULL, NULL, NULL, 1799398800000, '{"at":1799400300000,"isFinished":false}', 0, NULL);
INSERT INTO settings VALUES ('ringAgainMin', '10', 1799398800000);
INSERT INTO settings VALUES ('regularCueMin', '20', 1799398800000);
INSERT INTO settings VALUES ('earlyBuzz', 'true', 1799398800000);
INSERT INTO settings VALUES ('lastLengthMin', '25', 1799398800000);
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.early-1500');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.end-1500');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-1200');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-2400');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-3600');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-4800');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-6000');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-7200');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-8400');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-9600');
INSERT INTO heldCues VALUES ('084bab31-98e6-401a-949e-aff955a41ccc.over-1500-10800');
INSERT INTO savedTimers VALUES ('9369a8e4-3524-4daf-82c9-5ab390bfc8e7', 'Pasta', 540, 'softTone', 1799398800000, NULL, 1799398800000);
INSERT INTO notes VALUES ('8f872e16-ace8-47c7-aad3-a56476371424', 'See https://example.org', 1799398800002, '{"legacy":1799398800000,"9ae1580ae075":2}');
PRAGMA user_version = 10;
