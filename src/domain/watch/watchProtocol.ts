// What the phone and the watch say to each other. targets/watch/Messages.swift is its twin.
//
// The phone sends a snapshot. The watch sends every command that no snapshot has confirmed yet,
// oldest first, so a message that is lost, repeated or overtaken changes nothing.

import { z } from 'zod';
import { endedBlockSchema, type LiveBlock } from '../block/block';
import { countsFrom } from '../block/blockTime';
import { ringsAt, type Countdown } from '../countdown/countdown';
import type { CueSound } from '../cue/cue';
import { DOOR_LENGTH_MIN } from '../time/length';
import type { Settings } from '../settings/settings';
import { taskSchema, type Task } from '../task/task';
import { instantSchema, type Instant } from '../time/time';
import { timerSchema, type Timer } from '../countdown/timer';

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

export interface WatchSnapshot {
  lastCommandId: string | null;
  task: z.infer<typeof watchTaskSchema> | null;
  lengthSec: number;
  isOnRunway: boolean;
  block: (z.infer<typeof watchBlockSchema> & { endedAt?: Instant; undoDeadline?: Instant }) | null;
  timers: Timer[];
  countdowns: { id: string; name: string; sound: CueSound; endsAt: Instant; ringsAt: Instant }[];
  showSeconds: boolean;
}

interface PhoneState {
  lastCommandId: string | null;
  task: Task | undefined;
  live: LiveBlock | null;
  timers: Timer[];
  countdowns: Countdown[];
  settings: Settings;
}

export function toWatchSnapshot(phone: PhoneState, now: Instant): WatchSnapshot {
  const { lastCommandId, task, live, timers, countdowns, settings } = phone;
  return {
    lastCommandId,
    task: task ? { id: task.id, title: task.title } : null,
    lengthSec: (settings.lastLengthMin ?? DOOR_LENGTH_MIN) * 60,
    isOnRunway: live?.state === 'runway',
    block: live && live.state !== 'runway' ? toWatchBlock(live, now) : null,
    timers: timers.map(({ name, lengthSec, sound }) => ({ name, lengthSec, sound })),
    countdowns: countdowns.map((countdown) => {
      const { id, name, sound, endsAt } = countdown;
      return { id, name, sound, endsAt, ringsAt: ringsAt(countdown) };
    }),
    showSeconds: settings.showSeconds,
  };
}

function toWatchBlock(live: LiveBlock, now: Instant): WatchSnapshot['block'] {
  const { id, taskId, taskTitle, plannedSec } = live;
  const block = {
    id,
    task: { id: taskId, title: taskTitle },
    plannedSec,
    countsFrom: countsFrom(live, now),
  };
  return live.state === 'stopping'
    ? { ...block, endedAt: live.endedAt, undoDeadline: live.undoDeadline }
    : block;
}
