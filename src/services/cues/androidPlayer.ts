import type { CueSound } from '@/domain/cue/cue';
import { systemAlarms, type AndroidSound } from '../../../modules/system-alarms';
import type { CuePlayer } from './cuePlayer';
import { SOUNDS } from './sounds';

export function toAndroidSound(sound: CueSound): AndroidSound {
  const { audio, vibrationMs } = SOUNDS[sound];
  return { soundFile: audio?.fileName, vibrationMs };
}

/**
 * Our own module plays, because expo-audio turns the speakerphone on when it is told to respect
 * silent mode, and Android takes any library's short vibration for touch feedback.
 */
export const androidCuePlayer: CuePlayer = {
  play: (sound) => systemAlarms().play(JSON.stringify(toAndroidSound(sound))),
};
