import { align, type Alignment, type Clue } from './align.ts';
import type { Entry, Gazetteer } from './gazetteer.ts';
import { judge, type Verdict } from './judge.ts';
import { surroundingsOf } from './surroundings.ts';
import { lookUp } from './vocabulary.ts';
import type { Term } from '../text/query.ts';
import { suburbTerms } from '../text/towns.ts';

export type Match = Verdict & { alignment: Alignment };

const MAX_STREETS_OF_TYPE = 400;

function cluesOf(terms: Term[], { vocabulary }: Gazetteer): Clue[] {
  const numbers = terms.filter(({ word, house }) => house || word?.kind === 'ordinal');
  const suburbs = suburbTerms(terms);
  return terms.map((term) => {
    // In "3 Парковая 9" the closing number can only be the house.
    const closing = term.house && numbers.length > 1 && term === terms.at(-1);
    if (!term.word || closing) return { term, readings: new Map() };
    const readings = lookUp(vocabulary, term.word, term.open);
    if (term.open || !suburbs.includes(term)) return { term, readings };
    // The town of Пушкин is no short form of Пушкинская.
    return { term, readings: new Map([...readings].filter(([, likeness]) => likeness === 'same')) };
  });
}

function candidatesFor(clues: Clue[], { entriesByWord }: Gazetteer): Set<Entry> {
  const isInitial = ({ word }: Term): boolean => (word?.text.length ?? 0) < 3;
  const hasName = clues.some(({ term }) => term.word?.kind === 'name' && !isInitial(term));
  const candidates = new Set<Entry>();
  for (const { term, readings } of clues) {
    for (const [word, likeness] of readings) {
      // An initial begins a tenth of the list, so it leads the search only when nothing else can.
      if (hasName && likeness === 'begun' && isInitial(term)) continue;
      for (const entry of entriesByWord.get(word) ?? []) candidates.add(entry);
    }
  }
  return candidates;
}

/** The best-known embankments, say, for someone who has so far typed only "набережная". */
function streetsOfType([clue, ...others]: Clue[], { streetsByType }: Gazetteer): Entry[] {
  if (!clue || others.length > 0) return [];
  return [...clue.readings.keys()].flatMap(
    (word) => streetsByType.get(word)?.slice(0, MAX_STREETS_OF_TYPE) ?? [],
  );
}

/** Every entry that the terms may name, closest fit first. */
export function findMatches(gazetteer: Gazetteer, terms: Term[]): Match[] {
  const clues = cluesOf(terms, gazetteer);
  const around = surroundingsOf(clues, gazetteer);
  const matches: Match[] = [];
  const candidates = candidatesFor(clues, gazetteer);
  for (const entry of candidates.size > 0 ? candidates : streetsOfType(clues, gazetteer)) {
    const alignment = align(entry, clues);
    const verdict = judge(alignment, around);
    if (verdict) matches.push({ alignment, ...verdict });
  }
  return matches.sort((a, b) => a.cost - b.cost);
}
