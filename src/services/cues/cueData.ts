import { GIVES_WAY_WITHIN_MS, type CueMessage } from '@/domain/cue/cue';
import { REPEAT_MS, REPEATS_AHEAD_MIN } from '@/domain/cue/repeatableCue';
import { MINUTE_MS, type Instant } from '@/domain/time/time';
import type { CueData } from '../../../modules/system-alarms';

export function toCueData(at: Instant, message: CueMessage): CueData {
  const { subjectId, openUrl, buttons, repeatNumber } = message;
  const stop = buttons.find((button) => button.answer === 'stop');
  const again = buttons.find((button) => button.answer === 'again');
  // Only level 4 has a Silence button, so it tells whether the follow-up cue must repeat.
  const ceilingRepeats = buttons.some((button) => button.answer === 'silence');
  const repeats = { everyMs: REPEAT_MS, aheadMs: REPEATS_AHEAD_MIN * MINUTE_MS };
  return {
    subjectId,
    atMs: at,
    firstAtMs: at - repeatNumber * REPEAT_MS,
    openUrl,
    ...(stop && { stopUrl: stop.url }),
    ...(again && {
      followUp: {
        ...again.followUp,
        replacesWithinMs: GIVES_WAY_WITHIN_MS,
        ...(ceilingRepeats && { repeats }),
      },
    }),
  };
}
