// What the app and the relay say to each other. docs/relay.md describes the routes.

import { z } from 'zod';
import { MINUTE_MS } from '../time/time';

export const MAX_BLOB_BYTES = 256 * 1024;
export const MAX_BATCH_RECORDS = 200;
export const MAX_BATCH_BYTES = 1024 * 1024;

export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const CODE_LENGTH = 6;

/** Crockford's base32, which leaves out the letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const REFUSAL_STATUS = {
  badRequest: 400,
  unauthorized: 401,
  wrongCode: 404,
  staleCursor: 409,
  unknownCursor: 410,
  expiredCode: 410,
  usedCode: 410,
  closedPairing: 410,
  tooLarge: 413,
  groupFull: 413,
  pairingLocked: 429,
  tooManyRequests: 429,
  unavailable: 500,
} as const;

export type RefusalReason = keyof typeof REFUSAL_STATUS;

/** The relay's own no, as opposed to an error of the network or of a proxy on the way. */
export class RelayRefusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

export const refusalSchema = z.object({
  error: z.enum(Object.keys(REFUSAL_STATUS) as RefusalReason[]),
});

/** 32 bytes in hex: a token, a key, a hash or a record's id. */
export const hex32Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** The id of the push that a device has read up to, or null before any. */
const cursorSchema = z.uuid().nullable();

const sealedRecordSchema = z.object({ id: hex32Schema, blob: z.base64().min(1) });

export type SealedRecord = z.infer<typeof sealedRecordSchema>;

/** Its length is checked first, since checking the items of an oversized list takes seconds. */
const shortListSchema = z.custom<unknown[]>(Array.isArray).check(z.maxLength(MAX_BATCH_RECORDS));

export const pullQuerySchema = z.object({
  cursor: z.preprocess((cursor) => cursor || null, cursorSchema),
});

export const pageSchema = z.object({
  // A device checks each blob as it opens it, so that one bad blob does not cost it the page.
  records: shortListSchema.pipe(z.array(sealedRecordSchema.extend({ blob: z.string() }))),
  cursor: cursorSchema,
  hasMore: z.boolean(),
});

export type Page = z.infer<typeof pageSchema>;

export const pushSchema = z.object({
  cursor: cursorSchema.default(null),
  records: shortListSchema
    .pipe(z.array(sealedRecordSchema))
    .refine((records) => new Set(records.map(({ id }) => id)).size === records.length),
});

export type Push = z.infer<typeof pushSchema>;

export const pushReplySchema = z.object({ cursor: z.uuid() });

export const codeSchema = z
  .string()
  .transform((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\s-]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .pipe(z.string().regex(/^[0-9A-Z]{6}$/));

export const offerSchema = z.object({ hostKeyHash: hex32Schema });

export const offerReplySchema = z.object({ code: codeSchema, ticket: hex32Schema });

export const redeemSchema = z.object({ code: codeSchema, guestKey: hex32Schema });

export const redeemReplySchema = z.object({ hostKeyHash: hex32Schema, ticket: hex32Schema });

export const mailboxSchema = z.object({
  guestKey: hex32Schema.nullable(),
  hostKey: hex32Schema.nullable(),
  sealedSecret: z.base64().max(200).nullable(),
});

export type Mailbox = z.infer<typeof mailboxSchema>;

/**
 * The device that showed the code may leave its key and the secret in the mailbox, once each.
 * Either device may send `close`, which ends the pairing for both.
 */
export const mailSchema = mailboxSchema
  .omit({ guestKey: true })
  .extend({ close: z.literal(true) })
  .partial();

export type Mail = z.infer<typeof mailSchema>;

export function blobBytes({ blob }: Pick<SealedRecord, 'blob'>): number {
  const padding = Number(blob.endsWith('=')) + Number(blob.endsWith('=='));
  return (blob.length / 4) * 3 - padding;
}

/** As many of the first records as one batch or page holds. */
export function takeBatch<T extends Pick<SealedRecord, 'blob'>>(records: T[]): T[] {
  let bytes = 0;
  return records.slice(0, MAX_BATCH_RECORDS).filter((record) => {
    bytes += blobBytes(record);
    return bytes <= MAX_BATCH_BYTES;
  });
}
