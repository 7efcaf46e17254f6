import type { LiveBlock } from './block';
import { BLOCK_URL, stopUrl } from './blockLinks';
import { countsFrom } from './blockTime';
import { SECOND_MS, type Instant } from '../time/time';
import { minutesText } from '../time/timeText';

/** All that the system needs in order to count a block on with no help from the app. */
export interface LockScreenBlock {
  title: string;
  caption: string;
  countsFrom: Instant;
  emptyAt: Instant;
  openUrl: string;
  stopUrl: string;
}

export function toLockScreenBlock(block: LiveBlock, now: Instant): LockScreenBlock {
  const from = countsFrom(block, now);
  return {
    title: block.taskTitle,
    caption: `${minutesText(block.plannedSec)} planned`,
    // A clock set back would otherwise show as a negative time.
    countsFrom: Math.min(from, now),
    emptyAt: from + block.plannedSec * SECOND_MS,
    openUrl: BLOCK_URL,
    stopUrl: stopUrl(block),
  };
}
