/** Short enough that a slice and one slow item fit in a frame. */
const SLICE_MS = 6;

/** As `map`, but calls `pause` whenever it has held the screen for a while, whatever the items' sizes. */
export async function mapInSlices<T, Result>(
  items: readonly T[],
  convert: (item: T, index: number) => Result,
  pause: (shareDone: number) => Promise<void>,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    results.push(convert(item, results.length));
    if (performance.now() < sliceEnd) continue;
    await pause(results.length / items.length);
    sliceEnd = performance.now() + SLICE_MS;
  }
  return results;
}
