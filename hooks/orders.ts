import { useNavigation } from '@react-navigation/native';
import {
  queryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchOpenOrders, fetchOrder, fetchPastOrders } from '@/lib/api/orders';
import { queryClient } from '@/lib/queryClient';
import { useCustomer } from '@/stores/session';
import { type Order, orderSchema } from '@domain/order';

import { accountKey, useAccountScope } from './accountQuery';
import { useHistory } from './paging';

const OPEN_ORDERS_POLL_MS = 20_000;

/** Whatever an order's end can change, besides the list of open orders. */
const AFTERMATH = ['order', 'pastOrders', 'profile', 'points', 'usualDishes'];

function refresh(resources: string[]): void {
  for (const resource of resources) {
    void queryClient.invalidateQueries({ queryKey: accountKey(resource) });
  }
}

export const refreshOrders = (): void => refresh(['openOrders', ...AFTERMATH]);

const oneOrder = (orderId: string) =>
  queryOptions({
    queryKey: accountKey('order', orderId),
    queryFn: () => fetchOrder(orderId),
    meta: { storedAs: orderSchema.nullable() },
  });

export const useOrder = (orderId: string | undefined): UseQueryResult<Order | null> =>
  useQuery({
    ...oneOrder(orderId ?? ''),
    enabled: useCustomer() !== null && orderId !== undefined,
  });

/** Hands over an order that is already known, so that its screen opens at once, even offline. */
export function rememberOrder(order: Order): void {
  const options = oneOrder(order.id);
  void queryClient.ensureQueryData({ ...options, initialData: order as Order | null });
  queryClient.setQueryData(options.queryKey, order);
}

export function useShowOrder(): (order: Order) => void {
  const navigation = useNavigation();
  return (order) => {
    rememberOrder(order);
    navigation.navigate('Order', { orderId: order.id });
  };
}

export function useOpenOrders({ polling }: { polling?: boolean } = {}): UseQueryResult<Order[]> {
  return useQuery({
    ...useAccountScope('openOrders'),
    async queryFn({ queryKey }) {
      const open = await fetchOpenOrders();
      const before = queryClient.getQueryData<Order[]>(queryKey) ?? [];
      if (before.some(({ id }) => !open.some((order) => order.id === id))) refresh(AFTERMATH);
      return open;
    },
    refetchInterval: ({ state }) => (polling && state.data?.length ? OPEN_ORDERS_POLL_MS : false),
    meta: { storedAs: orderSchema.array() },
  });
}

export const usePastOrders = (): UseInfiniteQueryResult<Order[]> =>
  useHistory('pastOrders', fetchPastOrders, orderSchema);
