import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cutouts } from '@/assets/pictures';
import { Cutout } from '@/components/Cutout';
import { layout } from '@/components/layout';
import { Shelf, SHELF_GAP } from '@/components/Shelf';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useOfferedCodes } from '@/hooks/promoCodes';
import { formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { ask } from '@/stores/dialog';
import type { PromoCode } from '@domain/promo';
import {
  DELIVERY_FEE,
  FREE_DELIVERY_FROM,
  POINTS_CAP_PERCENT,
  POINTS_EARN_PERCENT,
} from '@domain/totals';

const OFFER_WIDTH = 264;

interface Offer {
  picture: keyof typeof cutouts;
  color: string;
  title: string;
  text: string;
  terms: string;
}

const codeOffer = ({ code, percent, firstOrderOnly }: PromoCode): Offer => ({
  picture: 'promo',
  color: colors.gold,
  title: t('home.offer.percentOff', { percent }),
  text: t(firstOrderOnly ? 'home.offer.firstOrder' : 'home.offer.anyOrder', { code }),
  terms: t('home.offer.codeTerms', { code }),
});

function standingOffers(): Offer[] {
  const delivery = { from: formatRubles(FREE_DELIVERY_FROM), fee: formatRubles(DELIVERY_FEE) };
  const points = { earn: POINTS_EARN_PERCENT, cap: POINTS_CAP_PERCENT };
  return [
    {
      picture: 'delivery',
      color: colors.sky,
      title: t('home.offer.freeDelivery'),
      text: t('home.offer.ordersFrom', delivery),
      terms: t('home.offer.deliveryTerms', delivery),
    },
    {
      picture: 'points',
      color: colors.success,
      title: t('home.offer.pointsBack', points),
      text: t('home.offer.everyOrder'),
      terms: t('points.rules', points),
    },
  ];
}

export const Offers = memo(function Offers(): ReactElement {
  const offers = [...useOfferedCodes().map(codeOffer), ...standingOffers()];
  return (
    <Shelf snapToInterval={OFFER_WIDTH + SHELF_GAP} decelerationRate="fast">
      {offers.map(({ picture, color, title, text, terms }) => (
        <Touch
          key={text}
          label={`${title}. ${text}`}
          onPress={() => ask({ intent: 'confirm', title, message: terms, yes: t('common.gotIt') })}
          style={[layout.smoked, layout.tightRow, styles.offer, { borderColor: color }]}
        >
          <View style={layout.fill}>
            <Text variant="section" color={color}>
              {title}
            </Text>
            <Text variant="caption">{text}</Text>
          </View>
          <Cutout source={cutouts[picture]} size={64} />
        </Touch>
      ))}
    </Shelf>
  );
});

const styles = StyleSheet.create({
  offer: {
    width: OFFER_WIDTH,
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 1.5,
  },
});
