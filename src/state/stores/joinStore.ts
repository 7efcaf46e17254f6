import { createStore } from 'zustand';
import { CODE_LIFE_MS } from '@/domain/sync/relayProtocol';
import { SECOND_MS, type Instant } from '@/domain/time/time';
import { sleep } from '@/services/device/clock';
import { logError } from '@/logger/logError';
import { deriveSyncKeys } from '@/services/sync/keys';
import { closePairing, hostPairing, joinPairing, type PairingSteps } from '@/services/sync/pairing';
import { joinMessage, NO_SUCH_SYNC, RELAY_AWAY } from './joinMessages';
import type { StoreContext } from './context';
import type { Readable } from './readable';
import type { SyncStore } from './syncStore';

export type JoinStep =
  | { name: 'idle'; message?: string }
  | { name: 'waiting' }
  | { name: 'showingCode'; code: string; expiresAt: Instant }
  | { name: 'comparing'; digits: string; confirm: () => void }
  | { name: 'shared' }
  | { name: 'joined'; hadOtherWords: boolean };

/** Brings two devices into one sync, by a code or by the recovery words. */
export interface JoinStore extends Readable<{ step: JoinStep }> {
  offerCode(): Promise<void>;
  enterCode(code: string): Promise<void>;
  restore(secret: Uint8Array): Promise<void>;
  /** Abandons whatever is under way. */
  reset(): void;
}

interface Attempt extends PairingSteps {
  /** Throws once the attempt is abandoned, which ends it before it does anything more. */
  show: (step: JoinStep) => void;
}

export function createJoinStore({ services }: StoreContext, sync: SyncStore): JoinStore {
  const { clock, relay, randomBytes, secretStore, yieldToScreen } = services;
  const store = createStore<{ step: JoinStep }>(() => ({ step: { name: 'idle' } }));
  let latestAttempt = 0;
  let openTicket: string | null = null;

  function closeOpenPairing(): void {
    if (relay && openTicket) closePairing(relay, openTicket);
    openTicket = null;
  }

  async function attempt(work: (steps: Attempt) => Promise<JoinStep>): Promise<void> {
    if (!relay) return;
    const mine = ++latestAttempt;

    function ensureWanted(): void {
      if (mine !== latestAttempt) throw new Error('The user has moved on.');
    }

    function show(step: JoinStep): void {
      ensureWanted();
      store.setState({ step });
    }

    /** Draws the waiting screen first, because the work on keys holds the screen. */
    async function showWaiting(): Promise<void> {
      show({ name: 'waiting' });
      await yieldToScreen();
      ensureWanted();
    }

    async function pause(): Promise<void> {
      await sleep(clock, SECOND_MS);
      ensureWanted();
    }

    async function confirmDigits(digits: string): Promise<void> {
      await new Promise<void>((confirm) => show({ name: 'comparing', digits, confirm }));
      await showWaiting();
    }

    function onTicket(ticket: string): void {
      // The user may have left while the relay was answering.
      if (relay && mine !== latestAttempt) closePairing(relay, ticket);
      else openTicket = ticket;
    }

    try {
      await showWaiting();
      show(await work({ relay, randomBytes, onTicket, pause, confirmDigits, show }));
      openTicket = null;
    } catch (error) {
      if (mine !== latestAttempt) return;
      if (joinMessage(error) === RELAY_AWAY) logError(RELAY_AWAY, error);
      closeOpenPairing();
      show({ name: 'idle', message: joinMessage(error) });
    }
  }

  async function take(secret: Uint8Array, { show }: Attempt): Promise<JoinStep> {
    show({ name: 'waiting' });
    const before = sync.getState().membership;
    const hadOtherWords = before !== null && before.groupId !== deriveSyncKeys(secret).groupId;
    return (await sync.join(secret)) ? { name: 'joined', hadOtherWords } : { name: 'idle' };
  }

  return {
    ...store,
    offerCode: () =>
      attempt(async (steps) => {
        const secret = await secretStore.read();
        if (!secret) return { name: 'idle', message: 'Turn sync on before pairing a device.' };
        const expiresAt = clock.now() + CODE_LIFE_MS;
        await hostPairing(steps, secret, (code) =>
          steps.show({ name: 'showingCode', code, expiresAt }),
        );
        return { name: 'shared' };
      }),
    enterCode: (code) => attempt(async (steps) => take(await joinPairing(steps, code), steps)),
    restore: (secret) =>
      attempt(async (steps) => {
        // One wrong word passes the checksum one time in sixteen, and must not look like an empty archive.
        const { cursor } = await steps.relay.pull(deriveSyncKeys(secret).token, null);
        return cursor === null ? { name: 'idle', message: NO_SUCH_SYNC } : take(secret, steps);
      }),
    reset() {
      latestAttempt += 1;
      closeOpenPairing();
      store.setState({ step: { name: 'idle' } });
    },
  };
}
