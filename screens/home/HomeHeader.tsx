import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useNarrow } from '@/hooks/layout';
import { useProfile } from '@/hooks/profile';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { colors, glow, radii, TOUCH_SIZE } from '@/lib/theme';
import { useCart } from '@/stores/cart';
import type { Address } from '@domain/address';
import { countOf } from '@domain/lines';

function PointsPill(): ReactElement | null {
  const navigation = useNavigation();
  const count = useProfile().data?.pointsBalance;
  if (count === undefined) return null;
  return (
    <Touch
      label={t('points.count', { count })}
      onPress={() => navigation.navigate('Points')}
      style={[layout.smoked, layout.tightRow, styles.pill]}
    >
      <Icon name="star" size={15} color={colors.gold} />
      <Text variant="label" color={colors.gold}>
        {formatNumber(count)}
      </Text>
    </Touch>
  );
}

function CartDisc(): ReactElement {
  const navigation = useNavigation();
  const count = useCart(({ lines }) => countOf(lines));
  return (
    <Touch
      label={`${t('cart.title')}, ${t('cart.items', { count })}`}
      onPress={() => navigation.navigate('Cart')}
      style={[layout.centre, styles.disc]}
    >
      <Icon name="cart" color={colors.ink} />
      {count > 0 && (
        <View style={[layout.centre, styles.badge]}>
          <Text variant="tag" maxFontSizeMultiplier={1.1}>
            {count}
          </Text>
        </View>
      )}
    </Touch>
  );
}

export function HomeHeader({ address }: { address: Address }): ReactElement {
  const navigation = useNavigation();
  const line = placeName(address.line);
  return (
    <View style={[layout.row, styles.header]}>
      <Touch
        label={t('home.changeAddress', { line })}
        onPress={() => navigation.navigate('Address')}
        style={styles.address}
      >
        <Caption>{t(`home.deliverTo.${address.label}`)}</Caption>
        <View style={layout.tightRow}>
          <Text variant={useNarrow() ? 'card' : 'section'} numberOfLines={2} style={layout.shrink}>
            {line.replace(/, (?=\d)/, ',\u00a0')}
          </Text>
          <Icon name="chevron-down" size={16} color={colors.gold} />
        </View>
      </Touch>
      <PointsPill />
      <CartDisc />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  address: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pill: { minHeight: TOUCH_SIZE, paddingHorizontal: 12, borderRadius: radii.chip },
  disc: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radii.chip,
    backgroundColor: colors.gold,
    boxShadow: glow(colors.gold),
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 23,
    height: 23,
    paddingHorizontal: 4,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.ink,
    backgroundColor: colors.badge,
  },
});
