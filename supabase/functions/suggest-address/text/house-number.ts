import { normalise, toCyrillicLetter } from './spelling.ts';
import { ORDINAL_ENDING } from './words.ts';

/** What stands before a part's value in a label such as "5/7А к2 с1 литБ". */
type Joint = '/' | '-' | '' | ' к' | ' с' | ' лит';
export type HousePart = { joint: Joint; value: string };

export type HouseNumber = {
  /** "вл" for a plot, and "к" for Zelenograd's blocks, which have no other number. */
  prefix: '' | 'вл' | 'к';
  number: number;
  parts: HousePart[];
};

const HOUSE = 'дом|д|здание|зд|dom|d|house|no';
const PLOT = 'владение|влад|вл|vladeniy?e|vlad|vl';
const BLOCK = 'корпус|корп|кор|[kc]orpus|[kc]orp|kor|block';
const STRUCTURE = 'строение|строен|стр|сооружение|соор|stroy?eniy?e|str|building|bldg|bld';
const LITERA = 'литера|литер|лит|litera|letter|liter|lit';

const DIGITS = '\\d{1,4}(?!\\d)';
const LETTER = '(?:zh|kh|ts|ch|sh|y[aeu]|[а-яa-z])';
const WORD_END = '(?!\\p{L})';
const NEXT_PART = `(?:${BLOCK}|${STRUCTURE}|[кkсsc])[ .]*\\d|${LITERA}`;
const VALUE = `${DIGITS}(?:${LETTER}(?:-${LETTER})?(?![\\p{L}\\d]))?`;

const sticky = (source: string): RegExp => new RegExp(source, 'uy');

// After a one-letter marker only А to Е count as values, or "32 км" would be block М.
const marked = (long: string, short: string): RegExp =>
  sticky(
    `[ ,./(-]*(?:(?:${long}|${short})[ .]*(${VALUE})` +
      `|(?:(?:${long})[ .]+(${LETTER})|${short}[ .]*([а-еabvgde]))${WORD_END})`,
  );

const START = sticky(`(?:(?:${HOUSE}|(${PLOT})|(${BLOCK}|[кk]))[ .]*)?(${DIGITS})`);

const PARTS: [Joint, RegExp][] = [
  [' к', marked(BLOCK, '[кk]')],
  [' с', marked(STRUCTURE, '[сsc]')],
  [' лит', sticky(`[ ,.(]*(?:${LITERA})[ ."«]*(?!ер|er)(${LETTER}{1,2}\\d?)${WORD_END}`)],
  ['/', sticky(`(?: ?[/\\\\] ?|[.,])(${DIGITS})(?!${ORDINAL_ENDING})`)],
  ['-', sticky(`-(${DIGITS})(?!${ORDINAL_ENDING})`)],
  ['', sticky(`[-/]?(${LETTER})(?:${WORD_END}|(?=${NEXT_PART}))`)],
  // A letter standing apart may instead open what follows: "27 М. Балканская", "3 д. 10", "7 к".
  ['', sticky(` [("«]?(?![кkсs])(${LETTER})${WORD_END}(?![ .]*(?!${NEXT_PART})[\\p{L}\\d])[)"»]?`)],
  ['', sticky(' ([аa])(?= )')],
];

function matchAt(pattern: RegExp, text: string, from: number): RegExpExecArray | null {
  pattern.lastIndex = from;
  return pattern.exec(text);
}

function readPart(text: string, from: number): { part: HousePart; end: number } | null {
  for (const [joint, pattern] of PARTS) {
    const match = matchAt(pattern, text, from);
    if (!match) continue;
    const value = match
      .slice(1)
      .join('')
      .replace(/[a-z]+/g, toCyrillicLetter)
      .toUpperCase();
    return { part: { joint, value }, end: from + match[0].length };
  }
  return null;
}

/** The house number that starts at `from` in normalised text, with all its parts. */
export function readHouse(text: string, from: number): { house: HouseNumber; end: number } | null {
  const start = matchAt(START, text, from);
  if (!start) return null;
  const [whole, plot, block, digits] = start;
  const parts: HousePart[] = [];
  let end = from + whole.length;
  for (let next = readPart(text, end); next; next = readPart(text, end)) {
    parts.push(next.part);
    end = next.end;
  }
  return { house: { prefix: plot ? 'вл' : block ? 'к' : '', number: Number(digits), parts }, end };
}

export function parseHouse(label: string): HouseNumber | null {
  return readHouse(normalise(label), 0)?.house ?? null;
}

/** Spells a house as OpenStreetMap does. */
export function houseLabel({ prefix, number, parts }: HouseNumber): string {
  return `${prefix}${number}${parts.map(({ joint, value }) => joint + value).join('')}`;
}
