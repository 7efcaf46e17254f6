export type StorageFault = 'full' | 'readOnly' | 'busy' | 'damaged' | 'unknown';

/** SQLite's own wording, which expo-sqlite passes on in its errors' messages. */
const WORDING: [StorageFault, RegExp][] = [
  ['full', /disk is full/],
  ['readOnly', /readonly database/],
  ['busy', /is locked/],
  ['damaged', /image is malformed|not a database/],
];

/** The database refused a call, as opposed to an error in the code that made it. */
export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(cause: unknown) {
    super(String(cause), { cause });
    this.fault = WORDING.find(([, words]) => words.test(this.message))?.[0] ?? 'unknown';
  }
}

const ADVICE: Record<StorageFault, string> = {
  full: 'This device has no free space. Free some, then try again.',
  readOnly: 'Leeway’s storage cannot be written just now. Restart the device, then try again.',
  busy: 'Leeway’s storage was in use. Try again.',
  damaged: 'Leeway’s storage is damaged. Export from Settings to keep what can be read.',
  unknown: 'Try again, or close Leeway and open it again.',
};

/** Why something could not be stored, and what to do about it, in words for the user. */
export function storageAdvice(error: unknown): string {
  return ADVICE[error instanceof StorageError ? error.fault : 'unknown'];
}
