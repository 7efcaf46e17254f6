import { nextRing } from '@/domain/countdown/countdown';
import { soonestAfter } from '@/domain/time/time';
import type { Step } from '@/services/clock';
import { allOf, type Unsubscribe } from '@/services/subscription';
import { announcePlannedEnd, nextMirrorAt, settleWhenDue } from './blockUpkeep';
import type { StoreContext } from './store';
import type { Stores } from './stores';
import { createSystemMirror } from './systemMirror';

/** Runs the rules that need no screen: at launch, after each change, and as time passes. */
export function startUpkeep(context: StoreContext, stores: Stores): Unsubscribe {
  const { clock, display, foreground } = context.services;
  const { block, countdowns, cues, settings } = stores;
  const mirrorToSystem = createSystemMirror(context, stores);
  let stopFollowing: Unsubscribe | undefined;

  function currentSteps(): Step[] {
    const { live } = block.getState();
    const mirror: Step = (now) => {
      void mirrorToSystem();
      // A countdown that rings makes room for one that the system could not hold.
      const ringsAt = nextRing(countdowns.getState().active, now);
      return soonestAfter(now, [ringsAt, nextMirrorAt(live, settings.getState().cueCeiling, now)]);
    };
    if (live?.state === 'running') return [mirror, announcePlannedEnd(live, display)];
    if (live?.state === 'stopping') return [mirror, settleWhenDue(live, block)];
    return [mirror];
  }

  function followCurrentSteps(): void {
    stopFollowing?.();
    stopFollowing = allOf(currentSteps().map(clock.follow));
  }

  followCurrentSteps();
  return allOf([
    () => stopFollowing?.(),
    ...[block, countdowns, cues, settings].map((store) => store.subscribe(followCurrentSteps)),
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
