import type { ComponentType, ReactElement } from 'react';

import { Backdrop } from '@/components/Backdrop';
import { LazyDishSheet } from '@/components/dish/useDishSheet';
import { lazily } from '@/components/lazily';
import { useCustomer } from '@/stores/session';

const screen = <Props extends object>(load: () => Promise<ComponentType<Props>>) =>
  lazily(load, <Backdrop />);

/** Every screen but Home, in the order a customer is likely to want them. */
export const screens = {
  Menu: screen(async () => (await import('@/screens/menu/MenuScreen')).MenuScreen),
  Cart: screen(async () => (await import('@/screens/cart/CartScreen')).CartScreen),
  SignIn: screen(async () => (await import('@/screens/auth/SignInScreen')).SignInScreen),
  Checkout: screen(async () => (await import('@/screens/checkout/CheckoutScreen')).CheckoutScreen),
  Order: screen(async () => (await import('@/screens/orders/OrderScreen')).OrderScreen),
  Orders: screen(async () => (await import('@/screens/orders/OrdersScreen')).OrdersScreen),
  Profile: screen(async () => (await import('@/screens/profile/ProfileScreen')).ProfileScreen),
  Address: screen(async () => (await import('@/screens/address/AddressScreen')).AddressScreen),
  FirstAddress: screen(
    async () => (await import('@/screens/address/AddressScreen')).FirstAddressScreen,
  ),
  Addresses: screen(
    async () => (await import('@/screens/address/AddressesScreen')).AddressesScreen,
  ),
  Points: screen(async () => (await import('@/screens/profile/PointsScreen')).PointsScreen),
  Account: screen(async () => (await import('@/screens/profile/AccountScreen')).AccountScreen),
  Feedback: screen(async () => (await import('@/screens/profile/FeedbackScreen')).FeedbackScreen),
};

/** Fetches the rest of the app in the background, so that a tap finds it ready, even in a tunnel. */
export async function preloadScreens(): Promise<void> {
  for (const part of [screens.Menu, LazyDishSheet, ...Object.values(screens)]) {
    await part.preload().catch(() => undefined);
  }
}

/** Shows a guest the sign-in in this screen's place, so that they land where they were going. */
export function forCustomers<Props extends object>(
  Private: ComponentType<Props>,
): ComponentType<Props> {
  return function ForCustomers(props: Props): ReactElement {
    return useCustomer() ? <Private {...props} /> : <screens.SignIn />;
  };
}
