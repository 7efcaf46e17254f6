import type { CueSound } from '@/domain/cue/cue';
import clearChime from '../../../assets/sounds/clear_chime.wav';
import softTone from '../../../assets/sounds/soft_tone.wav';

interface SoundSource {
  /** What the system's notification settings call it. */
  label: string;
  /** Its name among the native resources and its bundled copy, or null for a buzz alone. */
  audio: { fileName: string; asset: number } | null;
  /** Pauses and pulses by turns. */
  vibrationMs: number[];
}

export const SOUNDS: Record<CueSound, SoundSource> = {
  buzz: { label: 'Quiet buzz', audio: null, vibrationMs: [0, 180] },
  softTone: {
    label: 'Soft tone',
    audio: { fileName: 'soft_tone.wav', asset: softTone },
    vibrationMs: [0, 180],
  },
  clearChime: {
    label: 'Clear chime',
    audio: { fileName: 'clear_chime.wav', asset: clearChime },
    vibrationMs: [0, 220, 140, 220],
  },
};
