import { queueEverything } from '@/data/syncedTypes';
import { RelayRefusal } from '@/domain/sync/relayProtocol';
import { pullAll } from './pull';
import { pushAll, type PushResult } from './push';
import { commitProgress, readProgress, type Round } from './roundContext';
import { RECORD_FORMAT } from './sealing';

const MAX_TRIES = 5;

/** Pulls every page, then pushes all that waits. It can be cut off anywhere and lose nothing. */
export async function runRound(round: Round): Promise<PushResult> {
  const { recordFormat } = await readProgress(round);
  if (recordFormat !== RECORD_FORMAT) {
    await commitProgress(round, { cursor: null, recordFormat: RECORD_FORMAT });
  }

  for (let tries = 1; ; tries++) {
    try {
      await pullAll(round);
      const result = await pushAll(round);
      await commitProgress(round, { lastSyncedAt: round.clock.now() });
      return result;
    } catch (error) {
      const reason = error instanceof RelayRefusal && tries < MAX_TRIES ? error.reason : null;
      // The relay was wiped or restored from a backup, so it may lack anything.
      if (reason === 'unknownCursor')
        await commitProgress(round, { cursor: null }, queueEverything);
      else if (reason !== 'staleCursor') throw error;
    }
  }
}
