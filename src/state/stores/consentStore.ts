import { createStore } from 'zustand';
import { LEVEL_SOUNDS } from '@/domain/cue/cue';
import type { CuePermission } from '@/services/cues/cueScheduler';
import type { StoreContext } from './context';
import type { Readable } from './readable';
import type { SettingsStore } from './settingsStore';

/** What the user has allowed, which decides how a cue is delivered. */
export interface Consent {
  permission: CuePermission;
  /** Null until a countdown has needed to know. */
  alarmsAllowed: boolean | null;
}

interface ConsentState extends Consent {
  isPromptShowing: boolean;
}

export interface ConsentStore extends Readable<ConsentState> {
  refresh(): Promise<void>;
  /** Shows the system's prompt where it still has one to show, at most once a launch. */
  askPermission(): Promise<void>;
  askForAlarms(): Promise<void>;
}

/** Also when permission is "undetermined", which is what Android reports after a first refusal. */
export function areCuesOff({ permission, isPromptShowing }: ConsentState): boolean {
  return permission !== 'granted' && !isPromptShowing;
}

export function createConsentStore(
  { services, runUpkeep }: StoreContext,
  settings: SettingsStore,
): ConsentStore {
  const { cueScheduler, cueConsent } = services;
  const store = createStore<ConsentState>(() => ({
    permission: 'undetermined',
    alarmsAllowed: null,
    isPromptShowing: false,
  }));
  let hasAsked = false;

  function show(changes: Partial<ConsentState>): void {
    store.setState(changes);
    runUpkeep();
  }

  async function refresh(): Promise<void> {
    const permission = await cueScheduler.permission(LEVEL_SOUNDS[settings.getState().cueCeiling]);
    show({ permission: hasAsked && permission === 'undetermined' ? 'denied' : permission });
  }

  async function askPermission(): Promise<void> {
    const { permission, isPromptShowing } = store.getState();
    if (permission !== 'undetermined' || isPromptShowing) return;
    store.setState({ isPromptShowing: true });
    try {
      await cueConsent.ask();
      hasAsked = true;
      await refresh();
    } finally {
      show({ isPromptShowing: false });
    }
  }

  return {
    ...store,
    refresh,
    askPermission,
    askForAlarms: async () => show({ alarmsAllowed: await cueConsent.askForAlarms() }),
  };
}
