import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { OpeningTag, openingText } from '@/components/OpeningTag';
import { VenueCover, VenueMark } from '@/components/Picture';
import { Caption, Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { prefetchMenuOpening } from '@/hooks/menu';
import { dotted, formatDistance } from '@/lib/format';
import { colors, radii } from '@/lib/theme';
import { cuisineName, etaOf, minimumOf, nameOf } from '@/lib/wording';
import type { Venue } from '@domain/catalogue';
import { distanceM, type Point } from '@domain/geo';
import { openingAt, takesOrders } from '@domain/hours';

interface Props {
  venue: Venue;
  address: Point;
  now: number;
}

export const VenueCard = memo(function VenueCard({ venue, address, now }: Props): ReactElement {
  const navigation = useNavigation();
  const opening = openingAt(venue, now);
  const cuisines = dotted(...venue.cuisines.map(cuisineName));
  const terms = dotted(formatDistance(distanceM(address, venue)), minimumOf(venue));

  function openMenu(): void {
    prefetchMenuOpening(venue.id);
    navigation.navigate('Menu', { venueId: venue.id });
  }

  return (
    <Touch
      label={[nameOf(venue), openingText(opening, true), cuisines, etaOf(venue), terms]
        .filter(Boolean)
        .join(', ')}
      testID="venue"
      onPress={openMenu}
      style={[layout.smoked, styles.card]}
    >
      <VenueCover venue={venue} style={takesOrders(opening) ? styles.cover : styles.dimCover} />
      <View style={styles.opening}>
        <OpeningTag brief opening={opening} />
      </View>
      <View style={styles.body}>
        <View style={layout.row}>
          <VenueMark venue={venue} style={styles.mark} />
          <View style={layout.fill}>
            <Text variant="card">{nameOf(venue)}</Text>
            <Caption>{cuisines}</Caption>
          </View>
        </View>
        <View style={[layout.tightRow, styles.terms]}>
          <Icon name="time-outline" size={16} color={colors.gold} />
          <Text variant="label">{etaOf(venue)}</Text>
          <Caption style={styles.afterEta}>{terms}</Caption>
        </View>
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 12, overflow: 'hidden' },
  cover: { aspectRatio: 2.7 },
  dimCover: { aspectRatio: 2.7, opacity: 0.45 },
  opening: {
    position: 'absolute',
    top: 10,
    right: 10,
    borderRadius: 10,
    backgroundColor: colors.charcoal,
  },
  body: { padding: 12, gap: 8 },
  mark: { width: 40, height: 40, borderRadius: radii.picture },
  terms: { flexWrap: 'wrap', rowGap: 2 },
  afterEta: { marginLeft: 2 },
});
