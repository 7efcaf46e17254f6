/** A `www.` inside a word or an email address starts nothing. */
const START = /https?:\/\/|(?<![\w@./-])www\./.source;

/** A link ends at a space, a bracket, a quotation mark or full-width punctuation. */
const CHARACTER = /[^\s<>()[\]"`“”«»…\u3000-\u303f\uff01-\uff0f\uff1a-\uff1f]/.source;

/** Brackets that open and close inside a link belong to it, as in `/wiki/Tea_(meal)`. */
const BRACKETED = `[([]${CHARACTER}*[)\\]]`;

const NOT_AFTER_PUNCTUATION = /(?<![.,:;!?'’*])/.source;

const LINK = new RegExp(`(?:${START})(?:${CHARACTER}|${BRACKETED})+${NOT_AFTER_PUNCTUATION}`, 'gi');

/** The web addresses in a text, each once. */
export function linksIn(text: string): string[] {
  const links = text.match(LINK) ?? [];
  return [...new Set(links.map((link) => link.replace(/^www\./i, 'http://www.')))];
}
