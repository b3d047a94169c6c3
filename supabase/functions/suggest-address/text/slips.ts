/**
 * How many letters must be added, dropped, changed or swapped with a neighbour to turn one word
 * into the other, from the given offsets on. Past `limit` it gives up and returns `limit + 1`.
 */
export function slipsBetween(a: string, b: string, limit: number, inA = 0, inB = 0): number {
  if (Math.abs(a.length - inA - (b.length - inB)) > limit) return limit + 1;
  while (inA < a.length && a[inA] === b[inB]) {
    inA += 1;
    inB += 1;
  }
  if (inA >= a.length && inB >= b.length) return 0;
  if (limit === 0) return 1;
  const swapped = a[inA] === b[inB + 1] && a[inA + 1] === b[inB];
  const rest = Math.min(
    slipsBetween(a, b, limit - 1, inA + 1, inB + 1),
    slipsBetween(a, b, limit - 1, inA + 1, inB),
    slipsBetween(a, b, limit - 1, inA, inB + 1),
    swapped ? slipsBetween(a, b, limit - 1, inA + 2, inB + 2) : limit,
  );
  return 1 + rest;
}

/** The letters of a word in one alphabet, as a bit each. */
export function letterSet(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at += 1) letters |= 1 << (word.charCodeAt(at) % 32);
  return letters;
}

const withoutOne = (letters: number): number => letters & (letters - 1);

/** Quickly rules out the words more than two slips away: each letter they lack takes one. */
export function sharingLetters<T extends { letters: number }>(letters: number, words: T[]): T[] {
  return words.filter((word) => withoutOne(withoutOne(letters & ~word.letters)) === 0);
}
