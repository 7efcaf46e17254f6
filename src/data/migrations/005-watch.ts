export const watch = `
  -- The commands from the watch that have been handled, in the order of their rowids.
  CREATE TABLE watchCommands (id TEXT PRIMARY KEY) STRICT;
`;
