const DIGIT = /\p{Nd}/u;

/** Invisible marks, such as those for direction that a right-to-left keyboard puts around a number. */
const FORMAT_MARKS = /\p{Cf}/gu;

/** Rewrites the digits of any script as 0 to 9, so that "٢٥" and "２５" both read "25". */
export function toAsciiDigits(typed: string): string {
  const characters = Array.from(typed.normalize('NFKC').replace(FORMAT_MARKS, ''));
  return characters
    .map((character) => (DIGIT.test(character) ? valueOf(character) : character))
    .join('');
}

/** Digits alone, with any spaces around them. `Number` would also take "1e2" and "0x10". */
export function toWholeNumber(typed: string): number | null {
  const digits = toAsciiDigits(typed).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Unicode lists each script's digits in order from zero, and some scripts' lists are adjacent. */
function valueOf(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let digitsBefore = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - digitsBefore - 1))) digitsBefore += 1;
  return digitsBefore % 10;
}
