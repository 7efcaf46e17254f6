import { z } from 'zod';
import type { Instant } from '../time/time';

export const cueLevelSchema = z.literal([1, 2, 3, 4]);

export type CueLevel = z.infer<typeof cueLevelSchema>;

export const REPEATING_LEVEL = 4;

export const cueSoundSchema = z.enum(['buzz', 'softTone', 'clearChime']);

export type CueSound = z.infer<typeof cueSoundSchema>;

export const LEVEL_SOUNDS: Record<CueLevel, CueSound> = {
  1: 'buzz',
  2: 'softTone',
  3: 'clearChime',
  4: 'clearChime',
};

/** What the user can say to a cue's notification. `open` is a tap on the notification itself. */
export const cueAnswerSchema = z.enum(['open', 'again', 'acknowledge']);

export type CueAnswer = z.infer<typeof cueAnswerSchema>;

/** How a cue appears, and what it says and offers. */
export interface CueMessage {
  /** An alarm rings through silent mode. Where the system has none, it becomes a notification. */
  form: 'notification' | 'alarm';
  title: string;
  body: string;
  buttons: { answer: CueAnswer; label: string }[];
}

export interface Cue {
  id: string;
  at: Instant;
  level: CueLevel;
  sound: CueSound;
  message: CueMessage;
  /** One of level 4's repeats, which give way when the system has too little room. */
  isRepeat: boolean;
}

/** iOS keeps 64 pending notifications for an app, and does not say which it drops beyond that. */
const MAX_PENDING_CUES = 64;

/** The coming cues that the system has room for: repeats give way, then the soonest go first. */
export function cuesThatFit(cues: Cue[], now: Instant): Cue[] {
  return cues
    .filter((cue) => cue.at > now)
    .sort((a, b) => Number(a.isRepeat) - Number(b.isRepeat) || a.at - b.at)
    .slice(0, MAX_PENDING_CUES);
}

export function selfTestCue(level: CueLevel, at: Instant): Cue {
  const message: CueMessage = {
    form: 'notification',
    title: 'This is your cue',
    body: 'Did it reach you?',
    buttons: [],
  };
  return { id: 'self-test', at, level, sound: LEVEL_SOUNDS[level], message, isRepeat: false };
}
