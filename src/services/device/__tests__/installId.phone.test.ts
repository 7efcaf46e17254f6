import { Paths } from 'expo-file-system';
import { readInstallId } from '../installId';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

test("an install's id is the same at the next launch", () => {
  const first = readInstallId();

  expect(readInstallId()).toBe(first);
});

test('a phone restored from a backup, which has no cache, gets a new id', () => {
  const before = readInstallId();

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(readInstallId()).not.toBe(before);
});
