// A blob is a version byte, a random nonce and the XChaCha20-Poly1305 of its content. The version
// and a label are its associated data, so a blob does not open under any other label.

import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import type { Cipher } from '@noble/ciphers/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

/** Raise this when what a blob holds changes. Each device then pulls from the start. */
export const RECORD_FORMAT = 1;

const VERSION = Uint8Array.of(RECORD_FORMAT);
const NONCE_BYTES = 24;

export type RandomBytes = (length: number) => Uint8Array;

export function sealBlob(
  key: Uint8Array,
  label: string,
  content: Uint8Array,
  randomBytes: RandomBytes,
): string {
  const nonce = randomBytes(NONCE_BYTES);
  return base64.encode(concatBytes(VERSION, nonce, cipherFor(key, label, nonce).encrypt(content)));
}

/** Throws for a blob that was changed, moved, sealed with another key or made by a newer app. */
export function openBlob(key: Uint8Array, label: string, blob: string): Uint8Array {
  const bytes = base64.decode(blob);
  if (bytes[0] !== RECORD_FORMAT) throw new Error('The blob is of an unknown format.');
  const nonce = bytes.subarray(1, 1 + NONCE_BYTES);
  return cipherFor(key, label, nonce).decrypt(bytes.subarray(1 + NONCE_BYTES));
}

function cipherFor(key: Uint8Array, label: string, nonce: Uint8Array): Cipher {
  return xchacha20poly1305(key, nonce, concatBytes(VERSION, utf8ToBytes(label)));
}
