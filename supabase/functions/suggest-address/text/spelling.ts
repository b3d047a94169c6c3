const pairs = (keys: string, values: string): Map<string, string> =>
  new Map(values.split(' ').map((value, index) => [keys.charAt(index), value]));

const LATIN = pairs(
  'абвгдежзийклмнопрстуфхцчшщъыьэюя',
  'a b v g d e zh z i y k l m n o p r s t u f kh ts ch sh shch  y  e yu ya',
);
const LOOKALIKES = pairs('abcehkmoptxy', 'а в с е н к м о р т х у');

// Where the ways of writing Russian in Latin letters disagree. Order matters.
const SOUND_RULES: [RegExp, string][] = [
  [/[yj]/g, 'i'],
  [/w/g, 'v'],
  [/x/g, 'ks'],
  [/shch|sch|shh/g, 'sh'],
  [/stein/g, 'shtein'],
  [/tch/g, 'ch'],
  [/kh/g, 'h'],
  [/t[szc](?!h)/g, 'c'],
  [/i+[eo]/g, 'e'],
  [/([a-z])\1+/g, '$1'],
];

export const isCyrillic = (text: string): boolean => /[а-я]/.test(text);

const WORD_WITH_LATIN = /(?<![а-я])[а-я]*\p{Script=Latin}\p{L}*/gu;

const inOneAlphabet = (word: string): string =>
  isCyrillic(word)
    ? word.replace(/[a-z]/g, (letter) => LOOKALIKES.get(letter) ?? letter)
    : word.normalize('NFD').replace(/\p{M}/gu, '');

/** Lower case, with е for ё, plain hyphens and spaces, and no accents or invisible characters. */
export function normalise(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’`ʹʺ]/gu, '')
    .replace(/ё/g, 'е')
    .replace(/[\p{Pd}−]/gu, '-')
    .trim()
    .replace(/\n/g, ', ')
    .replace(/\s+/g, ' ')
    .replace(WORD_WITH_LATIN, inOneAlphabet);
}

export function toLatin(word: string): string {
  return word.replace(/[а-я]/g, (letter) => LATIN.get(letter) ?? letter);
}

/** One key for a word and its Latin spellings: невский, nevsky, nevskiy and nevskij. */
export function soundOf(word: string): string {
  return SOUND_RULES.reduce((text, [from, to]) => text.replace(from, to), toLatin(word));
}

/** The Russian letter that a house's Latin one stands for: v is в, zh is ж. */
export function toCyrillicLetter(letter: string): string {
  const sound = soundOf(letter);
  return [...LATIN.keys()].find((cyrillic) => soundOf(cyrillic) === sound) ?? letter;
}
