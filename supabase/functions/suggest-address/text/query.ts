import { type HouseNumber, readHouse } from './house-number.ts';
import { ORDINAL_ENDING, prepare, readWord, toWord, type Word } from './words.ts';
import { CITIES, type City } from '../../_shared/domain/geo.ts';

/** A word, a house number or, like the 8 in "8 Марта", possibly either. */
export type Term = {
  word: Word | null;
  house: HouseNumber | null;
  /** Commas and house numbers cut an address into phrases, counted from 0. */
  phrase: number;
  /** The text ends here, so the customer may still be typing it. */
  open: boolean;
};

export type Query = { terms: Term[]; city: City | null; apartment: string | null };

// Twice what a full postal address has; it bounds the work that one query can cause.
const MAX_TERMS = 24;

const whole = (source: string): RegExp => new RegExp(`(?<!\\p{L})(?:${source})(?!\\p{L})`, 'gu');

const CITY_MARK = '(?:город|гор|г|gorod|g)';
const cityPattern = (names: string): RegExp =>
  whole(`(?:(?<!\\d)${CITY_MARK}[. ]+)?(?<!\\d)(?:${names})(?: ${CITY_MARK})?`);
const CITY_NAMES: Record<City, RegExp> = {
  moscow: cityPattern('москва|мск|mos[ck]ow|mos[ck]va|moskau|msk'),
  spb: cityPattern(
    '(?:(?:санкт|с)[-. ]*)?петербург|с[-.]*пб|питер|(?:(?:san[kc]t|saint|st|s)[-. ]*)?peters?burg|spb|piter',
  ),
};

const FLAT = whole(
  '(?:квартира|кв|апартаменты|апарт|офис|оф|kvartira|kv|apartment|apt|flat|office|ofis)[ .:#]*(?:no[ .]*)?(\\d{1,5}\\p{L}?)(?!\\d)',
);
const WAY_IN = 'подъезд|под|парадная|этаж|эт|домофон|код|помещение|пом|комната|комн|entrance|floor';
// Only after a house number, since Парадная is also a street.
const DIRECTIONS = whole(
  `(?<=\\d.*)(?:${WAY_IN})[ .:#]*\\d[\\p{L}\\d]*` +
    `|(?<=\\d\\D+)\\d+(?:${ORDINAL_ENDING})? (?:${WAY_IN})(?![ .:#]*\\d)`,
);
const PHONE_OR_POSTCODE = /(?:\+7|\b8)[ (-]*\d{3}[ )-]*\d{3}[ -]?\d\d[ -]?\d\d|\d{5,}/g;
const OLD_ARBAT = whole('(?:старый|star[yij]+|old) (арбат|arbat)');
const PHRASE_BREAK = /[,;()]/;

function readTerms(text: string): Term[] {
  const terms: Term[] = [];
  let phrase = 0;
  for (let at = 0; at < text.length && terms.length < MAX_TERMS;) {
    const word = readWord(text, at);
    if (!word) {
      if (PHRASE_BREAK.test(text.charAt(at))) phrase += 1;
      at += 1;
      continue;
    }
    const hasOrdinalEnding = word.end > at + word.text.length;
    const house = hasOrdinalEnding ? null : readHouse(text, at);
    at = house?.end ?? word.end;
    terms.push({
      word: at === word.end ? toWord(word.text) : null,
      house: house?.house ?? null,
      phrase,
      open: at === text.length,
    });
    if (house) phrase += 1;
  }
  return terms;
}

/** Takes the city, flat, postcode and directions out of an address, and cuts the rest into terms. */
export function parseQuery(typed: string): Query {
  const text = prepare(typed).trim().replace(OLD_ARBAT, '$1');
  const [flat] = text.matchAll(FLAT);
  const rest = [PHONE_OR_POSTCODE, FLAT, DIRECTIONS, ...Object.values(CITY_NAMES)].reduce(
    (left, pattern) => left.replace(pattern, ';'),
    text,
  );
  return {
    terms: readTerms(rest),
    city: CITIES.find((city) => text.search(CITY_NAMES[city]) >= 0) ?? null,
    apartment: flat?.[1]?.toUpperCase() ?? null,
  };
}
