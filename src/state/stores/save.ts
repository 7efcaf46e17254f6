import type { Database, Work } from '@/data/database';
import { storageAdvice } from '@/data/storageError';
import type { NoticeStore } from './noticeStore';

/**
 * Stores a user's change in one transaction, and only then lets `show` put it on screen.
 * If storage refuses, it tells the user and resolves to false.
 */
export type Save = <T>(
  work: Work<T>,
  show?: (stored: T) => void | Promise<void>,
) => Promise<boolean>;

export function createSave(db: Database, notices: NoticeStore): Save {
  let refusal = '';

  return async (work, show) => {
    try {
      const stored = await db.writeForUser(work);
      await show?.(stored);
      notices.withdraw(refusal);
      return true;
    } catch (error) {
      refusal = `That could not be saved. ${storageAdvice(error)}`;
      notices.explain(refusal, error);
      return false;
    }
  };
}
