export const countdowns = `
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
`;
