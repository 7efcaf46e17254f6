import { useEffect, useState } from 'react';
import type { ObserveRecord } from '@/state/stores/observeRecord';

/** Undefined until the record has been read. */
export function useRecord<T>(observe: ObserveRecord<T>, id: string): T | undefined {
  const [found, setFound] = useState<{ id: string; record: T }>();
  useEffect(() => observe(id, (record) => setFound({ id, record })), [observe, id]);
  return found?.id === id ? found.record : undefined;
}
