/** What came of reading something the user typed: a value, or a line that says what to change. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string };

/** Leaves out the second half of each surrogate pair, so that an emoji does not count as two. */
export function countCharacters(text: string): number {
  return text.replace(/[\uDC00-\uDFFF]/g, '').length;
}

export function fitsIn(limit: number, text: string): boolean {
  return text.length <= limit || countCharacters(text) <= limit;
}

/** Reads one line of text, which may be empty. */
export function parseLine(typed: string, limit: number): Parsed<string> {
  const line = toOneLine(typed);
  if (fitsIn(limit, line)) return { ok: true, value: line };
  return { ok: false, message: `There is room for ${limit} characters here. Shorten it a little.` };
}

/** Also true of text that holds only characters which draw nothing, such as a zero-width space. */
export function isBlank(text: string): boolean {
  return !/[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);
}

/** Pasted and dictated text often brings line breaks and stray spaces with it. */
export function toOneLine(text: string): string {
  return isBlank(text) ? '' : text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Two characters that are drawn as one: a letter and its accent, or parts of an emoji or a flag. */
const JOINED_PAIR = /^(\u200d.|.[\p{M}\p{Cf}\p{Emoji_Modifier}]|\p{Regional_Indicator}{2})$/u;

/** For text that nobody is there to shorten. It never cuts an emoji in half. */
export function shortenTo(limit: number, text: string): string {
  // No character is longer than two UTF-16 units, so the rest of a long text need not be read.
  const characters = Array.from(text.slice(0, 2 * limit + 2));
  if (characters.length <= limit) return text;
  let end = limit - 1;
  while (end > 0 && JOINED_PAIR.test(characters.slice(end - 1, end + 1).join(''))) end -= 1;
  return `${characters.slice(0, end).join('')}…`;
}
