import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export interface SyncKeys {
  /** Proves membership of the group to the relay. */
  token: string;
  /** The token's SHA-256, which is all that the relay stores of it. */
  groupId: string;
  encryptionKey: Uint8Array;
  idKey: Uint8Array;
}

export function deriveKey(secret: Uint8Array, purpose: string): Uint8Array {
  return hkdf(sha256, secret, undefined, utf8ToBytes(`leeway ${purpose}`), 32);
}

export function deriveSyncKeys(secret: Uint8Array): SyncKeys {
  const token = deriveKey(secret, 'token');
  return {
    token: bytesToHex(token),
    groupId: bytesToHex(sha256(token)),
    encryptionKey: deriveKey(secret, 'encryption'),
    idKey: deriveKey(secret, 'ids'),
  };
}
