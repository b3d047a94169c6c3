import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { FREE_DELIVERY_FROM, missingForFreeDelivery } from '@domain/totals';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface GoalProps {
  icon: IconName;
  text: string;
  share: number;
  color: string;
}

function Goal({ icon, text, share, color }: GoalProps): ReactElement {
  return (
    <>
      <View style={layout.tightRow}>
        <Icon name={icon} color={color} />
        <Text variant="label" style={layout.fill}>
          {text}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${Math.min(1, share) * 100}%`, backgroundColor: color }]}
        />
      </View>
    </>
  );
}

/** How far the subtotal is from the venue's minimum, and from free delivery. */
export function DeliveryGoal({
  subtotal,
  minOrder = 0,
}: {
  subtotal: number;
  minOrder?: number;
}): ReactElement {
  const missing = missingForFreeDelivery(subtotal);
  const color = missing > 0 ? colors.gold : colors.success;
  return (
    <Card accent={color}>
      {subtotal < minOrder && (
        <Goal
          icon="basket-outline"
          text={t('cart.toMinimum', { amount: formatRubles(minOrder - subtotal) })}
          share={subtotal / minOrder}
          color={colors.warning}
        />
      )}
      <Goal
        icon="bicycle"
        text={
          missing > 0
            ? t('cart.toFreeDelivery', { amount: formatRubles(missing) })
            : t('cart.deliveryIsFree')
        }
        share={subtotal / FREE_DELIVERY_FROM}
        color={color}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.track },
  bar: { height: 8, borderRadius: 4 },
});
