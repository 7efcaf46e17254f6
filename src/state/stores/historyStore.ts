import {
  endedBlocksTable,
  findBlockWithNextStart,
  listHistory,
  type BlockWithNextStart,
} from '@/data/blocks';
import { editById } from '@/data/table';
import type { EndedBlock } from '@/domain/block/block';
import { changeEnd } from '@/domain/block/blockLife';
import { editRecord } from '@/domain/record/record';
import type { Instant } from '@/domain/time/time';
import type { StoreContext } from './context';
import { createPagedList, type PagedList } from './pagedList';
import type { TaskStore } from './taskStore';
import { observeRecord, type ObserveRecord } from './observeRecord';

export interface HistoryStore extends PagedList<EndedBlock> {
  /** Any block, live or ended, whether or not its page is loaded. */
  observeBlock: ObserveRecord<BlockWithNextStart | null>;
  /** Loads pages until every block from `day` on is there. */
  loadBackTo(day: Instant): Promise<void>;
  changeEnd(id: string, endedAt: Instant): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

type Rule = (block: EndedBlock, now: Instant) => EndedBlock;

export function createHistoryStore(
  { services, db, save, notices }: StoreContext,
  tasks: TaskStore,
): HistoryStore {
  const { clock } = services;
  const list = createPagedList(db, listHistory);

  async function reload(): Promise<void> {
    // The Launchpad's "Last time" comes from History too.
    await Promise.all([list.reload(), tasks.reload()]);
  }

  function restore(before: EndedBlock): Promise<boolean> {
    return save((sql) => editById(sql, endedBlocksTable, before.id, before, clock.now()), reload);
  }

  function changeWithUndo(id: string, verb: string, rule: Rule): Promise<boolean> {
    return save(
      async (sql) => {
        const [before] = await endedBlocksTable.findByIds(sql, [id]);
        if (before) await endedBlocksTable.save(sql, [rule(before, clock.now())]);
        return before;
      },
      async (before) => {
        await reload();
        if (before)
          notices.offerUndo({ text: `${verb}: ${before.taskTitle}`, undo: () => restore(before) });
      },
    );
  }

  function mayLackBlocksOf(day: Instant): boolean {
    const { items, hasMore } = list.getState();
    return hasMore && (items.at(-1)?.startedAt ?? day) >= day;
  }

  return {
    ...list,
    reload,
    observeBlock: observeRecord(db, findBlockWithNextStart),
    async loadBackTo(day) {
      while (mayLackBlocksOf(day)) await list.loadMore();
    },
    changeEnd: (id, endedAt) =>
      changeWithUndo(id, 'End changed', (block, now) => changeEnd(block, endedAt, now)),
    remove: (id) =>
      changeWithUndo(id, 'Removed', (block, now) => editRecord(block, { deletedAt: now }, now)),
  };
}
