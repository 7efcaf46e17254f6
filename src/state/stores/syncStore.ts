import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { countWaiting } from '@/data/outbox';
import { findSyncState, type SyncState } from '@/data/syncState';
import { SECRET_BYTES, toRecoveryWords } from '@/domain/sync/recoveryWords';
import { unsubscribeAll, type Unsubscribe } from '@/services/device/subscription';
import { findKeys, joinGroup, leaveGroup } from '@/services/sync/membership';
import { createSyncSchedule } from '@/services/sync/syncSchedule';
import { runRound } from '@/services/sync/round';
import type { StoreContext } from './context';
import type { Readable } from './readable';

interface SyncStatus {
  /** Null while sync is off. */
  membership: SyncState | null;
  waitingCount: number;
  /** Sync went off because the database came to this device without its key. */
  hasLostKey: boolean;
}

export interface SyncStore extends Readable<SyncStatus> {
  /** Begins to sync whenever sync is on and the app is open. */
  start(): Promise<Unsubscribe>;
  /** Returns the recovery words, which are never shown again, or null if it could not be saved. */
  turnOn(): Promise<string[] | null>;
  turnOff(): Promise<boolean>;
  join(secret: Uint8Array): Promise<boolean>;
  /** Never rejects: what did not get through still waits, and is tried again. */
  syncNow(): Promise<void>;
}

export function createSyncStore({ services, db, notices, reloadStores }: StoreContext): SyncStore {
  const { clock, foreground, relay, randomBytes } = services;
  const store = createStore<SyncStatus>(() => ({
    membership: null,
    waitingCount: 0,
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
    else if (status.waitingCount > 0) schedule.afterChange();
  }

  async function exchange(): Promise<void> {
    const { membership } = store.getState();
    if (!membership || !relay) return;
    const keys = await findKeys(membership, services);
    if (!keys) return giveUpKeyless(membership);

    let hasPulled = false;
    const onPulled = (): void => void (hasPulled = true);
    try {
      await runRound({ db, services, relay, keys, deviceId: membership.id, onPulled });
    } finally {
      if (hasPulled) await reloadStores();
    }
  }

  async function giveUpKeyless(membership: SyncState): Promise<void> {
    // The key may differ only because the user has just joined another sync.
    if ((await db.read(findSyncState))?.id !== membership.id) return;
    await leaveGroup(db, services);
    store.setState({ hasLostKey: true });
  }

  function syncNow(): Promise<void> {
    return inTurn(async () => {
      await exchange().then(schedule.afterSuccess, schedule.afterFailure);
      await refresh();
    });
  }

  async function changeMembership(change: () => Promise<void>): Promise<boolean> {
    try {
      await change();
      store.setState({ hasLostKey: false });
      await refresh();
      void syncNow();
      return true;
    } catch (error) {
      notices.explain('That change to sync could not be saved on this device. Try again.', error);
      return false;
    }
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
    async turnOn() {
      const secret = randomBytes(SECRET_BYTES);
      return (await join(secret)) ? toRecoveryWords(secret) : null;
    },
    turnOff: () => changeMembership(() => leaveGroup(db, services)),
    join,
    syncNow,
  };
}
