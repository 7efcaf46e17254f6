import { SECOND_MS, type HourCycle, type Instant } from '../time/time';
import { minutesText, timeOfDayText } from '../time/timeText';
import type { LiveBlock } from './block';
import { BLOCK_URL, stopUrl } from './blockLinks';
import { countsFrom, plannedEnd } from './blockTime';
import { isOver } from './runningOver';

/** All that the system needs in order to count a block on with no help from the app. */
export interface LockScreenBlock {
  title: string;
  caption: string;
  /** The system can count only in seconds, so without them it shows no elapsed time. */
  showSeconds: boolean;
  /** Takes the place of the elapsed time where there is no room for the caption. */
  plannedEndText: string;
  isOver: boolean;
  countsFrom: Instant;
  emptyAt: Instant;
  openUrl: string;
  stopUrl: string;
}

export function toLockScreenBlock(
  block: LiveBlock,
  { showSeconds, hourCycle }: { showSeconds: boolean; hourCycle: HourCycle },
  now: Instant,
): LockScreenBlock {
  const from = countsFrom(block, now);
  const plannedEndText = timeOfDayText(plannedEnd(block), hourCycle);
  return {
    title: block.taskTitle,
    caption: showSeconds
      ? `${minutesText(block.plannedSec)} planned`
      : `Started ${timeOfDayText(block.startedAt, hourCycle)} · planned until ${plannedEndText}`,
    showSeconds,
    plannedEndText,
    isOver: isOver(block, now),
    // A clock set back would otherwise show as a negative time.
    countsFrom: Math.min(from, now),
    emptyAt: from + block.plannedSec * SECOND_MS,
    openUrl: BLOCK_URL,
    stopUrl: stopUrl(block),
  };
}
