import { findUnsentNotes, notesTable } from '@/data/notes';
import type { Sql } from '@/data/sql';
import { SYNCED } from '@/data/syncedTypes';
import { pairWithStored } from '@/data/table';
import { noteSchema } from '@/domain/archive/recordSchemas';
import type { StoredRecord } from '@/domain/record/record';
import { compareVersions, resolveNoteConflict } from '@/domain/sync/syncMerge';
import type { Round } from './roundContext';
import type { SyncRecord } from './sealing';

/** Stores a page from the relay. Afterwards, a record waits to be sent if ours is the later one. */
export async function mergePulled(sql: Sql, pulled: SyncRecord[], round: Round): Promise<void> {
  await keepConflictingText(
    sql,
    pulled.filter(({ writer }) => writer !== round.deviceId),
    round,
  );

  for (const type of new Set(pulled.map((item) => item.type))) {
    const { table } = SYNCED[type];
    const records = pulled.filter((item) => item.type === type).map((item) => item.record);
    const laterHere: StoredRecord[] = [];
    const winners: StoredRecord[] = [];
    for (const { incoming, stored } of await pairWithStored(sql, table, records)) {
      if (stored && compareVersions(stored, incoming) > 0) laterHere.push(stored);
      else winners.push(incoming);
    }
    await table.saveFromRelay(sql, winners);
    await table.save(sql, laterHere);
  }
}

async function keepConflictingText(
  sql: Sql,
  fromOthers: SyncRecord[],
  { clock, newId }: Round,
): Promise<void> {
  const notes = fromOthers
    .filter(({ type }) => type === 'notes')
    .map(({ record }) => noteSchema.parse(record));
  const unsentNotes = await findUnsentNotes(
    sql,
    notes.map((note) => note.id),
  );
  const resolved = notes.flatMap((incoming) => {
    const unsent = unsentNotes.find(({ id }) => id === incoming.id);
    return unsent ? resolveNoteConflict(unsent, incoming, newId, clock.now()) : [];
  });
  await notesTable.save(sql, resolved);
}
