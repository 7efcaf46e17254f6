import { linksIn } from '../links';

test.each([
  ['See https://example.org/a, then stop.', ['https://example.org/a']],
  ['(https://example.org/wiki/Tea_(meal))', ['https://example.org/wiki/Tea_(meal)']],
  ['www.example.com', ['http://www.example.com']],
  ['https://example.org and https://example.org', ['https://example.org']],
])('"%s" has the links %j', (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test.each([
  'javascript:alert(1)',
  'file:///notes.txt',
  'ftp://example.org',
  'post@example.org',
  'leeway://block',
])('%s is no link', (text) => {
  expect(linksIn(text)).toEqual([]);
});
