export const notes = `
  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX keptNotes ON notes (updatedAt, id) WHERE body <> '';
`;
