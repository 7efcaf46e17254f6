import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import type { CueSound } from '@/domain/cue/cue';
import { SOUNDS } from './sounds';

/** Android fixes a channel's sound and vibration when it is made. Raise this to change either. */
const CHANNEL_VERSION = 1;

/** The id of the Android channel that plays `sound`. iOS has no channels. */
export async function ensureChannel(sound: CueSound): Promise<string | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const id = `cue-${sound}-v${CHANNEL_VERSION}`;
  const { label, audio, vibrationMs } = SOUNDS[sound];
  await setNotificationChannelAsync(id, {
    name: label,
    importance: AndroidImportance.HIGH,
    // Left out, this would be the system's default sound.
    sound: audio?.fileName ?? null,
    enableVibrate: true,
    vibrationPattern: vibrationMs,
    showBadge: false,
  });
  return id;
}
