import type { Database, Work } from '@/data/database';
import type { NoticeStore } from './noticeStore';

const NOT_SAVED = 'That could not be saved. Check that this device has free space, then try again.';

/**
 * Stores a user's change in one transaction, and only then lets `show` put it on screen.
 * If storage refuses, it tells the user and resolves to false.
 */
export type Save = <T>(
  work: Work<T>,
  show?: (stored: T) => void | Promise<void>,
) => Promise<boolean>;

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
