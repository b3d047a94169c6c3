import { typedText } from './text.ts';

const RUSSIAN = /^(?:\+?7|8)?([3489]\d{9})$/;
const E164 = /^\+(?:7\d{10}|[1-689]\d{7,14})$/;

/** "8 (900) 123-45-67" becomes "+79001234567". Empty text stays empty: a phone is optional. */
export const phoneSchema = typedText(40)
  // Contacts apps wrap a copied number in invisible direction marks.
  .overwrite((text) => text.replace(/[\s().\-\u200e-\u2015\u202a-\u202e]/g, ''))
  .overwrite((text) => text.replace(RUSSIAN, '+7$1'))
  .refine((phone) => phone === '' || E164.test(phone), 'bad_phone');
