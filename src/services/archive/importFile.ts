import type { Database } from '@/data/database';
import { mergeImported, type ImportCounts } from '@/data/merging';
import type { Sql } from '@/data/sql';
import type { Stamp } from '@/domain/record/editCounts';
import { SECOND_MS } from '@/domain/time/time';
import { sleep, type Clock } from '../device/clock';
import { inBatches, type ReportProgress } from './batches';
import type { FileKind } from './contents';
import { readRecords, type ParsedFile } from './readFile';

export interface ImportContext {
  db: Database;
  clock: Clock;
  stamp: () => Stamp;
  report: ReportProgress;
}

export interface ImportedFile extends ImportCounts {
  name: string;
  noun: string;
}

class InterruptedByUser extends Error {}

/** Checks every record of a file, and then stores them all in one transaction. */
export async function importFile(
  file: ParsedFile,
  { lists, noun }: FileKind,
  context: ImportContext,
): Promise<ImportedFile> {
  const { db, clock, stamp, report } = context;
  const checked = await Promise.all(
    lists.map(async (list) => ({
      type: list.type,
      records: await readRecords(file, list, report),
    })),
  );

  async function reportOrGiveWay(share: number): Promise<void> {
    await report(`Importing ${file.name}`, share);
    if (db.isUserWaiting()) throw new InterruptedByUser();
  }

  async function store(sql: Sql): Promise<ImportedFile> {
    const countsByList: ImportCounts[][] = [];
    for (const { type, records } of checked) {
      countsByList.push(
        await inBatches(type, records, reportOrGiveWay, (batch) =>
          mergeImported(sql, type, batch, stamp()),
        ),
      );
    }
    // The file is named for its first list. The order of the tasks is not a thing to count.
    const [counts = []] = countsByList;
    return {
      name: file.name,
      noun,
      changed: counts.reduce((sum, { changed }) => sum + changed, 0),
      copies: counts.reduce((sum, { copies }) => sum + copies, 0),
      timersLeftOut: counts.flatMap(({ timersLeftOut }) => timersLeftOut),
    };
  }

  // A Stop must not wait for a transaction of many seconds, so this one rolls back and starts again.
  for (;;) {
    try {
      return await db.write(store);
    } catch (error) {
      if (!(error instanceof InterruptedByUser)) throw error;
      await sleep(clock, SECOND_MS);
    }
  }
}
