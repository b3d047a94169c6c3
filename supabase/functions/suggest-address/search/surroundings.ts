import type { Clue } from './align.ts';
import { reachM } from './course.ts';
import type { Entry, Gazetteer } from './gazetteer.ts';
import { distanceM } from '../../_shared/domain/geo.ts';
import type { Term } from '../text/query.ts';
import { isCityWord, suburbTerms } from '../text/towns.ts';

/** What the words around a street's name say of where it is. */
export type Surroundings = {
  namesCity(term: Term): boolean;
  /** Колпино and its like, whose streets repeat the names of the city's own. */
  namesSuburb(term: Term): boolean;
  /** Whether the term names a locality, district or station close to the entry. */
  isNear(term: Term, entry: Entry): boolean;
};

const NEAR_M = 3000;

function landmarksOf({ readings }: Clue, gazetteer: Gazetteer): Entry[] {
  const landmarks: Entry[] = [];
  for (const [word, likeness] of readings) {
    if (likeness !== 'same' || word.kind !== 'name') continue;
    for (const entry of gazetteer.entriesByWord.get(word) ?? []) {
      const locates = entry.words.some((named) => named.word === word && named.role === 'locality');
      if (locates || entry.kind !== 'street') landmarks.push(entry);
    }
  }
  return landmarks;
}

export function surroundingsOf(clues: Clue[], gazetteer: Gazetteer): Surroundings {
  const terms = clues.map(({ term }) => term);
  const cityTerms = terms.filter(({ word }) => word && word.text.length > 3 && isCityWord(word));
  const suburbs = suburbTerms(terms);
  const landmarks = new Map(clues.map((clue) => [clue.term, landmarksOf(clue, gazetteer)]));
  return {
    namesCity: (term) => cityTerms.includes(term),
    namesSuburb: (term) => suburbs.includes(term),
    isNear: (term, entry) =>
      (landmarks.get(term) ?? []).some((mark) => distanceM(mark, entry) <= NEAR_M + reachM(entry)),
  };
}
