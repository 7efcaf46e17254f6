import { completeUnsentCounts } from '@/data/legacyEdits';
import { queueEverything } from '@/data/syncedTypes';
import { RelayRefusal } from '@/domain/sync/relayProtocol';
import { pullAll } from './pull';
import { pushAll, type PushResult } from './push';
import { commitProgress, readProgress, type Round } from './roundContext';
import { RECORD_FORMAT } from './sealing';

const MAX_TRIES = 5;

/** Pulls every page, then pushes all that waits. It can be cut off anywhere and lose nothing. */
export async function runRound(round: Round): Promise<PushResult> {
  for (let tries = 1; ; tries++) {
    try {
      await pullAll(round);
      await pullAgainAfterUpdate(round);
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

/** The earlier version of the app skipped whatever it could not read. */
async function pullAgainAfterUpdate(round: Round): Promise<void> {
  if ((await readProgress(round)).recordFormat === RECORD_FORMAT) return;
  await commitProgress(round, { cursor: null, recordFormat: RECORD_FORMAT }, completeUnsentCounts);
  await pullAll(round);
}
