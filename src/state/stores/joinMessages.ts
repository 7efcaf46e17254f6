import { RelayRefusal, type RefusalReason } from '@/domain/sync/relayProtocol';
import { KeyMismatchError } from '@/services/sync/pairing';

export const NO_SUCH_SYNC =
  'No sync has these words. Check each one, or open Leeway on your other device so that it can sync first.';

const REFUSALS: Partial<Record<RefusalReason, string>> = {
  wrongCode: 'No device is showing that code. Check it and try again.',
  expiredCode: 'That code has expired. Codes last ten minutes, so ask for a new one.',
  usedCode: 'That code has been used already. Ask for a new one.',
  pairingLocked: 'After five codes that did not match, pairing rests for five minutes.',
  tooManyRequests: 'The relay is asking for a pause. Try again in a little while.',
};

/** Why pairing or restoring did not go through, in words for the user. */
export function joinMessage(error: unknown): string {
  if (error instanceof KeyMismatchError)
    return 'The other device could not be verified, so nothing was shared. Ask for a new code.';
  const refusal = error instanceof RelayRefusal ? REFUSALS[error.reason] : undefined;
  return refusal ?? 'The relay could not be reached. Check your connection and try again.';
}
