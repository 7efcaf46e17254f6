import { endedBlocksTable, listHistory } from '@/data/blocks';
import { updateById } from '@/data/table';
import type { EndedBlock } from '@/domain/block/block';
import { changeEnd } from '@/domain/block/blockLife';
import { editRecord } from '@/domain/record/record';
import type { Instant } from '@/domain/time/time';
import { createPagedList, type PagedList } from './pagedList';
import type { StoreContext } from './context';

export interface HistoryStore extends PagedList<EndedBlock> {
  /** Loads pages until every block from `day` on is there. */
  loadBackTo(day: Instant): Promise<void>;
  changeEnd(id: string, endedAt: Instant): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export function createHistoryStore({ services, db, save, notices }: StoreContext): HistoryStore {
  const { clock } = services;
  const list = createPagedList(db, listHistory);

  function change(id: string, rule: (block: EndedBlock) => EndedBlock): Promise<boolean> {
    return save((sql) => updateById(sql, endedBlocksTable, id, rule), list.reload);
  }

  function setDeletedAt(id: string, deletedAt: Instant | null): Promise<boolean> {
    return change(id, (block) => editRecord(block, { deletedAt }, clock.now()));
  }

  function mayLackBlocksOf(day: Instant): boolean {
    const { items, hasMore } = list.getState();
    return hasMore && (items.at(-1)?.startedAt ?? day) >= day;
  }

  return {
    ...list,
    async loadBackTo(day) {
      while (mayLackBlocksOf(day)) await list.loadMore();
    },
    changeEnd: (id, endedAt) => change(id, (block) => changeEnd(block, endedAt, clock.now())),
    async remove(id) {
      const saved = await setDeletedAt(id, clock.now());
      if (saved) notices.offerUndo('Removed from History', () => setDeletedAt(id, null));
      return saved;
    },
  };
}
