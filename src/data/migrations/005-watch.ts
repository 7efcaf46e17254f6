export const watch = `
  -- The commands from the watch that have been handled, in the order of their rowids.
  CREATE TABLE watchCommands (id TEXT PRIMARY KEY) STRICT;

  -- A late Undo from the watch reopens a block, and a live block does not sync.
  CREATE TRIGGER unqueue_reopened_block AFTER UPDATE ON blocks WHEN NEW.state <> 'ended'
  BEGIN
    DELETE FROM outbox WHERE type = 'blocks' AND id = NEW.id;
  END;
`;
