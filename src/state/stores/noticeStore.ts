import { createStore } from 'zustand';
import { UNDO_WINDOW_MS } from '@/domain/block/blockLife';
import type { Instant } from '@/domain/time/time';
import { runAfter, type Clock } from '@/services/device/clock';
import { logError } from '@/logger/logError';
import type { Unsubscribe } from '@/services/device/subscription';
import type { Readable } from './readable';

export interface Undoable {
  /** Names what was removed, such as "Done: Ring the dentist". */
  text: string;
  /** Resolves to false if it could not be put back. */
  undo: () => Promise<boolean>;
  onExpired?: () => void;
}

export interface UndoOffer extends Undoable {
  expiresAt: Instant;
  wasRefused: boolean;
}

interface NoticeState {
  /** It stays until the user closes it, or its cause goes. */
  message: string | null;
  /** Oldest first. */
  offers: UndoOffer[];
}

/** What the bar at the foot of the screen says and offers. */
export interface NoticeStore extends Readable<NoticeState> {
  tell(message: string): void;
  /** Tells the user calmly that something did not happen, and the log why. */
  explain(message: string, cause: unknown): void;
  /** Takes `message` back if it is showing. */
  withdraw(message: string): void;
  /** Explains with `message` if `work` throws, and takes that message back if it does not. */
  attempt(work: () => Promise<unknown>, message: string): Promise<boolean>;
  dismiss(): void;
  offerUndo(undoable: Undoable): void;
  takeOffer(offer: UndoOffer): Promise<void>;
}

export function createNoticeStore(clock: Clock): NoticeStore {
  const store = createStore<NoticeState>(() => ({ message: null, offers: [] }));
  const expiries = new Map<UndoOffer, Unsubscribe>();

  function explain(message: string, cause: unknown): void {
    logError(message, cause);
    store.setState({ message });
  }

  function withdraw(message: string): void {
    if (store.getState().message === message) store.setState({ message: null });
  }

  function addOffer(undoable: Undoable, wasRefused: boolean): void {
    const offer = { ...undoable, expiresAt: clock.now() + UNDO_WINDOW_MS, wasRefused };
    expiries.set(
      offer,
      runAfter(clock, UNDO_WINDOW_MS, () => expire(offer)),
    );
    store.setState({ offers: [...expiries.keys()] });
  }

  function removeOffer(offer: UndoOffer): void {
    expiries.get(offer)?.();
    expiries.delete(offer);
    store.setState({ offers: [...expiries.keys()] });
  }

  function expire(offer: UndoOffer): void {
    removeOffer(offer);
    // A refused Undo stays for as long as the message that says why, which gives time to mend it.
    if (offer.wasRefused && store.getState().message !== null) addOffer(offer, true);
    else offer.onExpired?.();
  }

  return {
    ...store,
    tell: (message) => store.setState({ message }),
    explain,
    withdraw,
    async attempt(work, message) {
      try {
        await work();
        withdraw(message);
        return true;
      } catch (error) {
        explain(message, error);
        return false;
      }
    },
    dismiss: () => store.setState({ message: null }),
    offerUndo: (undoable) => addOffer(undoable, false),
    async takeOffer(offer) {
      if (!expiries.has(offer)) return;
      removeOffer(offer);
      if (!(await offer.undo())) addOffer(offer, true);
    },
  };
}
