import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted, formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import type { Amounts } from '@domain/totals';

import { layout } from './layout';
import { Text } from './Text';

interface RowProps {
  name: 'subtotal' | 'discount' | 'points' | 'delivery';
  amount: number;
  note?: string | null;
}

export function BillRow({ name, amount, note }: RowProps): ReactElement {
  const saves = name === 'delivery' ? amount === 0 : amount < 0;
  return (
    <View accessible style={layout.row}>
      <Text color={colors.muted} style={layout.fill}>
        {dotted(t(`checkout.bill.${name}`), note)}
      </Text>
      <Text testID={`bill-${name}`} variant="label" color={saves ? colors.success : colors.text}>
        {formatRubles(amount)}
      </Text>
    </View>
  );
}

/** The sums of an order, the same before it is placed and after. */
export function Bill({
  amounts,
  promoCode,
}: {
  amounts: Amounts;
  promoCode?: string | null;
}): ReactElement {
  return (
    <View style={layout.tightStack}>
      <BillRow name="subtotal" amount={amounts.subtotal} />
      {amounts.promoDiscount > 0 && (
        <BillRow name="discount" note={promoCode} amount={-amounts.promoDiscount} />
      )}
      {amounts.pointsUsed > 0 && <BillRow name="points" amount={-amounts.pointsUsed} />}
      <BillRow name="delivery" amount={amounts.deliveryFee} />
      <View accessible style={[layout.row, styles.total]}>
        <Text variant="section" style={layout.fill}>
          {t('checkout.bill.total')}
        </Text>
        <Text testID="bill-total" variant="title" color={colors.gold}>
          {formatRubles(amounts.total)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { marginTop: 4, paddingTop: 10, borderTopWidth: 1, borderColor: colors.track },
});
