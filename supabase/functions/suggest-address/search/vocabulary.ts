import { groupBy } from '../group.ts';
import type { Sense } from '../text/lexicon.ts';
import { letterSet, sharingLetters, slipsBetween } from '../text/slips.ts';
import type { Word } from '../text/words.ts';

/** How a typed word comes to stand for a listed one. */
export type Likeness = 'same' | 'synonym' | 'begun' | 'inflected' | 'slip' | 'twoSlips';

type Spelling = { word: Word; text: string; letters: number };
/** Spellings by their first letter and, in case that is the slip, by the rest. */
type Alphabet = Record<'byInitial' | 'byTail', Map<string, Spelling[]>>;

/** Every word of the list. Cyrillic text is compared with its letters, and Latin with its sound. */
export type Vocabulary = { cyrillic: Alphabet; latin: Alphabet; bySense: Map<Sense, Word[]> };

const MIN_LETTERS = { slip: 4, slipWhileTyping: 5, twoSlips: 8 };
const ENDING = /(?<=...)(?:aia|uiu|ogo|oi|oe|om|[aeiou])$/;

const stemOf = ({ sound }: Word): string => sound.replace(ENDING, '');
/** Unstressed о and а, or е and и, sound alike, and are often written so. */
const byEar = ({ sound }: Word): string => sound.replaceAll('o', 'a').replaceAll('e', 'i');

function spell(word: Word, cyrillic: boolean): Spelling {
  const text = cyrillic ? word.text : word.sound;
  return { word, text, letters: letterSet(text) };
}

function buildAlphabet(words: Word[], cyrillic: boolean): Alphabet {
  const spellings = words.map((word) => spell(word, cyrillic));
  return {
    byInitial: groupBy(spellings, ({ text }) => [text.charAt(0)]),
    byTail: groupBy(spellings, ({ text }) => [text.slice(1)]),
  };
}

export function buildVocabulary(words: Word[]): Vocabulary {
  return {
    cyrillic: buildAlphabet(words, true),
    latin: buildAlphabet(words, false),
    bySense: groupBy(words, ({ senses }) => senses),
  };
}

function shortlist({ byInitial, byTail }: Alphabet, { text, letters }: Spelling): Spelling[] {
  const initial = text.charAt(0);
  // The first letter may have been dropped, changed, added, or swapped with the second.
  const tails = [text, text.slice(1), text.slice(2), initial + text.slice(2)];
  return [
    ...sharingLetters(letters, byInitial.get(initial) ?? []),
    ...tails.flatMap((tail) => byTail.get(tail) ?? []),
  ];
}

function correction(typed: Spelling, listed: Spelling, open: boolean): Likeness | null {
  const { text, word } = typed;
  const sameStart = text[0] === listed.text[0];
  if (text[2] === listed.text[2] && stemOf(word) === stemOf(listed.word)) return 'inflected';
  const limit = sameStart && text.length >= MIN_LETTERS.twoSlips ? 2 : 1;
  const slips = slipsBetween(text, listed.text, limit);
  if (slips <= limit) return slips < 2 || byEar(word) === byEar(listed.word) ? 'slip' : 'twoSlips';
  if (!open || !sameStart || text.length < MIN_LETTERS.slipWhileTyping) return null;
  // The missing end of a word counts as its second slip.
  const starts = [0, 1].map((more) => listed.text.slice(0, text.length + more));
  return starts.some((start) => slipsBetween(text, start, 1) <= 1) ? 'twoSlips' : null;
}

function begins({ text, word }: Spelling, listed: Spelling): boolean {
  if (listed.text.startsWith(text)) return true;
  // Latin text may stop in the middle of a sound: at the "k" of "kh", or the "y" of "ye".
  const { latin } = listed.word;
  return (
    !word.cyrillic &&
    (latin.startsWith(word.text) ||
      (word.text.endsWith('y') && listed.text.startsWith(`${text.slice(0, -1)}e`)))
  );
}

function compare(typed: Spelling, listed: Spelling, open: boolean): Likeness | null {
  const { text, word } = typed;
  if (text === listed.text) return 'same';
  if (word.kind === 'ordinal' && !(open && word.cyrillic)) return null;
  const mayBeCut = open || word.kind === 'name' || word.text.length === 1;
  if (mayBeCut && begins(typed, listed)) return 'begun';
  const correctable = word.kind === 'name' && text.length >= MIN_LETTERS.slip;
  return correctable ? correction(typed, listed, open) : null;
}

/** The listed words that a typed one may stand for. An `open` word may be unfinished. */
export function lookUp(vocabulary: Vocabulary, word: Word, open: boolean): Map<Word, Likeness> {
  const typed = spell(word, word.cyrillic);
  const found = new Map<Word, Likeness>();
  for (const listed of shortlist(word.cyrillic ? vocabulary.cyrillic : vocabulary.latin, typed)) {
    const likeness = compare(typed, listed, open);
    if (likeness) found.set(listed.word, likeness);
  }
  for (const synonym of word.senses.flatMap((sense) => vocabulary.bySense.get(sense) ?? [])) {
    if (found.get(synonym) !== 'same') found.set(synonym, 'synonym');
  }
  return found;
}
