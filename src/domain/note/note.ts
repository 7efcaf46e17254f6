import type { CountedRecord } from '../record/editCounts';
import { countText } from '../text/countText';
import { countCharacters, fitsIn, isBlank, shortenTo } from '../text/input';

export const MAX_NOTE_LENGTH = 20_000;
const PREVIEW_LENGTH = 300;

export interface Note extends CountedRecord {
  /** Empty once the note is deleted. */
  body: string;
}

/** Why this text does not fit in a note, or null if it does. */
export function overflowMessage(body: string): string | null {
  if (fitsIn(MAX_NOTE_LENGTH, body)) return null;
  const excess = countText(countCharacters(body) - MAX_NOTE_LENGTH, 'character');
  return `That was not added: it is ${excess} more than a note holds. Try a second note.`;
}

/** A note with nothing visible in it is a deleted note. */
export function storedForm(body: string): string {
  return isBlank(body) ? '' : body;
}

/** The first line serves as the note's title. */
export function previewOf(body: string): { title: string; rest: string } {
  const [title = '', ...rest] = shortenTo(PREVIEW_LENGTH, body.trim()).split('\n');
  return { title, rest: rest.join(' ').trim() };
}
