import { type Sense, sensesOf, type WordKind } from './lexicon.ts';
import { isCyrillic, normalise, soundOf, toLatin } from './spelling.ts';

export type Word = {
  text: string;
  latin: string;
  sound: string;
  cyrillic: boolean;
  kind: WordKind;
  senses: readonly Sense[];
};

const RUSSIAN_ENDING = '[аь]?я|[оыи]?й|о?го|ти|a?[yji]a|[oiy]?[yj]|o?go|ti';
/** What follows the digits in 2-я, 2ая, 1-го, 26-ти, 2ya and 2nd. */
export const ORDINAL_ENDING = `(?:(?: ?- ?| )?(?:${RUSSIAN_ENDING})|-?(?:st|nd|rd|th)|-[иi]i?)(?!\\p{L})`;

const WORD = new RegExp(`(\\d+)(?:${ORDINAL_ENDING})?|(\\p{L}+)([-/]\\p{L}+)?`, 'uy');
const ISLAND_OR_SIDE = /(?<![\p{L}\d])(?:([вv])[. ]+([оo])|([пp])[. ]+([сs]))(?![\p{L}\d])/gu;

export function toWord(text: string): Word {
  const latin = toLatin(text);
  const sound = soundOf(latin);
  const senses = sensesOf(sound);
  const kind = /^\d/.test(text) ? 'ordinal' : (senses[0]?.kind ?? 'name');
  return { text, latin, sound, cyrillic: isCyrillic(text), kind, senses };
}

/** Normalises text, and closes up В.О. and П.С. so that each reads as one word. */
export const prepare = (text: string): string =>
  normalise(text).replace(ISLAND_OR_SIDE, '$1$2$3$4');

/** The word or numeral that starts at `from`. A hyphen ends it, except in the likes of пр-т. */
export function readWord(text: string, from: number): { text: string; end: number } | null {
  WORD.lastIndex = from;
  const match = WORD.exec(text);
  if (!match) return null;
  const [whole, digits, head = '', tail] = match;
  if (digits) return { text: digits, end: from + whole.length };
  const word = tail && sensesOf(soundOf(whole)).length > 0 ? whole : head;
  return { text: word, end: from + word.length };
}

export function splitWords(name: string): string[] {
  const text = prepare(name);
  const words: string[] = [];
  for (let at = 0; at < text.length;) {
    const word = readWord(text, at);
    if (word) words.push(word.text);
    at = word?.end ?? at + 1;
  }
  return words;
}
