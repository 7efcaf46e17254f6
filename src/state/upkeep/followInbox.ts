import type { Sql } from '@/data/sql';
import type { Arrival, Inbox } from '@/services/device/inbox';
import { unsubscribeAll, type Unsubscribe } from '@/services/device/subscription';
import type { StoreContext } from '../stores/context';

interface InboxSource {
  inbox: Inbox;
  onArrival?(listener: () => void): Unsubscribe;
}

/**
 * Stores what is in an inbox: now, on each arrival and on each return to the app. An arrival is
 * removed only once it is stored, so after a kill `store` may see it a second time.
 */
export async function followInbox(
  { save, services }: StoreContext,
  source: InboxSource,
  store: (sql: Sql, arrival: Arrival) => Promise<void>,
  show: () => Promise<void>,
): Promise<Unsubscribe> {
  async function receive(): Promise<void> {
    const arrivals = source.inbox();
    if (arrivals.length === 0) return;
    const saved = await save(async (sql) => {
      for (const arrival of arrivals) await store(sql, arrival);
    }, show);
    if (saved) arrivals.forEach((arrival) => arrival.remove());
  }

  // Before the first look, so that nothing arrives unnoticed during it.
  const subscriptions = [services.foreground.subscribe(() => void receive())];
  if (source.onArrival) subscriptions.push(source.onArrival(() => void receive()));
  await receive();
  return unsubscribeAll(subscriptions);
}
