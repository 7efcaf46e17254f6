/** Triggers that queue each edit in the outbox. Migration 008 drops them. */
function queueChanges(table: string, condition = 'true'): string {
  const trigger = (event: string): string => `
    CREATE TRIGGER queue_${table}_${event} AFTER ${event} ON ${table}
    WHEN ${condition} AND EXISTS (SELECT 1 FROM syncState)
    BEGIN
      INSERT INTO outbox VALUES ('${table}', NEW.id, NEW.updatedAt)
      ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt;
    END;`;
  return trigger('insert') + trigger('update');
}

export const sync = `
  -- Has a row exactly while sync is on. Its id is this device's.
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

  ${queueChanges('tasks')}
  ${queueChanges('taskOrder')}
  ${queueChanges('blocks', "NEW.state = 'ended'")}
  ${queueChanges('savedTimers')}
  ${queueChanges('notes')}
  ${queueChanges('settings', "NEW.id IN ('ringAgainMin', 'runway')")}
`;
