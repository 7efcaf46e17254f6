import type { StoreApi } from 'zustand';
import type { Database, Work } from '@/data/database';
import type { Services } from '@/services/services';
import type { NoticeStore } from './noticeStore';

/** What `useStore` needs. A store is changed only through its own actions. */
export type Readable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/**
 * Stores a user's change in one transaction, and only then lets `show` put it on screen.
 * If storage refuses, it tells the user and resolves to false.
 */
export type Save = <T>(
  work: Work<T>,
  show?: (stored: T) => void | Promise<void>,
) => Promise<boolean>;

export interface StoreContext {
  services: Services;
  db: Database;
  notices: NoticeStore;
  save: Save;
}
