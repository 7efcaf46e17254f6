import type { Database } from '@/data/database';
import type { Stamp } from '@/domain/record/editCounts';
import type { Services } from '@/services/services';
import type { NoticeStore } from './noticeStore';
import type { Save } from './save';

/** What every store is made from. */
export interface StoreContext {
  services: Services;
  db: Database;
  notices: NoticeStore;
  save: Save;
  /** For an edit of a task or a note that is made now. */
  stamp: () => Stamp;
  /** For a change that reaches beyond its own store, such as an import. */
  reloadStores: () => Promise<void>;
  /** `run` in upkeep/upkeep.ts, which makes the system's cues and lock screen match the stores. */
  runUpkeep: () => void;
}
