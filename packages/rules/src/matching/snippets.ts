import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { foldText, unfoldRanges, type TextRange } from './fold';
import { wordsAt } from './lexicon';
import type { SearchQuery } from './query';
import { pairEndingAt, tokenize } from './tokens';

/** Text as its author typed it, with the ranges to highlight, in order. */
export type MarkedText = { text: string; marks: TextRange[] };

const SNIPPET_UNITS = 90;
const LEAD_IN_UNITS = 16;
const SCAN_UNITS = 240;
const SCAN_OVERLAP_UNITS = 40;

function joinTouching(ranges: TextRange[]): TextRange[] {
  const joined: TextRange[] = [];
  for (const range of ranges) {
    const last = joined[joined.length - 1];
    if (last && range.start <= last.end) {
      last.end = Math.max(last.end, range.end);
    } else {
      joined.push(range);
    }
  }
  return joined;
}

function findMarks(query: SearchQuery, text: string): TextRange[] {
  const { spellings, concepts } = query.marked;
  const tokens = tokenize(foldText(text));
  const ranges: TextRange[] = [];
  const mark = (from: number, to: number): void => {
    ranges.push({
      start: tokens[from]?.start ?? 0,
      end: tokens[to - 1]?.end ?? 0,
    });
  };
  tokens.forEach(({ key }, at) => {
    if (spellings.has(pairEndingAt(tokens, at + 1) ?? '')) {
      mark(at, at + 2);
    } else if (spellings.has(key)) {
      mark(at, at + 1);
    }
    for (const { to, meaning } of wordsAt(tokens, at)) {
      if (
        meaning.concepts.some(concepts.has, concepts) ||
        meaning.implied.some(concepts.has, concepts)
      ) {
        mark(at, to);
      }
    }
  });
  return joinTouching(unfoldRanges(text, ranges));
}

/** The whole of a short text, such as a title, with its matches marked. */
export function markMatches(query: SearchQuery, text: string): MarkedText {
  return { text, marks: findMarks(query, text) };
}

/** A long text is read piece by piece, and only as far as its first match. */
function findFirstMatch(query: SearchQuery, text: string): number {
  for (let from = 0; from < text.length; from += SCAN_UNITS) {
    const start = cutNear(text, from);
    const end = cutNear(text, from + SCAN_UNITS + SCAN_OVERLAP_UNITS);
    const [first] = findMarks(query, text.slice(start, end));
    if (first) {
      return start + first.start;
    }
  }
  return 0;
}

const LONGEST_CUT_SHIFT = 24;
const ORDINARY_CHARACTER = /[ \u3000-\u3029\u3400-\u9fff\uff01-\uff5e]/;

/** A place at or just before `at` that splits no word, emoji or accented letter. */
function cutNear(text: string, at: number): number {
  if (at <= 0 || at >= text.length) {
    return Math.max(0, Math.min(at, text.length));
  }
  const floor = Math.max(0, at - LONGEST_CUT_SHIFT);
  for (let cut = at; cut >= floor; cut--) {
    if (ORDINARY_CHARACTER.test(text.charAt(cut))) {
      return cut;
    }
  }
  let cut = floor;
  for (const { index } of graphemeSegments(text.slice(floor, at + 2))) {
    cut = floor + index <= at ? floor + index : cut;
  }
  return cut;
}

/** A line or two around the first match, or the opening when there is none. */
export function snippetOf(query: SearchQuery, text: string): MarkedText {
  const line = text.replace(/\s+/g, ' ').trim();
  const first = line.length > SNIPPET_UNITS ? findFirstMatch(query, line) : 0;
  const start = cutNear(line, first - LEAD_IN_UNITS);
  const end = cutNear(line, start + SNIPPET_UNITS);
  return markMatches(
    query,
    (start > 0 ? '…' : '') +
      line.slice(start, end).trim() +
      (end < line.length ? '…' : ''),
  );
}
