import { createStore } from 'zustand';
import { listSavedTimers, savedTimersTable } from '@/data/savedTimers';
import { editById } from '@/data/table';
import {
  isSameTimer,
  MAX_SAVED_TIMERS,
  NO_ROOM_FOR_TIMER,
  type SavedTimer,
  type Timer,
} from '@/domain/countdown/timer';
import { nextUpdatedAt } from '@/domain/record/record';
import type { Instant } from '@/domain/time/time';
import type { CountdownStore } from './countdownStore';
import type { StoreContext } from './context';
import type { Readable } from './readable';
import { bindToDatabase } from './bindToDatabase';

interface SavedTimerState {
  /** Most recently used first. */
  saved: SavedTimer[];
}

type KeepResult = 'kept' | 'noRoom' | 'notSaved';

export interface SavedTimerStore extends Readable<SavedTimerState> {
  reload(): Promise<void>;
  /** A timer identical to a kept one counts as a use of that one. */
  keep(timer: Timer): Promise<KeepResult>;
  start(timer: SavedTimer): Promise<void>;
  remove(timer: SavedTimer): Promise<boolean>;
}

export function createSavedTimerStore(
  context: StoreContext,
  countdowns: CountdownStore,
): SavedTimerStore {
  const { notices } = context;
  const { clock, newId } = context.services;
  const store = createStore<SavedTimerState>(() => ({ saved: [] }));
  const { reload, change } = bindToDatabase(context, listSavedTimers, (saved) =>
    store.setState({ saved }),
  );

  function edit(id: string, changes: Partial<SavedTimer>): Promise<boolean> {
    return change((sql) => editById(sql, savedTimersTable, id, changes, clock.now()));
  }

  /** Looks for room inside the transaction, so that no two changes can both take the last place. */
  async function keepAs(id: string, timer: Timer, lastUsedAt: Instant): Promise<KeepResult> {
    const { name, lengthSec, sound } = timer;
    let result: KeepResult = 'kept';
    const isStored = await change(async (sql) => {
      const now = clock.now();
      const saved = await listSavedTimers(sql);
      const twin = saved.find((kept) => isSameTimer(kept, timer));
      if (twin) {
        await editById(sql, savedTimersTable, twin.id, { lastUsedAt: now }, now);
      } else if (saved.length >= MAX_SAVED_TIMERS) {
        result = 'noRoom';
      } else {
        const [removed] = await savedTimersTable.findByIds(sql, [id]);
        const updatedAt = nextUpdatedAt(removed?.updatedAt ?? 0, now);
        await savedTimersTable.save(sql, [
          { id, name, lengthSec, sound, lastUsedAt, deletedAt: null, updatedAt },
        ]);
      }
    });
    return isStored ? result : 'notSaved';
  }

  async function putBack(timer: SavedTimer): Promise<boolean> {
    const result = await keepAs(timer.id, timer, timer.lastUsedAt);
    if (result === 'noRoom') notices.tell(NO_ROOM_FOR_TIMER);
    return result === 'kept';
  }

  return {
    ...store,
    reload,
    keep: (timer) => keepAs(newId(), timer, clock.now()),
    async start(timer) {
      if (await countdowns.start(timer)) await edit(timer.id, { lastUsedAt: clock.now() });
    },
    async remove(timer) {
      if (!(await edit(timer.id, { deletedAt: clock.now() }))) return false;
      notices.withdraw(NO_ROOM_FOR_TIMER);
      notices.offerUndo({
        text: `Removed: ${timer.name}`,
        undo: () => putBack(timer),
        onGivenUp: () => notices.withdraw(NO_ROOM_FOR_TIMER),
      });
      return true;
    },
  };
}
