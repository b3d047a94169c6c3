import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Awaiting, AwaitingPage, AwaitingRest } from '@/components/Awaiting';
import { List } from '@/components/List';
import { Page } from '@/components/Page';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { Heading } from '@/components/Text';
import { useGutter } from '@/hooks/layout';
import { useOpenOrders, usePastOrders } from '@/hooks/orders';
import { loadMore } from '@/hooks/paging';
import { useBrowseVenues } from '@/hooks/venues';
import { t } from '@/lib/i18n';
import { titled } from '@/lib/titled';
import { useCustomer } from '@/stores/session';

import { OrderCard } from './OrderCard';

function OrderList(): ReactElement {
  const open = useOpenOrders();
  const past = usePastOrders();
  const browseVenues = useBrowseVenues();
  const pastOrders = past.data ?? [];
  if (!past.data && !open.data?.length)
    return (
      <Page>
        <Awaiting query={past} shape="tiles" />
      </Page>
    );

  // An order that has just ended may be in both replies.
  const underWay = (open.data ?? []).filter(
    ({ id }) => !pastOrders.some((order) => order.id === id),
  );
  const rows = [
    ...titled(t('orders.underWay'), underWay),
    ...titled(t('orders.history'), pastOrders),
  ];
  if (open.data && rows.length === 0) {
    return (
      <Page>
        <Placeholder
          picture="no-orders"
          title={t('orders.none')}
          message={t('orders.noneHint')}
          action={browseVenues}
        />
      </Page>
    );
  }

  return (
    <List
      testID="orders"
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Heading style={styles.section}>{row}</Heading>
        ) : (
          <OrderCard order={row} />
        )
      }
      ListHeaderComponent={
        open.data ? null : <AwaitingRest error={open.error} onRetry={open.refetch} />
      }
      ListFooterComponent={
        past.data ? (
          <AwaitingPage query={past} />
        ) : (
          <AwaitingRest error={past.error} onRetry={past.refetch} />
        )
      }
      onEndReached={() => loadMore(past)}
      onRefresh={() => Promise.all([open.refetch(), past.refetch()])}
    />
  );
}

export function OrdersScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <Heading variant="hero" style={[styles.title, { paddingHorizontal: useGutter() }]}>
        {t('common.tab.Orders')}
      </Heading>
      {useCustomer() ? (
        <OrderList />
      ) : (
        <Page>
          <Placeholder
            picture="no-orders"
            title={t('orders.guest')}
            message={t('orders.guestHint')}
            action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
          />
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 6, paddingBottom: 10 },
  section: { paddingTop: 4, paddingBottom: 10 },
});
