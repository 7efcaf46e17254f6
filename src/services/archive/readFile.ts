import { z } from 'zod';
import {
  fileHeadSchema,
  FORMAT_VERSION,
  manifestSchema,
  MAX_FILE_BYTES,
  MAX_FILE_MB,
  type FileContent,
} from '@/domain/archive/exportFormat';
import type { StoredRecord } from '@/domain/record/record';
import { mapInSlices } from '../device/slices';
import type { ReportProgress } from './batches';
import { FILE_KINDS, type FileKind, type RecordList } from './contents';
import type { Bytes, ExportFiles, PickedFile } from './exportFiles';

const DECODED_AT_A_TIME = 64 * 1024;

// A value takes far more memory than its text, and each fault that a schema finds takes more still.
// No file or record that Leeway writes comes near either limit.
const MAX_VALUES = 3_000_000;
const MAX_ENTRY_LENGTH = 512 * 1024;

const NOT_AN_EXPORT = 'It is not part of a Leeway export.';

/** Why a file cannot be imported, in words for the user. */
export class Rejection extends Error {}

export interface ParsedFile {
  name: string;
  sha256: string;
  content: FileContent;
  /** Undefined for a manifest. */
  fileKind: FileKind | undefined;
}

export async function readFile(
  picked: PickedFile,
  sha256: ExportFiles['sha256'],
  report: ReportProgress,
): Promise<ParsedFile> {
  if (picked.size > MAX_FILE_BYTES) throw new Rejection(`It is larger than ${MAX_FILE_MB} MB.`);
  const bytes = await picked.read();
  if (String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04') {
    throw new Rejection('It is a zip file. Unzip it, then pick the files that were inside.');
  }
  const text = await decode(bytes, (share) => report(`Reading ${picked.name}`, share));
  await report(`Reading ${picked.name}`, 1);

  const head = fileHeadSchema.safeParse(parseJson(text));
  if (!head.success) throw new Rejection(NOT_AN_EXPORT);
  if (head.data.formatVersion > FORMAT_VERSION) {
    throw new Rejection('It was made by a newer version of Leeway. Update the app to import it.');
  }
  const fileKind = FILE_KINDS.find(({ kind }) => kind === head.data.kind);
  if (!fileKind && head.data.kind !== 'manifest') throw new Rejection(NOT_AN_EXPORT);
  return { name: picked.name, sha256: await sha256(bytes), content: head.data, fileKind };
}

export function readListedFiles(manifest: ParsedFile): { name: string; sha256: string }[] {
  return validate(manifestSchema.shape.files, manifest.content.files, ['files']);
}

export function readRecords(
  file: ParsedFile,
  { key, codec }: RecordList,
  report: ReportProgress,
): Promise<StoredRecord[]> {
  const entries = file.content[key];
  if (!Array.isArray(entries)) throw unusable([key]);
  return mapInSlices<unknown, StoredRecord>(
    entries,
    (entry, index) => validate(codec, entry, [key, index]),
    (share) => report(`Checking ${file.name}`, share),
  );
}

async function decode(bytes: Bytes, report: (share: number) => Promise<void>): Promise<string> {
  const decoder = new TextDecoder();
  const offsets = Array.from(
    { length: Math.ceil(bytes.length / DECODED_AT_A_TIME) },
    (_, index) => index * DECODED_AT_A_TIME,
  );
  let valueCount = 0;

  function decodePiece(offset: number): string {
    const piece = decoder.decode(bytes.subarray(offset, offset + DECODED_AT_A_TIME), {
      stream: true,
    });
    // In JSON, one of these stands before every value but the outermost.
    valueCount += piece.match(/[{[,]/g)?.length ?? 0;
    if (valueCount > MAX_VALUES)
      throw new Rejection('It holds more entries than Leeway can import.');
    return piece;
  }

  return (await mapInSlices(offsets, decodePiece, report)).join('');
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
  if (JSON.stringify(value ?? null).length > MAX_ENTRY_LENGTH) throw unusable(place);
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw unusable([...place, ...(result.error.issues[0]?.path ?? [])]);
}

function unusable(place: PropertyKey[]): Rejection {
  return new Rejection(`It holds something that Leeway cannot use, at ${z.core.toDotPath(place)}.`);
}
