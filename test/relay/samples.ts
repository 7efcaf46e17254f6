import { randomBytes } from 'node:crypto';

export const randomHex = () => randomBytes(32).toString('hex');

export const sealedRecords = (count: number, bytes = 40) =>
  Array.from({ length: count }, () => ({
    id: randomHex(),
    blob: randomBytes(bytes).toString('base64'),
  }));
