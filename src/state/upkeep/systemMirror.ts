import pLimit from 'p-limit';
import { blockCues } from '@/domain/block/blockCues';
import { countdownCue } from '@/domain/countdown/countdown';
import { toLockScreenBlock } from '@/domain/block/lockScreenBlock';
import { keepsScreenAwake } from '@/domain/block/runningOver';
import { createCueLedger } from './cueLedger';
import type { StoreContext } from '../stores/context';
import type { Stores } from '../stores/loadStores';

const NOT_MIRRORED =
  'The system did not take a cue or lock screen update. Timers still run on screen.';

/** Returns the one function that makes the system's cues and lock screen match what is stored. */
export function createSystemMirror(
  { services, db }: StoreContext,
  stores: Stores,
): () => Promise<void> {
  const { clock, cueScheduler, display, lockScreen } = services;
  const ledger = createCueLedger(db, cueScheduler);
  const inTurn = pLimit(1);

  async function mirror(): Promise<void> {
    const now = clock.now();
    const { live } = stores.block.getState();
    const { selfTest, ...consent } = stores.cues.getState();
    const settings = stores.settings.getState();
    const cues = [
      ...blockCues(live, settings, now),
      ...stores.countdowns
        .getState()
        .active.map((active) => countdownCue(active, settings.ringAgainMin)),
      ...(selfTest ? [selfTest] : []),
    ];

    const results = await Promise.allSettled([
      ledger.match(cues, consent, now),
      live?.state === 'running'
        ? lockScreen.show(toLockScreenBlock(live, now))
        : lockScreen.clear(),
      keepsScreenAwake(live, now) ? display.stayAwake() : display.allowSleep(),
    ]);
    const refusal = results.find((result) => result.status === 'rejected');
    if (refusal) stores.notices.explain(NOT_MIRRORED, refusal.reason);
    else stores.notices.withdraw(NOT_MIRRORED);
  }

  return async () => {
    // A run that is still waiting for its turn will see this change as well.
    if (inTurn.pendingCount === 0) await inTurn(mirror);
  };
}
