import { z } from 'zod';

/** What came of reading something the user typed: a value, or a line that says what to change. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string };

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): Parsed<T> {
  const result = schema.safeParse(input);
  if (result.success) return { ok: true, value: result.data };
  return { ok: false, message: result.error.issues[0]?.message ?? result.error.message };
}

/** Counts code points, so that an emoji is not charged as two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function textUpTo(limit: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= limit || countCharacters(text) <= limit,
      `There is room for ${limit.toLocaleString('en')} characters here. Shorten it a little.`,
    );
}

/** Pasted and dictated text often brings line breaks and stray spaces with it. */
export function toOneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** For text that nobody is there to shorten. */
export function shortenTo(limit: number, text: string): string {
  const characters = Array.from(text);
  return characters.length <= limit ? text : `${characters.slice(0, limit - 1).join('')}…`;
}
