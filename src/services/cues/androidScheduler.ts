import pLimit from 'p-limit';
import { REPEATING_LEVEL, type CueSound } from '@/domain/cue/cue';
import { REPEAT_MS } from '@/domain/cue/repeatableCue';
import { systemAlarms, type AndroidCue } from '../../../modules/system-alarms';
import type { Clock } from '../device/clock';
import { androidPermission } from './androidPermission';
import { toAndroidSound } from './androidPlayer';
import { channelIdFor, createChannel } from './channels';
import { toCueData } from './cueData';
import type { CuePlayer } from './cuePlayer';
import type { CueScheduler } from './cueScheduler';
import { createInAppCues } from './inAppCues';

/**
 * Cues on Android, which our own module posts, or plays if the app is open. It is handed them
 * whatever the permission, since Do Not Disturb may have ended by the time one comes due.
 */
export function createAndroidScheduler(clock: Clock, player: CuePlayer): CueScheduler {
  const inApp = createInAppCues(clock, player);
  const soundsWithChannel = new Set<CueSound>();
  const inTurn = pLimit(1);

  async function ensureChannel(sound: CueSound): Promise<void> {
    if (!soundsWithChannel.has(sound)) await createChannel(sound);
    soundsWithChannel.add(sound);
  }

  return {
    async schedule(id, at, level, sound, message) {
      const cue: AndroidCue = {
        ...toCueData(at, message),
        ...toAndroidSound(sound),
        id,
        title: message.title,
        body: message.body,
        channelId: channelIdFor(sound),
        buttons: message.buttons.map(({ answer, label }) => ({ answer, label })),
        repeats: level === REPEATING_LEVEL ? { everyMs: REPEAT_MS } : undefined,
      };
      inApp.cancel(id);
      await inTurn(ensureChannel, sound);
      const isSet = await systemAlarms().setCue(JSON.stringify(cue));
      if (!isSet) inApp.schedule(id, at, sound);
    },
    async cancel(id) {
      inApp.cancel(id);
      await systemAlarms().cancelCue(id);
    },
    permission: androidPermission,
  };
}
