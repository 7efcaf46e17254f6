export const taskIndexes = `
  CREATE INDEX doneTasks ON tasks (updatedAt, id) WHERE status = 'done';
  CREATE INDEX blocksOfTask ON blocks (taskId, startedAt) WHERE state = 'ended' AND deletedAt IS NULL;
`;
