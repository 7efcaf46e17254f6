// Writes the cue sounds. Each note swells in and dies away, since a sudden onset is what startles.

import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 22050;
const FOLDER = 'assets/sounds';

interface Sound {
  lengthSec: number;
  /** Of each note, as a share of full scale. */
  loudness: number;
  swellSec: number;
  notes: { atSec: number; hertz: number }[];
}

const SOUNDS: Record<string, Sound> = {
  silence: { lengthSec: 0.3, loudness: 0, swellSec: 0, notes: [] },
  soft_tone: { lengthSec: 2, loudness: 0.4, swellSec: 0.12, notes: [{ atSec: 0, hertz: 440 }] },
  clear_chime: {
    lengthSec: 2.6,
    loudness: 0.42,
    swellSec: 0.03,
    // A rising major chord. A falling one would sound like something going wrong.
    notes: [
      { atSec: 0, hertz: 523.25 },
      { atSec: 0.28, hertz: 659.25 },
      { atSec: 0.56, hertz: 783.99 },
    ],
  },
};

function noteSample(hertz: number, ageSec: number, swellSec: number): number {
  if (ageSec <= 0) return 0;
  const swell = Math.sin((Math.min(1, ageSec / swellSec) * Math.PI) / 2) ** 2;
  const phase = 2 * Math.PI * hertz * ageSec;
  const overtone = 0.2 * Math.exp(-4 * ageSec) * Math.sin(2 * phase);
  return swell * Math.exp(-2.4 * ageSec) * (Math.sin(phase) + overtone);
}

function render({ lengthSec, loudness, swellSec, notes }: Sound): Int16Array {
  return Int16Array.from({ length: Math.round(lengthSec * SAMPLE_RATE) }, (_, index) => {
    const sec = index / SAMPLE_RATE;
    const mix = notes.reduce(
      (sum, note) => sum + noteSample(note.hertz, sec - note.atSec, swellSec),
      0,
    );
    const fadeOut = Math.min(1, (lengthSec - sec) / 0.2);
    return Math.round(mix * loudness * fadeOut * 32767);
  });
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', render(sound));
  writeFileSync(`${FOLDER}/${name}.wav`, wave.toBuffer());
}
