import { createStore } from 'zustand';
import { selfTestCue, type Cue } from '@/domain/cue/cue';
import { SECOND_MS } from '@/domain/time/time';
import type { CuePermission } from '@/services/cues/cueScheduler';
import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './context';
import type { Readable } from './readable';

/** What the user has allowed, which decides how a cue is delivered. */
export interface Consent {
  permission: CuePermission;
  /** Null until a countdown has needed to know. */
  alarmsAllowed: boolean | null;
}

interface CueState extends Consent {
  /** The cue of a self-test that has not been answered yet. */
  selfTest: Cue | null;
}

export interface CueStore extends Readable<CueState> {
  refreshPermission(): Promise<void>;
  /** Shows the system's prompt, unless the user has answered it before. */
  askPermission(): Promise<void>;
  askForAlarms(): Promise<void>;
  startSelfTest(delaySec: number): Promise<void>;
  endSelfTest(): void;
}

export function createCueStore({ services }: StoreContext, settings: SettingsStore): CueStore {
  const { clock, cueScheduler, cueConsent } = services;
  const store = createStore<CueState>(() => ({
    permission: 'undetermined',
    alarmsAllowed: null,
    selfTest: null,
  }));
  let hasAsked = false;

  async function refreshPermission(): Promise<void> {
    const permission = await cueScheduler.permission();
    // After a first no, Android would let us ask again. That can wait for another launch.
    store.setState({
      permission: hasAsked && permission === 'undetermined' ? 'denied' : permission,
    });
  }

  async function askPermission(): Promise<void> {
    if (store.getState().permission !== 'undetermined') return;
    await cueConsent.ask();
    hasAsked = true;
    await refreshPermission();
  }

  return {
    ...store,
    refreshPermission,
    askPermission,
    askForAlarms: async () => store.setState({ alarmsAllowed: await cueConsent.askForAlarms() }),
    async startSelfTest(delaySec) {
      await askPermission();
      const at = clock.now() + delaySec * SECOND_MS;
      store.setState({ selfTest: selfTestCue(settings.getState().cueCeiling, at) });
    },
    endSelfTest: () => store.setState({ selfTest: null }),
  };
}
