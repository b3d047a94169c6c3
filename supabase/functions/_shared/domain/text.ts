import * as z from 'zod';

/** Counts code points, as PostgreSQL does, so five emoji are five. */
export const characterCount = (text: string): number => [...text].length;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed: trimmed, bounded and storable. Messages are codes for the app to word. */
export function typedText(max: number, min = 0): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => characterCount(text) >= min, 'too_short')
    .refine((text) => characterCount(text) <= max, 'too_long')
    .refine((text) => !UNSTORABLE.test(text), 'bad_characters');
}
