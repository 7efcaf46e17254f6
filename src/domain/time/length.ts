import { toWholeNumber } from '../text/digits';
import type { Parsed } from '../text/input';

export const MAX_BLOCK_MIN = 240;
export const DOOR_LENGTH_MIN = 2;
export const USUAL_LENGTHS_MIN = [15, 25, 45];

export function parseLengthMin(typed: string): Parsed<number> {
  const minutes = toWholeNumber(typed);
  if (minutes !== null && minutes >= 1 && minutes <= MAX_BLOCK_MIN) {
    return { ok: true, value: minutes };
  }
  return { ok: false, message: `Choose whole minutes, from 1 to ${MAX_BLOCK_MIN}.` };
}

/** The length for the Launchpad after a block has begun to run. The door is not a usual length. */
export function lengthToRemember(ranMin: number, rememberedMin: number | null): number {
  return ranMin === DOOR_LENGTH_MIN ? (rememberedMin ?? ranMin) : ranMin;
}
