import type { Database } from '@/data/database';
import { mergeImported } from '@/data/merging';
import { MANIFEST_NAME } from '@/domain/archive/exportFormat';
import type { Services } from '../services';
import type { PickedFile } from './exportFiles';
import { inBatches, type ReportProgress } from './batches';
import type { FileKind } from './contents';
import { readChecksums, readFile, readRecords, Rejection, type ReadFile } from './readFile';

const CHANGED = `It does not match its checksum in ${MANIFEST_NAME}. It was changed, or is from another export.`;
const NOT_STORED = 'It could not be read or stored. Check that this device has free space.';

type DataFile = ReadFile & { fileKind: FileKind };

interface ImportedFile {
  name: string;
  noun: string;
  /** How many records were added or changed. */
  count: number;
  timersLeftOut: string[];
}

export interface ImportResult {
  /** Without one, nothing is imported. */
  hasManifest: boolean;
  imported: ImportedFile[];
  rejected: { name: string; reason: string }[];
}

/** Imports each picked file whole or not at all. */
export async function importArchive(
  picked: PickedFile[],
  db: Database,
  services: Services,
  report: ReportProgress,
): Promise<ImportResult> {
  const checksums: string[] = [];
  const files: DataFile[] = [];
  const imported: ImportedFile[] = [];
  const rejected: ImportResult['rejected'] = [];

  async function attempt(name: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!(error instanceof Rejection)) console.warn(NOT_STORED, error);
      rejected.push({ name, reason: error instanceof Rejection ? error.message : NOT_STORED });
    }
  }

  for (const [index, pickedFile] of picked.entries()) {
    await report('Reading the files', index / picked.length);
    await attempt(pickedFile.name, async () => {
      const file = await readFile(pickedFile, services.exportFiles);
      if (file.fileKind) files.push({ ...file, fileKind: file.fileKind });
      else checksums.push(...readChecksums(file));
    });
  }
  if (checksums.length === 0) return { hasManifest: false, imported, rejected };

  // By checksum and not by name, since downloads get renamed to "tasks (1).json".
  for (const file of files) {
    await attempt(file.name, async () => {
      if (!checksums.includes(file.sha256)) throw new Rejection(CHANGED);
      imported.push(await importFile(file, db, services, report));
    });
  }
  return { hasManifest: true, imported, rejected };
}

async function importFile(
  file: DataFile,
  db: Database,
  { clock, installId }: Services,
  report: ReportProgress,
): Promise<ImportedFile> {
  const { fileKind } = file;
  const lists = await Promise.all(
    fileKind.lists.map(async (list) => ({
      type: list.type,
      records: await readRecords(file, list, report),
    })),
  );

  return db.write(async (sql) => {
    const stamp = { installId, now: clock.now() };
    const counts = [];
    for (const { type, records } of lists) {
      counts.push(
        await inBatches(records, `Importing ${file.name}`, report, (batch) =>
          mergeImported(sql, type, batch, stamp),
        ),
      );
    }
    const [batches = []] = counts;
    return {
      name: file.name,
      noun: fileKind.noun,
      count: batches.reduce((sum, { changed }) => sum + changed, 0),
      timersLeftOut: batches.flatMap((batch) => batch.timersLeftOut),
    };
  });
}
