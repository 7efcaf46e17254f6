import type { LiveBlock } from '@/domain/block/block';
import { canUndo, UNDO_WINDOW_MS } from '@/domain/block/blockLife';
import { plannedEnd } from '@/domain/block/blockTime';
import { questionAt } from '@/domain/block/runningOver';
import { isRepeat, planCues, type CuePlan } from '@/domain/cuePlan/cuePlan';
import { soonestAfter, type Instant } from '@/domain/time/time';
import { createWakeUp } from '@/services/device/clock';
import { logError } from '@/logger/logError';
import { unsubscribeAll, type Unsubscribe } from '@/services/device/subscription';
import type { Stores } from '../stores/allStores';
import type { StoreContext } from '../stores/context';
import { createPlannedEndAnnouncer } from './plannedEndAnnouncer';
import { createSystemMirror } from './systemMirror';

/** While level 4 repeats, more repeats are scheduled after every so many. */
const REPEATS_BETWEEN_RUNS = 10;

/** The rules that need no screen. */
export interface Upkeep {
  /** Runs now, on each return to the app, and whenever time alone changes something. */
  start(): Unsubscribe;
  /** Does nothing before `start`, when the stores may be only partly loaded. */
  run(): void;
}

export function createUpkeep(context: StoreContext, stores: Stores): Upkeep {
  const { clock, display, foreground, hourCycle } = context.services;
  const { block, consent, countdowns, cues, settings } = stores;
  const mirror = createSystemMirror(context, stores);
  const announcePlannedEnd = createPlannedEndAnnouncer(display);
  const nextRun = createWakeUp(clock, run);
  let isStarted = false;

  function run(): void {
    if (!isStarted) return;
    const now = clock.now();
    const { live } = block.getState();
    const plan = planCues(
      {
        live,
        countdowns: countdowns.getState().active,
        settings: settings.getState(),
        selfTestAt: cues.getState().selfTestAt,
        hourCycle: hourCycle(),
      },
      now,
    );

    void mirror.update(plan, now);
    cues.markSounded().catch((error: unknown) => logError('A sounded cue was not marked.', error));
    announcePlannedEnd(live, now);
    if (live?.state === 'stopping' && !canUndo(live, now)) void block.endIfUndoExpired();

    const nextAt = nextRunAt(live, plan, now);
    if (nextAt === null) nextRun.cancel();
    else nextRun.after(nextAt - now);
  }

  function start(): Unsubscribe {
    isStarted = true;
    run();
    return unsubscribeAll([
      () => (isStarted = false),
      nextRun.cancel,
      mirror.stop,
      foreground.subscribe((isVisible) => {
        // Also on leaving, so that the system holds as many repeats as it can while the app is away.
        run();
        if (isVisible) void consent.refresh();
      }),
    ]);
  }

  return { start, run };
}

function nextRunAt(live: LiveBlock | null, plan: CuePlan, now: Instant): Instant | null {
  const cueTimes = plan.coming
    .filter((cue) => !isRepeat(cue) || cue.message.repeatNumber % REPEATS_BETWEEN_RUNS === 0)
    .map((cue) => cue.at);
  if (live?.state === 'running')
    return soonestAfter(now, [...cueTimes, plannedEnd(live), questionAt(live)]);
  if (live?.state !== 'stopping') return soonestAfter(now, cueTimes);
  // In case storage refuses the block's outcome.
  const nextTryAt = now + UNDO_WINDOW_MS;
  return soonestAfter(now, [...cueTimes, live.undoDeadline, nextTryAt]);
}
