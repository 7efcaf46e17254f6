import type { Cue } from '../cue/cue';
import { shortenTo } from '../text/input';
import { MINUTE_MS, SECOND_MS, soonestAfter, type Instant } from '../time/time';
import { remainingText } from '../time/timeText';
import type { Timer } from './timer';

const SHORT_NAME_LENGTH = 10;

/** Its state is not stored: that follows from these instants, however late the app is opened. */
export interface Countdown extends Timer {
  /** Also the id of its cue, and so of its system alarm. */
  id: string;
  startsAt: Instant;
  /** The first finish, from which the finished card counts. */
  endsAt: Instant;
  nextRingAt: Instant | null;
  dismissedAt: Instant | null;
}

export type CountdownState = 'scheduled' | 'ringing' | 'snoozed' | 'dismissed';

export function startCountdown(
  id: string,
  { name, lengthSec, sound }: Timer,
  now: Instant,
): Countdown {
  const endsAt = now + lengthSec * SECOND_MS;
  return { id, name, lengthSec, sound, startsAt: now, endsAt, nextRingAt: null, dismissedAt: null };
}

export function ringsAt(countdown: Countdown): Instant {
  return countdown.nextRingAt ?? countdown.endsAt;
}

export function countdownState(countdown: Countdown, now: Instant): CountdownState {
  if (countdown.dismissedAt !== null) return 'dismissed';
  if (now < countdown.endsAt) return 'scheduled';
  return now < ringsAt(countdown) ? 'snoozed' : 'ringing';
}

export function ringAgain(countdown: Countdown, ringAgainMin: number, now: Instant): Countdown {
  if (now < countdown.endsAt) return countdown;
  return { ...countdown, nextRingAt: now + ringAgainMin * MINUTE_MS };
}

export function dismissCountdown(countdown: Countdown, now: Instant): Countdown {
  return { ...countdown, dismissedAt: countdown.dismissedAt ?? now };
}

/** When the next of these rings, if any is still to. */
export function nextRing(countdowns: Countdown[], now: Instant): Instant | null {
  return soonestAfter(now, countdowns.map(ringsAt));
}

export function remainingSec(countdown: Countdown, now: Instant): number {
  return Math.ceil((ringsAt(countdown) - now) / SECOND_MS);
}

/** Names the next to ring, and counts the others that are still to: "Pasta 6 min · +1". */
export function soonestText(countdowns: Countdown[], now: Instant): string | null {
  const [soonest, ...others] = countdowns
    .filter((countdown) => ringsAt(countdown) > now)
    .sort((a, b) => ringsAt(a) - ringsAt(b));
  if (!soonest) return null;
  const left = remainingText(remainingSec(soonest, now), { showSeconds: false });
  const text = `${shortenTo(SHORT_NAME_LENGTH, soonest.name)} ${left}`;
  return others.length === 0 ? text : `${text} · +${others.length}`;
}

export function ringAgainLabel(ringAgainMin: number): string {
  return `Again in ${ringAgainMin} min`;
}

export function ringsAsAlarm({ sound }: Timer): boolean {
  return sound !== 'buzz';
}

export function countdownCue(countdown: Countdown, ringAgainMin: number): Cue {
  const { id, name, sound } = countdown;
  const isAlarm = ringsAsAlarm(countdown);
  const body = 'This countdown has finished.';
  const followUp = { id, afterMs: ringAgainMin * MINUTE_MS, body };
  return {
    id,
    kind: 'countdown',
    at: ringsAt(countdown),
    level: isAlarm ? 3 : 1,
    sound,
    message: {
      form: isAlarm ? 'alarm' : 'notification',
      subjectId: id,
      title: name,
      body,
      openUrl: 'leeway://countdowns',
      buttons: [
        { answer: 'again', label: ringAgainLabel(ringAgainMin), followUp },
        { answer: 'dismiss', label: "I've got it" },
      ],
      repeatNumber: 0,
    },
  };
}
