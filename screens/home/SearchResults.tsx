import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Awaiting } from '@/components/Awaiting';
import { layout } from '@/components/layout';
import { List } from '@/components/List';
import { openingText } from '@/components/OpeningTag';
import { DishPicture } from '@/components/Picture';
import { Placeholder } from '@/components/Placeholder';
import { Caption, Heading, Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useNow } from '@/hooks/clock';
import { useCatalogueSearch } from '@/hooks/venues';
import { dotted, formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, radii } from '@/lib/theme';
import { titled } from '@/lib/titled';
import { etaOf, nameOf } from '@/lib/wording';
import type { DishHit, Venue } from '@domain/catalogue';
import type { CityPoint } from '@domain/geo';
import { openingAt, takesOrders } from '@domain/hours';

import { VenueCard } from './VenueCard';

type Row = string | Venue | DishHit;

function FoundDish({ hit: { item, venue }, now }: { hit: DishHit; now: number }): ReactElement {
  const navigation = useNavigation();
  const opening = openingAt(venue, now);
  const where = dotted(nameOf(venue), takesOrders(opening) ? etaOf(venue) : openingText(opening));
  const price = formatRubles(item.price);
  return (
    <Touch
      label={`${nameOf(item)}, ${where}, ${price}`}
      testID="found-dish"
      onPress={() => navigation.navigate('Menu', { venueId: venue.id, dishId: item.id })}
      style={[layout.smoked, layout.row, styles.dish]}
    >
      <DishPicture dish={item} style={styles.picture} />
      <View style={layout.fill}>
        <Text variant="card">{nameOf(item)}</Text>
        <Caption color={takesOrders(opening) ? colors.muted : colors.warning}>{where}</Caption>
        <Text variant="card" color={colors.gold}>
          {price}
        </Text>
      </View>
    </Touch>
  );
}

interface Props {
  address: CityPoint;
  query: string;
  onClear: () => void;
}

export function SearchResults({ address, query, onClear }: Props): ReactElement {
  const now = useNow();
  const search = useCatalogueSearch(address, query);
  // Offline, the results of an earlier text would stay for good.
  const found = search.isPlaceholderData && search.isPaused ? undefined : search.data;

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string') return <Heading style={styles.heading}>{row}</Heading>;
    return 'item' in row ? (
      <FoundDish hit={row} now={now} />
    ) : (
      <VenueCard venue={row} address={address} now={now} />
    );
  }

  return (
    <List
      data={
        found && [
          ...titled(t('home.venues'), found.venues),
          ...titled(t('home.dishes'), found.dishes),
        ]
      }
      getItemType={(row) => (typeof row === 'string' ? 'heading' : Number('item' in row))}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={
        found ? (
          <Placeholder
            picture="no-match"
            title={t('home.nothingMatches')}
            message={t('home.tryAnotherWord')}
            action={{ label: t('home.showAll'), onPress: onClear }}
          />
        ) : (
          <Awaiting query={search} shape="tiles" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 2, paddingBottom: 10 },
  dish: { marginBottom: 10, padding: 10 },
  picture: { width: 72, height: 72, borderRadius: radii.picture },
});
