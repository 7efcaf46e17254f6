import { useKeyEventListener } from 'expo-key-event';
import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { useStore } from 'zustand';
import { TABLET_SHORT_SIDE } from '@/components/theme';
import { useApp } from '@/hooks/useApp';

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
  const { keyboard } = useApp();
  const { startListening } = useKeyEventListener(keyboard.press, {
    listenOnMount: false,
    captureModifiers: true,
    preventReload: true,
  });

  useEffect(() => {
    // The new screen may have a field that is about to take the focus.
    if (keyboard.getState().focusedField === null) startListening();
  }, [keyboard, startListening]);
  return null;
}
