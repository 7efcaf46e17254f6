import { z } from 'zod';
import {
  fileHeadSchema,
  FORMAT_VERSION,
  manifestSchema,
  type FileContent,
} from '@/domain/archive/exportFormat';
import type { StoredRecord } from '@/domain/record/record';
import type { ExportFiles, PickedFile } from './exportFiles';
import { inBatches, type ReportProgress } from './batches';
import { FILE_KINDS, type FileKind, type RecordList } from './contents';

const MAX_FILE_MB = 64;

const NOT_AN_EXPORT = 'It is not part of a Leeway export.';

/** Why a file cannot be imported, in words for the user. */
export class Rejection extends Error {}

export interface ReadFile {
  name: string;
  sha256: string;
  content: FileContent;
  /** Undefined for a manifest. */
  fileKind: FileKind | undefined;
}

export async function readFile(picked: PickedFile, { sha256 }: ExportFiles): Promise<ReadFile> {
  if (picked.size > MAX_FILE_MB * 1024 * 1024)
    throw new Rejection(`It is larger than ${MAX_FILE_MB} MB.`);
  const bytes = await picked.read();
  const head = fileHeadSchema.safeParse(parseJson(new TextDecoder().decode(bytes)));
  if (!head.success) throw new Rejection(NOT_AN_EXPORT);
  if (head.data.formatVersion > FORMAT_VERSION) {
    throw new Rejection('It was made by a newer version of Leeway. Update the app to import it.');
  }
  const fileKind = FILE_KINDS.find(({ kind }) => kind === head.data.kind);
  if (!fileKind && head.data.kind !== 'manifest') throw new Rejection(NOT_AN_EXPORT);
  return { name: picked.name, sha256: await sha256(bytes), content: head.data, fileKind };
}

export function readChecksums(manifest: ReadFile): string[] {
  return validate(manifestSchema.shape.files, manifest.content.files, ['files']).map(
    (file) => file.sha256,
  );
}

export async function readRecords(
  file: ReadFile,
  { key, codec }: RecordList,
  report: ReportProgress,
): Promise<StoredRecord[]> {
  const entries = validate(z.array(z.unknown()), file.content[key], [key]);
  const batches = await inBatches(entries, `Checking ${file.name}`, report, (batch, offset) =>
    batch.map((entry, index) => validate(codec, entry, [key, offset + index])),
  );
  return batches.flat();
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (/^\s*[^\s{]/.test(text))
      throw new Rejection(`${NOT_AN_EXPORT} Those files are JSON, saved as UTF-8.`, { cause });
    throw new Rejection('It is cut short or damaged.', { cause });
  }
}

function validate<T>(schema: z.ZodType<T>, value: unknown, place: PropertyKey[]): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const path = z.core.toDotPath([...place, ...(result.error.issues[0]?.path ?? [])]);
  throw new Rejection(`It holds something that Leeway cannot use, at ${path}.`);
}
