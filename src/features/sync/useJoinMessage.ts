import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { RELAY_AWAY } from '@/state/stores/joinMessages';

/** Why the last try at pairing or restoring did not go through, if it did not. */
export function useJoinMessage(): string | undefined {
  const { join, sync } = useApp();
  const message = useStore(join, ({ step }) => (step.name === 'idle' ? step.message : undefined));

  useEffect(() => {
    if (message !== RELAY_AWAY) return undefined;
    return sync.subscribe(({ lastRound }, before) => {
      if (lastRound !== before.lastRound && lastRound?.name === 'done') join.reset();
    });
  }, [join, sync, message]);
  return message;
}
