import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Callout } from '@/components/Callout';
import { layout } from '@/components/layout';
import { OpeningTag } from '@/components/OpeningTag';
import { VenueCover } from '@/components/Picture';
import { Caption, Heading } from '@/components/Text';
import { useNow } from '@/hooks/clock';
import { useGutter } from '@/hooks/layout';
import { dotted, formatDistance } from '@/lib/format';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { etaOf, minimumOf, nameOf } from '@/lib/wording';
import { useChosenAddress } from '@/stores/address';
import type { Venue } from '@domain/catalogue';
import { delivers, distanceM } from '@domain/geo';
import { openingAt } from '@domain/hours';

import { CHIPS_HEIGHT, type MenuPosition, useCoverHeight } from './useMenuScroll';

interface Props extends PropsWithChildren {
  venue: Venue;
  position: MenuPosition;
}

export function VenueHeader({ venue, position, children }: Props): ReactElement {
  const navigation = useNavigation();
  const address = useChosenAddress();
  const pinned = useStore(position, (state) => state.pinned);

  return (
    <View style={layout.stack}>
      <VenueCover
        venue={venue}
        style={{ marginHorizontal: -useGutter(), height: useCoverHeight() }}
      />
      <View style={layout.tightStack}>
        <View style={styles.title}>
          <Heading variant="hero" style={layout.shrink}>
            {nameOf(venue)}
          </Heading>
          <OpeningTag opening={openingAt(venue, useNow())} />
        </View>
        <Caption>
          {dotted(
            etaOf(venue),
            address && formatDistance(distanceM(address, venue)),
            minimumOf(venue),
            venue.branch && placeName(venue.branch),
          )}
        </Caption>
      </View>
      {address && !delivers(venue, address) && (
        <Callout
          tone="warning"
          text={t('trouble.refusal.out_of_reach')}
          action={{ label: t('address.change'), onPress: () => navigation.navigate('Address') }}
        />
      )}
      <View style={styles.chips}>{!pinned && children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  chips: { height: CHIPS_HEIGHT },
});
