import { groupBy } from '../group.ts';
import type { Term } from './query.ts';
import { slipsBetween } from './slips.ts';
import { soundOf } from './spelling.ts';
import { OTHER_TOWNS, SERVED_TOWNS } from './town-names.ts';
import { splitWords, toWord, type Word } from './words.ts';

const sounds = (words: string): string[] => splitWords(words).map(soundOf);

const REGION = sounds('область обл край республика респ region');
const TOWN_MARK = sounds('город гор г');
const CITY_WORDS = sounds('москва moscow санкт петербург petersburg ленинград');
const SERVED_WORDS = [...CITY_WORDS, ...sounds(`Московский ${SERVED_TOWNS.join(' ')}`)];
const TOWN_ENDING = /(?:[сц]к|град|бург|sk|grad|burg)$/;

const isOneOf = (term: Term | undefined, list: string[]): boolean =>
  list.includes(term?.word?.sound ?? '');

const resembles = ({ sound }: Word, list: string[]): boolean =>
  list.some((known) => known.startsWith(sound) || slipsBetween(sound, known, 1) <= 1);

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

/** The terms that name a town within one of the two cities, such as Колпино. */
export const servedTownTerms: (terms: Term[]) => Term[] = finderOf(SERVED_TOWNS);
const listedTownTerms = finderOf(OTHER_TOWNS);

/** Whether a word is one of the two cities' names, cut short or mistyped. */
export const isCityWord = (word: Word): boolean => resembles(word, CITY_WORDS);

const phraseMates = (term: Term, terms: Term[]): Term[] =>
  terms.filter((other) => other !== term && other.phrase === term.phrase && !other.house);

/** A town on no list gives itself away: "г. Кимры", or "Урюпинск," before a street. */
function looksLikeTown(term: Term, at: number, terms: Term[]): boolean {
  if (term.word?.kind !== 'name') return false;
  const [firstMate] = phraseMates(term, terms);
  const marked = firstMate === terms[at - 1] && isOneOf(firstMate, TOWN_MARK);
  const leadsStreet = !firstMate && terms[at + 1]?.house === null;
  return (
    (marked || (leadsStreet && TOWN_ENDING.test(term.word.text))) &&
    !resembles(term.word, SERVED_WORDS)
  );
}

/** The terms that may name a town or region with no delivery. A street can still claim them. */
export function otherTownTerms(terms: Term[]): Term[] {
  // New Moscow's towns are still written with the region that they left.
  const regions =
    servedTownTerms(terms).length > 0 ? [] : terms.filter((term) => isOneOf(term, REGION));
  const towns = [...listedTownTerms(terms), ...terms.filter(looksLikeTown)];
  const namesStreet = (term: Term): boolean => {
    const mates = phraseMates(term, terms).filter((mate) => !towns.includes(mate));
    return mates.length > 0 && mates.every((mate) => mate.word?.kind === 'type');
  };
  return [...regions, ...towns.filter((term) => !namesStreet(term))];
}
