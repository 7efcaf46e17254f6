import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { logError } from '@/logger/logError';

/**
 * Kept in the cache, which no backup holds, since a restored phone must not use its old edit counts
 * again. When the system clears the cache, the new id does no harm.
 */
export function readInstallId(): string {
  const newId = randomUUID().slice(-12);
  try {
    const file = new File(Paths.cache, 'install-id');
    const storedId = file.exists ? file.textSync() : '';
    if (storedId !== '') return storedId;
    file.write(newId);
  } catch (error) {
    logError("This install's id was not kept.", error);
  }
  return newId;
}
