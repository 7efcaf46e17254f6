import type { CueLevel, CueMessage, CueSound } from '@/domain/cue/cue';
import type { CueConsent } from '@/services/cues/cueConsent';
import type { CuePermission, CueScheduler } from '@/services/cues/cueScheduler';
import { timeOf } from '../time';

interface ScheduledCue {
  id: string;
  at: number;
  level: CueLevel;
  sound: CueSound;
  message: CueMessage;
}

/** Holds cues as the system would, also while the app is dead. */
export class FakeCueScheduler implements CueScheduler, CueConsent {
  status: CuePermission = 'granted';
  /** What the user does with the system's prompt. */
  promptAnswer: Promise<CuePermission> = Promise.resolve('granted');
  promptsShown = 0;
  settingsOpened = 0;
  private readonly waiting = new Map<string, ScheduledCue>();
  private readonly fired: ScheduledCue[] = [];

  constructor(private readonly now: () => number) {}

  schedule = async (
    id: string,
    at: number,
    level: CueLevel,
    sound: CueSound,
    message: CueMessage,
  ) => {
    this.fireDue();
    this.waiting.set(id, { id, at, level, sound, message });
  };

  cancel = async (id: string) => {
    this.fireDue();
    this.waiting.delete(id);
  };

  permission = async () => this.status;

  ask = async () => {
    this.promptsShown += 1;
    this.status = await this.promptAnswer;
  };

  askForAlarms = async () => true;

  openSystemSettings = async () => {
    this.settingsOpened += 1;
  };

  /** Fires every cue that is due by `time`, and returns all that have ever fired. */
  fireDue(time = this.now()) {
    for (const cue of this.soonestFirst().filter(({ at }) => at <= time)) {
      this.waiting.delete(cue.id);
      this.fired.push(cue);
    }
    return this.fired;
  }

  pending() {
    this.fireDue();
    return this.soonestFirst();
  }

  firedTimes() {
    return this.fireDue().map((cue) => timeOf(cue.at));
  }

  pendingTimes() {
    return this.pending().map((cue) => timeOf(cue.at));
  }

  private soonestFirst() {
    return [...this.waiting.values()].sort((a, b) => a.at - b.at);
  }
}
