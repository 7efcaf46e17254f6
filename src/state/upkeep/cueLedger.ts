import pLimit from 'p-limit';
import { forgetHeldCues, listHeldCues, rememberHeldCues } from '@/data/heldCues';
import type { Cue } from '@/domain/cue/cue';
import type { CuePlan } from '@/domain/cuePlan/cuePlan';
import { MINUTE_MS, type Instant } from '@/domain/time/time';
import type { Consent } from '../stores/consentStore';
import type { StoreContext } from '../stores/context';
import { withTimeLimit } from './timeLimit';

const CALLS_AT_ONCE = 8;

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
  const limitCalls = pLimit(CALLS_AT_ONCE);
  /**
   * The system's last answer for each cue: what it took, or null if it refused. It starts empty, so
   * a launch schedules everything anew, since Android's force-stop drops all alarms.
   */
  const answers = new Map<string, { at: Instant; description: string } | null>();
  let plan: CuePlan = { coming: [], due: [] };
  let consent: Consent | undefined;
  /** When each cue was to sound, as of the last plan in which it was still to come. */
  const promisedFor = new Map<string, Instant>();

  // How a cue is delivered depends on consent, so a change of that is a change of the cue.
  const describe = (cue: Cue): string => JSON.stringify([cue, consent]);

  /** A cue that came due while it waited for its turn, or after a refusal, is sent a little late. */
  function wasMissed(due: Cue, heldIds: string[]): boolean {
    if (promisedFor.get(due.id) !== due.at || clock.now() - due.at > MINUTE_MS) return false;
    return answers.has(due.id) ? answers.get(due.id)?.at !== due.at : !heldIds.includes(due.id);
  }

  async function schedule(cue: Cue): Promise<void> {
    const { id, at, level, sound, message } = cue;
    const description = describe(cue);
    answers.delete(id);
    try {
      await cueScheduler.schedule(id, at, level, sound, message);
      answers.set(id, { at, description });
    } catch (error) {
      answers.set(id, null);
      throw error;
    }
  }

  async function cancel(id: string): Promise<string> {
    await cueScheduler.cancel(id);
    answers.delete(id);
    return id;
  }

  function callSystem<T>(call: () => Promise<T>): Promise<T> {
    return limitCalls(() => withTimeLimit(clock, call(), runUpkeep));
  }

  async function makeCalls(): Promise<void> {
    const heldIds = await db.read(listHeldCues);
    const { coming, due } = plan;
    const wantedIds = new Set([...coming, ...due].map((cue) => cue.id));
    const unwantedIds = [...new Set([...heldIds, ...answers.keys()])].filter(
      (id) => !wantedIds.has(id),
    );
    const unsent = [
      ...due.filter((cue) => wasMissed(cue, heldIds)),
      ...coming.filter((cue) => answers.get(cue.id)?.description !== describe(cue)),
    ];
    for (const id of promisedFor.keys()) if (!wantedIds.has(id)) promisedFor.delete(id);

    const newIds = unsent.map((cue) => cue.id).filter((id) => !heldIds.includes(id));
    if (newIds.length > 0) await db.write((sql) => rememberHeldCues(sql, newIds));
    const [cancelled, scheduled] = await Promise.all([
      Promise.allSettled(unwantedIds.map((id) => callSystem(() => cancel(id)))),
      Promise.allSettled(unsent.map((cue) => callSystem(() => schedule(cue)))),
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
      for (const cue of plan.coming) promisedFor.set(cue.id, cue.at);
      return inTurn(makeCalls);
    },
  };
}
