import { concatBytes } from '@noble/hashes/utils.js';
import type { Database } from '@/data/database';
import { SYNCED } from '@/data/syncedTypes';
import {
  FORMAT_VERSION,
  MANIFEST_NAME,
  manifestSchema,
  MAX_FILE_BYTES,
  MAX_FILE_MB,
} from '@/domain/archive/exportFormat';
import { mapById } from '@/domain/record/record';
import { countText } from '@/domain/text/countText';
import type { Instant } from '@/domain/time/time';
import { logError } from '@/logger/logError';
import { mapInSlices } from '../device/slices';
import { inBatches, type ReportProgress } from './batches';
import { FILE_KINDS, type FileKind, type RecordList } from './contents';
import type { ExportFiles, FileToSave } from './exportFiles';

export interface ExportContext {
  db: Database;
  sha256: ExportFiles['sha256'];
  now: Instant;
  report: ReportProgress;
}

/** What the user should know about one file of an export. */
export interface FileRemark {
  name: string;
  text: string;
}

interface ListText {
  /** The JSON of the records, a batch to each. */
  batches: string[];
  unreadCount: number;
}

/** The files of an export. The manifest comes last, so a folder that has one is complete. */
export async function exportArchive(
  context: ExportContext,
): Promise<{ files: FileToSave[]; remarks: FileRemark[] }> {
  const files: FileToSave[] = [];
  const remarks: FileRemark[] = [];
  for (const fileKind of FILE_KINDS) {
    files.push(
      await exportFile(fileKind, context, (text) => remarks.push({ name: fileKind.name, text })),
    );
  }

  const manifest = manifestSchema.encode({
    kind: 'manifest',
    formatVersion: FORMAT_VERSION,
    exportedAt: context.now,
    files: await Promise.all(
      files.map(async ({ name, bytes }) => ({ name, sha256: await context.sha256(bytes) })),
    ),
  });
  const bytes = new TextEncoder().encode(`${JSON.stringify(manifest, null, 2)}\n`);
  return { files: [...files, { name: MANIFEST_NAME, bytes }], remarks };
}

/** Put together from pieces, because one `JSON.stringify` of years of History would freeze the screen. */
async function exportFile(
  { kind, name, lists }: FileKind,
  context: ExportContext,
  remark: (text: string) => void,
): Promise<FileToSave> {
  const report = (share: number): Promise<void> => context.report(`Writing ${name}`, share);
  const pieces = [`{\n  "kind": "${kind}",\n  "formatVersion": ${FORMAT_VERSION}`];
  for (const list of lists) {
    const { batches, unreadCount } = await exportList(list, context.db, report).catch(
      (error: unknown) => {
        logError(`The records of ${name} could not be listed.`, error);
        remark('Its records could not be read, and were left out.');
        return { batches: [], unreadCount: 0 };
      },
    );
    if (unreadCount > 0)
      remark(`Left out: ${countText(unreadCount, 'record')} that could not be read.`);
    pieces.push(
      `,\n  "${list.key}": [`,
      ...batches.map((batch, index) => (index === 0 ? batch : `,${batch}`)),
      '\n  ]',
    );
  }
  pieces.push('\n}\n');

  const encoder = new TextEncoder();
  const bytes = concatBytes(
    ...(await mapInSlices(
      pieces,
      (piece) => encoder.encode(piece),
      () => report(1),
    )),
  );
  if (bytes.length > MAX_FILE_BYTES)
    remark(
      `It is whole, but Leeway cannot import a file larger than ${MAX_FILE_MB} MB. Sync can still move it.`,
    );
  return { name, bytes };
}

async function exportList(
  { type, codec, listIds }: RecordList,
  db: Database,
  report: (share: number) => Promise<void>,
): Promise<ListText> {
  let unreadCount = 0;

  async function exportBatch(ids: string[], pause: () => Promise<void>): Promise<string> {
    const found = await db
      .read((sql) => SYNCED[type].table.findByIds(sql, ids))
      .catch((error: unknown) => {
        logError('Some records could not be read.', error);
        unreadCount += ids.length;
        return [];
      });
    const byId = mapById(found);
    const texts = await mapInSlices(
      ids.flatMap((id) => byId.get(id) ?? []),
      (record) => {
        const { data } = codec.safeEncode(record);
        if (data === undefined) unreadCount += 1;
        return data === undefined
          ? []
          : `\n${JSON.stringify(data, null, 2)}`.replaceAll('\n', '\n    ');
      },
      pause,
    );
    return texts.flat().join(',');
  }

  const batches = await inBatches(type, await db.read(listIds), report, exportBatch);
  return { batches: batches.filter((batch) => batch !== ''), unreadCount };
}
