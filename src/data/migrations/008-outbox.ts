const TABLES = ['tasks', 'taskOrder', 'blocks', 'savedTimers', 'notes', 'settings'];

export const outbox = `
  ${TABLES.map((table) => `DROP TRIGGER queue_${table}_insert; DROP TRIGGER queue_${table}_update;`).join('\n')}
  DROP TRIGGER unqueue_reopened_block;

  CREATE TEMP TABLE waiting AS SELECT type, id FROM outbox;
  DROP TABLE outbox;
  -- Each edit replaces its record's row, which gives it a new serial.
  CREATE TABLE outbox (
    serial INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    foundNoRoom INTEGER NOT NULL DEFAULT FALSE,
    UNIQUE (type, id)
  ) STRICT;
  INSERT INTO outbox (type, id) SELECT type, id FROM waiting;
  DROP TABLE waiting;

  ALTER TABLE syncState ADD COLUMN newestFormatSeen INTEGER NOT NULL DEFAULT 0;
`;
