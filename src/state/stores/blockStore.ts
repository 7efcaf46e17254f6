import { createStore } from 'zustand';
import { blocksTable, deleteRunwayBlock, findLiveBlock, updateLiveBlock } from '@/data/blocks';
import { updateSetting } from '@/data/settings';
import type { Sql } from '@/data/sql';
import type { Block, LiveBlock } from '@/domain/block/block';
import {
  beginRunning,
  endIfUndoExpired,
  enterRunway,
  startBlock,
  stopBlock,
  stopBlockAt,
  undoStop,
} from '@/domain/block/blockLife';
import { stopToken } from '@/domain/block/blockLinks';
import { canGoOn, changeLength, goOn } from '@/domain/block/replanning';
import { cancelNextCue, confirmStillWorking } from '@/domain/block/runningOver';
import type { Task } from '@/domain/task/task';
import { lengthToRemember } from '@/domain/time/length';
import type { Instant } from '@/domain/time/time';
import { bindToDatabase } from './bindToDatabase';
import type { ConsentStore } from './consentStore';
import type { StoreContext } from './context';
import type { HistoryStore } from './historyStore';
import type { Readable } from './readable';
import type { SettingsStore } from './settingsStore';

interface BlockState {
  live: LiveBlock | null;
}

/** Each action counts from when it is called, however long it then waits for the database. */
export interface BlockStore extends Readable<BlockState> {
  reload(): Promise<void>;
  start(task: Task, lengthMin: number): Promise<boolean>;
  ready(): Promise<boolean>;
  leaveRunway(): Promise<boolean>;
  changeLength(lengthMin: number): Promise<boolean>;
  goOn(lengthMin: number): Promise<boolean>;
  confirmStillWorking(): Promise<boolean>;
  cancelNextCue(): Promise<boolean>;
  /** Begins the ten seconds to undo. The upkeep then calls `endIfUndoExpired`. */
  stop(): Promise<boolean>;
  /** Says when a block really ended, whether it is running, stopping or has ended meanwhile. */
  stopAt(id: string, endedAt: Instant): Promise<boolean>;
  stopFromLockScreen(token: string): Promise<boolean>;
  undoStop(): Promise<boolean>;
  endIfUndoExpired(): Promise<boolean>;
}

interface Neighbours {
  settings: SettingsStore;
  history: HistoryStore;
  consent: ConsentStore;
}

export function createBlockStore(
  context: StoreContext,
  { settings, history, consent }: Neighbours,
): BlockStore {
  const { clock, newId } = context.services;
  const store = createStore<BlockState>(() => ({ live: null }));
  // Each change is stored, read back and then handed to `show`.
  const { reload, change } = bindToDatabase(context, findLiveBlock, show);

  async function show(live: LiveBlock | null): Promise<void> {
    const before = store.getState().live;
    store.setState({ live });
    context.runUpkeep();
    if (before && before.id !== live?.id) await history.reload();
  }

  /** The rule gets the stored block, because the one on screen may not show the last change yet. */
  function apply(rule: (live: LiveBlock, now: Instant) => Block): Promise<boolean> {
    const now = clock.now();
    return change((sql) => updateLiveBlock(sql, (live) => rule(live, now)));
  }

  /** For a change that sets a length running. The Launchpad offers that length next time. */
  async function changeAndRememberLength(
    work: (sql: Sql, now: Instant) => Promise<unknown>,
  ): Promise<boolean> {
    const now = clock.now();
    const saved = await change(async (sql) => {
      await work(sql, now);
      const live = await findLiveBlock(sql);
      if (live?.state !== 'running') return;
      await updateSetting(
        sql,
        'lastLengthMin',
        (last) => lengthToRemember(live.plannedSec / 60, last),
        now,
      );
    });
    if (!saved) return false;
    // The block is stored and counting by now, so the system's prompt holds nothing up.
    if (store.getState().live?.state === 'running') void consent.askPermission();
    await settings.reload();
    return true;
  }

  return {
    ...store,
    reload,
    start: (task, lengthMin) =>
      changeAndRememberLength(async (sql, now) => {
        if (await findLiveBlock(sql)) return;
        const begin = settings.getState().runway ? enterRunway : startBlock;
        await blocksTable.save(sql, [
          begin({ id: newId(), task, plannedSec: lengthMin * 60 }, now),
        ]);
      }),
    ready: () =>
      changeAndRememberLength((sql, now) =>
        updateLiveBlock(sql, (live) => beginRunning(live, now)),
      ),
    leaveRunway: () => change(deleteRunwayBlock),
    changeLength: (lengthMin) =>
      changeAndRememberLength((sql, now) =>
        updateLiveBlock(sql, (live) => changeLength(live, lengthMin, now)),
      ),
    goOn: (lengthMin) =>
      changeAndRememberLength(async (sql, now) => {
        const live = await findLiveBlock(sql);
        if (!live || !canGoOn(live, now)) return;
        await blocksTable.save(sql, goOn(live, { id: newId(), plannedSec: lengthMin * 60 }, now));
      }),
    confirmStillWorking: () => apply(confirmStillWorking),
    cancelNextCue: () => apply(cancelNextCue),
    stop: () => apply(stopBlock),
    async stopAt(id, endedAt) {
      const saved = await apply((live, now) =>
        live.id === id ? stopBlockAt(live, endedAt, now) : live,
      );
      return store.getState().live?.id === id ? saved : history.changeEnd(id, endedAt);
    },
    stopFromLockScreen: (token) =>
      apply((live, now) => (token === stopToken(live) ? stopBlock(live, now) : live)),
    undoStop: () => apply(undoStop),
    endIfUndoExpired: () => apply(endIfUndoExpired),
  };
}
