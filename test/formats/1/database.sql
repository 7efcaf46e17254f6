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
CREATE INDEX activeCountdowns ON countdowns (endsAt) WHERE dismissedAt IS NULL;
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
  ) STRICT;
CREATE INDEX keptNotes ON notes (updatedAt, id) WHERE body <> '';
CREATE TABLE syncState (
    id TEXT PRIMARY KEY,
    groupId TEXT NOT NULL,
    recordFormat INTEGER NOT NULL,
    cursor TEXT,
    lastSyncedAt INTEGER
  ) STRICT;
CREATE TABLE outbox (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (type, id)
  ) STRICT, WITHOUT ROWID;
CREATE TRIGGER queue_tasks_insert AFTER insert ON tasks
    WHEN true AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('tasks', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_tasks_update AFTER update ON tasks
    WHEN true AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('tasks', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_taskOrder_insert AFTER insert ON taskOrder
    WHEN true AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('taskOrder', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_taskOrder_update AFTER update ON taskOrder
    WHEN true AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('taskOrder', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_blocks_insert AFTER insert ON blocks
    WHEN NEW.state = 'ended' AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('blocks', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_blocks_update AFTER update ON blocks
    WHEN NEW.state = 'ended' AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('blocks', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_savedTimers_insert AFTER insert ON savedTimers
    WHEN true AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('savedTimers', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_savedTimers_update AFTER update ON savedTimers
    WHEN true AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('savedTimers', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_notes_insert AFTER insert ON notes
    WHEN true AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('notes', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_notes_update AFTER update ON notes
    WHEN true AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('notes', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_settings_insert AFTER insert ON settings
    WHEN NEW.id IN ('ringAgainMin', 'runway') AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('settings', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TRIGGER queue_settings_update AFTER update ON settings
    WHEN NEW.id IN ('ringAgainMin', 'runway') AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('settings', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;
CREATE TABLE watchCommands (id TEXT PRIMARY KEY) STRICT;
CREATE TRIGGER unqueue_reopened_block AFTER UPDATE ON blocks WHEN NEW.state <> 'ended'
  BEGIN
    DELETE FROM outbox WHERE type = 'blocks' AND id = NEW.id;
  END;
INSERT INTO tasks VALUES ('c6c3b50c-3f8c-43f2-9989-5b1d64462558', 'Café accounts 🌱', 'Open the folder', 'open', 1799398800000, 1799398800000);
INSERT INTO taskOrder VALUES ('open', '["c6c3b50c-3f8c-43f2-9989-5b1d64462558"]', 1799398800000);
INSERT INTO blocks VALUES ('19c6ec40-1f85-4acf-8725-f3423388109b', 'c6c3b50c-3f8c-43f2-9989-5b1d64462558', 'Café accounts 🌱', NULL, 1500, 'ended', 1799402400000, '[{"from":1799403000000,"lengthMs":8000}]', NULL, NULL, NULL, 1799404388000, 'overran', 1980, NULL, 1799404398000);
INSERT INTO savedTimers VALUES ('9369a8e4-3524-4daf-82c9-5ab390bfc8e7', 'Pasta', 540, 'softTone', 1799398800000, NULL, 1799398800000);
INSERT INTO notes VALUES ('8f872e16-ace8-47c7-aad3-a56476371424', 'See https://example.org', 1799398800000);
INSERT INTO settings VALUES ('ringAgainMin', '10', 1799398800000);
PRAGMA user_version = 5;
