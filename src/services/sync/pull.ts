import { mergePulled } from '@/data/merging';
import type { Sql } from '@/data/sql';
import type { RecordWithType } from '@/data/syncedTypes';
import type { SealedRecord } from '@/domain/sync/relayProtocol';
import { logError } from '@/logger/logError';
import { mapInSlices } from '../device/slices';
import { NewerFormatError } from './blob';
import { commitProgress, readProgress, type Round } from './roundContext';
import { openRecord } from './sealing';

export async function pullAll(round: Round): Promise<void> {
  const { relay, keys, yieldToScreen } = round;
  let { cursor, newestFormatSeen } = await readProgress(round);

  /** One record that cannot be read must not hold up the others. */
  function openOrSkip(sealed: SealedRecord): RecordWithType[] {
    try {
      return [openRecord(sealed, keys)];
    } catch (error) {
      if (error instanceof NewerFormatError) newestFormatSeen = error.format;
      else logError('A record from the relay was skipped.', error);
      return [];
    }
  }

  for (;;) {
    const page = await relay.pull(keys.token, cursor);
    if (page.cursor === cursor) return;
    const pulled = (await mapInSlices(page.records, openOrSkip, yieldToScreen)).flat();
    cursor = page.cursor;
    await commitProgress(round, { cursor, newestFormatSeen }, (sql) => mergePage(sql, pulled));
    if (page.records.length > 0) await round.onPage(page);
    if (!page.hasMore) return;
  }
}

async function mergePage(sql: Sql, pulled: RecordWithType[]): Promise<void> {
  for (const type of new Set(pulled.map((item) => item.type))) {
    const records = pulled.filter((item) => item.type === type).map(({ record }) => record);
    await mergePulled(sql, type, records);
  }
}
