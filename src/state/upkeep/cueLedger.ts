import pLimit from 'p-limit';
import { forgetHeldCues, listHeldCues, noteHeldCues } from '@/data/heldCues';
import type { Cue } from '@/domain/cue/cue';
import type { CuePlan } from '@/domain/cuePlan/cuePlan';
import { SECOND_MS } from '@/domain/time/time';
import { runAfter } from '@/services/device/clock';
import type { Consent } from '../stores/consentStore';
import type { StoreContext } from '../stores/context';

const ANSWER_WITHIN_MS = 3 * SECOND_MS;

export interface CueLedger {
  /**
   * Makes the system hold the plan's cues and no others, with as few calls as that takes. If a call
   * is refused or not answered, the others are still made, and then this rejects.
   */
  match(plan: CuePlan, consent: Consent): Promise<void>;
}

export function createCueLedger({ services, db, runUpkeep }: StoreContext): CueLedger {
  const { clock, cueScheduler } = services;
  const inTurn = pLimit(1);
  // Starts empty, so a launch schedules everything anew: Android's force-stop drops all alarms.
  const sent = new Map<string, string>();
  /** Cues that wait for their turn to be sent. One that comes due meanwhile is still sent. */
  const waitingIds = new Set<string>();
  /** Cues whose call was answered after it had been given up, so the system may hold them. */
  const lateIds = new Set<string>();
  let plan: CuePlan = { coming: [], due: [] };
  let consent: Consent | undefined;

  // How a cue is delivered depends on consent, so a change of that is a change of the cue.
  const describe = (cue: Cue): string => JSON.stringify([cue, consent]);
  const isUnsent = (cue: Cue): boolean => sent.get(cue.id) !== describe(cue);

  function withTimeLimit(id: string, call: Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => {
      const stopWaiting = runAfter(clock, ANSWER_WITHIN_MS, () => {
        reject(new Error(`The system did not answer for the cue ${id}.`));
        call.then(() => matchAgain(id), reject);
      });
      void call.then(resolve, reject).finally(stopWaiting);
    });
  }

  function matchAgain(id: string): void {
    sent.delete(id);
    lateIds.add(id);
    runUpkeep();
  }

  async function schedule(cue: Cue): Promise<void> {
    const { id, at, level, sound, message } = cue;
    sent.set(id, describe(cue));
    waitingIds.delete(id);
    try {
      await withTimeLimit(id, cueScheduler.schedule(id, at, level, sound, message));
    } catch (error) {
      sent.delete(id);
      throw error;
    }
  }

  async function cancel(id: string): Promise<string> {
    sent.delete(id);
    await withTimeLimit(id, cueScheduler.cancel(id));
    lateIds.delete(id);
    return id;
  }

  async function makeCalls(): Promise<void> {
    const heldIds = await db.read(listHeldCues);
    const { coming, due } = plan;
    const wantedIds = new Set([...coming, ...due].map((cue) => cue.id));
    const unwantedIds = [...new Set([...heldIds, ...lateIds])].filter((id) => !wantedIds.has(id));
    const unsent = [...due.filter((cue) => waitingIds.has(cue.id)), ...coming.filter(isUnsent)];
    waitingIds.clear();

    const newIds = unsent.map((cue) => cue.id).filter((id) => !heldIds.includes(id));
    if (newIds.length > 0) await db.write((sql) => noteHeldCues(sql, newIds));
    const [cancelled, scheduled] = await Promise.all([
      Promise.allSettled(unwantedIds.map(cancel)),
      Promise.allSettled(unsent.map(schedule)),
    ]);
    const goneIds = cancelled.flatMap((call) => (call.status === 'fulfilled' ? [call.value] : []));
    if (goneIds.length > 0) await db.write((sql) => forgetHeldCues(sql, goneIds));

    const refusal = [...cancelled, ...scheduled].find((call) => call.status === 'rejected');
    if (refusal) throw refusal.reason;
  }

  return {
    match(newPlan, newConsent) {
      plan = newPlan;
      consent = newConsent;
      for (const cue of plan.coming.filter(isUnsent)) waitingIds.add(cue.id);
      return inTurn(makeCalls);
    },
  };
}
