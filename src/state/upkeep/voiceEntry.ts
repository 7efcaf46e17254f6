import { writeNote } from '@/data/notes';
import type { Sql } from '@/data/sql';
import { appendTask, tasksTable } from '@/data/tasks';
import { shortenTo, toOneLine } from '@/domain/text/input';
import { MAX_NOTE_LENGTH } from '@/domain/note/note';
import { MAX_TITLE_LENGTH } from '@/domain/task/task';
import type { Arrival } from '@/services/device/inbox';
import type { Unsubscribe } from '@/services/device/subscription';
import { followInbox } from './followInbox';
import type { StoreContext } from '../stores/context';
import type { Stores } from '../stores/allStores';

/** Turns what was said to the voice assistant into tasks. */
export function startVoiceEntry(
  context: StoreContext,
  { notes, tasks }: Stores,
): Promise<Unsubscribe> {
  async function addTask(sql: Sql, { id, text }: Arrival): Promise<void> {
    const spoken = toOneLine(text);
    const [alreadyAdded] = await tasksTable.findByIds(sql, [id]);
    if (spoken === '' || alreadyAdded) return;
    const title = shortenTo(MAX_TITLE_LENGTH, spoken);
    await appendTask(sql, { id, title }, context.stamp());
    // Nobody is there to shorten it, so all that was said is kept as a note.
    if (title !== spoken) {
      await writeNote(
        sql,
        { id, body: shortenTo(MAX_NOTE_LENGTH, spoken), replaces: '' },
        context.stamp(),
      );
    }
  }

  return followInbox(context, { inbox: context.services.voiceInbox }, addTask, () =>
    tasks.reload().then(notes.reload),
  );
}
