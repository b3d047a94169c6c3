import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { DishPicture } from '@/components/Picture';
import { Tag } from '@/components/Tag';
import { Caption, Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useShowOrder } from '@/hooks/orders';
import { dotted, formatMoment, formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, radii, statusColors } from '@/lib/theme';
import { venueNameOf } from '@/lib/wording';
import { countOf } from '@domain/lines';
import type { Order } from '@domain/order';

const PICTURES_SHOWN = 3;

export const OrderCard = memo(function OrderCard({ order }: { order: Order }): ReactElement {
  const showOrder = useShowOrder();
  const color = statusColors[order.status];
  const status = t(`orders.status.${order.status}`);
  const title = t('orders.number', { number: order.number });
  const when = formatMoment(order.createdAt);
  const total = formatRubles(order.total);

  return (
    <Touch
      label={[title, venueNameOf(order), status, when, total].join(', ')}
      testID="order"
      onPress={() => showOrder(order)}
      style={styles.order}
    >
      <Card accent={color}>
        <View>
          <View style={styles.heading}>
            <Text variant="card" style={layout.shrink}>
              {venueNameOf(order)}
            </Text>
            <Tag label={status} color={color} />
          </View>
          <Caption>{dotted(title, when, t('cart.items', { count: countOf(order.lines) }))}</Caption>
        </View>
        <View style={layout.tightRow}>
          {order.lines.slice(0, PICTURES_SHOWN).map((line, index) => (
            <DishPicture key={index} dish={line} style={styles.picture} />
          ))}
          <Text variant="title" color={colors.gold} style={styles.total}>
            {total}
          </Text>
        </View>
      </Card>
    </Touch>
  );
});

const styles = StyleSheet.create({
  order: { marginBottom: 12, borderRadius: radii.card },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    marginBottom: 4,
  },
  picture: { width: 46, height: 46, flexShrink: 1, borderRadius: radii.picture },
  total: { marginLeft: 'auto', flexShrink: 0 },
});
