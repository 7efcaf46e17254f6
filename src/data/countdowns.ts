import type { Countdown } from '@/domain/countdown/countdown';
import type { Sql } from './sql';
import { defineTable } from './table';

export const countdownsTable = defineTable<Countdown>({
  name: 'countdowns',
  columns: ['id', 'name', 'lengthSec', 'sound', 'startsAt', 'endsAt', 'nextRingAt', 'dismissedAt'],
  deletion: { isDeleted: (countdown) => countdown.dismissedAt !== null, blanks: { name: '' } },
});

export function listActiveCountdowns(sql: Sql): Promise<Countdown[]> {
  return countdownsTable.select(sql, 'WHERE dismissedAt IS NULL ORDER BY endsAt');
}
