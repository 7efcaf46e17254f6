import type { GestureResponderEvent } from 'react-native';

const SAME_PLACE_PT = 24;
const DOUBLE_TAP_MS = 500;

/** One for the whole app, because a first tap often puts another control under the finger. */
let lastCounted: { x: number; y: number; atMs: number } | null = null;

/** False for the second half of a double tap. */
export function countPress(event: GestureResponderEvent): boolean {
  const {
    pageX: x,
    pageY: y,
    timestamp,
  }: Partial<GestureResponderEvent['nativeEvent']> = event.nativeEvent;
  // A press by a screen reader or a keyboard has no place.
  if (!x || !y) return true;

  // The event's own time, since a busy app may hear of the second tap long after it was made.
  const atMs = timestamp ?? event.timeStamp;
  const isSecondTap =
    lastCounted !== null &&
    Math.abs(atMs - lastCounted.atMs) <= DOUBLE_TAP_MS &&
    Math.hypot(x - lastCounted.x, y - lastCounted.y) <= SAME_PLACE_PT;
  if (!isSecondTap) lastCounted = { x, y, atMs };
  return !isSecondTap;
}
