import type { CueSound } from '@/domain/cue/cue';
import type { Instant } from '@/domain/time/time';
import { createClock, runAt } from '@/services/device/clock';
import type { CuePlayer } from '@/services/cues/cuePlayer';
import type { CuePermission } from '@/services/cues/cueScheduler';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/device/subscription';
import { addControl } from './controls';
import type { TimeTravel } from './timeTravel';

type CueServices = Pick<Services, 'cueScheduler' | 'cueConsent' | 'cueTaps' | 'cueLinks'>;

/** Plays the system's part: it sounds each cue when its time comes, also in a hidden tab. */
export function createPreviewCues(
  { clock, foreground, jump }: TimeTravel,
  player: CuePlayer,
): CueServices {
  const systemClock = createClock(clock.now, { ...foreground, isVisible: () => true });
  const pending = new Map<string, Unsubscribe>();
  let permission: CuePermission = 'undetermined';

  function setPermission(next: CuePermission): Promise<void> {
    permission = next;
    toggle.textContent = next === 'denied' ? 'Allow cues' : 'Deny cues';
    // The app looks at the permission again when it returns from the system's settings.
    jump(0);
    return Promise.resolve();
  }

  function cancel(id: string): Promise<void> {
    pending.get(id)?.();
    pending.delete(id);
    return Promise.resolve();
  }

  async function schedule(id: string, at: Instant, sound: CueSound): Promise<void> {
    await cancel(id);
    pending.set(
      id,
      runAt(systemClock, at, () => play(sound)),
    );
  }

  function play(sound: CueSound): void {
    console.info(`Cue: ${sound}`);
    // A browser refuses to make a sound on a page that has not been touched since it loaded.
    if (navigator.userActivation.hasBeenActive) void player.play(sound);
  }

  const toggle = addControl(
    'Deny cues',
    () => void setPermission(permission === 'denied' ? 'granted' : 'denied'),
  );

  return {
    cueScheduler: {
      schedule: (id, at, _level, sound) => schedule(id, at, sound),
      cancel,
      permission: () => Promise.resolve(permission),
    },
    cueConsent: {
      ask: () => setPermission('granted'),
      askForAlarms: () => Promise.resolve(false),
      openSystemSettings: () => setPermission('granted'),
    },
    // There are no notifications to tap.
    cueTaps: { inbox: () => [], onArrival: () => () => undefined },
    cueLinks: null,
  };
}
