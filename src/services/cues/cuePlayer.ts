import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import type { CueSound } from '@/domain/cue/cue';
import { SOUNDS } from './sounds';

/** Sounds a cue from inside the open app. */
export interface CuePlayer {
  play(sound: CueSound): Promise<void>;
}

/** For iOS. Android has `androidCuePlayer`. */
export function createCuePlayer(): CuePlayer {
  let player: AudioPlayer | undefined;
  let starting: Promise<void> | undefined;

  async function playAudio(asset: number): Promise<void> {
    // As a notification would: music keeps playing, and silent mode is respected.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
    player ??= createAudioPlayer();
    player.replace(asset);
    player.play();
  }

  return {
    async play(sound) {
      const { audio } = SOUNDS[sound];
      // Not a haptic, which is faint, and is off wherever touch feedback is.
      Vibration.vibrate();
      if (!audio) return;
      // Cues that come at the same moment are heard as one.
      starting ??= playAudio(audio.asset).finally(() => (starting = undefined));
      await starting;
    },
  };
}
