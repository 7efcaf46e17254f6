// The relay makes the code, so the code cannot protect the secret: it only introduces two devices.
// They agree on a key, and the user compares six digits to know that nobody stands between them.
// The host commits to its key before it sees the guest's, so the relay cannot search for a match.

import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { RelayRefusal, type Mailbox } from '@/domain/sync/relayProtocol';
import { logError } from '@/logger/logError';
import { openBlob, sealBlob, type RandomBytes, type Seal } from './blob';
import { deriveKey } from './keys';
import type { Relay } from './relayClient';

export class KeyMismatchError extends Error {}

export interface PairingSteps {
  relay: Relay;
  randomBytes: RandomBytes;
  /** Called with the ticket that `closePairing` needs, should the user leave. */
  onTicket: (ticket: string) => void;
  /** Waits between two looks into the mailbox. */
  pause: () => Promise<void>;
  /** Resolves once the user has said that both devices show these digits. */
  confirmDigits: (digits: string) => Promise<void>;
}

/** On the device that has the secret. */
export async function hostPairing(
  steps: PairingSteps,
  secret: Uint8Array,
  showCode: (code: string) => void,
): Promise<void> {
  const { relay, randomBytes } = steps;
  const { privateKey, publicKey: hostKey } = makeKeyPair(randomBytes);
  const { code, ticket } = await relay.offerCode(hashOf(hostKey));
  steps.onTicket(ticket);
  showCode(code);

  const guestKey = await waitForMail(steps, ticket, 'guestKey');
  await relay.visitMailbox(ticket, { hostKey });
  await steps.confirmDigits(digitsOf(hostKey, guestKey));
  const sealedSecret = sealBlob(secretSeal(privateKey, guestKey), secret, randomBytes);
  await relay.visitMailbox(ticket, { sealedSecret });
}

/** On the device where the code is entered. Returns the secret. */
export async function joinPairing(steps: PairingSteps, code: string): Promise<Uint8Array> {
  const { privateKey, publicKey: guestKey } = makeKeyPair(steps.randomBytes);
  const { hostKeyHash, ticket } = await steps.relay.redeemCode(code, guestKey);
  steps.onTicket(ticket);

  const hostKey = await waitForMail(steps, ticket, 'hostKey');
  if (hashOf(hostKey) !== hostKeyHash) throw new KeyMismatchError();
  await steps.confirmDigits(digitsOf(hostKey, guestKey));
  const sealedSecret = await waitForMail(steps, ticket, 'sealedSecret');
  return openBlob(secretSeal(privateKey, hostKey), sealedSecret);
}

/** Tells the other device to stop waiting. */
export function closePairing(relay: Relay, ticket: string): void {
  relay
    .visitMailbox(ticket, { close: true })
    .catch((error: unknown) => logError('A pairing was not closed.', error));
}

/** Keeps looking through a lost connection, until the pairing has expired or been closed. */
async function waitForMail(
  { relay, pause }: PairingSteps,
  ticket: string,
  item: keyof Mailbox,
): Promise<string> {
  for (;;) {
    try {
      const found = (await relay.visitMailbox(ticket, {}))[item];
      if (found !== null) return found;
    } catch (error) {
      if (error instanceof RelayRefusal && ['expiredCode', 'closedPairing'].includes(error.reason))
        throw error;
      logError('The mailbox could not be read.', error);
    }
    await pause();
  }
}

function makeKeyPair(randomBytes: RandomBytes): { privateKey: Uint8Array; publicKey: string } {
  const privateKey = randomBytes(32);
  // The same key as `getPublicKey` gives, without the table that it takes 150 ms to build first.
  const publicKey = x25519.scalarMult(privateKey, x25519.GuBytes);
  return { privateKey, publicKey: bytesToHex(publicKey) };
}

function secretSeal(privateKey: Uint8Array, otherKey: string): Seal {
  const key = deriveKey(x25519.getSharedSecret(privateKey, hexToBytes(otherKey)), 'pairing');
  return { key, label: 'secret', format: 1 };
}

function hashOf(hex: string): string {
  return bytesToHex(sha256(hexToBytes(hex)));
}

function digitsOf(hostKey: string, guestKey: string): string {
  return String(parseInt(hashOf(hostKey + guestKey).slice(0, 12), 16) % 1e6).padStart(6, '0');
}
