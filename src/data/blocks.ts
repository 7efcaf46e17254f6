import type { Block, EndedBlock, LiveBlock } from '@/domain/block/block';
import { followTask } from '@/domain/block/blockLife';
import { soonestAfter, type Instant } from '@/domain/time/time';
import type { Sql } from './sql';
import { defineSyncedTable } from './syncedTable';
import { tasksTable } from './tasks';

const ENDED_COLUMNS = [
  'id',
  'taskId',
  'taskTitle',
  'plannedSec',
  'startedAt',
  'undoGaps',
  'updatedAt',
  'state',
  'endedAt',
  'ending',
  'actualSec',
  'deletedAt',
] as const;
const LIVE_COLUMNS = [
  'firstMove',
  'cue',
  'cuedUpToSec',
  'answeredAt',
  'stopTappedAt',
  'undoDeadline',
] as const;

export const blocksTable = defineSyncedTable<Block>({
  name: 'blocks',
  columns: [...ENDED_COLUMNS, ...LIVE_COLUMNS],
  jsonColumns: ['undoGaps', 'cue'],
  syncsIf: "state = 'ended'",
});

/** The same rows without the columns that only a live block uses. Select with `state = 'ended'`. */
export const endedBlocksTable = defineSyncedTable<EndedBlock>({
  name: 'blocks',
  columns: ENDED_COLUMNS,
  jsonColumns: ['undoGaps'],
  emptiedColumns: LIVE_COLUMNS,
  deletion: { isDeleted: (block) => block.deletedAt !== null, blanks: { taskTitle: '' } },
  syncsIf: "state = 'ended'",
});

export async function findLiveBlock(sql: Sql): Promise<LiveBlock | null> {
  const blocks = await blocksTable.select(sql, "WHERE state <> 'ended'");
  return blocks.find((block) => block.state !== 'ended') ?? null;
}

/** Stores what `rule` makes of the live block, and returns that. Null if no block is live. */
export async function updateLiveBlock(
  sql: Sql,
  rule: (live: LiveBlock) => Block,
): Promise<Block | null> {
  const live = await findLiveBlock(sql);
  if (!live) return null;
  const next = rule(live);
  if (next !== live) await blocksTable.save(sql, [next]);
  return next;
}

export async function deleteRunwayBlock(sql: Sql): Promise<void> {
  // `state <> 'ended'` looks redundant, but lets SQLite use the index of live blocks.
  await sql.runAsync("DELETE FROM blocks WHERE state <> 'ended' AND state = 'runway'", []);
}

/**
 * Copies a task's edits into its live block, and deletes a Runway whose task is no longer open.
 * True if either happened.
 */
export async function matchLiveBlockToTask(sql: Sql): Promise<boolean> {
  const live = await findLiveBlock(sql);
  const [task] = live ? await tasksTable.findByIds(sql, [live.taskId]) : [];
  if (!live || !task) return false;
  if (live.state === 'runway' && task.status !== 'open') {
    await deleteRunwayBlock(sql);
    return true;
  }
  const following = followTask(live, task);
  if (following !== live) await blocksTable.save(sql, [following]);
  return following !== live;
}

export async function findLastBlockOf(sql: Sql, taskId: string): Promise<EndedBlock | null> {
  const [last] = await endedBlocksTable.select(
    sql,
    "WHERE state = 'ended' AND deletedAt IS NULL AND taskId = ? ORDER BY startedAt DESC LIMIT 1",
    [taskId],
  );
  return last ?? null;
}

export interface BlockWithNextStart {
  block: Block;
  /** When the block after it started, if there is one. */
  nextStartedAt: Instant | null;
}

/** Null for a block that is unknown or was removed. */
export async function findBlockWithNextStart(
  sql: Sql,
  id: string,
): Promise<BlockWithNextStart | null> {
  const [block] = await blocksTable.select(sql, 'WHERE id = ? AND deletedAt IS NULL', [id]);
  if (!block) return null;
  const [next] = await endedBlocksTable.select(
    sql,
    "WHERE state = 'ended' AND deletedAt IS NULL AND startedAt > ? ORDER BY startedAt LIMIT 1",
    [block.startedAt],
  );
  const live = await findLiveBlock(sql);
  const liveStart = live && live.state !== 'runway' ? live.startedAt : null;
  return {
    block,
    nextStartedAt: soonestAfter(block.startedAt, [next?.startedAt ?? null, liveStart]),
  };
}

/** A page of History, newest first, that carries on from `last`. */
export function listHistory(
  sql: Sql,
  last: EndedBlock | undefined,
  limit: number,
): Promise<EndedBlock[]> {
  return endedBlocksTable.select(
    sql,
    `WHERE state = 'ended' AND deletedAt IS NULL AND (startedAt, id) < (?, ?)
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [last?.startedAt ?? Number.MAX_SAFE_INTEGER, last?.id ?? '', limit],
  );
}

export function listHistoryIds(sql: Sql): Promise<string[]> {
  return endedBlocksTable.selectIds(
    sql,
    "WHERE state = 'ended' AND deletedAt IS NULL ORDER BY startedAt, id",
  );
}
