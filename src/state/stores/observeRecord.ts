import type { Database } from '@/data/database';
import type { Sql } from '@/data/sql';
import type { Unsubscribe } from '@/services/device/subscription';

/** Reports a stored record now, and again whenever it has changed. */
export type ObserveRecord<T> = (id: string, listener: (record: T) => void) => Unsubscribe;

export function observeRecord<T>(
  db: Database,
  find: (sql: Sql, id: string) => Promise<T>,
): ObserveRecord<T> {
  return (id, listener) => {
    let reported: string | undefined;

    async function report(): Promise<void> {
      const record = await db.read((sql) => find(sql, id));
      const text = JSON.stringify(record);
      if (text !== reported) listener(record);
      reported = text;
    }

    void report();
    return db.onWrite(() => void report());
  };
}
