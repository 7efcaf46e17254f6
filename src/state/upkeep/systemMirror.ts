import pLimit from 'p-limit';
import { toLockScreenBlock } from '@/domain/block/lockScreenBlock';
import { mayBeForgotten } from '@/domain/block/runningOver';
import { isRepeat, type CuePlan } from '@/domain/cuePlan/cuePlan';
import { SECOND_MS, type Instant } from '@/domain/time/time';
import { createWakeUp } from '@/services/device/clock';
import type { Stores } from '../stores/allStores';
import { areCuesOff } from '../stores/consentStore';
import type { StoreContext } from '../stores/context';
import { createCueLedger } from './cueLedger';
import { withTimeLimit } from './timeLimit';

const RETRY_MS = 5 * SECOND_MS;

const NOT_MIRRORED =
  'The system did not take a cue or lock screen update. Timers still run on screen.';

export interface SystemMirror {
  /** Hands the system its cues, the lock screen's block and whether to stay awake. Never rejects. */
  update(plan: CuePlan, now: Instant): Promise<void>;
  stop(): void;
}

export function createSystemMirror(context: StoreContext, stores: Stores): SystemMirror {
  const { clock, display, hourCycle, lockScreen } = context.services;
  const { block, consent, notices, settings } = stores;
  const ledger = createCueLedger(context);
  const retry = createWakeUp(clock, context.runUpkeep);
  const inTurn = pLimit(1);
  let wasRefused = false;

  function shouldStayAwake(plan: CuePlan, now: Instant): boolean {
    const { live } = block.getState();
    if (live?.state === 'running' && !mayBeForgotten(live, now)) return true;
    return areCuesOff(consent.getState()) && plan.coming.some((cue) => !isRepeat(cue));
  }

  async function updateScreens(plan: CuePlan, now: Instant): Promise<void> {
    // A later update is waiting, and would replace this one at once.
    if (inTurn.pendingCount > 0) return;
    const { live } = block.getState();
    const timeStyle = { showSeconds: settings.getState().showSeconds, hourCycle: hourCycle() };
    await Promise.all([
      live?.state === 'running'
        ? lockScreen.show(toLockScreenBlock(live, timeStyle, now))
        : lockScreen.clear(),
      shouldStayAwake(plan, now) ? display.stayAwake() : display.allowSleep(),
    ]);
  }

  return {
    async update(plan, now) {
      const { permission, alarmsAllowed } = consent.getState();
      try {
        await Promise.all([
          ledger.match(plan, { permission, alarmsAllowed }),
          inTurn(() => withTimeLimit(clock, updateScreens(plan, now))),
        ]);
        wasRefused = false;
        notices.withdraw(NOT_MIRRORED);
      } catch (error) {
        // Said once, or each further try would bring back a message that the user has closed.
        if (!wasRefused) notices.explain(NOT_MIRRORED, error);
        wasRefused = true;
        retry.after(RETRY_MS);
      }
    },
    stop: retry.cancel,
  };
}
