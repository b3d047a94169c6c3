/// <reference path="./convert-layout.d.ts" />
import russian from 'convert-layout/ru.js';

import { isCyrillic } from './spelling.ts';

// The Russian б and ю sit on the comma and full stop, so at a word's end those may be either.
const KEYS = /(?:[^\d/]|\/(?!\d))+/g;
const KEYS_LESS_PUNCTUATION = /(?:[^\d/.,]|[.,](?=[^\s\d]))+/g;

/** What the same keys would have typed in the other keyboard layout. */
export function inOtherLayout(typed: string): string[] {
  const text = typed.toLowerCase();
  const readings = [KEYS_LESS_PUNCTUATION, KEYS].map((keys) => text.replace(keys, russian.fromEn));
  const asLatin = isCyrillic(text) ? [russian.toEn(text)] : [];
  return [...new Set([...(/[a-z]/.test(text) ? readings : []), ...asLatin])];
}
