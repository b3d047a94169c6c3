import type { Entry, NameWord } from './gazetteer.ts';
import type { Likeness } from './vocabulary.ts';
import type { HouseNumber } from '../text/house-number.ts';
import type { Term } from '../text/query.ts';
import type { Word } from '../text/words.ts';

/** A term, with the listed words that it may stand for. */
export type Clue = { term: Term; readings: Map<Word, Likeness> };
export type Pair = { term: Term; named: NameWord; likeness: Likeness };

/** The typed terms laid against one entry's name. */
export type Alignment = {
  entry: Entry;
  pairs: Pair[];
  house: HouseNumber | null;
  namePhrase: number;
  housePhrase: number;
  /** Words of the name that were not typed. */
  omitted: NameWord[];
  /** Terms that are neither in the name nor the house. */
  extra: Term[];
};

const CLOSEST_FIRST: Likeness[] = ['same', 'synonym', 'begun', 'inflected', 'slip', 'twoSlips'];

function pairUp(entry: Entry, clues: Clue[]): Pair[] {
  const possible: Pair[] = [];
  for (const { term, readings } of clues) {
    for (const named of entry.words) {
      const likeness = readings.get(named.word);
      if (likeness) possible.push({ term, named, likeness });
    }
  }
  possible.sort((a, b) => CLOSEST_FIRST.indexOf(a.likeness) - CLOSEST_FIRST.indexOf(b.likeness));
  const pairs: Pair[] = [];
  for (const pair of possible) {
    const taken = pairs.some(({ term, named }) => term === pair.term || named === pair.named);
    if (!taken) pairs.push(pair);
  }
  return pairs;
}

/** Pairs words in any order. An undeclared house is the first number after the name, or else before. */
export function align(entry: Entry, clues: Clue[]): Alignment {
  const pairs = pairUp(entry, clues);
  const spare = clues
    .map(({ term }) => term)
    .filter((term) => !pairs.some((pair) => pair.term === term));
  const namePhrase =
    (pairs.find(({ named }) => named.role === 'name') ?? pairs[0])?.term.phrase ?? 0;
  const houseTerm =
    spare.find(({ declared }) => declared) ??
    spare.find(({ house, phrase }) => house && phrase >= namePhrase) ??
    spare.find(({ house }) => house);
  return {
    entry,
    pairs,
    house: houseTerm?.house ?? null,
    namePhrase,
    housePhrase: houseTerm?.phrase ?? namePhrase,
    omitted: entry.words.filter((named) => !pairs.some((pair) => pair.named === named)),
    extra: spare.filter((term) => term !== houseTerm),
  };
}
