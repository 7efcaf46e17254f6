import type { Database } from '@/data/database';
import type { Services } from '@/services/services';
import type { NoticeStore } from './noticeStore';
import type { Save } from './save';

/** What every store is made from. */
export interface StoreContext {
  services: Services;
  db: Database;
  notices: NoticeStore;
  save: Save;
}
