import type { RepeatableCue } from '../cue/repeatableCue';
import type { StoredRecord } from '../record/record';
import type { Instant } from '../time/time';
import type { Ending } from './ending';

export interface BlockBase extends StoredRecord {
  taskId: string;
  /** A copy, so that the block reads well where its task never arrived by import or sync. */
  taskTitle: string;
  plannedSec: number;
  startedAt: Instant;
  /** Each stretch between a Stop and its Undo. These are not work. */
  undoGaps: { from: Instant; lengthMs: number }[];
}

interface LiveBlockBase extends BlockBase {
  firstMove: string | null;
  /** The cue for the planned end, until "Cue me" replaces it. */
  cue: RepeatableCue | null;
  /**
   * Seconds worked when the early buzz or a regular cue last came due. Those up to this point never
   * sound again.
   */
  cuedUpToSec: number;
  /** When the user last answered a prompt, and so was certainly still there. */
  answeredAt: Instant | null;
}

export interface OpenBlock extends LiveBlockBase {
  state: 'runway' | 'running';
}

export interface StoppingBlock extends LiveBlockBase {
  state: 'stopping';
  stopTappedAt: Instant;
  /** The time of the tap, unless the user has given an earlier one. */
  endedAt: Instant;
  undoDeadline: Instant;
}

export interface EndedBlock extends BlockBase {
  state: 'ended';
  endedAt: Instant;
  ending: Ending;
  actualSec: number;
  deletedAt: Instant | null;
}

export type LiveBlock = OpenBlock | StoppingBlock;

export type Block = LiveBlock | EndedBlock;
