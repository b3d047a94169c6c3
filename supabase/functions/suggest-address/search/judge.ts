import type { Alignment } from './align.ts';
import { type Excuse, excuseFor } from './excuses.ts';
import type { Role } from './gazetteer.ts';
import { standingOf } from './houses.ts';
import type { Surroundings } from './surroundings.ts';
import type { Likeness } from './vocabulary.ts';

export type Verdict = {
  /** How poorly the text fits, from 0 up. */
  cost: number;
  /** The part of the cost which suggests that another street was meant. */
  doubt: number;
  explainsAll: boolean;
};

type Sign = Likeness | Excuse;

/** From here up, the text was not merely shortened but corrected. */
export const SERIOUS_DOUBT = 26;
// One serious sign is allowed but not two, so "Тверская улица" never becomes "Тверской бульвар".
const MAX_DOUBT = 53;
const DOUBT: Record<Sign, number> = {
  same: 0,
  synonym: 0,
  idle: 0,
  nearby: 3,
  remark: 10,
  begun: 10,
  anyStreet: 12,
  inflected: 26,
  preamble: 28,
  slip: 28,
  looseType: 30,
  wrongType: 30,
  twoSlips: 40,
  stray: 45,
};
const UNEXPLAINED: Sign[] = ['remark', 'preamble', 'stray'];
// These more often mean a street that the list lacks, unless it has the very house.
const NEED_LISTED_HOUSE: Sign[] = ['twoSlips', 'wrongType', 'stray'];
const NEED_FULL_NAME: Sign[] = [...UNEXPLAINED, 'anyStreet', 'looseType', 'wrongType'];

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

/** Whether the word that the name is known by, its last, was typed to the end. */
function isNamedInFull({ entry, pairs }: Alignment): boolean {
  const surname = entry.words.findLast(({ role }) => role === 'name');
  return pairs.some(({ named, likeness }) => named === surname && likeness !== 'begun');
}

function isCredible(alignment: Alignment, signs: Sign[]): boolean {
  const { entry, pairs, house, extra } = alignment;
  const shows = (some: Sign[]): boolean => signs.some((sign) => some.includes(sign));
  if (pairs.every(({ term }) => term.house)) return !house && extra.length === 0;
  // "Маршала" or "Колпино" alone is a name being typed, but no place for a house.
  const named = pairs.some((pair) => pair.named.role === 'name');
  if (!named && (house || shows(['nearby']))) return false;
  if (shows(NEED_FULL_NAME) && !isNamedInFull(alignment)) return false;
  if (!shows(NEED_LISTED_HOUSE)) return true;
  return house ? standingOf(entry, house) === 'listed' : !shows(['wrongType', 'stray']);
}

/** Weighs how the text fits an entry; null if it does not. */
export function judge(alignment: Alignment, around: Surroundings): Verdict | null {
  const { pairs, omitted, extra } = alignment;
  const signs: Sign[] = pairs.map(({ likeness }) => likeness);
  for (const term of extra) {
    const excuse = excuseFor(term, alignment, around);
    if (!excuse) return null;
    if (!signs.includes(excuse)) signs.push(excuse);
  }
  const doubt = signs.reduce((total, sign) => total + DOUBT[sign], 0);
  if (doubt > MAX_DOUBT || !isCredible(alignment, signs)) return null;

  let cost = doubt + extra.length;
  for (const role of new Set(omitted.map((named) => named.role))) cost += OMISSION[role];
  if (pairs.some(({ term }) => term.house && term.open)) cost += NUMBER_AS_NAME;
  return { cost, doubt, explainsAll: !signs.some((sign) => UNEXPLAINED.includes(sign)) };
}
