export const eraseDeleted = `
  UPDATE tasks SET title = '', firstMove = NULL WHERE status = 'archived';
  UPDATE blocks SET taskTitle = '' WHERE deletedAt IS NOT NULL;
  UPDATE savedTimers SET name = '' WHERE deletedAt IS NOT NULL;
  UPDATE countdowns SET name = '' WHERE dismissedAt IS NOT NULL;
`;
