import { createStore } from 'zustand';
import { countdownsTable, listActiveCountdowns } from '@/data/countdowns';
import { replaceById } from '@/data/table';
import {
  dismissCountdown,
  ringAgain,
  ringsAsAlarm,
  startCountdown,
  type Countdown,
} from '@/domain/countdown/countdown';
import type { Timer } from '@/domain/countdown/timer';
import type { ConsentStore } from './consentStore';
import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './context';
import type { Readable } from './readable';
import { bindToDatabase } from './bindToDatabase';

interface CountdownsState {
  /** Running or finished, soonest end first. */
  active: Countdown[];
}

export interface CountdownStore extends Readable<CountdownsState> {
  reload(): Promise<void>;
  start(timer: Timer): Promise<boolean>;
  ringAgain(id: string): Promise<boolean>;
  /** Ends a countdown, whether or not it has finished. */
  dismiss(id: string): Promise<boolean>;
}

export function createCountdownStore(
  context: StoreContext,
  settings: SettingsStore,
  consent: ConsentStore,
): CountdownStore {
  const { clock, newId } = context.services;
  const store = createStore<CountdownsState>(() => ({ active: [] }));
  const { reload, change } = bindToDatabase(context, listActiveCountdowns, (active) => {
    store.setState({ active });
    context.runUpkeep();
  });

  function update(id: string, rule: (countdown: Countdown) => Countdown): Promise<boolean> {
    return change((sql) => replaceById(sql, countdownsTable, id, rule));
  }

  function again(id: string): Promise<boolean> {
    return update(id, (countdown) =>
      ringAgain(countdown, settings.getState().ringAgainMin, clock.now()),
    );
  }

  async function dismiss(id: string): Promise<boolean> {
    const now = clock.now();
    const before = store.getState().active.find((countdown) => countdown.id === id);
    const saved = await update(id, (countdown) => dismissCountdown(countdown, now));
    if (saved && before) {
      const verb = now < before.endsAt ? 'Cancelled' : 'Dismissed';
      context.notices.offerUndo({
        text: `${verb}: ${before.name}`,
        undo: () => update(id, () => before),
      });
    }
    return saved;
  }

  async function askToRing(timer: Timer): Promise<void> {
    await consent.askPermission();
    if (ringsAsAlarm(timer)) await consent.askForAlarms();
  }

  return {
    ...store,
    reload,
    async start(timer) {
      const countdown = startCountdown(newId(), timer, clock.now());
      const saved = await change((sql) => countdownsTable.save(sql, [countdown]));
      // It is counting already, so the system's prompts hold nothing up.
      if (saved) void askToRing(timer);
      return saved;
    },
    ringAgain: again,
    dismiss,
  };
}
