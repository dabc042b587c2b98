import { FOLD_FROM, FOLD_TO } from './script-table.generated';

const ACCENT_OR_INVISIBLE = /[\p{M}\p{Default_Ignorable_Code_Point}\u2800]/gu;
const PLAIN_ASCII = /^[ -~]*$/;

/** Builds a table on first use, so that importing this package costs nothing. */
export function lazily<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

const simplifiedForms = lazily(() => {
  const targets = Array.from(FOLD_TO);
  return new Map(Array.from(FOLD_FROM, (from, at) => [from, targets[at]]));
});

// Holds the basic plane only, which bounds its size.
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = Array.from(
      character
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENT_OR_INVISIBLE, ''),
      part => simplifiedForms().get(part) ?? part,
    ).join('');
    if (character.length === 1) {
      foldedCharacters.set(character, folded);
    }
  }
  return folded;
}

/**
 * One spelling for every script, width, case and accent, with invisible
 * characters dropped. It is for comparing only: never show folded text.
 */
export function foldText(text: string): string {
  if (PLAIN_ASCII.test(text)) {
    return text.toLowerCase();
  }
  let folded = '';
  for (const character of text) {
    folded += foldCharacter(character);
  }
  return folded;
}

/** Offsets in UTF-16 code units, as `slice` takes them. */
export type TextRange = { start: number; end: number };

/** Turns ranges of `foldText(text)` into the ranges of `text` that they came from. */
export function unfoldRanges<Range extends TextRange>(
  text: string,
  ranges: readonly Range[],
): Range[] {
  if (ranges.length === 0) {
    return [];
  }
  const starts: number[] = [];
  const ends: number[] = [];
  let offset = 0;
  for (const character of text) {
    const { length } = foldCharacter(character);
    for (let unit = 0; unit < length; unit++) {
      starts.push(offset);
      ends.push(offset + character.length);
    }
    offset += character.length;
    // An accent stays with the letter before it.
    if (length === 0 && ends.length > 0) {
      ends[ends.length - 1] = offset;
    }
  }
  return ranges.map(range => ({
    ...range,
    start: starts[range.start] ?? offset,
    end: ends[range.end - 1] ?? offset,
  }));
}
