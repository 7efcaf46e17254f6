import {
  endedBlockSchema,
  type Block,
  type EndedBlock,
  type LiveBlock,
} from '@/domain/block/block';
import type { Sql } from './sql';
import { defineTable } from './table';

const ENDED_COLUMNS = endedBlockSchema.keyof().options;
const LIVE_COLUMNS = [
  'firstMove',
  'cue',
  'cuedUpToSec',
  'answeredAt',
  'stopTappedAt',
  'undoDeadline',
] as const;

export const blocksTable = defineTable<Block>({
  name: 'blocks',
  columns: [...ENDED_COLUMNS, ...LIVE_COLUMNS],
  jsonColumns: ['undoGaps', 'cue'],
});

/** The same rows without the columns that only a live block uses. Select with `state = 'ended'`. */
export const endedBlocksTable = defineTable<EndedBlock>({
  name: 'blocks',
  columns: ENDED_COLUMNS,
  jsonColumns: ['undoGaps'],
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
  // The first condition is the index's own, which spares SQLite a walk through all of History.
  await sql.runAsync("DELETE FROM blocks WHERE state <> 'ended' AND state = 'runway'", []);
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

export function listAllHistory(sql: Sql): Promise<EndedBlock[]> {
  return endedBlocksTable.select(
    sql,
    "WHERE state = 'ended' AND deletedAt IS NULL ORDER BY startedAt, id",
  );
}
