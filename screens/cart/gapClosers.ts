import type { MenuItem } from '@domain/catalogue';
import type { AskedLine } from '@domain/lines';

const SHOWN = 8;

interface GapClosers {
  items: MenuItem[];
  /** False when no one dish is enough, and these are the ones that come closest. */
  enough: boolean;
}

/** Dishes not yet in the cart that would cover what is missing, the cheapest first. */
export function gapClosers(
  menu: readonly MenuItem[],
  lines: readonly AskedLine[],
  missing: number,
): GapClosers {
  const inCart = new Set(lines.map(({ itemId }) => itemId));
  const byPrice = menu
    .filter((item) => missing > 0 && item.available && !inCart.has(item.id))
    .sort((first, second) => first.price - second.price);
  const enough = byPrice.filter((item) => item.price >= missing);
  return enough.length > 0
    ? { items: enough.slice(0, SHOWN), enough: true }
    : { items: byPrice.slice(-SHOWN).reverse(), enough: false };
}
