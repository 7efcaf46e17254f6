import { nextRing } from '@/domain/countdown/countdown';
import { soonestAfter } from '@/domain/time/time';
import type { TimedJob } from '@/services/device/clock';
import { unsubscribeAll, type Unsubscribe } from '@/services/device/subscription';
import { announcePlannedEnd, nextMirrorAt, settleWhenDue } from './blockUpkeep';
import type { StoreContext } from '../stores/context';
import type { Stores } from '../stores/loadStores';
import { createSystemMirror } from './systemMirror';

/** Runs the rules that need no screen: at launch, after each change, and as time passes. */
export function startUpkeep(context: StoreContext, stores: Stores): Unsubscribe {
  const { clock, display, foreground } = context.services;
  const { block, countdowns, cues, settings } = stores;
  const mirrorToSystem = createSystemMirror(context, stores);
  let stopFollowing: Unsubscribe | undefined;

  function currentJobs(): TimedJob[] {
    const { live } = block.getState();
    const mirror: TimedJob = (now) => {
      void mirrorToSystem();
      // A countdown that rings makes room for one that the system could not hold.
      const ringsAt = nextRing(countdowns.getState().active, now);
      return soonestAfter(now, [ringsAt, nextMirrorAt(live, settings.getState().cueCeiling, now)]);
    };
    if (live?.state === 'running') return [mirror, announcePlannedEnd(live, display)];
    if (live?.state === 'stopping') return [mirror, settleWhenDue(live, block)];
    return [mirror];
  }

  function followCurrentJobs(): void {
    stopFollowing?.();
    stopFollowing = unsubscribeAll(currentJobs().map(clock.follow));
  }

  followCurrentJobs();
  return unsubscribeAll([
    () => stopFollowing?.(),
    ...[block, countdowns, cues, settings].map((store) => store.subscribe(followCurrentJobs)),
    // The block is stored and counting by now, so the system's prompt holds nothing up.
    block.subscribe(({ live }) => {
      if (live?.state === 'running' && foreground.isVisible()) void cues.askPermission();
    }),
    // Otherwise a move up to level 4 would start to repeat a cue that sounded long ago.
    settings.subscribe(({ cueCeiling }, before) => {
      if (cueCeiling !== before.cueCeiling) void block.dropSoundedCue();
    }),
    foreground.subscribe((isVisible) => {
      if (isVisible) void cues.refreshPermission();
    }),
  ]);
}
