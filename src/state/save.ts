import type { Database } from '@/data/database';
import type { NoticeStore } from './noticeStore';
import type { Save } from './store';

const NOT_SAVED = 'That could not be saved. Check that this device has free space, then try again.';

export function createSave(db: Database, notices: NoticeStore): Save {
  return async (work, show) => {
    try {
      const stored = await db.write(work);
      await show?.(stored);
      notices.withdraw(NOT_SAVED);
      return true;
    } catch (error) {
      notices.explain(NOT_SAVED, error);
      return false;
    }
  };
}
