import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/data/sql';

export async function connectToPreviewDatabase(): Promise<Sql> {
  try {
    return await openDatabaseAsync('leeway.db');
  } catch (error) {
    if (!String(error).includes('NoModificationAllowedError')) throw error;
    throw new Error('The preview is open in another tab. Close that one, then reload this page.', {
      cause: error,
    });
  }
}
