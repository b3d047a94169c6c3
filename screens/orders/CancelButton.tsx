import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { refreshOrders, rememberOrder } from '@/hooks/orders';
import { refreshTracking } from '@/hooks/tracking';
import { cancelOrder } from '@/lib/api/orders';
import { explain } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { ask } from '@/stores/dialog';
import type { Order } from '@domain/order';

export function CancelButton({ order }: { order: Order }): ReactElement {
  const cancelling = useMutation({
    mutationFn: () => cancelOrder(order.id),
    onSuccess(cancelled) {
      rememberOrder(cancelled);
      refreshOrders();
    },
    onError(error) {
      void refreshTracking(order.id);
      void ask({
        intent: 'warn',
        title: t('orders.cancel.failed'),
        message: explain(error),
        yes: t('common.gotIt'),
      });
    },
  });

  async function cancelAfterAsking(): Promise<void> {
    const agreed = await ask({
      intent: 'warn',
      title: t('orders.cancel.title'),
      message: t(order.pointsUsed > 0 ? 'orders.cancel.pointsReturn' : 'orders.cancel.free'),
      yes: t('orders.cancel.confirm'),
      no: t('orders.cancel.keep'),
    });
    if (agreed) cancelling.mutate();
  }

  return (
    <Button
      kind="danger"
      label={t('orders.cancel.action')}
      busy={cancelling.isPending}
      onPress={cancelAfterAsking}
    />
  );
}
