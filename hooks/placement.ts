import { useNavigation } from '@react-navigation/native';
import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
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
import { addressDetailsSchema } from '@domain/address';
import type { Order, Placement } from '@domain/order';
import { Refused } from '@domain/refusal';

import { refreshMenu } from './menu';
import { useOnline } from './online';
import { refreshOrders, rememberOrder } from './orders';
import { requote } from './quote';

type OrderRequest = Omit<Placement, 'idempotencyKey'>;

const ADDRESS_FIELDS = ['line', ...addressDetailsSchema.keyof().options] as const;

/** False when a reused idempotency key returned an order that was placed with other details. */
function matchesRequest(order: Order, request: OrderRequest): boolean {
  return (
    order.total === request.expectedTotal &&
    order.paymentMethod === request.paymentMethod &&
    order.changeFrom === request.changeFrom &&
    order.phone === request.phone &&
    ADDRESS_FIELDS.every(
      (field) => (order.addressSnapshot[field] ?? '') === (request.address[field] ?? ''),
    )
  );
}

/** A failed lookup is harmless: the key stays pending, and a retry returns the same order. */
const findOrderByKey = (key: string): Promise<Order | null> =>
  fetchOrderByKey(key).catch(() => null);

async function placeOrFindOrder(placement: Placement): Promise<Order> {
  try {
    return await placeOrder(placement);
  } catch (error) {
    // A gateway error or a truncated response can follow a committed order.
    const canLookUp = !(error instanceof Refused) && onlineManager.isOnline();
    const order = canLookUp ? await findOrderByKey(placement.idempotencyKey) : null;
    if (!order) throw error;
    return order;
  }
}

type OrderHandler = (key: string, order: Order, request?: OrderRequest) => Promise<void>;

/** Handles the order that the pending key returned, from a placement or from a lookup. */
function usePlacedOrderHandler(): OrderHandler {
  const navigation = useNavigation();

  return async (key, order, request) => {
    // A lookup and a retry can both return the order. Only the first is handled.
    if (usePendingOrder.getState().key !== key) return;
    rememberOrder(order);
    refreshOrders();

    if (settlePendingOrder(order)) {
      const justPlaced = request !== undefined && matchesRequest(order, request);
      if (!justPlaced) showNotice(t('checkout.earlier.title'));
      const params = { orderId: order.id, ...(justPlaced && { justPlaced }) };
      // Back must not return to the completed checkout.
      navigation.navigate('Tabs', undefined, { pop: true });
      return navigation.navigate('Order', params);
    }

    const confirmed = await ask({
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
    if (confirmed) navigation.navigate('Order', { orderId: order.id });
  };
}

export function usePlaceOrder(): UseMutationResult<void, Error, OrderRequest> {
  const navigation = useNavigation();
  const handlePlacedOrder = usePlacedOrderHandler();
  return useMutation({
    async mutationFn(request) {
      const idempotencyKey = await reserveOrderKey();
      const order = await placeOrFindOrder({ ...request, idempotencyKey });
      void handlePlacedOrder(idempotencyKey, order, request);
    },
    async onError(error, { venueId }) {
      // Checkout displays the error only while it is on screen.
      if (!navigation.isFocused()) showNotice(t('checkout.notPlaced'));
      if (!(error instanceof Refused)) return;
      // These refusals mark no line, so a notice explains them.
      if (['total_changed', 'too_many_points'].includes(error.refusal.code))
        showNotice(explain(error));
      void refreshMenu(venueId);
      await requote();
    },
  });
}

/** Checks whether a placement that got no response was committed. It never resends. */
export function usePendingOrderLookup(): void {
  const handlePlacedOrder = usePlacedOrderHandler();
  const customer = useCustomer();
  const online = useOnline();

  const lookUpPendingOrder = useEffectEvent(async () => {
    const { key } = usePendingOrder.getState();
    const order = key && (await findOrderByKey(key));
    if (key && order) await handlePlacedOrder(key, order);
  });

  useEffect(() => {
    if (customer && online) void lookUpPendingOrder();
  }, [customer, online]);
}
