import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';

/** Keeps a sheet open on what would be lost with it, and gives `reason` to a user who tries to leave. */
export function useHoldOpen(isHeld: boolean, reason: string): void {
  const { notices } = useApp();
  usePreventRemove(isHeld, () => notices.tell(reason));
  useEffect(() => () => notices.withdraw(reason), [notices, reason, isHeld]);
}
