import { useRef } from 'react';

/** Ignores a call while the last one is still under way, so a double tap adds nothing twice. */
export function useOneAtATime(action: () => Promise<void>): () => Promise<void> {
  const isUnderWay = useRef(false);

  return async () => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    await action().finally(() => (isUnderWay.current = false));
  };
}
