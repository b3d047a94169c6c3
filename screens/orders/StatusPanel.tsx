import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { StatusDisc } from '@/components/StatusDisc';
import { Heading, Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/announcement';
import { useNarrow } from '@/hooks/layout';
import { arrivalOf } from '@/lib/arrival';
import { dotted, formatDistance } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, statusColors } from '@/lib/theme';
import { distanceM } from '@domain/geo';
import type { Order, Tracking } from '@domain/order';

function summarise(
  order: Order,
  { status, etaAt, courier }: Tracking,
  now: number,
): [string, string] {
  if (status === 'delivered') {
    return [t('orders.delivered'), t('orders.pointsEarned', { count: order.pointsToEarn })];
  }
  if (status === 'cancelled') {
    const count = order.pointsUsed;
    return [
      t('orders.cancelled'),
      count > 0 ? t('orders.pointsReturned', { count }) : t('orders.nothingToPay'),
    ];
  }
  const { headline, wait } = arrivalOf(etaAt, now);
  const away =
    courier &&
    t('orders.away', { distance: formatDistance(distanceM(courier, order.addressSnapshot)) });
  return [headline, dotted(wait, away)];
}

interface Props {
  order: Order;
  sighting: Tracking;
  now: number;
}

export function StatusPanel({ order, sighting, now }: Props): ReactElement {
  const [headline, detail] = summarise(order, sighting, now);
  const narrow = useNarrow();
  useAnnouncement(t(`orders.status.${sighting.status}`));
  return (
    <Card accent={statusColors[sighting.status]} style={layout.row}>
      <StatusDisc status={sighting.status} size={narrow ? 44 : 56} />
      <View style={layout.fill}>
        <Heading aria-live="polite" variant={narrow ? 'section' : 'title'}>
          {headline}
        </Heading>
        <Text color={colors.muted}>{detail}</Text>
      </View>
    </Card>
  );
}
