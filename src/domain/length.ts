import type { Parsed } from './input';

export const MAX_LENGTH_MIN = 240;
export const DOOR_LENGTH_MIN = 2;

export function parseLengthMin(typed: string): Parsed<number> {
  const digits = typed.normalize('NFKC').trim();
  const minutes = Number(digits);
  if (/^\d+$/.test(digits) && minutes >= 1 && minutes <= MAX_LENGTH_MIN) {
    return { ok: true, value: minutes };
  }
  return { ok: false, message: `Choose whole minutes, from 1 to ${MAX_LENGTH_MIN}.` };
}
