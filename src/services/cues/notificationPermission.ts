import type { NotificationPermissionsStatus } from 'expo-notifications';
import type { CuePermission } from './cueScheduler';

/** Android 13 reports "denied" before it has ever asked, so this goes by whether it can ask. */
export function toCuePermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): CuePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
