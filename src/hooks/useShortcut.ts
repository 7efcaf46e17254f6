import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcut } from '@/domain/settings/shortcuts';
import { useApp } from './useApp';

/** Runs `action` on a hardware keyboard's shortcut, for as long as the component is mounted. */
export function useShortcut(shortcut: Shortcut, action: () => unknown): void {
  const { keyboard } = useApp();
  const run = useEffectEvent(action);

  useEffect(() => keyboard.onShortcut(shortcut, () => run()), [keyboard, shortcut]);
}

/** As `useShortcut`, but only while the component's screen is the one in front. */
export function useScreenShortcut(shortcut: Shortcut, action: () => unknown): void {
  const isInFront = useIsFocused();
  useShortcut(shortcut, () => isInFront && action());
}
