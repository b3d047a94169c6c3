import type { ComponentType, ReactElement } from 'react';

import { Backdrop } from '@/components/Backdrop';
import { lazily } from '@/components/lazily';
import { useCustomer } from '@/stores/session';

import type * as screenBundle from './screenBundle';

const createLazyScreen = <Props extends object>(
  select: (bundle: typeof screenBundle) => ComponentType<Props>,
) => lazily(async () => select(await import('./screenBundle')), <Backdrop />);

export const screens = {
  Menu: createLazyScreen((bundle) => bundle.MenuScreen),
  Cart: createLazyScreen((bundle) => bundle.CartScreen),
  SignIn: createLazyScreen((bundle) => bundle.SignInScreen),
  Checkout: createLazyScreen((bundle) => bundle.CheckoutScreen),
  Order: createLazyScreen((bundle) => bundle.OrderScreen),
  Orders: createLazyScreen((bundle) => bundle.OrdersScreen),
  Profile: createLazyScreen((bundle) => bundle.ProfileScreen),
  Address: createLazyScreen((bundle) => bundle.AddressScreen),
  FirstAddress: createLazyScreen((bundle) => bundle.FirstAddressScreen),
  Addresses: createLazyScreen((bundle) => bundle.AddressesScreen),
  Points: createLazyScreen((bundle) => bundle.PointsScreen),
  Account: createLazyScreen((bundle) => bundle.AccountScreen),
  Feedback: createLazyScreen((bundle) => bundle.FeedbackScreen),
};

/** Loads the screens in the background, so that navigation needs no network. */
export async function preloadScreens(): Promise<void> {
  await Promise.allSettled(Object.values(screens).map((screen) => screen.preload()));
}

/** Shows a guest the sign-in in this screen's place, so that they land where they were going. */
export function forCustomers<Props extends object>(
  Private: ComponentType<Props>,
): ComponentType<Props> {
  return function ForCustomers(props: Props): ReactElement {
    return useCustomer() ? <Private {...props} /> : <screens.SignIn />;
  };
}
