import { getRandomValues } from 'expo-crypto';

/** Not expo-crypto's `getRandomBytes`, which uses `Math.random` in development builds. */
export function randomBytes(length: number): Uint8Array {
  return getRandomValues(new Uint8Array(length));
}
