import type { Cue } from '../cue/cue';
import type { HourCycle } from '../time/time';
import { timeOfDayText } from '../time/timeText';
import { isRepeat } from './cuePlan';

/** "Cue at 12:25 · a cue every 20 min". The end cue is left out, since the plan itself names it. */
export function comingCuesText(
  coming: Cue[],
  regularCueMin: number | null,
  hourCycle: HourCycle,
): string {
  function timeOf(kind: Cue['kind']): string | undefined {
    const next = coming.find((cue) => cue.kind === kind && !isRepeat(cue));
    return next && timeOfDayText(next.at, hourCycle);
  }

  const [buzz, asked, regular] = [timeOf('earlyBuzz'), timeOf('timeOfDay'), timeOf('regular')];
  const text = [
    buzz && `a buzz at ${buzz}`,
    asked && `cue at ${asked}`,
    regular && `a cue every ${regularCueMin} min${timeOf('end') ? ' while over' : ''}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
