import { LinkifyIt } from 'linkify-it';

// Email addresses are matched too, only so that their domains are not taken for links.
const finder = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: true });

/** The web addresses in a text, each once. Nothing but http and https is ever a link. */
export function linksIn(text: string): string[] {
  const found = finder.match(text) ?? [];
  return [...new Set(found.map((link) => link.url).filter((url) => /^https?:\/\//i.test(url)))];
}
