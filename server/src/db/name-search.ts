import { foldText } from '@hk-life-q/rules/matching';

function charactersOf(name: string): string[] {
  return [...foldText(name)];
}

function pairsOf(characters: string[]): string[] {
  return characters.slice(1).map((character, at) => characters[at] + character);
}

/** What is stored for a name: its characters and their pairs, in one script, width and case. */
export function piecesOfName(name: string): string[] {
  const characters = charactersOf(name);
  return [...characters, ...pairsOf(characters)];
}

/** What a name must hold to match. Pairs are far rarer than letters, so the index stays quick. */
export function piecesOfQuery(typed: string): string[] {
  const characters = charactersOf(typed);
  return characters.length > 1 ? pairsOf(characters) : characters;
}
