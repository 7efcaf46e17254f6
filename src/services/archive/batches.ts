/** Few enough to keep the screen alive, and enough to keep calls into the database rare. */
const BATCH_SIZE = 500;

/** Tells the user how far long work has come, and lets the screen draw it. */
export type ReportProgress = (step: string, share: number) => Promise<void>;

export async function inBatches<T, Result>(
  items: T[],
  step: string,
  report: ReportProgress,
  work: (batch: T[], offset: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    await report(step, offset / items.length);
    results.push(await work(items.slice(offset, offset + BATCH_SIZE), offset));
  }
  return results;
}
