import type { SyncStatus } from '@/state/stores/syncStore';

/** How sync stands in a few words, and what the user may need to know about that. */
export function syncStatusText({ membership, lastRound, waitingCount }: SyncStatus): {
  label: string;
  detail?: string;
} {
  if (!membership) return { label: 'Off' };
  if (membership.newestFormatSeen > membership.recordFormat) {
    return {
      label: 'Update Leeway',
      detail: 'Another device has a newer version. Its changes arrive here once you update.',
    };
  }
  switch (lastRound?.name) {
    case undefined:
      return { label: 'Connecting' };
    case 'receiving':
      return { label: 'Still receiving' };
    case 'done':
      return { label: waitingCount > 0 ? 'Sending' : 'Up to date' };
    case 'relayAway':
      return {
        label: 'Waiting for the relay',
        detail:
          'The relay is the server between your devices. Leeway keeps your changes, and keeps trying.',
      };
    case 'relayFull':
      return {
        label: 'The relay is full',
        detail: 'New things stay on this device. Changes that take no more room still sync.',
      };
    case 'stuckHere':
      return { label: 'Held up on this device', detail: lastRound.advice };
  }
}
