import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { countWaiting } from '@/data/outbox';
import { storageAdvice } from '@/data/storageError';
import { findSyncState, type SyncState } from '@/data/syncState';
import { RelayRefusal } from '@/domain/sync/relayProtocol';
import { logError } from '@/logger/logError';
import { unsubscribeAll, type Unsubscribe } from '@/services/device/subscription';
import { findKeys, joinGroup, leaveGroup } from '@/services/sync/membership';
import { createSyncSchedule } from '@/services/sync/syncSchedule';
import { RelayUnreachable } from '@/services/sync/relayClient';
import { runRound } from '@/services/sync/round';
import type { StoreContext } from './context';
import type { Readable } from './readable';

type RoundOutcome =
  | { name: 'receiving' | 'done' | 'relayAway' | 'relayFull' }
  | { name: 'stuckHere'; advice: string };

export interface SyncStatus {
  /** Null while sync is off. */
  membership: SyncState | null;
  waitingCount: number;
  /** How the latest round went. Null until one has got anywhere since the launch or the joining. */
  lastRound: RoundOutcome | null;
  /** Sync went off because the database came to this device without its key. */
  hasLostKey: boolean;
}

export interface SyncStore extends Readable<SyncStatus> {
  /** Begins to sync whenever sync is on and the app is open. */
  start(): Promise<Unsubscribe>;
  turnOff(): Promise<boolean>;
  /** Turns sync on. A new secret starts a new sync. */
  join(secret: Uint8Array): Promise<boolean>;
  /** Never rejects: what did not get through still waits, and is tried again. */
  syncNow(): Promise<void>;
}

export function createSyncStore({ services, db, notices, reloadStores }: StoreContext): SyncStore {
  const { clock, foreground, relay } = services;
  const store = createStore<SyncStatus>(() => ({
    membership: null,
    waitingCount: 0,
    lastRound: null,
    hasLostKey: false,
  }));
  const schedule = createSyncSchedule(clock, () => void syncNow());
  const inTurn = pLimit(1);
  let isStarted = false;

  async function refresh(): Promise<void> {
    const status = await db.read(async (sql) => ({
      membership: await findSyncState(sql),
      waitingCount: await countWaiting(sql),
    }));
    store.setState(status);
    if (!isStarted || !status.membership) schedule.stop();
    // In a full group something always waits, so the usual polls do the trying.
    else if (status.waitingCount > 0 && store.getState().lastRound?.name !== 'relayFull')
      schedule.afterChange();
  }

  async function exchange(): Promise<void> {
    const { membership } = store.getState();
    if (!membership || !relay) return;
    const keys = await findKeys(membership, services);
    if (!keys) return giveUpKeyless(membership);

    const { isRelayFull } = await runRound({
      ...services,
      db,
      relay,
      keys,
      deviceId: membership.id,
      onPage,
    });
    store.setState({ lastRound: { name: isRelayFull ? 'relayFull' : 'done' } });
  }

  function onPage({ hasMore }: { hasMore: boolean }): Promise<void> {
    if (hasMore) store.setState({ lastRound: { name: 'receiving' } });
    return reloadStores();
  }

  function showFailure(error: unknown): void {
    logError('A round of sync did not finish.', error);
    const isRelay = error instanceof RelayUnreachable || error instanceof RelayRefusal;
    store.setState({
      lastRound: isRelay
        ? { name: 'relayAway' }
        : { name: 'stuckHere', advice: storageAdvice(error) },
    });
    schedule.afterFailure();
  }

  async function giveUpKeyless(membership: SyncState): Promise<void> {
    // The key may differ only because the user has just joined another sync.
    if ((await db.read(findSyncState))?.id !== membership.id) return;
    await leaveGroup(db, services);
    store.setState({ hasLostKey: true });
  }

  function syncNow(): Promise<void> {
    return inTurn(async () => {
      await exchange().then(schedule.afterSuccess, showFailure);
      await refresh();
    });
  }

  function changeMembership(change: () => Promise<void>): Promise<boolean> {
    return notices.attempt(async () => {
      await change();
      store.setState({ hasLostKey: false, lastRound: null });
      await refresh();
      void syncNow();
    }, 'That change to sync could not be saved on this device. Try again.');
  }

  function join(secret: Uint8Array): Promise<boolean> {
    return changeMembership(() => joinGroup(db, services, secret));
  }

  function whileOn(action: () => Promise<void>): void {
    if (store.getState().membership) void action();
  }

  return {
    ...store,
    async start() {
      isStarted = true;
      await refresh();
      whileOn(syncNow);
      return unsubscribeAll([
        () => (isStarted = false),
        schedule.stop,
        db.onWrite(() => whileOn(refresh)),
        // Also on leaving, so that a last edit is there when the user picks up another device.
        foreground.subscribe(() => whileOn(syncNow)),
      ]);
    },
    turnOff: () => changeMembership(() => leaveGroup(db, services)),
    join,
    syncNow,
  };
}
