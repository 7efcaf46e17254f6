import { z } from 'zod';
import { DOOR_LENGTH_MIN } from '../time/length';

const DOOR_SEC = DOOR_LENGTH_MIN * 60;
const FINISHED_WITHIN_SEC = 60;

export const endingSchema = z.enum(['twoMinuteDoor', 'finished', 'overran', 'stopped']);

export type Ending = z.infer<typeof endingSchema>;

export const ENDING_LABELS: Record<Ending, string> = {
  twoMinuteDoor: 'Two-minute door',
  finished: 'Finished',
  overran: 'Ran over',
  stopped: 'Stopped',
};

export function endingFor(plannedSec: number, actualSec: number): Ending {
  if (plannedSec === DOOR_SEC && actualSec >= DOOR_SEC) return 'twoMinuteDoor';
  if (Math.abs(actualSec - plannedSec) <= FINISHED_WITHIN_SEC) return 'finished';
  return actualSec > plannedSec ? 'overran' : 'stopped';
}
