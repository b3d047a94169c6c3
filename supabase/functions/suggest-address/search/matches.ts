import { align, type Alignment, type Clue } from './align.ts';
import type { Entry, Gazetteer } from './gazetteer.ts';
import { judge, type Verdict } from './judge.ts';
import { surroundingsOf } from './surroundings.ts';
import { lookUp } from './vocabulary.ts';
import type { Term } from '../text/query.ts';

export type Match = Verdict & { alignment: Alignment };

function cluesOf(terms: Term[], { vocabulary }: Gazetteer): Clue[] {
  const numbers = terms.filter(({ word, house }) => house || word?.kind === 'ordinal');
  return terms.map((term) => {
    // In "3 Парковая 9" the closing number can only be the house.
    const closing = term.house && numbers.length > 1 && term === terms.at(-1);
    const readings = term.word && !closing ? lookUp(vocabulary, term.word, term.open) : new Map();
    return { term, readings };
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

/** Every entry that the terms may name, closest fit first. */
export function findMatches(gazetteer: Gazetteer, terms: Term[]): Match[] {
  const clues = cluesOf(terms, gazetteer);
  const around = surroundingsOf(clues, gazetteer);
  const matches: Match[] = [];
  for (const entry of candidatesFor(clues, gazetteer)) {
    const alignment = align(entry, clues);
    const verdict = judge(alignment, around);
    if (verdict) matches.push({ alignment, ...verdict });
  }
  return matches.sort((a, b) => a.cost - b.cost);
}
