import type { SealedRecord } from '@/domain/sync/relayProtocol';
import { logError } from '../device/log';
import { mapInSlices } from '../device/slices';
import { NewerFormatError } from './blob';
import { mergePulled } from './mergePulled';
import { commitProgress, readProgress, type Round } from './roundContext';
import { openRecord, type SyncRecord } from './sealing';

export async function pullAll(round: Round): Promise<void> {
  const { relay, keys, yieldToScreen } = round;
  let { cursor, newestFormatSeen } = await readProgress(round);

  /** One record that cannot be read must not hold up the others. */
  function openOrSkip(sealed: SealedRecord): SyncRecord[] {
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
    await commitProgress(round, { cursor, newestFormatSeen }, (sql) =>
      mergePulled(sql, pulled, round),
    );
    if (page.records.length > 0) await round.onPage(page);
    if (!page.hasMore) return;
  }
}
