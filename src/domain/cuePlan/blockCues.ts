import type { LiveBlock } from '../block/block';
import { overSec, plannedEnd, whenWorked, workedSec } from '../block/blockTime';
import { unansweredSince } from '../block/runningOver';
import { GIVES_WAY_WITHIN_MS, LEVEL_SOUNDS, singleCueLevel, type Cue } from '../cue/cue';
import { finishIfSounded, withRepeats } from '../cue/repeatableCue';
import type { Settings } from '../settings/settings';
import { HOUR_MS, type Instant } from '../time/time';
import { overText } from '../time/timeText';
import { againCueId, ASKED_FOR, earlyBuzzMessage, overMessage } from './blockMessages';

export const EARLY_BUZZ_LEAD_MIN = 5;
export const EARLY_BUZZ_LEAST_PLAN_MIN = 10;

/** So that a forgotten block does not cue all night. */
export const REGULAR_CUES_REST_AFTER_HOURS = 3;

/** The block's cues to come, and of each kind the last that has sounded. */
export function blockCues(block: LiveBlock | null, settings: Settings, now: Instant): Cue[] {
  if (block?.state !== 'running') return [];
  // A clock that was set back makes a cue that has sounded look as if it were still to come.
  const cuedUpTo = whenWorked(block, block.cuedUpToSec);
  const automatic = [...earlyBuzz(block, settings), ...regularCues(block, settings, now)].filter(
    (cue) => cue.at <= now || cue.at > cuedUpTo,
  );
  return [...ownCues(block, settings, now), ...automatic];
}

/** Marks in the block which of its cues have sounded. Returns the same block if none is new. */
export function markSoundedCues(block: LiveBlock, settings: Settings, now: Instant): LiveBlock {
  if (block.state !== 'running') return block;
  const cue = finishIfSounded(block.cue, settings.cueCeiling, now);
  const cuedUpToSec = Math.max(block.cuedUpToSec, lastAutomaticCueSec(block, settings, now));
  return cue === block.cue && cuedUpToSec === block.cuedUpToSec
    ? block
    : { ...block, cue, cuedUpToSec };
}

/** The cue for the planned end or for "Cue me", with level 4's repeats. */
function ownCues(block: LiveBlock, settings: Settings, now: Instant): Cue[] {
  const { cue } = block;
  if (!cue) return [];
  const isEnd = cue.at === plannedEnd(block);
  const first: Cue = {
    id: isEnd ? `${block.id}.end-${block.plannedSec}` : againCueId(block),
    kind: isEnd ? 'end' : 'again',
    at: cue.at,
    level: settings.cueCeiling,
    sound: LEVEL_SOUNDS[settings.cueCeiling],
    message: overMessage(block, settings, isEnd ? 'This is the end you planned' : ASKED_FOR),
  };
  return withRepeats(cue, first, overMessage(block, settings, 'The planned end has passed'), now);
}

/** The work done when the early buzz or a regular cue last came due, or 0 if none has. */
function lastAutomaticCueSec(block: LiveBlock, settings: Settings, now: Instant): number {
  const everySec = (settings.regularCueMin ?? Infinity) * 60;
  const over = overSec(block, now);
  if (over >= everySec) return block.plannedSec + over - (over % everySec);
  const [buzz] = earlyBuzz(block, settings);
  return buzz && buzz.at <= now ? workedSec(block, buzz.at) : 0;
}

function earlyBuzz(block: LiveBlock, settings: Settings): Cue[] {
  if (!settings.earlyBuzz || block.plannedSec < EARLY_BUZZ_LEAST_PLAN_MIN * 60) return [];
  return [
    {
      id: `${block.id}.early-${block.plannedSec}`,
      kind: 'earlyBuzz',
      at: whenWorked(block, block.plannedSec - EARLY_BUZZ_LEAD_MIN * 60),
      level: 1,
      sound: LEVEL_SOUNDS[1],
      message: earlyBuzzMessage(block, EARLY_BUZZ_LEAD_MIN),
    },
  ];
}

function regularCues(block: LiveBlock, settings: Settings, now: Instant): Cue[] {
  if (settings.regularCueMin === null) return [];
  const everySec = settings.regularCueMin * 60;
  const restAt = unansweredSince(block) + REGULAR_CUES_REST_AFTER_HOURS * HOUR_MS;
  const latest = Math.max(1, Math.floor(overSec(block, now) / everySec));
  const whenOver = (sec: number): Instant => whenWorked(block, block.plannedSec + sec);

  const cues: Cue[] = [];
  for (let over = latest * everySec; whenOver(over) <= restAt; over += everySec) {
    const at = whenOver(over);
    const givesWay = [block.cue, settings.timeCue].some(
      (asked) => asked && Math.abs(asked.at - at) <= GIVES_WAY_WITHIN_MS,
    );
    if (givesWay) continue;
    cues.push({
      id: `${block.id}.over-${block.plannedSec}-${over}`,
      kind: 'regular',
      at,
      level: singleCueLevel(settings.cueCeiling),
      sound: LEVEL_SOUNDS[settings.cueCeiling],
      message: overMessage(block, settings, overText(over, { showSeconds: false })),
    });
  }
  return cues;
}
