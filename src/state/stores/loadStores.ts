import { createTransferStore, type TransferStore } from './transferStore';
import { createBlockStore, type BlockStore } from './blockStore';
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

export async function loadStores(context: StoreContext): Promise<Stores> {
  const settings = createSettingsStore(context);
  const history = createHistoryStore(context);
  const block = createBlockStore(context, settings, history);
  const cues = createCueStore(context, settings);
  const countdowns = createCountdownStore(context, settings, cues);
  const stored = {
    settings,
    history,
    block,
    tasks: createTaskStore(context),
    countdowns,
    savedTimers: createSavedTimerStore(context, countdowns),
    notes: createNoteStore(context),
  };

  async function reloadStores(): Promise<void> {
    await Promise.all(Object.values(stored).map((store) => store.reload()));
  }

  const sync = createSyncStore(context, reloadStores);
  await Promise.all([reloadStores(), cues.refreshPermission()]);
  return {
    ...stored,
    cues,
    notices: context.notices,
    photo: createPhotoActions(context, settings),
    transfers: createTransferStore(context, reloadStores),
    sync,
    join: createJoinStore(context, sync),
    keyboard: createKeyboardStore(),
  };
}
