import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { fetchFreshMenu } from '@/hooks/menu';
import { explain, explainChange } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { nameOf } from '@/lib/wording';
import { useChosenAddress } from '@/stores/address';
import { fillCart, useCart } from '@/stores/cart';
import { ask } from '@/stores/dialog';
import type { Menu } from '@domain/catalogue';
import { type CityPoint, delivers } from '@domain/geo';
import { buildLine, hasChanged, type Line, orderable, reviewLines } from '@domain/lines';
import type { Order } from '@domain/order';
import { Refused } from '@domain/refusal';

/** An old order's lines as today's menu has them, and in words what is different. */
function repeatedLines(ordered: Line[], { items }: Menu): { lines: Line[]; changes: string[] } {
  const reviewed = reviewLines(ordered, items);
  return {
    lines: orderable(reviewed).flatMap(({ itemId, optionIds, qty }) =>
      items.filter(({ id }) => id === itemId).map((item) => buildLine(item, optionIds, qty)),
    ),
    changes: reviewed.filter(hasChanged).map((line) => `${nameOf(line)} — ${explainChange(line)}`),
  };
}

const sayWhyNot = (message: string, details?: string[]): Promise<boolean> =>
  ask({
    intent: 'warn',
    title: t('orders.repeat.impossible'),
    message,
    details,
    yes: t('common.gotIt'),
  });

/** Tells whether the cart was filled. */
async function repeat(order: Order, address: CityPoint | null): Promise<boolean> {
  const menu = await fetchFreshMenu(order.venueId);
  if (!menu) throw new Refused({ code: 'venue_not_found' });
  if (address && !delivers(menu.venue, address)) throw new Refused({ code: 'out_of_reach' });

  const { lines, changes } = repeatedLines(order.lines, menu);
  if (lines.length === 0) return sayWhyNot(t('cart.nothingAvailable'), changes).then(() => false);

  const replaces = useCart.getState().venue !== null;
  const agreed =
    (!replaces && changes.length === 0) ||
    (await ask({
      intent: 'ask',
      title: t(changes.length > 0 ? 'orders.repeat.changed' : 'orders.repeat.replaceTitle'),
      message: replaces ? t('orders.repeat.replaces') : undefined,
      details: changes,
      yes: t(replaces ? 'orders.repeat.replace' : 'orders.repeat.fill'),
      no: t('common.notNow'),
    }));
  if (agreed) fillCart(menu.venue, lines);
  return agreed;
}

export function useRepeatOrder(order: Order): UseMutationResult<boolean, Error, void> {
  const navigation = useNavigation();
  const address = useChosenAddress();
  return useMutation({
    mutationFn: () => repeat(order, address),
    onSuccess: (filled) => filled && navigation.navigate('Cart'),
    onError: (error) => void sayWhyNot(explain(error)),
  });
}
