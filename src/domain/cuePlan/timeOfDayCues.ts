import { isSameDay } from 'date-fns/isSameDay';
import { LEVEL_SOUNDS, type Cue } from '../cue/cue';
import { withRepeats } from '../cue/repeatableCue';
import type { Settings } from '../settings/settings';
import type { HourCycle, Instant } from '../time/time';
import { timeOfDayText } from '../time/timeText';
import { silenceButtons } from './blockMessages';

export const TIME_CUE_SUBJECT_ID = 'time-of-day';

export function timeCueText(at: Instant, now: Instant, hourCycle: HourCycle): string {
  return `Cue at ${timeOfDayText(at, hourCycle)}${isSameDay(at, now) ? '' : ' tomorrow'}`;
}

/** "Cue me at", with level 4's repeats. */
export function timeOfDayCues(settings: Settings, hourCycle: HourCycle, now: Instant): Cue[] {
  const { timeCue, cueCeiling } = settings;
  if (!timeCue) return [];
  const time = timeOfDayText(timeCue.at, hourCycle);
  const first: Cue = {
    id: `${TIME_CUE_SUBJECT_ID}.${timeCue.at}`,
    kind: 'timeOfDay',
    at: timeCue.at,
    level: cueCeiling,
    sound: LEVEL_SOUNDS[cueCeiling],
    message: {
      form: 'notification',
      subjectId: TIME_CUE_SUBJECT_ID,
      title: `It is ${time}`,
      body: 'You asked for a cue at this time.',
      openUrl: 'leeway://',
      buttons: silenceButtons(cueCeiling),
      repeatNumber: 0,
    },
  };
  return withRepeats(timeCue, first, { ...first.message, title: `It is after ${time}` }, now);
}
