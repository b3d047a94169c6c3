import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gold } from '@/components/Gold';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { openingText } from '@/components/OpeningTag';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useNow } from '@/hooks/clock';
import { useBottomGap, useNarrow } from '@/hooks/layout';
import { dotted, formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, radii } from '@/lib/theme';
import { nameOf } from '@/lib/wording';
import { useCart } from '@/stores/cart';
import type { MenuItem, Venue } from '@domain/catalogue';
import { openingAt, takesOrders } from '@domain/hours';
import { countOf, orderable, reviewLines } from '@domain/lines';
import { subtotalOf } from '@domain/totals';

export const CART_BAR_CLEARANCE = 64;

interface Props {
  menuVenue: Venue;
  /** The venue's whole menu. Undefined while it loads. */
  items: MenuItem[] | undefined;
}

export function CartBar({ menuVenue, items }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { venue, lines } = useCart();
  const bottom = useBottomGap();
  const narrow = useNarrow();
  const opening = openingAt(menuVenue, useNow());
  if (!venue) return null;

  const isSameVenue = venue.id === menuVenue.id;
  const closedText = takesOrders(opening) ? null : openingText(opening, true);
  const subtitle = isSameVenue ? closedText : nameOf(venue);
  const pricedLines = items && isSameVenue ? orderable(reviewLines(lines, items)) : lines;
  const summary = dotted(
    t('cart.items', { count: countOf(lines) }),
    formatRubles(subtotalOf(pricedLines)),
  );
  return (
    <Touch
      label={`${t('menu.viewCart')}, ${summary}`}
      testID="cart-bar"
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      style={[styles.bar, { bottom }]}
    >
      <Gold style={[layout.row, styles.surface]}>
        <Icon name="cart" color={colors.ink} />
        <View style={layout.fill}>
          <Text variant="card" color={colors.ink}>
            {summary}
          </Text>
          {subtitle !== null && (
            <Text variant="tag" color={colors.ink} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {!narrow && (
          <Text variant="card" color={colors.ink}>
            {t('menu.viewCart')}
          </Text>
        )}
        <Icon name="arrow-forward" size={18} color={colors.ink} />
      </Gold>
    </Touch>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 16, right: 16, borderRadius: radii.card },
  surface: { minHeight: 56, gap: 10, paddingHorizontal: 16, paddingVertical: 6 },
});
