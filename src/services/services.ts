import type { Sql } from '@/data/sql';
import type { HourCycle } from '@/domain/time/time';
import type { ExportFiles } from './archive/exportFiles';
import type { Clock } from './device/clock';
import type { CueConsent } from './cues/cueConsent';
import type { CueLinks } from './cues/cueLinks';
import type { CuePlayer } from './cues/cuePlayer';
import type { CueScheduler } from './cues/cueScheduler';
import type { CueTaps } from './cues/cueTaps';
import type { Display } from './device/display';
import type { Foreground } from './device/foreground';
import type { Inbox } from './device/inbox';
import type { AddTaskShortcut } from './device/launcher';
import type { LockScreen } from './lockScreen/lockScreen';
import type { Photos } from './device/photos';
import type { RandomBytes } from './sync/blob';
import type { Relay } from './sync/relayClient';
import type { SecretStore } from './sync/secretStore';
import type { WatchLink } from './watch/watchLink';

/** All that the app needs from the device. An entry point builds these and hands them in. */
export interface Services {
  clock: Clock;
  foreground: Foreground;
  display: Display;
  hourCycle: () => HourCycle;
  yieldToScreen: () => Promise<void>;
  newId: () => string;
  /** Names this install in the edit counts of tasks and notes. */
  installId: string;
  randomBytes: RandomBytes;
  connectToDatabase: () => Promise<Sql>;
  cueScheduler: CueScheduler;
  cueConsent: CueConsent;
  cuePlayer: CuePlayer;
  cueTaps: CueTaps;
  /** Null where a notification opens its link by itself. */
  cueLinks: CueLinks | null;
  lockScreen: LockScreen;
  photos: Photos;
  /** Null in a build that was given no relay's address. */
  relay: Relay | null;
  secretStore: SecretStore;
  /** Null on a platform that has no watch app. */
  watch: WatchLink | null;
  voiceInbox: Inbox;
  addTaskShortcut: AddTaskShortcut | null;
  exportFiles: ExportFiles;
  openInBrowser: (url: string) => Promise<unknown>;
}

/** Those that differ between iOS and Android. */
export type PlatformServices = Pick<
  Services,
  'cueScheduler' | 'cuePlayer' | 'cueLinks' | 'lockScreen' | 'watch' | 'addTaskShortcut'
>;
