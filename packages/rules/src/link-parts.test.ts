import { expect, it } from 'vitest';

import { splitAtLinks } from './link-parts';

it.each([
  [
    '睇下https://example.com/a?b=1就知',
    'https://example.com/a?b=1',
    'example.com',
  ],
  [
    'See (HTTP://Example.com:8080/x).',
    'HTTP://Example.com:8080/x',
    'example.com',
  ],
  ['https://example.com/a_(b)', 'https://example.com/a_(b)', 'example.com'],
  [
    'https://bank.example@a@other.example/',
    'https://bank.example@a@other.example/',
    'other.example',
  ],
  [
    'https://other.example/@bank.example',
    'https://other.example/@bank.example',
    'other.example',
  ],
  [
    'https://other.example\\@bank.example',
    'https://other.example',
    'other.example',
  ],
])('finds where %s really leads', (text, link, host) => {
  const parts = splitAtLinks(text);
  expect(parts.filter(part => part.host)).toEqual([{ text: link, host }]);
  expect(parts.map(part => part.text).join('')).toBe(text);
});

it.each([
  'tel:999',
  'ftp://example.com',
  'https://',
  'https://%65xample.com',
  'https://bank.example@%65.example',
])('leaves %s as text', text => {
  expect(splitAtLinks(text)).toEqual([{ text }]);
});
