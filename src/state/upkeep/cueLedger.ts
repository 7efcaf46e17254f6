import type { Database } from '@/data/database';
import { forgetHeldCues, listHeldCues, noteHeldCues } from '@/data/heldCues';
import { cuesThatFit, type Cue } from '@/domain/cue/cue';
import type { Instant } from '@/domain/time/time';
import type { CueScheduler } from '@/services/cues/cueScheduler';
import type { Consent } from '../stores/cueStore';

export interface CueLedger {
  /** Makes the system hold `wanted` and nothing else, with as few calls as that takes. */
  match(wanted: Cue[], consent: Consent, now: Instant): Promise<void>;
}

export function createCueLedger(db: Database, scheduler: CueScheduler): CueLedger {
  // Starts empty, so a launch schedules everything anew: a force-stop drops alarms without a word.
  const askedFor = new Map<string, string>();

  async function cancel(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) askedFor.delete(id);
    await Promise.all(ids.map((id) => scheduler.cancel(id)));
    await db.write((sql) => forgetHeldCues(sql, ids));
  }

  async function schedule(cues: Cue[], consent: Consent): Promise<void> {
    // How a cue is delivered depends on consent, so a change of that is a change of the cue.
    const describe = (cue: Cue): string => JSON.stringify([cue, consent]);
    const changed = cues.filter((cue) => askedFor.get(cue.id) !== describe(cue));
    if (changed.length === 0) return;
    await db.write((sql) =>
      noteHeldCues(
        sql,
        changed.map((cue) => cue.id),
      ),
    );
    for (const cue of changed) {
      await scheduler.schedule(cue.id, cue.at, cue.level, cue.sound, cue.message);
      askedFor.set(cue.id, describe(cue));
    }
  }

  return {
    async match(wanted, consent, now) {
      const coming = cuesThatFit(wanted, now);
      // A cue that is due is left alone: it may be sounding, or just about to.
      const due = wanted.filter((cue) => cue.at <= now);
      const kept = new Set([...coming, ...due].map((cue) => cue.id));
      const held = await db.read(listHeldCues);
      await cancel(held.filter((id) => !kept.has(id)));
      await schedule(coming, consent);
    },
  };
}
