import { z } from 'zod';
import { cueLevelSchema } from '../cue/cue';
import { repeatableCueSchema } from '../cue/repeatableCue';
import { MAX_LENGTH_MIN } from '../time/length';
import type { StoredRecord } from '../record/record';
import type { Instant } from '../time/time';

export const RING_AGAIN_CHOICES_MIN = [1, 3, 5, 10, 15] as const;
export const REGULAR_CUE_CHOICES_MIN = [10, 20, 30] as const;

export const settingsSchema = z.object({
  cueCeiling: cueLevelSchema.default(2),
  ringAgainMin: z.literal(RING_AGAIN_CHOICES_MIN).default(5),
  /** "While I am over, cue me every". Null is Never. */
  regularCueMin: z.literal(REGULAR_CUE_CHOICES_MIN).nullable().default(null),
  earlyBuzz: z.boolean().default(false),
  /** "Cue me at". It is kept here because it belongs to the device, and to no block. */
  timeCue: repeatableCueSchema.nullable().default(null),
  runway: z.boolean().default(false),
  showSeconds: z.boolean().default(true),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  bgPhotoName: z.string().nullable().default(null),
  lastLengthMin: z.int().min(1).max(MAX_LENGTH_MIN).nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export type SettingName = keyof Settings;

/** A setting that the user has changed, with its name as its id. */
export interface SettingRecord extends StoredRecord {
  value: unknown;
}

export function settingRecordSchema(
  names: SettingName[],
  updatedAt: z.ZodType<Instant>,
): z.ZodType<SettingRecord> {
  return z.union(
    names.map((name) =>
      z.object({ id: z.literal(name), value: settingsSchema.shape[name].unwrap(), updatedAt }),
    ),
  );
}
