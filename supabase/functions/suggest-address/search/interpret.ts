import type { Gazetteer } from './gazetteer.ts';
import { SERIOUS_DOUBT } from './judge.ts';
import { findMatches, type Match } from './matches.ts';
import { inOtherLayout } from '../text/keyboard.ts';
import { parseQuery, type Query, type Term } from '../text/query.ts';
import { soundOf } from '../text/spelling.ts';
import { otherTownTerms } from '../text/towns.ts';
import { toWord } from '../text/words.ts';

type Interpretation = { query: Query; matches: Match[]; otherTown: boolean };

const MAX_RESPACINGS = 2;
const MIN_HALF_LETTERS = 3;
const MAX_COMPOUND_LETTERS = 30;

/** Whether a street accounts for a word that is also a town, as Химкинский does a half-typed Химки. */
function claims({ alignment: { pairs }, explainsAll }: Match, town: Term, query: Query): boolean {
  const likeness = pairs.find(({ term }) => term === town)?.likeness;
  const cutShort = town.open || pairs.length > 1 || query.city !== null;
  return explainsAll && (likeness === 'same' || (likeness === 'begun' && cutShort));
}

function interpretQuery(gazetteer: Gazetteer, query: Query): Interpretation {
  const matches = findMatches(gazetteer, query.terms);
  const otherTown = otherTownTerms(query.terms).some(
    (town) => !matches.some((match) => claims(match, town, query)),
  );
  return { query, matches: otherTown ? [] : matches, otherTown };
}

/** Queries in which "Ново Рязанская" is closed up, or "МиклухоМаклая" parted, as the list has it. */
function respaced(query: Query, { sounds }: Gazetteer): Query[] {
  const isListed = (text: string): boolean => sounds.has(soundOf(text));
  return query.terms.flatMap((term, at, terms) => {
    const replacing = (count: number, texts: string[]): Query[] => {
      const words = texts.map((text) => ({ ...term, word: toWord(text) }));
      return [{ ...query, terms: terms.toSpliced(at, count, ...words) }];
    };
    if (!term.word || term.house || term.word.text.length > MAX_COMPOUND_LETTERS) return [];
    const { text } = term.word;
    const next = terms[at + 1]?.word?.text;
    if (next && isListed(text + next)) return replacing(2, [text + next]);
    for (let cut = MIN_HALF_LETTERS; cut <= text.length - MIN_HALF_LETTERS; cut += 1) {
      const halves = [text.slice(0, cut), text.slice(cut)];
      if (halves.every(isListed)) return replacing(1, halves);
    }
    return [];
  });
}

function doubtOf({ matches: [best], otherTown }: Interpretation): number {
  if (otherTown) return 0;
  return best?.explainsAll ? best.doubt : Infinity;
}

/** Reads text as typed or, where that fits poorly, respaced or in the other keyboard layout. */
export function interpret(gazetteer: Gazetteer, text: string): Interpretation {
  let best = interpretQuery(gazetteer, parseQuery(text));
  if (doubtOf(best) < SERIOUS_DOUBT) return best;
  for (const query of [
    ...respaced(best.query, gazetteer).slice(0, MAX_RESPACINGS),
    ...inOtherLayout(text).map(parseQuery),
  ]) {
    const other = interpretQuery(gazetteer, query);
    if (other.otherTown && best.matches.length > 0) continue;
    if (doubtOf(other) < doubtOf(best)) best = other;
  }
  return best;
}
