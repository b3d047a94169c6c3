import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { memo, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Awaiting, AwaitingPage } from '@/components/Awaiting';
import { List } from '@/components/List';
import { Placeholder } from '@/components/Placeholder';
import { Heading } from '@/components/Text';
import { useNow } from '@/hooks/clock';
import { useFavouriteIds } from '@/hooks/favourites';
import { prefetchMenuOpening } from '@/hooks/menu';
import { useOnline } from '@/hooks/online';
import { loadMore } from '@/hooks/paging';
import { useVenues } from '@/hooks/venues';
import { t } from '@/lib/i18n';
import { queryClient } from '@/lib/queryClient';
import type { Address } from '@domain/address';
import type { Venue } from '@domain/catalogue';

import { type Choice, FilterChips } from './FilterChips';
import { Offers } from './Offers';
import { OrdersUnderWay } from './OrdersUnderWay';
import { UsualDishes } from './UsualDishes';
import { VenueCard } from './VenueCard';

/** Excludes cards that only scroll past. */
const VIEWABILITY_CONFIG = { minimumViewTime: 500, itemVisiblePercentThreshold: 30 };

function prefetchVisibleMenus({ viewableItems }: { viewableItems: ViewToken<Venue>[] }): void {
  for (const { item } of viewableItems) {
    // `item` is undefined if the list shrank during `minimumViewTime`.
    if (item) prefetchMenuOpening(item.id);
  }
}

export const VenueList = memo(function VenueList({ address }: { address: Address }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const list = useRef<FlashListRef<Venue>>(null);
  useScrollToTop(list);

  const [choice, setChoice] = useState<Choice>({});
  const favouriteIds = useFavouriteIds();
  const { data: inRange, isLoading } = useVenues(address);
  const online = useOnline();
  const query = useVenues(
    address,
    choice.favourites ? { onlyIds: favouriteIds } : { cuisine: choice.cuisine },
  );

  const header = (inRange ? inRange.total > 0 : isLoading && online) && (
    <>
      <Offers />
      <UsualDishes address={address} />
      <FilterChips
        cuisines={inRange?.cuisines ?? []}
        hasFavourites={favouriteIds.length > 0}
        choice={choice}
        onChoose={setChoice}
      />
      <Heading>{t('home.nearest')}</Heading>
    </>
  );

  const empty =
    inRange?.total === 0 ? (
      <Placeholder
        picture="no-venues"
        title={t('home.noVenues')}
        action={{ label: t('address.change'), onPress: () => navigation.navigate('Address') }}
      />
    ) : (
      <Placeholder
        picture="no-match"
        title={t('home.nothingMatches')}
        message={t('home.noneInRange')}
        action={{ label: t('home.showAll'), onPress: () => setChoice({}) }}
      />
    );

  return (
    <List
      ref={list}
      data={query.data?.venues}
      keyExtractor={(venue) => venue.id}
      renderItem={({ item }) => <VenueCard venue={item} address={address} now={now} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OrdersUnderWay now={now} />
          {header}
        </View>
      }
      ListEmptyComponent={query.data ? empty : <Awaiting query={query} shape="covers" />}
      ListFooterComponent={<AwaitingPage query={query} />}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={prefetchVisibleMenus}
      onEndReached={() => loadMore(query)}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    />
  );
});

const styles = StyleSheet.create({ header: { gap: 12, paddingBottom: 10 } });
