export const editCounts = `
  ALTER TABLE tasks ADD COLUMN edits TEXT NOT NULL DEFAULT 'null';
  ALTER TABLE notes ADD COLUMN edits TEXT NOT NULL DEFAULT 'null';

  -- No other device has seen an edit that waits to be sent, so it counts as made apart from theirs.
  -- legacyEdits.ts completes these counts.
  UPDATE tasks SET edits = json_object('unsent' || lower(hex(randomblob(6))), 1)
  WHERE status <> 'archived' AND id IN (SELECT id FROM outbox WHERE type = 'tasks');
  UPDATE notes SET edits = json_object('unsent' || lower(hex(randomblob(6))), 1)
  WHERE body <> '' AND id IN (SELECT id FROM outbox WHERE type = 'notes');
`;
