import type { Alignment } from './align.ts';
import type { Surroundings } from './surroundings.ts';
import type { Term } from '../text/query.ts';
import type { Word } from '../text/words.ts';

/** Why a typed term is not in an entry's name. */
export type Excuse =
  | 'idle' // "дом", "Россия"
  | 'nearby' // a district or station close to the street
  | 'remark' // whatever follows the address: "вход со двора"
  | 'preamble' // whatever comes before it: "ТЦ Европейский,"
  | 'anyStreet' // "street", which English speakers call every avenue and lane
  | 'looseType' // "ул." before an avenue
  | 'wrongType' // "пл." before an avenue
  | 'stray'; // an unknown word in the name itself

function excuseForType({ text, senses }: Word): Excuse {
  if (/^(?:street|str|st)$/.test(text)) return 'anyStreet';
  return senses.some(({ meaning }) => meaning.startsWith('улица')) ? 'looseType' : 'wrongType';
}

/** Null where the term rules the entry out, as Малая does Большая Дмитровка. */
export function excuseFor(term: Term, alignment: Alignment, around: Surroundings): Excuse | null {
  const { entry, pairs, omitted, house, namePhrase, housePhrase } = alignment;
  const inName = term.phrase === namePhrase;

  if (!term.word || term.house) {
    if (term.phrase >= namePhrase) return 'remark';
    // Just before the name, a number is part of it: "7 Советская".
    return term.phrase === namePhrase - 1 ? null : 'preamble';
  }
  const { kind, text } = term.word;
  if (kind === 'side') return omitted.some(({ role }) => role === 'side') ? null : 'idle';
  if (kind === 'filler' || around.namesCity(term)) return 'idle';
  if (kind === 'type') {
    if (inName && entry.kind !== 'street') return null;
    return inName && omitted.some(({ role }) => role === 'type')
      ? excuseForType(term.word)
      : 'nearby';
  }
  if (inName && (kind === 'qualifier' || kind === 'ordinal')) return null;
  if (text.length === 1) return term.open && !house ? 'stray' : 'nearby';
  // "Новый Арбат" is not Новая площадь, near Арбат.
  const completesName = inName && !pairs.some(({ named }) => named.word.kind === 'name');
  if (!completesName && around.isNear(term, entry)) return 'nearby';
  if (around.namesSuburb(term)) return null;
  if (term.phrase < namePhrase) return 'preamble';
  return inName || (entry.kind === 'street' && term.phrase <= housePhrase) ? 'stray' : 'remark';
}
