import { randomBytes } from 'node:crypto';
import { NewerFormatError, openBlob, sealBlob } from '../blob';

const content = Uint8Array.of(1, 2, 3);
const sealOf = (format) => ({ key: new Uint8Array(32), label: 'label', format });
const blobOf = (format) =>
  sealBlob(sealOf(format), content, (length) => new Uint8Array(randomBytes(length)));

test('the same content is never sealed the same way twice', () => {
  expect(blobOf(1)).not.toBe(blobOf(1));
});

test('a blob of an earlier format opens', () => {
  expect(openBlob(sealOf(2), blobOf(1))).toEqual(content);
});

test('a blob of a later format is told apart from a damaged one', () => {
  expect(() => openBlob(sealOf(1), blobOf(2))).toThrow(NewerFormatError);
});

test('a damaged first byte does not pass for a later format', () => {
  expect(() => openBlob(sealOf(1), `z${blobOf(1).slice(1)}`)).toThrow(/invalid tag/);
});
