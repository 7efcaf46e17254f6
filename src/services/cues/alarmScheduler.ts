import { systemAlarms } from '../../../modules/system-alarms';
import type { CueScheduler } from './cueScheduler';
import { SOUNDS } from './sounds';

/** Rings the cues that ask for it as system alarms, and leaves all others to `notifications`. */
export function withSystemAlarms(notifications: CueScheduler): CueScheduler {
  async function cancel(id: string): Promise<void> {
    await Promise.all([systemAlarms().cancel(id), notifications.cancel(id)]);
  }

  return {
    async schedule(id, at, level, sound, message) {
      const { audio, label } = SOUNDS[sound];
      if (message.form === 'alarm' && audio) {
        // Silences it if it is ringing now, in whichever form it was set.
        await cancel(id);
        const alarm = {
          id,
          atMs: at,
          title: message.title,
          body: message.body,
          soundFile: audio.fileName,
          soundLabel: label,
        };
        if (await systemAlarms().set(alarm)) return;
      }
      await notifications.schedule(id, at, level, sound, message);
    },
    cancel,
    permission: notifications.permission,
  };
}
