// What the files of an export hold. docs/export-format.md describes them.

import { z } from 'zod';
import { linksIn } from '../note/links';
import { EXPORTED_SETTINGS } from '../settings/settings';
import {
  endedBlockSchema,
  instantSchema,
  noteSchema,
  savedTimerSchema,
  settingRecordSchema,
  taskOrderSchema,
  taskSchema,
} from './recordSchemas';

export const FORMAT_VERSION = 2;

export const MANIFEST_NAME = 'manifest.json';

/** The largest file that an import takes. */
export const MAX_FILE_MB = 64;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** People read these files, so instants are written as dates. */
const date = z.codec(z.iso.datetime({ offset: true }), instantSchema, {
  decode: (text) => Date.parse(text),
  encode: (instant) => new Date(instant).toISOString(),
});

/** How every file begins, in this version of the format and in any later one. */
export const fileHeadSchema = z.looseObject({ kind: z.string(), formatVersion: z.int().min(1) });

export type FileContent = z.infer<typeof fileHeadSchema>;

export const manifestSchema = z.object({
  kind: z.literal('manifest'),
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: date,
  files: z.array(z.object({ name: z.string(), sha256: z.hash('sha256').toLowerCase() })),
});

export const exportedTask = taskSchema.extend({ createdAt: date, updatedAt: date });

export const exportedTaskOrder = taskOrderSchema.extend({ updatedAt: date });

export const exportedBlock = endedBlockSchema.extend({
  startedAt: date,
  endedAt: date,
  undoGaps: z.array(endedBlockSchema.shape.undoGaps.element.extend({ from: date })),
  deletedAt: z.null(),
  updatedAt: date,
});

export const exportedTimer = savedTimerSchema.extend({
  lastUsedAt: date,
  deletedAt: z.null(),
  updatedAt: date,
});

export const exportedNote = z.codec(
  noteSchema.extend({ updatedAt: date, links: z.array(z.string()) }),
  noteSchema,
  {
    decode: ({ links, ...note }) => note,
    encode: (note) => ({ ...note, edits: note.edits ?? null, links: linksIn(note.body) }),
  },
);

export const exportedSetting = settingRecordSchema(EXPORTED_SETTINGS, date);
