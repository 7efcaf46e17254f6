import { DOOR_LENGTH_MIN } from '../time/length';

const DOOR_SEC = DOOR_LENGTH_MIN * 60;
const FINISHED_WITHIN_SEC = 60;

export const ENDINGS = ['twoMinuteDoor', 'finished', 'overran', 'stopped'] as const;

export type Ending = (typeof ENDINGS)[number];

export const ENDING_LABELS: Record<Ending, string> = {
  twoMinuteDoor: 'Two-minute door',
  finished: 'Finished',
  overran: 'Ran over',
  stopped: 'Stopped',
};

export const ENDING_MEANINGS: Record<Ending, string> = {
  twoMinuteDoor: 'You chose two minutes, and worked at least that long.',
  finished: 'You stopped within a minute of the planned end.',
  overran: 'You went on for more than a minute past the planned end.',
  stopped: 'You stopped more than a minute before the planned end.',
};

export function endingFor(plannedSec: number, actualSec: number): Ending {
  if (plannedSec === DOOR_SEC && actualSec >= DOOR_SEC) return 'twoMinuteDoor';
  if (Math.abs(actualSec - plannedSec) <= FINISHED_WITHIN_SEC) return 'finished';
  return actualSec > plannedSec ? 'overran' : 'stopped';
}
