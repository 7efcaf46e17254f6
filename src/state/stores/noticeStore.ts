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
  /** Called when the time is up, or the user gives up an Undo that was refused. */
  onGivenUp?: () => void;
}

export interface UndoOffer extends Undoable {
  expiresAt: Instant;
  /** It then stays until it succeeds or is given up, since it may hold the only copy of a text. */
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
  giveUpOffer(offer: UndoOffer): void;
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

  function addOffer(offer: UndoOffer): void {
    const offers = [...store.getState().offers, offer].sort((a, b) => a.expiresAt - b.expiresAt);
    store.setState({ offers });
    if (!offer.wasRefused)
      expiries.set(
        offer,
        runAfter(clock, UNDO_WINDOW_MS, () => giveUpOffer(offer)),
      );
  }

  function removeOffer(offer: UndoOffer): void {
    expiries.get(offer)?.();
    expiries.delete(offer);
    store.setState(({ offers }) => ({ offers: offers.filter((other) => other !== offer) }));
  }

  function giveUpOffer(offer: UndoOffer): void {
    removeOffer(offer);
    offer.onGivenUp?.();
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
    offerUndo: (undoable) =>
      addOffer({ ...undoable, expiresAt: clock.now() + UNDO_WINDOW_MS, wasRefused: false }),
    async takeOffer(offer) {
      if (!store.getState().offers.includes(offer)) return;
      removeOffer(offer);
      if (!(await offer.undo())) addOffer({ ...offer, wasRefused: true });
    },
    giveUpOffer,
  };
}
