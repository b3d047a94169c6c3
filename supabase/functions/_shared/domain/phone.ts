import { typedText } from './text.ts';

// No area code starts 849, 88 or 89: that is the trunk 8 before a number with a digit missing.
const RUSSIAN = /^(?:\+?7|8)?(?!849|88|89)([3489]\d{9})$/;
const E164 = /^\+(?:7\d{10}|(?!89)[1-689]\d{7,14})$/;

/** "8 (900) 123-45-67" becomes "+79001234567". Empty text stays empty: a phone is optional. */
export const phoneSchema = typedText(40)
  // Contacts apps wrap a copied number in invisible direction marks.
  .overwrite((text) => text.replace(/[\s().\-\u200e-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g, ''))
  .overwrite((text) => text.replace(RUSSIAN, '+7$1'))
  .refine((phone) => phone === '' || E164.test(phone), 'bad_phone');
