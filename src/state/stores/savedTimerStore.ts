import { createStore } from 'zustand';
import { listSavedTimers, savedTimersTable } from '@/data/savedTimers';
import { editById } from '@/data/table';
import {
  isSameTimer,
  MAX_SAVED_TIMERS,
  type SavedTimer,
  type Timer,
} from '@/domain/countdown/timer';
import type { CountdownStore } from './countdownStore';
import type { StoreContext } from './context';
import type { Readable } from './readable';
import { bindToDatabase } from './bindToDatabase';

interface SavedTimerState {
  /** Most recently used first. */
  saved: SavedTimer[];
}

export interface SavedTimerStore extends Readable<SavedTimerState> {
  reload(): Promise<void>;
  /** A timer identical to a kept one counts as a use of that one. */
  keep(timer: Timer): Promise<'kept' | 'noRoom' | 'notSaved'>;
  start(timer: SavedTimer): Promise<void>;
  remove(id: string): Promise<boolean>;
}

export function createSavedTimerStore(
  context: StoreContext,
  countdowns: CountdownStore,
): SavedTimerStore {
  const { clock, newId } = context.services;
  const store = createStore<SavedTimerState>(() => ({ saved: [] }));
  const { reload, change } = bindToDatabase(context, listSavedTimers, (saved) =>
    store.setState({ saved }),
  );

  function edit(id: string, changes: Partial<SavedTimer>): Promise<boolean> {
    return change((sql) => editById(sql, savedTimersTable, id, changes, clock.now()));
  }

  function markUsed(id: string): Promise<boolean> {
    return edit(id, { lastUsedAt: clock.now() });
  }

  function add(timer: Timer): Promise<boolean> {
    const now = clock.now();
    const record = { id: newId(), ...timer, lastUsedAt: now, deletedAt: null, updatedAt: now };
    return change((sql) => savedTimersTable.save(sql, [record]));
  }

  return {
    ...store,
    reload,
    async keep(timer) {
      const { saved } = store.getState();
      const twin = saved.find((kept) => isSameTimer(kept, timer));
      if (!twin && saved.length >= MAX_SAVED_TIMERS) return 'noRoom';
      const isStored = twin ? await markUsed(twin.id) : await add(timer);
      return isStored ? 'kept' : 'notSaved';
    },
    async start(timer) {
      if (await countdowns.start(timer)) await markUsed(timer.id);
    },
    async remove(id) {
      const isStored = await edit(id, { deletedAt: clock.now() });
      if (isStored) context.notices.offerUndo('Timer removed', () => edit(id, { deletedAt: null }));
      return isStored;
    },
  };
}
