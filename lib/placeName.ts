import { translate, WIKIPEDIA } from 'iuliia';

import { inEnglish } from './i18n';

/** Places are kept in Cyrillic, for the courier, and shown in Latin letters to English readers. */
export const placeName = (cyrillic: string): string =>
  inEnglish() ? cyrillic.replace(/[а-яё]+/gi, (word) => translate(word, WIKIPEDIA)) : cyrillic;
