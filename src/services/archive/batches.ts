import type { SyncedType } from '@/data/syncedTypes';

/** Tells the user how far long work has come, and lets the screen draw it. */
export type ReportProgress = (step: string, share: number) => Promise<void>;

/** One call into the database carries about the same amount of text, whatever the records. */
function batchSizeOf(type: SyncedType): number {
  return type === 'notes' ? 20 : 400;
}

/** `work` calls `pause` when it has held the screen for a while. */
export async function inBatches<T, Result>(
  type: SyncedType,
  items: T[],
  report: (share: number) => Promise<void>,
  work: (batch: T[], pause: () => Promise<void>) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const size = batchSizeOf(type);
  for (let offset = 0; offset < items.length; offset += size) {
    const pause = (): Promise<void> => report(offset / items.length);
    await pause();
    results.push(await work(items.slice(offset, offset + size), pause));
  }
  return results;
}
