import { type HouseNumber, readHouse } from './house-number.ts';
import { ORDINAL_ENDING, prepare, readWord, toWord, type Word } from './words.ts';
import { CITIES, type City } from '../../_shared/domain/geo.ts';

/** A word, a house number or, like the 8 in "8 Марта", possibly either. */
export type Term = {
  word: Word | null;
  house: HouseNumber | null;
  /** The text itself calls this number the house: "д. 7", or Zelenograd's "корп. 706". */
  declared: boolean;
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
const WAY_IN =
  'подъезд|под|парадная|этаж|эт|домофон|код|помещение|помещ|пом|комната|комн|entrance|floor';
// Only after a house number, since Парадная is also a street.
const DIRECTIONS = whole(
  `(?<=\\d.*)(?:${WAY_IN})[ .:#]*\\d[\\p{L}\\d]*` +
    `|(?<=\\d\\D+)\\d+(?:${ORDINAL_ENDING})? (?:${WAY_IN})(?![ .:#]*\\d)`,
);
// Not block В, but a flat whose number is yet to be typed.
const BARE_FLAT = /, ?(?:кв|kv)\.?$|(?<!\p{L})(?:кв|kv)\.$/gu;
const PHONE_OR_POSTCODE = /(?:\+7|\b8)[ (-]*\d{3}[ )-]*\d{3}[ -]?\d\d[ -]?\d\d|\d{5,}/g;
const OTHER_NAMES: [RegExp, string][] = [
  [whole('(?:старый|star[yij]+|old) (?:арбат|arbat)'), 'арбат'],
  [whole('петродворец|peterhof'), 'петергоф'],
  [whole('(1812|1905) ?[гg]'), '$1 года'],
  [whole('ст[. ]+м(?:етро)?'), 'метро'],
  [/(?<!\p{L})ст(?=[. ]+\p{L})/gu, 'стар'],
  [whole('ленинград(?=,)'), 'спб'],
  [whole('kronstadt'), 'кронштадт'],
  [whole('red square'), 'красная площадь'],
  [whole('palace(?= square| embankment)'), 'дворцовая'],
];
const PHRASE_BREAK = /[,;()]/;
const FIRST_ZELENOGRAD_BLOCK = 100;

const declares = (opening: string, { prefix, number }: HouseNumber): boolean =>
  /^\D/.test(opening) && (prefix !== 'к' || number >= FIRST_ZELENOGRAD_BLOCK);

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
      declared: house !== null && declares(word.text, house.house),
      phrase,
      open: at === text.length,
    });
    if (house) phrase += 1;
  }
  return terms;
}

/** Takes the city, flat, postcode and directions out of an address, and cuts the rest into terms. */
export function parseQuery(typed: string): Query {
  const text = OTHER_NAMES.reduce(
    (left, [other, listed]) => left.replace(other, listed),
    prepare(typed),
  );
  const [flat] = text.matchAll(FLAT);
  const rest = [
    PHONE_OR_POSTCODE,
    FLAT,
    BARE_FLAT,
    DIRECTIONS,
    ...Object.values(CITY_NAMES),
  ].reduce((left, pattern) => left.replace(pattern, ';'), text);
  return {
    terms: readTerms(rest),
    city: CITIES.find((city) => text.search(CITY_NAMES[city]) >= 0) ?? null,
    apartment: flat?.[1]?.toUpperCase() ?? null,
  };
}
