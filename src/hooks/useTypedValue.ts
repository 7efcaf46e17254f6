import { useState } from 'react';
import type { Parsed } from '@/domain/text/input';

export interface TypedValue<T> {
  /** To spread onto a `Field`. */
  field: { value: string; message: string | null; onChangeText: (text: string) => void };
  isEdited: boolean;
  /** The text that the user saw before they typed. */
  seen: string;
  /** What the text means so far. */
  parsed: Parsed<T>;
  /** Reads what was typed. If it will not do, the field says why until the next keystroke. */
  read: () => Parsed<T>;
}

/** The state of one field. It follows `initial` until the user types. */
export function useTypedValue<T>(parse: (typed: string) => Parsed<T>, initial = ''): TypedValue<T> {
  const [typed, setTyped] = useState<{ text: string; over: string } | null>(null);
  const [message, setMessage] = useState<string | null>(null);
  const value = typed?.text ?? initial;
  const seen = typed?.over ?? initial;
  const parsed = parse(value);

  function onChangeText(text: string): void {
    setTyped({ text, over: seen });
    setMessage(null);
  }

  function read(): Parsed<T> {
    // Parsed again, since the time may have moved on since the field was drawn.
    const result = parse(value);
    setMessage(result.ok ? null : result.message);
    return result;
  }

  return { field: { value, message, onChangeText }, isEdited: typed !== null, seen, parsed, read };
}
