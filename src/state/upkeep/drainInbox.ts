import type { Sql } from '@/data/sql';
import type { Arrival, Inbox } from '@/services/device/inbox';
import type { StoreContext } from '../stores/context';

/** Removes arrivals only once they are stored. After a kill, `store` may see one a second time. */
export async function drainInbox(
  { save }: StoreContext,
  inbox: Inbox,
  store: (sql: Sql, arrival: Arrival) => Promise<void>,
  show: () => Promise<void>,
): Promise<void> {
  const arrivals = inbox();
  if (arrivals.length === 0) return;
  const saved = await save(async (sql) => {
    for (const arrival of arrivals) await store(sql, arrival);
  }, show);
  if (saved) arrivals.forEach((arrival) => arrival.remove());
}
