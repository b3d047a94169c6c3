import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { Shelf } from '@/components/Shelf';
import { Heading } from '@/components/Text';
import { useOpenOrders, useOrder, usePastOrders } from '@/hooks/orders';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { venueNameOf } from '@/lib/wording';
import type { FeedbackRequest } from '@domain/feedback';

const SHOWN = 10;

/** The recent orders that feedback may be about, led by the one that it was opened from. */
export function OrderChips({
  control,
  presetId,
}: {
  control: Control<FeedbackRequest>;
  presetId: string | undefined;
}): ReactElement | null {
  const { field: chosen } = useController({ control, name: 'orderId' });
  const known = [
    useOrder(presetId).data ?? [],
    useOpenOrders().data ?? [],
    usePastOrders().data ?? [],
  ].flat();
  const orders = [...new Map(known.map((order) => [order.id, order])).values()].slice(0, SHOWN);
  if (orders.length === 0) return null;

  return (
    <>
      <Heading variant="card">{t('feedback.whichOrder')}</Heading>
      <Shelf role="radiogroup" aria-label={t('feedback.whichOrder')}>
        <Chip
          label={t('feedback.noOrder')}
          selected={!chosen.value}
          onPress={() => chosen.onChange(null)}
        />
        {orders.map((order) => (
          <Chip
            key={order.id}
            label={dotted(t('orders.number', { number: order.number }), venueNameOf(order))}
            selected={order.id === chosen.value}
            onPress={() => chosen.onChange(order.id)}
          />
        ))}
      </Shelf>
    </>
  );
}
