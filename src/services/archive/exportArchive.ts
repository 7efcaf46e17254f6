import type { Database } from '@/data/database';
import {
  FORMAT_VERSION,
  MANIFEST_NAME,
  manifestSchema,
  type FileContent,
} from '@/domain/archive/exportFormat';
import type { Services } from '../services';
import type { FileToSave } from './exportFiles';
import { inBatches, type ReportProgress } from './batches';
import { FILE_KINDS, type FileKind } from './contents';

/** The files of an export. The manifest comes last, so a folder that has one is complete. */
export async function exportArchive(
  db: Database,
  services: Services,
  report: ReportProgress,
): Promise<FileToSave[]> {
  const files: FileToSave[] = [];
  for (const fileKind of FILE_KINDS) files.push(await exportFile(db, fileKind, report));

  const checksums = await Promise.all(
    files.map(async ({ name, bytes }) => ({
      name,
      sha256: await services.exportFiles.sha256(bytes),
    })),
  );
  const manifest = manifestSchema.encode({
    kind: 'manifest',
    formatVersion: FORMAT_VERSION,
    exportedAt: services.clock.now(),
    files: checksums,
  });
  return [...files, toFile(MANIFEST_NAME, manifest)];
}

async function exportFile(
  db: Database,
  { kind, name, lists }: FileKind,
  report: ReportProgress,
): Promise<FileToSave> {
  const content: FileContent = { kind, formatVersion: FORMAT_VERSION };
  for (const { key, codec, read } of lists) {
    const batches = await inBatches(await db.read(read), `Writing ${name}`, report, (batch) =>
      batch.map((record) => codec.encode(record)),
    );
    content[key] = batches.flat();
  }
  return toFile(name, content);
}

function toFile(name: string, content: FileContent): FileToSave {
  return { name, bytes: new TextEncoder().encode(`${JSON.stringify(content, null, 2)}\n`) };
}
