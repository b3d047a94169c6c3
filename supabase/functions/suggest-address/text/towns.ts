import { groupBy } from '../group.ts';
import type { Term } from './query.ts';
import { slipsBetween } from './slips.ts';
import { soundOf } from './spelling.ts';
import { OTHER_TOWNS, SERVED_TOWNS } from './town-names.ts';
import { splitWords, toWord, type Word } from './words.ts';

const sounds = (words: string): string[] => splitWords(words).map(soundOf);

const REGION = splitWords('область обл край республика респ oblast obl krai kray region');
const TOWN_MARK = splitWords('город гор г gorod');
const VILLAGE_MARK = splitWords('деревня дер поселок пос пгт село');
const CITY_WORDS = sounds('москва moscow санкт петербург petersburg');
const SERVED_WORDS = [...CITY_WORDS, ...sounds(`Московский ${SERVED_TOWNS.join(' ')}`)];
const TOWN_ENDING = /(?:[сц]к|град|бург|sk|grad|burg)$/;

const isOneOf = (term: Term | undefined, list: string[]): boolean =>
  list.includes(term?.word?.text ?? '');

function resembles({ sound }: Word, list: string[]): boolean {
  const limit = sound.length < 7 ? 1 : 2;
  return list.some(
    (known) => known.startsWith(sound) || slipsBetween(sound, known, limit) <= limit,
  );
}

function finderOf(towns: string[]): (terms: Term[]) => Term[] {
  const byFirstWord = groupBy(
    towns.map((town) => splitWords(town).map(toWord)),
    (words) => [words[0]?.sound],
  );
  const spells = (typed: Word | null | undefined, word: Word): boolean =>
    typed?.cyrillic ? typed.text === word.text : typed?.sound === word.sound;
  return (terms) =>
    terms.flatMap((term, at) => {
      const town = byFirstWord
        .get(term.word?.sound)
        ?.find((words) => words.every((word, offset) => spells(terms[at + offset]?.word, word)));
      return terms.slice(at, at + (town?.length ?? 0));
    });
}

const findServedTowns = finderOf(SERVED_TOWNS);
const findOtherTowns = finderOf(OTHER_TOWNS);

/** Whether a word is one of the two cities' names, cut short or mistyped. */
export const isCityWord = (word: Word): boolean => resembles(word, CITY_WORDS);

const phraseMates = (term: Term, terms: Term[]): Term[] =>
  terms.filter((other) => other !== term && other.phrase === term.phrase && !other.house);

function follows(marks: string[], term: Term, terms: Term[]): boolean {
  const [opener] = phraseMates(term, terms);
  const before = terms[terms.indexOf(term) - 1];
  return term.word?.kind === 'name' && opener === before && isOneOf(before, marks);
}

/** A town on no list gives itself away: "г. Кимры", or "Урюпинск" set apart from a street. */
function looksLikeTown(term: Term, at: number, terms: Term[]): boolean {
  if (!term.word) return false;
  const setApart =
    TOWN_ENDING.test(term.word.text) &&
    phraseMates(term, terms).length === 0 &&
    terms[at + 1]?.phrase !== term.phrase &&
    terms.some((other) => other !== term && other.word?.kind === 'name');
  return (setApart || follows(TOWN_MARK, term, terms)) && !resembles(term.word, SERVED_WORDS);
}

/** Drops a town's name where it is plainly a street's, as in "Железнодорожный проезд". */
function exceptStreets(towns: Term[], terms: Term[]): Term[] {
  return towns.filter((town) => {
    const mates = phraseMates(town, terms).filter((mate) => !towns.includes(mate));
    return mates.length === 0 || mates.some((mate) => mate.word?.kind !== 'type');
  });
}

/** The terms that name a town within the two cities, such as Колпино, or a village that may be. */
export function suburbTerms(terms: Term[]): Term[] {
  const villages = terms.filter((term) => follows(VILLAGE_MARK, term, terms));
  return exceptStreets([...findServedTowns(terms), ...villages], terms);
}

/** The terms that may name a town or region with no delivery. A street can still claim them. */
export function otherTownTerms(terms: Term[]): Term[] {
  // New Moscow's towns are still written with the region that they left.
  const regions =
    findServedTowns(terms).length > 0 ? [] : terms.filter((term) => isOneOf(term, REGION));
  const towns = [...findOtherTowns(terms), ...terms.filter(looksLikeTown)];
  return [...regions, ...exceptStreets(towns, terms)];
}
