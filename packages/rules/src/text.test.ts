import { expect, test } from 'vitest';

import { chooseLanguage } from './language';
import { TEXT_LIMITS } from './limits';
import {
  countCharacters,
  excerptOf,
  findTextProblem,
  fitLines,
  tidyText,
} from './text';

test.each([
  ['𨋢', 1],
  ['👨‍👩‍👧‍👦', 1],
  ['🇭🇰', 1],
  ['cafe\u0301', 4],
  ['\u3000 按金 \n', 2],
  ['a\r\nb', 3],
  ['\u200b\u200d\u3164\ufeff', 0],
])('%j counts as %i', (text, count) => {
  expect(countCharacters(text)).toBe(count);
});

test.each(['\n', '\r\n\r\n', '\v', '\f', '\u0085', '\u2028', '\u2029'])(
  '%j is one space in a title, and stays in the details',
  lineBreak => {
    const typed = `lease${lineBreak}deposit`;
    expect(fitLines(typed, TEXT_LIMITS.questionTitle)).toBe('lease deposit');
    expect(fitLines(typed, TEXT_LIMITS.questionBody)).toBe(typed);
  },
);

test('a problem says how far the text is from its limit', () => {
  const limit = { min: 5, max: 8 };
  expect(findTextProblem('點算', limit)).toEqual({
    code: 'too_short',
    count: 3,
    limit: 5,
  });
  expect(findTextProblem('𨋢'.repeat(10), limit)).toEqual({
    code: 'too_long',
    count: 2,
    limit: 8,
  });
  expect(findTextProblem('𨋢'.repeat(8), limit)).toBeUndefined();
});

test('tidying changes no character of any script', () => {
  expect(tidyText(' 房东 ＭＰＦ \uf900 e\u0301 ')).toBe(
    '房东 ＭＰＦ \uf900 e\u0301',
  );
});

test('an excerpt is one line and never cuts a character', () => {
  expect(excerptOf('一\n\n👨‍👩‍👧‍👦𨋢四', 4)).toBe('一 👨‍👩‍👧‍👦𨋢…');
  expect(excerptOf('from noon on', 6)).toBe('from…');
  expect(excerptOf('from noon on', 9)).toBe('from noon…');
  expect(excerptOf('noon', 1)).toBe('n…');
  expect(excerptOf('𨋢𨋢', 2)).toBe('𨋢𨋢');
});

test.each([
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh_CN'], 'zh-Hans'],
  [['yue-Hant'], 'zh-Hant'],
  [['tl-PH', 'zh-TW'], 'zh-Hant'],
  [['id'], 'en'],
])('a device set to %j gets %s', (tags, language) => {
  expect(chooseLanguage(tags)).toBe(language);
});
