import { MINUTE_MS, type Instant } from '../time/time';

export const CUE_LEVELS = [1, 2, 3, 4] as const;

export type CueLevel = (typeof CUE_LEVELS)[number];

export const REPEATING_LEVEL = 4;

/** A regular cue gives way to a "Cue me" that is this near. */
export const GIVES_WAY_WITHIN_MS = MINUTE_MS;

export const CUE_SOUNDS = ['buzz', 'softTone', 'clearChime'] as const;

export type CueSound = (typeof CUE_SOUNDS)[number];

export const LEVEL_SOUNDS: Record<CueLevel, CueSound> = {
  1: 'buzz',
  2: 'softTone',
  3: 'clearChime',
  4: 'clearChime',
};

/** A button on a cue's notification. */
export type CueButton =
  /** Ends the subject's repeats, and schedules `followUp` with this cue's other fields. */
  | { answer: 'again'; label: string; followUp: { id: string; afterMs: number; body: string } }
  /** Ends the subject's repeats. */
  | { answer: 'silence'; label: string }
  /** Ends a countdown. */
  | { answer: 'dismiss'; label: string }
  /** Opens the app at a link that stops the block. */
  | { answer: 'stop'; label: string; url: string };

/** How a cue appears, and what it says and offers. */
export interface CueMessage {
  /** An alarm rings through silent mode. Where the system has none, it becomes a notification. */
  form: 'notification' | 'alarm';
  /** The same for all the cues of one block, one countdown or one "Cue me at". */
  subjectId: string;
  title: string;
  body: string;
  /** Where a tap on the notification leads. */
  openUrl: string;
  buttons: CueButton[];
  /** Which of level 4's repeats this is, counted from 1. It is 0 for any other cue. */
  repeatNumber: number;
}

export interface Cue {
  id: string;
  kind: 'earlyBuzz' | 'end' | 'again' | 'regular' | 'timeOfDay' | 'countdown' | 'selfTest';
  at: Instant;
  /** Level 4 only for a cue that repeats until it is answered. */
  level: CueLevel;
  sound: CueSound;
  message: CueMessage;
}

/** The level for a cue that sounds once whatever the ceiling. */
export function singleCueLevel(ceiling: CueLevel): CueLevel {
  return ceiling === REPEATING_LEVEL ? 3 : ceiling;
}

export function selfTestCue(ceiling: CueLevel, at: Instant): Cue {
  return {
    id: 'self-test',
    kind: 'selfTest',
    at,
    level: singleCueLevel(ceiling),
    sound: LEVEL_SOUNDS[ceiling],
    message: {
      form: 'notification',
      subjectId: 'self-test',
      title: 'This is your cue',
      body: 'Did it reach you?',
      openUrl: 'leeway://settings',
      buttons: [],
      repeatNumber: 0,
    },
  };
}
