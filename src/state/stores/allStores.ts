import { createTransferStore, type TransferStore } from './transferStore';
import { createBlockStore, type BlockStore } from './blockStore';
import { createConsentStore, type ConsentStore } from './consentStore';
import { createCountdownStore, type CountdownStore } from './countdownStore';
import { createCueStore, type CueStore } from './cueStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createJoinStore, type JoinStore } from './joinStore';
import { createKeyboardStore, type KeyboardStore } from './keyboardStore';
import { createNoteStore, type NoteStore } from './noteStore';
import type { NoticeStore } from './noticeStore';
import { createPhotoActions, type PhotoActions } from './photoActions';
import { createSavedTimerStore, type SavedTimerStore } from './savedTimerStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import type { StoreContext } from './context';
import { createSyncStore, type SyncStore } from './syncStore';
import { createTaskStore, type TaskStore } from './taskStore';

export interface Stores {
  notices: NoticeStore;
  settings: SettingsStore;
  tasks: TaskStore;
  history: HistoryStore;
  block: BlockStore;
  consent: ConsentStore;
  cues: CueStore;
  countdowns: CountdownStore;
  savedTimers: SavedTimerStore;
  notes: NoteStore;
  photo: PhotoActions;
  transfers: TransferStore;
  sync: SyncStore;
  join: JoinStore;
  keyboard: KeyboardStore;
}

export function createStores(context: StoreContext): Stores {
  const settings = createSettingsStore(context);
  const consent = createConsentStore(context, settings);
  const tasks = createTaskStore(context);
  const history = createHistoryStore(context, tasks);
  const block = createBlockStore(context, { settings, history, consent });
  const countdowns = createCountdownStore(context, settings, consent);
  const sync = createSyncStore(context);
  return {
    notices: context.notices,
    settings,
    tasks,
    history,
    block,
    consent,
    cues: createCueStore(context, { settings, block, consent }),
    countdowns,
    savedTimers: createSavedTimerStore(context, countdowns),
    notes: createNoteStore(context),
    photo: createPhotoActions(context, settings),
    transfers: createTransferStore(context),
    sync,
    join: createJoinStore(context, sync),
    keyboard: createKeyboardStore(),
  };
}

export async function reloadStores(stores: Stores): Promise<void> {
  // History reloads the tasks with itself.
  const { settings, history, block, countdowns, savedTimers, notes } = stores;
  await Promise.all(
    [settings, history, block, countdowns, savedTimers, notes].map((store) => store.reload()),
  );
}
