import { createStore } from 'zustand';
import { UNDO_WINDOW_MS } from '@/domain/block/blockLife';
import { runAt, type Clock } from '@/services/device/clock';
import { logError } from '@/services/device/log';
import type { Unsubscribe } from '@/services/device/subscription';
import type { Readable } from './readable';

interface Notice {
  text: string;
  undo?: () => unknown;
}

/** The one line at the foot of the screen. */
export interface NoticeStore extends Readable<{ notice: Notice | null }> {
  /** It stays until the user has seen it. */
  tell(text: string): void;
  /** Tells the user calmly that something did not happen, and the log why. */
  explain(text: string, cause: unknown): void;
  offerUndo(text: string, undo: () => unknown): void;
  /** Takes `text` back if it is showing, as when what it explained has since gone through. */
  withdraw(text: string): void;
  dismiss(): void;
}

export function createNoticeStore(clock: Clock): NoticeStore {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  let cancelExpiry: Unsubscribe | undefined;

  function replace(notice: Notice | null): void {
    cancelExpiry?.();
    store.setState({ notice });
  }

  return {
    ...store,
    tell: (text) => replace({ text }),
    explain(text, cause) {
      logError(text, cause);
      replace({ text });
    },
    offerUndo(text, undo) {
      replace({ text, undo });
      cancelExpiry = runAt(clock, clock.now() + UNDO_WINDOW_MS, () => replace(null));
    },
    withdraw(text) {
      if (store.getState().notice?.text === text) replace(null);
    },
    dismiss: () => replace(null),
  };
}
