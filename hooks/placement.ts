import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { fetchOrderByKey, placeOrder } from '@/lib/api/orders';
import { explain } from '@/lib/explain';
import { formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { venueNameOf } from '@/lib/wording';
import { ask } from '@/stores/dialog';
import { reserveOrderKey, settlePendingOrder, usePendingOrder } from '@/stores/pendingOrder';
import { useCustomer } from '@/stores/session';
import type { Order, Placement } from '@domain/order';
import { Refused } from '@domain/refusal';

import { refreshMenu } from './menu';
import { useOnline } from './online';
import { refreshOrders, rememberOrder } from './orders';
import { requote } from './quote';

type Unkeyed = Omit<Placement, 'idempotencyKey'>;

/** What happens when a key brings an order back, whether from placing it or from looking it up. */
function useOrderArrival(): (key: string, order: Order, asked?: Unkeyed) => Promise<void> {
  const navigation = useNavigation();

  return async (key, order, asked) => {
    // A lookup and a retry can both find the order. The first one settles it.
    if (usePendingOrder.getState().key !== key) return;
    rememberOrder(order);
    refreshOrders();

    if (settlePendingOrder(order)) {
      const justPlaced =
        asked?.expectedTotal === order.total && asked.address.line === order.addressSnapshot.line;
      if (!justPlaced) showNotice(t('checkout.earlier.title'));
      const params = { orderId: order.id, ...(justPlaced && { justPlaced }) };
      // Back must not lead to the spent checkout.
      navigation.navigate('Tabs', undefined, { pop: true });
      return navigation.navigate('Order', params);
    }

    const agreed = await ask({
      intent: 'confirm',
      title: t('checkout.earlier.title'),
      message: t('checkout.earlier.message', {
        number: order.number,
        venue: venueNameOf(order),
        total: formatRubles(order.total),
      }),
      yes: t('checkout.earlier.open'),
      no: t('common.close'),
    });
    if (agreed) navigation.navigate('Order', { orderId: order.id });
  };
}

export function usePlaceOrder(): UseMutationResult<void, Error, Unkeyed> {
  const navigation = useNavigation();
  const arrive = useOrderArrival();
  return useMutation({
    async mutationFn(asked) {
      const idempotencyKey = await reserveOrderKey();
      void arrive(idempotencyKey, await placeOrder({ ...asked, idempotencyKey }), asked);
    },
    async onError(error, { venueId }) {
      // Checkout displays the error only while it is on screen.
      if (!navigation.isFocused()) showNotice(t('checkout.notPlaced'));
      if (!(error instanceof Refused)) return;
      // No line is marked when only the sum moved, so that is said aloud.
      if (['total_changed', 'too_many_points'].includes(error.refusal.code))
        showNotice(explain(error));
      void refreshMenu(venueId);
      await requote();
    },
  });
}

/** Asks whether a placement that got no reply went through after all. It never sends it again. */
export function usePendingOrderLookup(): void {
  const arrive = useOrderArrival();
  const customer = useCustomer();
  const online = useOnline();

  const lookUp = useEffectEvent(async () => {
    const { key } = usePendingOrder.getState();
    // A failed lookup is harmless: the key stays, and placing with it returns the same order.
    const order = key && (await fetchOrderByKey(key).catch(() => null));
    if (key && order) await arrive(key, order);
  });

  useEffect(() => {
    if (customer && online) void lookUp();
  }, [customer, online]);
}
