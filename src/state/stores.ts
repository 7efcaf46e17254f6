import type { BlockStore } from './blockStore';
import type { CountdownStore } from './countdownStore';
import type { CueStore } from './cueStore';
import type { HistoryStore } from './historyStore';
import type { NoticeStore } from './noticeStore';
import type { SavedTimerStore } from './savedTimerStore';
import type { SettingsStore } from './settingsStore';
import type { TaskStore } from './taskStore';

export interface Stores {
  notices: NoticeStore;
  settings: SettingsStore;
  tasks: TaskStore;
  history: HistoryStore;
  block: BlockStore;
  cues: CueStore;
  countdowns: CountdownStore;
  savedTimers: SavedTimerStore;
}
