import { updateLiveBlock } from '@/data/blocks';
import { countdownsTable } from '@/data/countdowns';
import { rememberHeldCues } from '@/data/heldCues';
import { updateSetting } from '@/data/settings';
import type { Sql } from '@/data/sql';
import { replaceById } from '@/data/table';
import {
  blockAfterTap,
  countdownAfterTap,
  cueTapSchema,
  timeCueAfterTap,
  type CueTap,
} from '@/domain/cuePlan/cueTap';
import type { Arrival } from '@/services/device/inbox';
import { logError } from '@/logger/logError';
import type { Unsubscribe } from '@/services/device/subscription';
import type { StoreContext } from '../stores/context';
import { followInbox } from './followInbox';

/** Stores what was tapped on cues' notifications. */
export function startCueTaps(context: StoreContext): Promise<Unsubscribe> {
  return followInbox(context, context.services.cueTaps, storeTap, context.reloadStores);
}

async function storeTap(sql: Sql, { text }: Arrival): Promise<void> {
  const tap = readTap(text);
  if (!tap) return;
  // So that they are cancelled if the app does not want them.
  if (tap.answer === 'again') await rememberHeldCues(sql, tap.cueIds);
  await updateLiveBlock(sql, (live) => blockAfterTap(live, tap));
  await updateSetting(sql, 'timeCue', (cue) => timeCueAfterTap(cue, tap), tap.at);
  await replaceById(sql, countdownsTable, tap.subjectId, (named) => countdownAfterTap(named, tap));
}

/** One that cannot be read is dropped, or it would hold up every tap after it. */
function readTap(text: string): CueTap | null {
  try {
    return cueTapSchema.parse(JSON.parse(text));
  } catch (error) {
    logError('A tap on a cue could not be read.', error);
    return null;
  }
}
