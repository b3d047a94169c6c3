import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { RowCard } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { Page } from '@/components/Page';
import { SupportLinks } from '@/components/SupportLinks';
import { useNow } from '@/hooks/clock';
import { useOnline } from '@/hooks/online';
import { useTracking } from '@/hooks/tracking';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Order } from '@domain/order';
import { isFinished } from '@domain/status';

import { CancelButton } from './CancelButton';
import { CourierMap } from './CourierMap';
import { Receipt } from './Receipt';
import { useRepeatOrder } from './repeat';
import { StatusPanel } from './StatusPanel';
import { Timeline } from './Timeline';

/** Tracking while the order is under way, and its receipt throughout. */
export function OrderDetail({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const now = useNow(10_000);
  const online = useOnline();
  const { sighting, outdated } = useTracking(order, useIsFocused());
  const repeat = useRepeatOrder(order);
  const finished = isFinished(sighting.status);

  return (
    <Page
      footer={
        finished && (
          <Button
            icon="repeat"
            label={t('orders.repeat.action')}
            busy={repeat.isPending}
            onPress={repeat.mutate}
          />
        )
      }
    >
      <StatusPanel order={order} sighting={sighting} now={now} />
      {!finished && (outdated || !online) && (
        <Callout
          tone="warning"
          text={t('orders.lastKnown', { time: formatTime(sighting.seenAt) })}
        />
      )}
      {sighting.status === 'en_route' && (
        <CourierMap destination={order.addressSnapshot} courier={sighting.courier} now={now} />
      )}
      {!finished && <Timeline history={sighting.statusHistory} />}
      {sighting.status === 'placed' && <CancelButton order={order} />}
      <Receipt order={order} />
      {finished && <Timeline history={sighting.statusHistory} />}
      <RowCard>
        <LinkRow
          icon="chatbubble-outline"
          title={t('feedback.aboutThisOrder')}
          onPress={() => navigation.navigate('Feedback', { orderId: order.id })}
        />
      </RowCard>
      <SupportLinks />
    </Page>
  );
}
