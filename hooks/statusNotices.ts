import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { loadNotifier, type StatusEvent } from '@/lib/notifier';
import type { StackParams } from '@/lib/routes';
import { useCustomer } from '@/stores/session';

import { refreshOrders } from './orders';
import { refreshTracking } from './tracking';

async function listen(onEvent: (event: StatusEvent) => void): Promise<(() => void) | undefined> {
  const notifier = await loadNotifier();
  return (await notifier.register()) ? notifier.onStatus(onEvent) : undefined;
}

/** An event is only a prompt: what the screens show still comes from the server. */
export function useStatusNotices(): void {
  const navigation = useNavigation();
  const customerId = useCustomer()?.id;

  const announce = useEffectEvent(({ orderId, orderNumber, status }: StatusEvent) => {
    refreshOrders();
    void refreshTracking(orderId);

    const route = navigation.getState()?.routes.at(-1);
    if (route?.name === 'Order' && (route.params as StackParams['Order']).orderId === orderId)
      return;
    showNotice(dotted(t('orders.number', { number: orderNumber }), t(`orders.status.${status}`)), {
      label: t('orders.view'),
      onPress: () => navigation.navigate('Order', { orderId }),
    });
  });

  useEffect(() => {
    if (!customerId) return;
    const listening = listen((event) => announce(event)).catch(() => undefined);
    return () => void listening.then((stop) => stop?.());
  }, [customerId]);
}
