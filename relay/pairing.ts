import { randomBytes, randomInt } from 'node:crypto';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_LIFE_MS,
  mailboxSchema,
  RelayRefusal,
  type Mail,
  type Mailbox,
} from '../src/domain/sync/relayProtocol';
import { MINUTE_MS } from '../src/domain/time/time';
import { hashToken } from './caller';
import { limitRate, type RelayContext } from './rates';

const MAX_WRONG_CODES = 5;
const LOCK_MS = 5 * MINUTE_MS;

interface Admission {
  hostKeyHash: string;
  ticket: string;
}

export async function offerCode(
  context: RelayContext,
  address: string,
  hostKeyHash: string,
): Promise<{ code: string; ticket: string }> {
  await limitRate(context, 'codesByAddress', address);
  const ticket = newTicket();
  const offer = {
    hostKeyHash,
    hostTicketHash: hashToken(ticket),
    expiresAt: context.now() + CODE_LIFE_MS,
  };
  for (;;) {
    const code = Array.from(
      { length: CODE_LENGTH },
      () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join('');
    if (await context.store.pairings.add({ code, ...offer })) return { code, ticket };
  }
}

export async function redeemCode(
  context: RelayContext,
  address: string,
  code: string,
  guestKey: string,
): Promise<Admission> {
  const { store, now } = context;
  const [triesKey, lockKey] = [`tries ${address}`, `lock ${address}`];

  if ((await store.counters.read(lockKey, now())) > 0) throw new RelayRefusal('pairingLocked');
  // Counted before the code is looked at, so guesses sent all at once get no more than five looks.
  const tries = await store.counters.add(triesKey, 1, LOCK_MS, now());
  if (tries > MAX_WRONG_CODES) throw new RelayRefusal('pairingLocked');
  try {
    const admission = await admit(context, code, guestKey);
    // A right code gets its try back.
    await store.counters.add(triesKey, -1, LOCK_MS, now());
    return admission;
  } catch (error) {
    if (tries < MAX_WRONG_CODES) throw error;
    await store.counters.add(lockKey, 1, LOCK_MS, now());
    throw new RelayRefusal('pairingLocked');
  }
}

/** Returns the mailbox as it was before this visit. */
export async function visitMailbox(
  { store, now }: RelayContext,
  ticketHash: string,
  mail: Mail,
): Promise<Mailbox> {
  const pairing = await store.pairings.findByTicket(ticketHash);
  if (!pairing || pairing.expiresAt <= now()) throw new RelayRefusal('expiredCode');
  if (pairing.closed) throw new RelayRefusal('closedPairing');
  if (mail.close) {
    await store.pairings.close(pairing.code);
  } else if (mail.hostKey || mail.sealedSecret) {
    if (ticketHash !== pairing.hostTicketHash) throw new RelayRefusal('unauthorized');
    await store.pairings.deliver(pairing.code, mail);
  }
  return mailboxSchema.parse(pairing);
}

async function admit(
  { store, now }: RelayContext,
  code: string,
  guestKey: string,
): Promise<Admission> {
  const pairing = await store.pairings.findByCode(code);
  if (!pairing) throw new RelayRefusal('wrongCode');
  // Every version of the app answers `expiredCode` by asking for a new code, which is the remedy.
  if (pairing.closed || pairing.expiresAt <= now()) throw new RelayRefusal('expiredCode');
  const ticket = newTicket();
  // A code entered in its last second still leaves time to compare the digits.
  const guest = { guestKey, guestTicketHash: hashToken(ticket), expiresAt: now() + CODE_LIFE_MS };
  if (!(await store.pairings.admit(code, guest))) throw new RelayRefusal('usedCode');
  return { hostKeyHash: pairing.hostKeyHash, ticket };
}

function newTicket(): string {
  return randomBytes(32).toString('hex');
}
