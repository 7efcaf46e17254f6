import { useEffect, useState } from 'react';
import type { WatchRecord } from '@/state/stores/watchRecord';

/** Undefined until the record has been read. */
export function useRecord<T>(watch: WatchRecord<T>, id: string): T | undefined {
  const [found, setFound] = useState<{ id: string; record: T }>();
  useEffect(() => watch(id, (record) => setFound({ id, record })), [watch, id]);
  return found?.id === id ? found.record : undefined;
}
