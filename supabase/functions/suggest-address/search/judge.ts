import type { Alignment, Pair } from './align.ts';
import type { Role } from './gazetteer.ts';
import { standingOf } from './houses.ts';
import type { Surroundings } from './surroundings.ts';
import type { Likeness } from './vocabulary.ts';
import type { Term } from '../text/query.ts';

/** Why a typed term is not in the name. */
type Excuse = 'idle' | 'nearby' | 'remark' | 'preamble' | 'anyStreet' | 'wrongType' | 'stray';

// Doubt is the sign that another street was meant. The limit allows one serious sign but not two,
// so "Тверской бульвар" (inflected, and of the wrong type) never becomes "Тверская улица".
const MAX_DOUBT = 53;
const DOUBT: Record<Likeness | Excuse, number> = {
  same: 0,
  idle: 0,
  synonym: 0,
  nearby: 3,
  remark: 10,
  begun: 10,
  anyStreet: 12,
  preamble: 24,
  inflected: 26,
  slip: 30,
  wrongType: 30,
  stray: 45,
  twoSlips: 50,
};

// Leaving a word out raises no doubt, but a name typed in full goes first.
const OMISSION: Record<Role, number> = {
  type: 0,
  filler: 0,
  side: 2,
  title: 3,
  locality: 12,
  name: 14,
  qualifier: 18,
  ordinal: 18,
};
// "Советская 7" is a house sooner than 7-я Советская.
const NUMBER_AS_NAME = 25;

const UNEXPLAINED: Excuse[] = ['remark', 'preamble', 'stray'];
// English speakers call every avenue and lane a street.
const ANY_STREET = /^(?:street|str|st)$/;

export type Verdict = { cost: number; doubt: number; explainsAll: boolean };

const isName = ({ named }: Pair): boolean => named.role === 'name';

/** Null where the term rules the entry out, as Малая does Большая Дмитровка. */
function excuseFor(term: Term, alignment: Alignment, around: Surroundings): Excuse | null {
  const { entry, pairs, omitted } = alignment;
  const namePhrase = (pairs.find(isName) ?? pairs[0])?.term.phrase ?? 0;
  const inName = term.phrase === namePhrase;
  const omits = (wanted: Role): boolean => omitted.some(({ role }) => role === wanted);

  if (!term.word || term.house) {
    const numbered = omitted.some(({ word }) => word.kind === 'ordinal');
    if (term.phrase >= namePhrase) return 'remark';
    return numbered ? null : 'preamble';
  }
  const { kind, text } = term.word;
  if (kind === 'filler' || kind === 'side' || around.namesCity(term)) return 'idle';
  if (kind === 'type') {
    if (!inName || !omits('type')) return 'nearby';
    if (entry.kind !== 'street') return null;
    return ANY_STREET.test(text) ? 'anyStreet' : 'wrongType';
  }
  if (inName && (kind === 'qualifier' || kind === 'ordinal')) return null;
  if (text.length === 1) return term.open && !alignment.house ? 'stray' : 'nearby';
  if (around.isNear(term, entry)) return 'nearby';
  if (around.namesTown(term)) return null;
  if (inName) return 'stray';
  return term.phrase > namePhrase ? 'remark' : 'preamble';
}

/** Whether enough of the name was typed to stand among words that have nothing to do with it. */
function isNamedInFull({ entry, pairs }: Alignment): boolean {
  const surname = entry.words.findLast(({ role }) => role === 'name');
  return pairs.some(
    ({ named, likeness, term }) => named === surname && likeness !== 'begun' && !term.house,
  );
}

function isCredible(alignment: Alignment, excuses: Set<Excuse>): boolean {
  const { entry, pairs, house, extra } = alignment;
  if (pairs.every(({ term }) => term.house) && (house || extra.length > 0)) return false;
  // "Маршала" or "Колпино" alone is a name being typed, but no place for a house.
  if (!pairs.some(isName)) return !house && [...excuses].every((excuse) => excuse === 'idle');
  if (excuses.has('stray') && !(house && standingOf(entry, house) === 'listed')) return false;
  const typeGiven = pairs.some(({ named }) => named.role === 'type');
  const amongOthers =
    excuses.has('stray') || (!typeGiven && UNEXPLAINED.some((excuse) => excuses.has(excuse)));
  return !amongOthers || isNamedInFull(alignment);
}

const sum = (costs: number[]): number => costs.reduce((total, cost) => total + cost, 0);

/** How poorly the text fits an entry, from 0 up, or null if it does not fit. */
export function judge(alignment: Alignment, around: Surroundings): Verdict | null {
  const { pairs, omitted, extra } = alignment;
  const excuses = new Set<Excuse>();
  for (const term of extra) {
    const excuse = excuseFor(term, alignment, around);
    if (!excuse) return null;
    excuses.add(excuse);
  }
  const doubt = sum([...pairs.map((pair) => pair.likeness), ...excuses].map((sign) => DOUBT[sign]));
  if (doubt > MAX_DOUBT || !isCredible(alignment, excuses)) return null;
  const omissions = sum(
    [...new Set(omitted.map(({ role }) => role))].map((role) => OMISSION[role]),
  );
  const endsInNumber = pairs.some(({ term }) => term.house && term.open);
  return {
    doubt,
    cost: doubt + omissions + extra.length + (endsInNumber ? NUMBER_AS_NAME : 0),
    explainsAll: !UNEXPLAINED.some((excuse) => excuses.has(excuse)),
  };
}
