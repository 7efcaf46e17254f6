import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';

/** Why the last try at pairing or restoring did not go through, if it did not. */
export function useJoinMessage(): string | undefined {
  return useStore(useApp().join, ({ step }) => (step.name === 'idle' ? step.message : undefined));
}
