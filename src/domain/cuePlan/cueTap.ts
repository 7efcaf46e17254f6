// A tap on a button of a cue's notification. It counts from when it was made, however late the app
// learns of it, and changes nothing when it is seen a second time.

import { z } from 'zod';
import { instantSchema } from '../archive/recordSchemas';
import type { LiveBlock } from '../block/block';
import { askForCue, silenceBlock } from '../block/runningOver';
import {
  countdownState,
  dismissCountdown,
  ringAgain,
  type Countdown,
} from '../countdown/countdown';
import { silenceCue, type RepeatableCue } from '../cue/repeatableCue';
import { MINUTE_MS } from '../time/time';
import { TIME_CUE_SUBJECT_ID } from './timeOfDayCues';

const anyTap = { subjectId: z.string(), at: instantSchema };

/** Written by CueButtons.swift and CueTaps.kt, in modules/system-alarms. */
export const cueTapSchema = z.discriminatedUnion('answer', [
  z.object({
    ...anyTap,
    answer: z.literal('again'),
    afterMs: z.int().positive(),
    /** The cues that native code has set in answer. */
    cueIds: z.array(z.string()),
  }),
  z.object({ ...anyTap, answer: z.enum(['silence', 'dismiss']) }),
]);

export type CueTap = z.infer<typeof cueTapSchema>;

export function blockAfterTap(block: LiveBlock, tap: CueTap): LiveBlock {
  if (tap.subjectId !== block.id || tap.at <= (block.answeredAt ?? 0)) return block;
  return tap.answer === 'again'
    ? askForCue(block, tap.at + tap.afterMs, tap.at)
    : silenceBlock(block, tap.at);
}

export function timeCueAfterTap(cue: RepeatableCue | null, tap: CueTap): RepeatableCue | null {
  return tap.subjectId === TIME_CUE_SUBJECT_ID ? silenceCue(cue, tap.at) : cue;
}

/** `countdown` is the one that the tap names. */
export function countdownAfterTap(countdown: Countdown, tap: CueTap): Countdown {
  if (countdownState(countdown, tap.at) !== 'ringing') return countdown;
  return tap.answer === 'again'
    ? ringAgain(countdown, tap.afterMs / MINUTE_MS, tap.at)
    : dismissCountdown(countdown, tap.at);
}
