import { CUE_LEVELS } from '../cue/cue';
import { isValidStoredCue, type RepeatableCue } from '../cue/repeatableCue';
import type { StoredRecord } from '../record/record';

export const RING_AGAIN_CHOICES_MIN = [1, 3, 5, 10, 15] as const;
export const REGULAR_CUE_CHOICES_MIN = [10, 20, 30] as const;

/** How far a setting goes beyond its device. One that is synced is exported too. */
type Reach = 'device' | 'exported' | 'synced';

interface Setting<Value> {
  initial: Value;
  reach: Reach;
  allows(value: unknown): boolean;
}

function oneOf<const Value>(
  choices: readonly Value[],
  initial: NoInfer<Value>,
  reach: Reach,
): Setting<Value> {
  return { initial, reach, allows: (value) => choices.some((choice) => choice === value) };
}

/** Something that the app keeps for itself on this device. It is null until then. */
function remembered<Value>(allows: Setting<Value>['allows']): Setting<Value | null> {
  return { initial: null, reach: 'device', allows };
}

const SETTINGS = {
  cueCeiling: oneOf(CUE_LEVELS, 2, 'exported'),
  earlyBuzz: oneOf([true, false], false, 'exported'),
  /** "While I am over, cue me every". Null is Never. */
  regularCueMin: oneOf([null, ...REGULAR_CUE_CHOICES_MIN], null, 'exported'),
  ringAgainMin: oneOf(RING_AGAIN_CHOICES_MIN, 5, 'synced'),
  runway: oneOf([true, false], false, 'synced'),
  showSeconds: oneOf([true, false], true, 'exported'),
  theme: oneOf(['system', 'light', 'dark'], 'system', 'exported'),
  bgPhotoName: remembered<string>((name) => typeof name === 'string'),
  lastLengthMin: remembered<number>(Number.isInteger),
  /** "Cue me at", which belongs to no block. */
  timeCue: remembered<RepeatableCue>(isValidStoredCue),
};

export type SettingName = keyof typeof SETTINGS;

export type Settings = { [Name in SettingName]: (typeof SETTINGS)[Name]['initial'] };

/** A setting that has been changed, with its name as its id. */
export interface SettingRecord extends StoredRecord {
  value: unknown;
}

const NAMES = Object.keys(SETTINGS) as SettingName[];

export const SYNCED_SETTINGS = NAMES.filter((name) => SETTINGS[name].reach === 'synced');
export const EXPORTED_SETTINGS = NAMES.filter((name) => SETTINGS[name].reach !== 'device');

export function isSettingAmong(names: SettingName[], { id, value }: SettingRecord): boolean {
  return names.some((name) => name === id && SETTINGS[name].allows(value));
}

/** A setting with no record, or with a damaged one, has its initial value. */
export function toSettings(changed: SettingRecord[]): Settings {
  const entries = NAMES.map((name) => {
    const record = changed.find((candidate) => isSettingAmong([name], candidate));
    return [name, record ? record.value : SETTINGS[name].initial];
  });
  return Object.fromEntries(entries) as Settings;
}

export const DEFAULT_SETTINGS = toSettings([]);
