import { toCueData } from '@/services/cues/cueData';
import type { CueTaps } from '@/services/cues/cueTaps';
import { FakeInbox } from './companions';
import type { FakeCueScheduler } from './cueScheduler';
import { Emitter } from './emitter';

/** Answers a notification's buttons as native code does, also while the app is dead. */
export class FakeCueTaps implements CueTaps {
  readonly written = new FakeInbox();
  readonly arrivals = new Emitter<void>();

  inbox = this.written.list;
  onArrival = this.arrivals.subscribe;

  constructor(
    private readonly cues: FakeCueScheduler,
    private readonly now: () => number,
  ) {}

  /** A tap on a button of `cue`, or of the cue that sounded last. Returns what was written. */
  tap(answer: string, cue = this.cues.fireDue().at(-1)) {
    const text = this.tapUnannounced(answer, cue);
    this.arrivals.emit();
    return text;
  }

  /** As `tap`, for an app that is not told. */
  tapUnannounced(answer: string, cue = this.cues.fireDue().at(-1)) {
    const at = this.now();
    const { subjectId, followUp } = toCueData(cue.at, cue.message);
    for (const { id, at: atMs, message } of this.cues.pending()) {
      const isRepeat = message.subjectId === subjectId && message.repeatNumber > 0;
      const hasBegun = toCueData(atMs, message).firstAtMs <= at;
      if (isRepeat && (hasBegun || answer === 'again')) void this.cues.cancel(id);
    }

    const tap = { answer, subjectId, at };
    if (answer === 'again') {
      const { id, afterMs, body } = followUp;
      const message = { ...cue.message, body, repeatNumber: 0 };
      void this.cues.schedule(id, at + afterMs, cue.level, cue.sound, message);
      Object.assign(tap, { afterMs, cueIds: [id] });
    }
    const text = JSON.stringify(tap);
    this.written.add(text);
    return text;
  }
}
