import type { Clock } from '@/services/device/clock';

const DOUBLE_TAP_MS = 500;

/** For buttons whose first tap puts another item under the finger, where a second would land. */
export function createDoubleTapCheck(clock: Clock): () => boolean {
  let lastTapAt = -Infinity;

  return () => {
    const isDoubleTap = Math.abs(clock.now() - lastTapAt) < DOUBLE_TAP_MS;
    if (!isDoubleTap) lastTapAt = clock.now();
    return isDoubleTap;
  };
}
