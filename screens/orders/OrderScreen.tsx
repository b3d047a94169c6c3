import type { ReactElement } from 'react';

import { Awaiting } from '@/components/Awaiting';
import { Page } from '@/components/Page';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useOrder } from '@/hooks/orders';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes';

import { Celebration } from './Celebration';
import { OrderDetail } from './OrderDetail';

export function OrderScreen({ route, navigation }: ScreenProps<'Order'>): ReactElement {
  const query = useOrder(route.params.orderId);
  const order = query.data;

  if (order && route.params.justPlaced) {
    return (
      <Celebration order={order} onDone={() => navigation.replaceParams({ orderId: order.id })} />
    );
  }
  return (
    <Screen>
      <TopBar title={order ? t('orders.number', { number: order.number }) : undefined} />
      {order && <OrderDetail key={order.id} order={order} />}
      {order === undefined && (
        <Page>
          <Awaiting query={query} shape="lines" />
        </Page>
      )}
      {order === null && (
        <Page>
          <Placeholder
            picture="no-orders"
            title={t('trouble.refusal.order_not_found')}
            action={{
              label: t('orders.seeAll'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }),
            }}
          />
        </Page>
      )}
    </Screen>
  );
}
