import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Bill } from '@/components/Bill';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { layout } from '@/components/layout';
import { LineSummary } from '@/components/LineSummary';
import { DishPicture } from '@/components/Picture';
import { Caption, Heading, Text } from '@/components/Text';
import { dotted, formatMoment, formatPhone, formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { colors, radii } from '@/lib/theme';
import { doorOf, venueNameOf } from '@/lib/wording';
import { countOf, lineKey } from '@domain/lines';
import type { Order } from '@domain/order';
import { isFinished } from '@domain/status';

function Fact({
  icon,
  text,
  detail,
}: {
  icon: IconName;
  text: string;
  detail?: string;
}): ReactElement {
  return (
    <View accessible style={layout.row}>
      <Icon name={icon} size={20} color={colors.gold} />
      <View style={layout.fill}>
        <Text>{text}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
    </View>
  );
}

/** The order as it was placed, whatever has happened to the menu since. */
export function Receipt({ order }: { order: Order }): ReactElement {
  const { addressSnapshot: address, lines, changeFrom, phone } = order;
  const payment = dotted(
    changeFrom !== null && t('orders.changeFrom', { amount: formatRubles(changeFrom) }),
    !isFinished(order.status) && t('checkout.willEarn', { count: order.pointsToEarn }),
  );

  return (
    <>
      <Card>
        <View style={layout.row}>
          <DishPicture dish={lines[0] ?? {}} style={styles.picture} />
          <View style={layout.fill}>
            <Heading variant="card">{venueNameOf(order)}</Heading>
            <Caption>
              {dotted(formatMoment(order.createdAt), t('cart.items', { count: countOf(lines) }))}
            </Caption>
          </View>
        </View>
        <View style={styles.lines}>
          {lines.map((line) => (
            <LineSummary key={lineKey(line)} line={line} />
          ))}
        </View>
        <Bill amounts={order} promoCode={order.promoCode} />
      </Card>
      <Card>
        <Fact
          icon="location-outline"
          text={placeName(address.line)}
          detail={dotted(doorOf(address), address.comment)}
        />
        {phone && <Fact icon="call-outline" text={formatPhone(phone)} />}
        <Fact
          icon="wallet-outline"
          text={t(`checkout.method.${order.paymentMethod}`)}
          detail={payment}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: 48, height: 48, borderRadius: radii.picture },
  lines: {
    gap: 8,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
