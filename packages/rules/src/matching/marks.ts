import { foldText, unfoldRanges, type TextRange } from './fold';
import { wordsAt } from './lexicon';
import type { SearchQuery } from './query';
import { pairEndingAt, tokenize } from './tokens';

const LONGEST_WORD_UNITS = 8;

/** Most of a Chinese text cannot begin a match, and one look at each character shows it. */
function* stretchesToRead(
  { marked }: SearchQuery,
  folded: string,
): Generator<TextRange> {
  let start = -1;
  let end = 0;
  for (let at = 0; at < folded.length; at++) {
    const unit = folded.charCodeAt(at);
    const isChineseOrMark = unit < 0x30 || (unit >= 0x3000 && unit < 0xa000);
    if (!isChineseOrMark || marked.hasNumber || marked.firstUnits.has(unit)) {
      start = start < 0 ? at : start;
      end = at + LONGEST_WORD_UNITS;
    } else if (start >= 0 && at >= end) {
      yield { start, end };
      start = -1;
    }
  }
  if (start >= 0) {
    yield { start, end };
  }
}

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

/** Where a text holds the query's words, or others that mean the same. */
export function findMarks(query: SearchQuery, text: string): TextRange[] {
  const { spellings, concepts, firstKeys, hasNumber } = query.marked;
  const isAsked = (concept: string): boolean => concepts.has(concept);
  const folded = foldText(text);
  const ranges: TextRange[] = [];
  for (const { start, end } of stretchesToRead(query, folded)) {
    const tokens = tokenize(folded.slice(start, end));
    tokens.forEach((token, from) => {
      let to = spellings.has(pairEndingAt(tokens, from + 1) ?? '')
        ? from + 2
        : spellings.has(token.key)
          ? from + 1
          : 0;
      if (hasNumber || firstKeys.has(token.key)) {
        for (const word of wordsAt(tokens, from)) {
          if (
            word.meaning.concepts.some(isAsked) ||
            word.meaning.implied.some(isAsked)
          ) {
            to = Math.max(to, word.to);
          }
        }
      }
      if (to > 0) {
        ranges.push({
          start: start + token.start,
          end: start + (tokens[to - 1]?.end ?? 0),
        });
      }
    });
  }
  return joinTouching(unfoldRanges(text, ranges));
}
