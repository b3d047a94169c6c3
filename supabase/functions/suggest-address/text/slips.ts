/**
 * How many letters must be added, dropped, changed or swapped with a neighbour to turn one word
 * into the other. It gives up, returning `limit + 1`, as soon as that is more than `limit`.
 */
export function slipsBetween(typed: string, listed: string, limit: number): number {
  if (Math.abs(typed.length - listed.length) > limit) return limit + 1;
  if (typed === listed) return 0;
  if (limit === 0) return 1;
  let at = 0;
  while (typed[at] === listed[at]) at += 1;
  const skipping = (inTyped: number, inListed: number): number =>
    slipsBetween(typed.slice(at + inTyped), listed.slice(at + inListed), limit - 1);
  const swapped = typed[at] === listed[at + 1] && typed[at + 1] === listed[at];
  return (
    1 + Math.min(skipping(1, 1), skipping(1, 0), skipping(0, 1), swapped ? skipping(2, 2) : limit)
  );
}

/** The letters of a word in one alphabet, as a bit each. */
export function letterSet(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at += 1) letters |= 1 << (word.charCodeAt(at) % 32);
  return letters;
}

/** A quick test that rules out most words: each letter that the other word lacks takes a slip. */
export function lacksAtMost(count: number, typedLetters: number, listedLetters: number): boolean {
  let lacking = typedLetters & ~listedLetters;
  for (let slip = 0; slip < count; slip += 1) lacking &= lacking - 1;
  return lacking === 0;
}
