import { openDatabase } from '@/data/database';
import type { Services } from '@/services/services';
import { createBlockStore } from './blockStore';
import { createCountdownStore } from './countdownStore';
import { createCueStore } from './cueStore';
import { createHistoryStore } from './historyStore';
import { createNoticeStore } from './noticeStore';
import { createSave } from './save';
import { createSavedTimerStore } from './savedTimerStore';
import { createSettingsStore } from './settingsStore';
import type { Stores } from './stores';
import { createTaskStore } from './taskStore';
import { startUpkeep } from './upkeep';

/** The whole app but for its screens. */
export interface App extends Stores {
  services: Services;
  close(): void;
}

export async function openApp(services: Services): Promise<App> {
  const db = await openDatabase(await services.connectToDatabase());
  const notices = createNoticeStore(services.clock);
  const context = { services, db, save: createSave(db, notices) };

  const settings = createSettingsStore(context);
  const tasks = createTaskStore(context, notices);
  const history = createHistoryStore(context, notices);
  const block = createBlockStore(context, settings, history);
  const cues = createCueStore(context, settings, block);
  const countdowns = createCountdownStore(context, settings, cues);
  const savedTimers = createSavedTimerStore(context, notices);
  const stores = { notices, settings, tasks, history, block, cues, countdowns, savedTimers };

  await Promise.all([
    settings.reload(),
    tasks.reload(),
    block.reload(),
    countdowns.reload(),
    savedTimers.reload(),
    cues.refreshPermission(),
  ]);
  if (block.getState().live?.state === 'stopping') await block.settle();
  const stopUpkeep = startUpkeep(context, stores);

  return {
    ...stores,
    services,
    close() {
      stopUpkeep();
      notices.dismiss();
    },
  };
}
