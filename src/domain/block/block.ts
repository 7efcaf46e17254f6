import { z } from 'zod';
import type { RepeatableCue } from '../cue/repeatableCue';
import { endingSchema } from './ending';
import { MAX_LENGTH_MIN } from '../time/length';
import { titleSchema } from '../task/task';
import { instantSchema, type Instant } from '../time/time';

const blockBaseSchema = z.object({
  id: z.uuid(),
  taskId: z.uuid(),
  /** A copy, so that the block reads well where its task never arrived by import or sync. */
  taskTitle: titleSchema,
  plannedSec: z
    .int()
    .min(60)
    .max(MAX_LENGTH_MIN * 60),
  startedAt: instantSchema,
  /** Each stretch between a Stop and its Undo. These are not work. */
  undoGaps: z.array(z.object({ from: instantSchema, lengthMs: z.int().min(0) })),
  updatedAt: instantSchema,
});

export type BlockBase = z.infer<typeof blockBaseSchema>;

interface LiveBlockBase extends BlockBase {
  firstMove: string | null;
  /** The cue for the planned end, until "Cue me" replaces it. */
  cue: RepeatableCue | null;
  /** The work done when the early buzz or a regular cue last came due. None up to here comes again. */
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

export const endedBlockSchema = blockBaseSchema.extend({
  state: z.literal('ended'),
  endedAt: instantSchema,
  ending: endingSchema,
  actualSec: z.int().min(0),
  deletedAt: instantSchema.nullable(),
});

export type EndedBlock = z.infer<typeof endedBlockSchema>;

export type LiveBlock = OpenBlock | StoppingBlock;

export type Block = LiveBlock | EndedBlock;
