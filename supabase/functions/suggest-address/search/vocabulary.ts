import { lacksAtMost, letterSet, slipsBetween } from '../text/slips.ts';
import { toLatin } from '../text/spelling.ts';
import type { Word } from '../text/words.ts';

/** How a typed word comes to stand for a listed one. */
export type Likeness = 'same' | 'synonym' | 'begun' | 'inflected' | 'slip' | 'twoSlips';

type Spelling = { word: Word; text: string; letters: number; stem: string; literal: string };

/** Every word of the list, spelled for comparison with Cyrillic and with Latin text. */
export type Vocabulary = { cyrillic: Spelling[]; latin: Spelling[] };

const MIN_LETTERS = { slip: 4, twoSlips: 9, slipWhileTyping: 5 };
const ENDING = /(?<=...)(?:aia|uiu|ogo|oi|oe|om|[aeiou])$/;

function spell(word: Word, cyrillic: boolean): Spelling {
  const text = cyrillic ? word.text : word.sound;
  return {
    word,
    text,
    letters: letterSet(text),
    stem: word.sound.replace(ENDING, ''),
    // Half of a sound, such as the "k" of "kh", begins only the letter-for-letter spelling.
    literal: cyrillic ? text : toLatin(word.text),
  };
}

export function buildVocabulary(words: Word[]): Vocabulary {
  return {
    cyrillic: words.map((word) => spell(word, true)),
    latin: words.map((word) => spell(word, false)),
  };
}

function compare(typed: Spelling, listed: Spelling, open: boolean): Likeness | null {
  const { text, word } = typed;
  if (text === listed.text) return 'same';
  if (word.kind === 'ordinal' && !word.cyrillic) return null;
  const mayBeCut = open || word.kind === 'name' || word.text.length === 1;
  if (mayBeCut && (listed.text.startsWith(text) || listed.literal.startsWith(typed.literal))) {
    return 'begun';
  }
  if (word.kind !== 'name' || text.length < MIN_LETTERS.slip) return null;
  if (typed.stem === listed.stem) return 'inflected';
  const limit = text.length >= MIN_LETTERS.twoSlips && text[0] === listed.text[0] ? 2 : 1;
  const slips = slipsBetween(text, listed.text, limit);
  if (slips <= limit) return slips === 1 ? 'slip' : 'twoSlips';
  const slipsWhileTyping =
    open &&
    text.length >= MIN_LETTERS.slipWhileTyping &&
    text[0] === listed.text[0] &&
    [0, 1].some((more) => slipsBetween(text, listed.text.slice(0, text.length + more), 1) <= 1);
  return slipsWhileTyping ? 'twoSlips' : null;
}

/** The listed words that a typed one may stand for. An `open` word may be unfinished. */
export function lookUp(vocabulary: Vocabulary, word: Word, open: boolean): Map<Word, Likeness> {
  const typed = spell(word, word.cyrillic);
  const found = new Map<Word, Likeness>();
  for (const listed of word.cyrillic ? vocabulary.cyrillic : vocabulary.latin) {
    if (word.senses.length > 0 && listed.word.senses.some((sense) => word.senses.includes(sense))) {
      found.set(listed.word, typed.text === listed.text ? 'same' : 'synonym');
    } else if (lacksAtMost(2, typed.letters, listed.letters)) {
      const likeness = compare(typed, listed, open);
      if (likeness) found.set(listed.word, likeness);
    }
  }
  return found;
}
