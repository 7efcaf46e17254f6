import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationChannel,
} from 'expo-notifications';
import type { CueSound } from '@/domain/cue/cue';
import { systemAlarms } from '../../../modules/system-alarms';
import { channelIdFor } from './channels';
import type { CuePermission } from './cueScheduler';
import { toCuePermission } from './notificationPermission';

/** The kinds of Do Not Disturb, as Android's `NotificationManager.INTERRUPTION_FILTER_*`. */
const FILTER = { priorityOnly: 2, nothing: 3, alarmsOnly: 4 };

/** Android has more ways to keep a cue quiet than refusing notifications. */
export async function androidPermission(sound: CueSound): Promise<CuePermission> {
  const [status, channel, mayUseAlarms] = await Promise.all([
    getPermissionsAsync(),
    getNotificationChannelAsync(channelIdFor(sound)),
    systemAlarms().authorize(),
  ]);
  if (!status.granted) return toCuePermission(status);
  const isMuted = channel !== null && channel.importance < AndroidImportance.DEFAULT;
  if (isMuted || !mayUseAlarms) return 'denied';
  return isStoppedByFilter(status.android?.interruptionFilter, channel)
    ? 'doNotDisturb'
    : 'granted';
}

function isStoppedByFilter(
  filter: number | undefined,
  channel: NotificationChannel | null,
): boolean {
  if (filter === FILTER.priorityOnly) return !channel?.bypassDnd;
  return filter === FILTER.nothing || filter === FILTER.alarmsOnly;
}
