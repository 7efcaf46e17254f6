import { useKeyEventListener } from 'expo-key-event';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { useStore } from 'zustand';
import { TABLET_SHORT_SIDE } from '@/components/theme';
import { useApp } from '@/hooks/useApp';
import { runAt } from '@/services/device/clock';

/** Long enough for a new screen's field to take the focus first, if it is going to. */
const FOCUS_SETTLES_MS = 600;

/**
 * Listens to a tablet's keyboard. The library hears keys by holding the focus, so it steps aside
 * while a field has it, and takes it anew on each screen.
 */
export function HardwareKeys(): ReactElement | null {
  const isTyping = useStore(useApp().keyboard, (state) => state.focusedField !== null);
  const pathname = usePathname();
  // The screen and not the window, so that shortcuts also work in a narrow split view.
  const { width, height } = Dimensions.get('screen');
  if (isTyping || Math.min(width, height) < TABLET_SHORT_SIDE) return null;
  return <KeyListener key={pathname} />;
}

function KeyListener(): null {
  const { keyboard, services } = useApp();
  const { clock } = services;
  const [hasSettled, setHasSettled] = useState(false);

  useEffect(() => runAt(clock, clock.now() + FOCUS_SETTLES_MS, () => setHasSettled(true)), [clock]);
  useKeyEventListener(keyboard.press, {
    listenOnMount: hasSettled,
    captureModifiers: true,
    preventReload: true,
  });
  return null;
}
