import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { SYNCED, SYNCED_TYPES, type RecordWithType } from '@/data/syncedTypes';
import type { SealedRecord } from '@/domain/sync/relayProtocol';
import { openBlob, sealBlob, type RandomBytes, type Seal } from './blob';
import type { SyncKeys } from './keys';

/** Raise this when what a blob holds changes. Each device then pulls from the start. */
export const RECORD_FORMAT = 2;

const contentSchema = z.object({
  type: z.enum(SYNCED_TYPES),
  record: z.unknown(),
});

export function sealRecord(
  content: RecordWithType,
  keys: SyncKeys,
  randomBytes: RandomBytes,
): SealedRecord {
  const id = bytesToHex(
    hmac(sha256, keys.idKey, utf8ToBytes(`${content.type}/${content.record.id}`)),
  );
  return {
    id,
    blob: sealBlob(sealFor(id, keys), utf8ToBytes(JSON.stringify(content)), randomBytes),
  };
}

/** Throws for a blob that does not decrypt or validate. */
export function openRecord({ id, blob }: SealedRecord, keys: SyncKeys): RecordWithType {
  const text = new TextDecoder().decode(openBlob(sealFor(id, keys), blob));
  const { type, record } = contentSchema.parse(JSON.parse(text));
  return { type, record: SYNCED[type].schema.parse(record) };
}

function sealFor(relayId: string, keys: SyncKeys): Seal {
  return { key: keys.encryptionKey, label: relayId, format: RECORD_FORMAT };
}
