import { createStore } from 'zustand';
import type { Database } from '@/data/database';
import type { Sql } from '@/data/sql';
import type { Readable } from './readable';

const PAGE_SIZE = 30;

export interface PagedState<T> {
  items: T[];
  /** True until a page has come back short, so also before anything is loaded. */
  hasMore: boolean;
}

export interface PagedList<T> extends Readable<PagedState<T>> {
  loadMore(): Promise<void>;
  /** Reads again as much as has been loaded. A list that was never opened costs nothing. */
  reload(): Promise<void>;
}

type ReadPage<T> = (sql: Sql, last: T | undefined, limit: number) => Promise<T[]>;

export function createPagedList<T>(db: Database, readPage: ReadPage<T>): PagedList<T> {
  const store = createStore<PagedState<T>>(() => ({ items: [], hasMore: true }));
  let pagesLoaded = 0;

  // Both look at the state inside the database's turn, so overlapping calls never repeat a page.
  return {
    ...store,
    loadMore: () =>
      db.read(async (sql) => {
        const { items, hasMore } = store.getState();
        if (!hasMore) return;
        const page = await readPage(sql, items.at(-1), PAGE_SIZE);
        pagesLoaded += 1;
        store.setState({ items: [...items, ...page], hasMore: page.length === PAGE_SIZE });
      }),
    reload: () =>
      db.read(async (sql) => {
        if (pagesLoaded === 0) return;
        const limit = pagesLoaded * PAGE_SIZE;
        const items = await readPage(sql, undefined, limit);
        store.setState({ items, hasMore: items.length === limit });
      }),
  };
}
