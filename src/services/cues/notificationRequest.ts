import {
  SchedulableTriggerInputTypes,
  setNotificationCategoryAsync,
  type NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Cue, CueMessage, CueSound } from '@/domain/cue/cue';
import { ensureChannel } from './channels';
import { SOUNDS } from './sounds';

/** Builds the notification for a cue, and registers the channel and buttons that it names. */
export async function prepareNotification(
  cue: Pick<Cue, 'id' | 'at' | 'sound' | 'message'>,
): Promise<NotificationRequestInput> {
  const { id, at, sound, message } = cue;
  return {
    identifier: id,
    content: {
      title: message.title,
      body: message.body,
      data: { sound },
      sound: soundFile(sound),
      vibrate: SOUNDS[sound].vibrationMs,
      // Reaches someone who works in a Focus mode. Silent mode still mutes it.
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: await ensureCategory(message.buttons),
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: triggerDate(at),
      channelId: await ensureChannel(sound),
    },
  };
}

function soundFile(sound: CueSound): string | false {
  const { audio } = SOUNDS[sound];
  if (audio) return audio.fileName;
  // iOS vibrates only for a notification that has a sound.
  return Platform.OS === 'ios' ? 'silence.wav' : false;
}

/** iOS drops the fraction of a second, which would sound the cue just before the planned end. */
function triggerDate(at: number): number {
  return Platform.OS === 'ios' ? Math.ceil(at / 1000) * 1000 : at;
}

async function ensureCategory(buttons: CueMessage['buttons']): Promise<string | undefined> {
  if (buttons.length === 0) return undefined;
  const id = buttons.map(({ label }) => label.replace(/\W/g, '')).join('_');
  await setNotificationCategoryAsync(
    id,
    // A button that does not open the app is lost when the app is not running.
    buttons.map(({ answer, label }) => ({
      identifier: answer,
      buttonTitle: label,
      options: { opensAppToForeground: true },
    })),
  );
  return id;
}
