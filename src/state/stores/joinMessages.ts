import { RelayRefusal, type RefusalReason } from '@/domain/sync/relayProtocol';
import { KeyMismatchError } from '@/services/sync/pairing';

export const NO_SUCH_SYNC =
  'No sync has these words. Check each one, or open Leeway on your other device so that it can sync first.';

export const RELAY_AWAY = 'The relay could not be reached. Check your connection and try again.';

const REFUSALS: Partial<Record<RefusalReason, string>> = {
  wrongCode: 'No device is showing that code. Check it and try again.',
  expiredCode: 'That code has expired. Codes last ten minutes, so ask for a new one.',
  usedCode: 'That code has been used already. Ask for a new one.',
  closedPairing: 'Pairing was cancelled on the other device. Start again with a new code.',
  pairingLocked: 'Five codes did not match. Wait five minutes, then try again.',
  tooManyRequests: 'The relay has had too many requests. Try again in a little while.',
};

/** Why pairing or restoring did not go through, in words for the user. */
export function joinMessage(error: unknown): string {
  if (error instanceof KeyMismatchError)
    return 'The other device could not be verified, so nothing was shared. Ask for a new code.';
  const refusal = error instanceof RelayRefusal ? REFUSALS[error.reason] : undefined;
  return refusal ?? RELAY_AWAY;
}
