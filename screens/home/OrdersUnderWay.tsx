import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { StatusDisc } from '@/components/StatusDisc';
import { Caption, Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useOpenOrders, useShowOrder } from '@/hooks/orders';
import { arrivalOf } from '@/lib/arrival';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, statusColors } from '@/lib/theme';
import { venueNameOf } from '@/lib/wording';

export function OrdersUnderWay({ now }: { now: number }): ReactElement[] {
  const { data: orders = [] } = useOpenOrders();
  const showOrder = useShowOrder();

  return orders.map((order) => {
    const { headline } = arrivalOf(order.etaAt, now);
    const detail = dotted(t(`orders.status.${order.status}`), venueNameOf(order));
    return (
      <Touch key={order.id} label={`${headline}, ${detail}`} onPress={() => showOrder(order)}>
        <Card accent={statusColors[order.status]} style={layout.row}>
          <StatusDisc status={order.status} />
          <View style={layout.fill}>
            <Text variant="card">{headline}</Text>
            <Caption>{detail}</Caption>
          </View>
          <Icon name="chevron-forward" size={18} color={colors.muted} />
        </Card>
      </Touch>
    );
  });
}
