// What the phone and the watch say to each other. targets/watch/Messages.swift is its twin.
//
// The phone sends a snapshot. The watch sends every command that no snapshot has confirmed yet,
// oldest first, so a message that is lost, repeated or overtaken changes nothing.

import { z } from 'zod';
import { endedBlockSchema, instantSchema, taskSchema, timerSchema } from '../archive/recordSchemas';

const watchTaskSchema = taskSchema.pick({ id: true, title: true });

const watchBlockSchema = z.object({
  id: z.uuid(),
  task: watchTaskSchema,
  plannedSec: endedBlockSchema.shape.plannedSec,
  countsFrom: instantSchema,
});

/** `at` is the time of the tap. */
const tap = { id: z.uuid(), at: instantSchema };

const blockCommandSchema = z.object({
  ...tap,
  type: z.enum(['startBlock', 'stopBlock', 'undoStop']),
  block: watchBlockSchema,
});

export type BlockCommand = z.infer<typeof blockCommandSchema>;

export const watchCommandSchema = z.discriminatedUnion('type', [
  blockCommandSchema,
  z.object({
    ...tap,
    type: z.literal('startCountdown'),
    countdownId: z.uuid(),
    timer: timerSchema,
  }),
  z.object({ ...tap, type: z.literal('dismissCountdown'), countdownId: z.uuid() }),
]);

export type WatchCommand = z.infer<typeof watchCommandSchema>;

/** Loose, so that a command that the phone cannot use is still confirmed, and not sent forever. */
export const watchMessageSchema = z.array(z.looseObject({ id: z.uuid() }));
