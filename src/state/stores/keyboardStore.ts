import { createStore } from 'zustand';
import { shortcutFor, type KeyPress, type Shortcut } from '@/domain/settings/shortcuts';
import type { Unsubscribe } from '@/services/device/subscription';
import type { Readable } from './readable';

interface KeyboardState {
  /** The field that the user is typing in. */
  focusedField: string | null;
}

export interface KeyboardStore extends Readable<KeyboardState> {
  enterField(id: string): void;
  leaveField(id: string): void;
  onShortcut(shortcut: Shortcut, action: () => unknown): Unsubscribe;
  press(key: KeyPress): void;
}

export function createKeyboardStore(): KeyboardStore {
  const store = createStore<KeyboardState>(() => ({ focusedField: null }));
  const handlers = new Set<{ shortcut: Shortcut; action: () => unknown }>();

  return {
    ...store,
    enterField: (id) => store.setState({ focusedField: id }),
    leaveField(id) {
      if (store.getState().focusedField === id) store.setState({ focusedField: null });
    },
    onShortcut(shortcut, action) {
      const handler = { shortcut, action };
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    press(key) {
      if (store.getState().focusedField !== null) return;
      const pressed = shortcutFor(key);
      // The newest handler belongs to what is in front.
      [...handlers].findLast(({ shortcut }) => shortcut === pressed)?.action();
    },
  };
}
