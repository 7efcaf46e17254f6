import type { LiveBlock } from './block';

export const BLOCK_URL = 'leeway://block';

export function stopUrl(block: LiveBlock): string {
  return `${BLOCK_URL}?stop=${stopToken(block)}`;
}

/**
 * Names the block and how often it was resumed. Android hands an app its launch link again when
 * it is reopened from Recents, and that must not repeat a Stop that was undone.
 */
export function stopToken(block: LiveBlock): string {
  return `${block.id}.${block.undoGaps.length}`;
}
