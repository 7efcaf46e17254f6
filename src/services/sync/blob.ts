// A blob is a format byte, a random nonce and the XChaCha20-Poly1305 of its content. The format
// and a label are its associated data, so a blob does not open under any other.

import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import type { Cipher } from '@noble/ciphers/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

const NONCE_BYTES = 24;

export type RandomBytes = (length: number) => Uint8Array;

export interface Seal {
  key: Uint8Array;
  label: string;
  /** The format that is written, which is also the newest that can be read. */
  format: number;
}

export class NewerFormatError extends Error {
  constructor(readonly format: number) {
    super(`The blob is of format ${format}.`);
  }
}

export function sealBlob(seal: Seal, content: Uint8Array, randomBytes: RandomBytes): string {
  const nonce = randomBytes(NONCE_BYTES);
  const sealed = cipherFor(seal, nonce).encrypt(content);
  return base64.encode(concatBytes(Uint8Array.of(seal.format), nonce, sealed));
}

/** Throws for a blob that was changed, moved, sealed with another key or made by a newer app. */
export function openBlob(seal: Seal, blob: string): Uint8Array {
  const bytes = base64.decode(blob);
  const format = bytes[0] ?? 0;
  const nonce = bytes.subarray(1, 1 + NONCE_BYTES);
  const content = cipherFor({ ...seal, format }, nonce).decrypt(bytes.subarray(1 + NONCE_BYTES));
  // Checked after decrypting, which proves that the format byte is genuine.
  if (format > seal.format) throw new NewerFormatError(format);
  return content;
}

function cipherFor({ key, label, format }: Seal, nonce: Uint8Array): Cipher {
  return xchacha20poly1305(key, nonce, concatBytes(Uint8Array.of(format), utf8ToBytes(label)));
}
