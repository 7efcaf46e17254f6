import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { countText } from '../text/countText';
import type { Parsed } from '../text/input';

export const SECRET_BYTES = 16;

const WORD_COUNT = 12;

export function toRecoveryWords(secret: Uint8Array): string[] {
  return entropyToMnemonic(secret, wordlist).split(' ');
}

/** Forgives case, numbering, commas and extra spaces. */
export function parseRecoveryWords(typed: string): Parsed<Uint8Array> {
  const words =
    typed
      .normalize('NFKC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const unknown = words.findIndex((word) => !wordlist.includes(word));
  if (unknown >= 0) {
    return {
      ok: false,
      message: `Word ${unknown + 1}, “${words[unknown]}”, is not a recovery word. Check its spelling.`,
    };
  }
  if (words.length !== WORD_COUNT) {
    return {
      ok: false,
      message: `That is ${countText(words.length, 'word')}. There should be ${WORD_COUNT}.`,
    };
  }
  const mnemonic = words.join(' ');
  if (!validateMnemonic(mnemonic, wordlist)) {
    return {
      ok: false,
      message: 'These words do not belong together. Check each one, and their order.',
    };
  }
  return { ok: true, value: mnemonicToEntropy(mnemonic, wordlist) };
}
