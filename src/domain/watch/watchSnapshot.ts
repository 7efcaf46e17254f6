import type { LiveBlock } from '../block/block';
import { countsFrom } from '../block/blockTime';
import { ringsAt, type Countdown } from '../countdown/countdown';
import type { Timer } from '../countdown/timer';
import type { CueSound } from '../cue/cue';
import type { Settings } from '../settings/settings';
import type { Task } from '../task/task';
import { DOOR_LENGTH_MIN } from '../time/length';
import type { Instant } from '../time/time';
import type { BlockCommand } from './watchProtocol';

/** What the phone tells the watch. targets/watch/Messages.swift declares the same. */
export interface WatchSnapshot {
  lastCommandId: string | null;
  task: Pick<Task, 'id' | 'title'> | null;
  lengthSec: number;
  isOnRunway: boolean;
  block: (BlockCommand['block'] & { endedAt?: Instant; undoDeadline?: Instant }) | null;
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
