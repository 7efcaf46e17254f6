import { storageAdvice, StorageError } from '@/data/storageError';
import { MANIFEST_NAME } from '@/domain/archive/exportFormat';
import { logError } from '@/logger/logError';
import type { ExportFiles, PickedFile } from './exportFiles';
import { importFile, type ImportContext, type ImportedFile } from './importFile';
import { readFile, readListedFiles, Rejection, type ParsedFile } from './readFile';

const CHANGED = `It does not match its checksum in ${MANIFEST_NAME}. It was changed, or is from another export.`;

export interface ImportResult {
  /** Without one, nothing is imported. */
  hasManifest: boolean;
  imported: ImportedFile[];
  rejected: { name: string; reason: string }[];
  /** The names of the export's files that were not among those picked. */
  notPicked: string[];
}

/** Imports each picked file whole or not at all. */
export async function importArchive(
  picked: PickedFile[],
  sha256: ExportFiles['sha256'],
  context: ImportContext,
): Promise<ImportResult> {
  const listed: { name: string; sha256: string }[] = [];
  const files: ParsedFile[] = [];
  const imported: ImportedFile[] = [];
  const rejected: ImportResult['rejected'] = [];

  async function attempt(name: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!(error instanceof Rejection)) logError('A file was not imported.', error);
      rejected.push({ name, reason: reasonFor(error) });
    }
  }

  for (const pickedFile of picked) {
    await attempt(pickedFile.name, async () => {
      const file = await readFile(pickedFile, sha256, context.report);
      if (file.fileKind) files.push(file);
      else listed.push(...readListedFiles(file));
    });
  }
  if (listed.length === 0) return { hasManifest: false, imported, rejected, notPicked: [] };

  for (const file of files) {
    await attempt(file.name, async () => {
      // By checksum and not by name, since downloads get renamed to "tasks (1).json".
      if (!file.fileKind || !listed.some((entry) => entry.sha256 === file.sha256))
        throw new Rejection(CHANGED);
      imported.push(await importFile(file, file.fileKind, context));
    });
  }

  const pickedNames = [
    ...picked.map(({ name }) => name),
    ...files.map(({ fileKind }) => fileKind?.name),
  ];
  const notPicked = listed.map(({ name }) => name).filter((name) => !pickedNames.includes(name));
  return { hasManifest: true, imported, rejected, notPicked: [...new Set(notPicked)] };
}

function reasonFor(error: unknown): string {
  if (error instanceof Rejection) return error.message;
  if (error instanceof StorageError) return `It could not be stored. ${storageAdvice(error)}`;
  return 'It could not be read. Try picking it again.';
}
