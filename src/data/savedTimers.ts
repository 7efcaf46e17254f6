import type { SavedTimer } from '@/domain/countdown/timer';
import type { Sql } from './sql';
import { defineSyncedTable } from './syncedTable';

export const savedTimersTable = defineSyncedTable<SavedTimer>({
  name: 'savedTimers',
  columns: ['id', 'name', 'lengthSec', 'sound', 'lastUsedAt', 'deletedAt', 'updatedAt'],
  deletion: { isDeleted: (timer) => timer.deletedAt !== null, blanks: { name: '' } },
});

export function listSavedTimers(sql: Sql): Promise<SavedTimer[]> {
  return savedTimersTable.select(sql, 'WHERE deletedAt IS NULL ORDER BY lastUsedAt DESC, id');
}

export function listSavedTimerIds(sql: Sql): Promise<string[]> {
  return savedTimersTable.selectIds(sql, 'WHERE deletedAt IS NULL ORDER BY name, id');
}
