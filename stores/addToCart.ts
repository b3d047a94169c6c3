import { tapLightly } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { nameOf } from '@/lib/wording';
import type { Venue } from '@domain/catalogue';
import { type Line, MAX_LINE_QTY, MAX_ORDER_LINES } from '@domain/lines';

import { addLine, holdsOtherVenue, useCart } from './cart';
import { ask } from './dialog';

const LIMITS = { lineFull: MAX_LINE_QTY, cartFull: MAX_ORDER_LINES };

const mayClearCart = (held: Venue): Promise<boolean> =>
  ask({
    intent: 'ask',
    title: t('cart.clear.title'),
    message: t('cart.clear.otherVenue', { venue: nameOf(held) }),
    yes: t('cart.clear.andAdd'),
    no: t('cart.clear.keep'),
  });

/** Adds the line, asking first if that would empty another venue's cart. Tells whether it did. */
export async function addToCart(venue: Venue, line: Line): Promise<boolean> {
  const held = useCart.getState().venue;
  if (held && holdsOtherVenue(venue.id) && !(await mayClearCart(held))) return false;

  const outcome = addLine(venue, line);
  if (outcome === 'added') tapLightly();
  else showNotice(t(`cart.${outcome}`, { max: LIMITS[outcome] }));
  return outcome === 'added';
}
