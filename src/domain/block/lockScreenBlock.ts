import type { LiveBlock } from './block';
import { countsFrom } from './blockTime';
import { SECOND_MS, type Instant } from '../time/time';
import { minutesText } from '../time/timeText';

const BLOCK_URL = 'leeway://block';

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
    stopUrl: `${BLOCK_URL}?stop=${stopToken(block)}`,
  };
}

/**
 * Names the block and how often it was resumed. Android hands an app its launch link again when
 * it is reopened from Recents, and that must not repeat a Stop that was undone.
 */
export function stopToken(block: LiveBlock): string {
  return `${block.id}.${block.undoGaps.length}`;
}
