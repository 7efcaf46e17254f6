import type { Work } from '@/data/database';
import type { StoreContext } from './context';

interface DatabaseBinding {
  reload(): Promise<void>;
  /** Saves `work`, then shows what is stored as a result. */
  change(work: Work<unknown>): Promise<boolean>;
}

/** Keeps a store showing what `read` finds in the database, and never what it hoped to write. */
export function bindToDatabase<T>(
  { db, save }: StoreContext,
  read: Work<T>,
  show: (stored: T) => void | Promise<void>,
): DatabaseBinding {
  return {
    reload: async () => show(await db.read(read)),
    change: (work) =>
      save(async (sql) => {
        await work(sql);
        return read(sql);
      }, show),
  };
}
