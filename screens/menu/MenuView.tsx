import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDishSheet } from '@/components/dish/useDishSheet';
import { List } from '@/components/List';
import { Placeholder } from '@/components/Placeholder';
import { Heading } from '@/components/Text';
import { useHardwareBack } from '@/hooks/backNavigation';
import { useNarrow } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { titleOf } from '@/lib/wording';
import type { Menu, MenuCategory } from '@domain/catalogue';

import { CART_BAR_CLEARANCE, CartBar } from './CartBar';
import { CategoryChips } from './CategoryChips';
import { DishRow } from './DishRow';
import { MenuSearchBar } from './MenuSearchBar';
import { PinnedBar } from './PinnedBar';
import { isDish, type MenuRow, menuRows } from './rows';
import { useMenuScroll } from './useMenuScroll';
import { VenueHeader } from './VenueHeader';

const idOf = (row: MenuRow): string => row.id;
const typeOf = (row: MenuRow): string => (isDish(row) ? 'dish' : 'category');

interface Props {
  menu: Menu;
  /** The dish to open at. */
  dishId: string | undefined;
  /** Shown at the end while more of the menu is on its way. */
  rest: ReactElement | undefined;
}

export function MenuView({ menu, dishId, rest }: Props): ReactElement {
  const { venue } = menu;
  const narrow = useNarrow();
  const { actions, sheet } = useDishSheet(venue);
  const [search, setSearch] = useState<string | null>(null);
  const filter = useDeferredValue(search ?? '');
  const rows = useMemo(() => menuRows(menu, filter), [menu, filter]);
  const categories = useMemo(() => rows.filter((row): row is MenuCategory => !isDish(row)), [rows]);
  const { list, position, jumpTo, onScroll, onBarLayout } = useMenuScroll(rows);

  const renderRow = useCallback<ListRenderItem<MenuRow>>(
    ({ item: row }) =>
      isDish(row) ? (
        <DishRow item={row} actions={actions} narrow={narrow} highlighted={row.id === dishId} />
      ) : (
        <Heading style={styles.category}>{titleOf(row)}</Heading>
      ),
    [actions, narrow, dishId],
  );

  function searchFor(text: string | null): void {
    setSearch(text);
    list.current?.scrollToTop();
  }

  useHardwareBack(search !== null, () => searchFor(null));

  const chips = (
    <CategoryChips
      categories={categories}
      position={position}
      onJump={jumpTo}
      onSearch={() => searchFor('')}
    />
  );
  const empty =
    search === null ? (
      <Placeholder picture="no-match" title={t('menu.empty')} />
    ) : (
      <Placeholder
        picture="no-match"
        title={t('home.nothingMatches')}
        action={{ label: t('menu.showAll'), onPress: () => searchFor(null) }}
      />
    );

  return (
    <>
      {search === null ? (
        <PinnedBar venue={venue} position={position} onLayout={onBarLayout}>
          {chips}
        </PinnedBar>
      ) : (
        <MenuSearchBar text={search} onChange={searchFor} />
      )}
      <List
        ref={list}
        testID="menu"
        data={rows}
        keyExtractor={idOf}
        getItemType={typeOf}
        renderItem={renderRow}
        clearance={CART_BAR_CLEARANCE}
        ListHeaderComponent={
          search === null ? (
            <VenueHeader venue={venue} position={position}>
              {chips}
            </VenueHeader>
          ) : null
        }
        ListEmptyComponent={rest ? null : empty}
        ListFooterComponent={rest}
        onScroll={onScroll}
        onLoad={() => dishId && jumpTo(dishId)}
      />
      <CartBar menuVenue={venue} items={rest ? undefined : menu.items} />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ category: { paddingTop: 6, paddingBottom: 10 } });
