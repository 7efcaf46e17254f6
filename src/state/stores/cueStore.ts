import { createStore } from 'zustand';
import { updateLiveBlock } from '@/data/blocks';
import { readSettings, updateSetting } from '@/data/settings';
import type { LiveBlock } from '@/domain/block/block';
import { askForCue, silenceBlock } from '@/domain/block/runningOver';
import type { CueLevel } from '@/domain/cue/cue';
import {
  comingAt,
  cueAt,
  finishIfSounded,
  silenceCue,
  type RepeatableCue,
} from '@/domain/cue/repeatableCue';
import { markSoundedCues } from '@/domain/cuePlan/blockCues';
import { timeCueText } from '@/domain/cuePlan/timeOfDayCues';
import { MINUTE_MS, SECOND_MS, type Instant } from '@/domain/time/time';
import type { BlockStore } from './blockStore';
import type { ConsentStore } from './consentStore';
import type { StoreContext } from './context';
import type { Readable } from './readable';
import type { SettingsStore } from './settingsStore';

interface CueState {
  /** When the cue of an unanswered self-test sounds. */
  selfTestAt: Instant | null;
}

/** The cues that the user asks for, and their answers to them. */
export interface CueStore extends Readable<CueState> {
  changeCeiling(level: CueLevel): Promise<void>;
  /** "Cue me in 5 min". */
  cueAgain(): Promise<boolean>;
  /** Ends level 4's repeats, and no cue that is still to come. */
  silence(): Promise<boolean>;
  /** "Cue me at". */
  setTimeCue(at: Instant): Promise<boolean>;
  cancelTimeCue(): Promise<boolean>;
  /** Stores which cues have sounded, so that no change of ceiling or clock brings one back. */
  markSounded(): Promise<void>;
  startSelfTest(delaySec: number): Promise<void>;
  endSelfTest(): void;
}

interface Neighbours {
  settings: SettingsStore;
  block: BlockStore;
  consent: ConsentStore;
}

export function createCueStore(
  { services: { clock, hourCycle }, db, save, notices, runUpkeep }: StoreContext,
  { settings, block, consent }: Neighbours,
): CueStore {
  const store = createStore<CueState>(() => ({ selfTestAt: null }));

  async function reloadCues(): Promise<void> {
    await Promise.all([block.reload(), settings.reload()]);
  }

  /** Either answer asks for quiet now, so it also ends the repeats of "Cue me at". */
  function answer(rule: (live: LiveBlock, now: Instant) => LiveBlock): Promise<boolean> {
    const now = clock.now();
    return save(async (sql) => {
      await updateLiveBlock(sql, (live) => rule(live, now));
      await updateSetting(sql, 'timeCue', (cue) => silenceCue(cue, now), now);
    }, reloadCues);
  }

  function hasNewlySounded(now: Instant): boolean {
    const { live } = block.getState();
    const { timeCue, cueCeiling } = settings.getState();
    if (finishIfSounded(timeCue, cueCeiling, now) !== timeCue) return true;
    return live !== null && markSoundedCues(live, settings.getState(), now) !== live;
  }

  async function markSounded(): Promise<void> {
    const now = clock.now();
    if (!hasNewlySounded(now)) return;
    await db.write(async (sql) => {
      const stored = await readSettings(sql);
      await updateLiveBlock(sql, (live) => markSoundedCues(live, stored, now));
      await updateSetting(
        sql,
        'timeCue',
        (cue) => finishIfSounded(cue, stored.cueCeiling, now),
        now,
      );
    });
    await reloadCues();
  }

  async function replaceTimeCue(timeCue: RepeatableCue | null, verb: string): Promise<boolean> {
    const replacedAt = comingAt(settings.getState().timeCue, clock.now());
    const saved = await settings.change({ timeCue });
    if (saved && replacedAt !== null) {
      notices.offerUndo({
        text: `${verb}: ${timeCueText(replacedAt, clock.now(), hourCycle())}`,
        undo: () => settings.change({ timeCue: cueAt(replacedAt) }),
      });
    }
    return saved;
  }

  function showSelfTest(selfTestAt: Instant | null): void {
    store.setState({ selfTestAt });
    runUpkeep();
  }

  return {
    ...store,
    async changeCeiling(cueCeiling) {
      // Android has a channel for each sound, and the new level's may be turned off.
      if (await settings.change({ cueCeiling })) await consent.refresh();
    },
    cueAgain: () =>
      answer((live, now) =>
        askForCue(live, now + settings.getState().ringAgainMin * MINUTE_MS, now),
      ),
    silence: () => answer(silenceBlock),
    setTimeCue(at) {
      void consent.askPermission();
      return replaceTimeCue(cueAt(at), 'Replaced');
    },
    cancelTimeCue: () => replaceTimeCue(null, 'Cancelled'),
    markSounded,
    async startSelfTest(delaySec) {
      await consent.askPermission();
      showSelfTest(clock.now() + delaySec * SECOND_MS);
    },
    endSelfTest: () => showSelfTest(null),
  };
}
