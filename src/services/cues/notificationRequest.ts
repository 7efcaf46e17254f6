import { SchedulableTriggerInputTypes, type NotificationRequestInput } from 'expo-notifications';
import type { Cue } from '@/domain/cue/cue';
import { SECOND_MS, type Instant } from '@/domain/time/time';
import { toCueData } from './cueData';
import { SOUNDS } from './sounds';

/** iOS rejects a notification whose time has passed when it gets there. */
const LEAD_MS = SECOND_MS;

export function toNotificationRequest(
  { id, at, sound, message }: Pick<Cue, 'id' | 'at' | 'sound' | 'message'>,
  categoryIdentifier: string | undefined,
  now: Instant,
): NotificationRequestInput {
  return {
    identifier: id,
    content: {
      title: message.title,
      body: message.body,
      data: { sound, ...toCueData(at, message) },
      // iOS vibrates only for a notification that has a sound.
      sound: SOUNDS[sound].audio?.fileName ?? 'silence.wav',
      // Reaches someone who works in a Focus mode. Silent mode still mutes it.
      interruptionLevel: 'timeSensitive',
      categoryIdentifier,
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      // iOS drops the fraction of a second, which would sound the cue just before its time.
      date: Math.ceil(Math.max(at, now + LEAD_MS) / SECOND_MS) * SECOND_MS,
    },
  };
}
