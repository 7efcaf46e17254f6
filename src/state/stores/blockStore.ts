import { createStore } from 'zustand';
import { blocksTable, deleteRunwayBlock, findLiveBlock } from '@/data/blocks';
import { saveSettings } from '@/data/settings';
import type { Block, LiveBlock } from '@/domain/block/block';
import { awaitsAnswer } from '@/domain/block/blockCues';
import {
  beginRunning,
  dropSoundedCue,
  enterRunway,
  settleBlock,
  startBlock,
  stopBlock,
  stopBlockAt,
  undoStop,
} from '@/domain/block/blockLife';
import { stopToken } from '@/domain/block/lockScreenBlock';
import { cueAgain, keepGoing } from '@/domain/block/runningOver';
import type { Task } from '@/domain/task/task';
import type { Instant } from '@/domain/time/time';
import type { CueResponse } from '@/services/cues/cueResponses';
import type { HistoryStore } from './historyStore';
import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './context';
import type { Readable } from './readable';

interface BlockState {
  live: LiveBlock | null;
}

export interface BlockStore extends Readable<BlockState> {
  reload(): Promise<void>;
  start(task: Task, lengthMin: number): Promise<boolean>;
  ready(): Promise<boolean>;
  leaveRunway(): Promise<boolean>;
  stop(): Promise<boolean>;
  stopAt(endedAt: Instant): Promise<boolean>;
  stopFromLockScreen(token: string): Promise<boolean>;
  undoStop(): Promise<boolean>;
  /** Writes the outcome of a block whose time to undo has run out. */
  settle(): Promise<boolean>;
  keepGoing(): Promise<boolean>;
  cueAgain(): Promise<boolean>;
  answerCue(response: CueResponse): Promise<boolean>;
  dropSoundedCue(): Promise<boolean>;
}

type Rule = (block: LiveBlock, now: Instant) => LiveBlock;

export function createBlockStore(
  { services, db, save }: StoreContext,
  settings: SettingsStore,
  history: HistoryStore,
): BlockStore {
  const { clock, newId } = services;
  const store = createStore<BlockState>(() => ({ live: null }));

  async function show(block: Block | null): Promise<void> {
    store.setState({ live: block?.state === 'ended' ? null : block });
    if (block?.state === 'ended') await history.reload();
  }

  /** The rule gets the stored block, because the one on screen may not show the last change yet. */
  function apply(rule: Rule): Promise<boolean> {
    const now = clock.now();
    return save(async (sql) => {
      const live = await findLiveBlock(sql);
      if (!live) return null;
      const next = settleBlock(rule(live, now), now);
      if (next !== live) await blocksTable.save(sql, [next]);
      return next;
    }, show);
  }

  async function start(task: Task, lengthMin: number): Promise<boolean> {
    const now = clock.now();
    const plan = { id: newId(), task, plannedSec: lengthMin * 60 };
    const block = settings.getState().runway ? enterRunway(plan, now) : startBlock(plan, now);
    const saved = await save(async (sql) => {
      const alreadyLive = await findLiveBlock(sql);
      if (alreadyLive) return alreadyLive;
      await blocksTable.save(sql, [block]);
      await saveSettings(sql, { lastLengthMin: lengthMin }, now);
      return block;
    }, show);
    if (saved) await settings.reload();
    return saved;
  }

  const cueAfterGap: Rule = (block, now) => cueAgain(block, settings.getState().ringAgainMin, now);

  return {
    ...store,
    reload: async () => show(await db.read(findLiveBlock)),
    start,
    ready: () => apply(beginRunning),
    leaveRunway: () =>
      save(async (sql) => {
        await deleteRunwayBlock(sql);
        return findLiveBlock(sql);
      }, show),
    stop: () => apply(stopBlock),
    stopAt: (endedAt) => apply((block, now) => stopBlockAt(block, endedAt, now)),
    stopFromLockScreen: (token) =>
      apply((block, now) => (token === stopToken(block) ? stopBlock(block, now) : block)),
    undoStop: () => apply(undoStop),
    settle: () => apply((block) => block),
    keepGoing: () => apply(keepGoing),
    cueAgain: () => apply(cueAfterGap),
    answerCue: ({ cueId, answer }) =>
      apply((block, now) => {
        if (answer === 'open' || !awaitsAnswer(block, cueId)) return block;
        return answer === 'again' ? cueAfterGap(block, now) : keepGoing(block, now);
      }),
    dropSoundedCue: () => apply(dropSoundedCue),
  };
}
