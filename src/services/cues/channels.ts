import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import type { CueSound } from '@/domain/cue/cue';
import { SOUNDS } from './sounds';

/** Android fixes a channel's sound and vibration when it is made. Raise this to change either. */
const CHANNEL_VERSION = 1;

/** The id of the Android channel that plays `sound`. */
export function channelIdFor(sound: CueSound): string {
  return `cue-${sound}-v${CHANNEL_VERSION}`;
}

/** Leaves what the user has chosen for a channel that exists. */
export async function createChannel(sound: CueSound): Promise<void> {
  const { label, audio, vibrationMs } = SOUNDS[sound];
  await setNotificationChannelAsync(channelIdFor(sound), {
    name: label,
    importance: AndroidImportance.HIGH,
    // Left out, this would be the system's default sound.
    sound: audio?.fileName ?? null,
    enableVibrate: true,
    vibrationPattern: vibrationMs,
    showBadge: false,
  });
}
