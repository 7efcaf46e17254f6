import { linksIn } from '../links';

test.each([
  ['See https://example.org/a, then stop.', ['https://example.org/a']],
  ['(https://example.org/wiki/Tea_(meal))', ['https://example.org/wiki/Tea_(meal)']],
  ['README.md, tired.It and 请看https://example.com/menu', ['https://example.com/menu']],
  ['请看www.example.com。谢谢', ['http://www.example.com']],
  ['https://example.org/menu: the soup', ['https://example.org/menu']],
  ['[menu](https://example.org:8080/?a[]=1)', ['https://example.org:8080/?a[]=1']],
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
  'example.org',
  'awww.nice',
  'https://',
])('%s is no link', (text) => {
  expect(linksIn(text)).toEqual([]);
});
