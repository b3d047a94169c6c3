import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/lib/routes';

export const links: LinkingOptions<StackParams> = {
  prefixes: ['kalach://'],
  config: {
    // A link opens above the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Orders: 'orders', Profile: 'profile' } },
      Address: 'address',
      Addresses: 'addresses',
      Menu: 'venue/:venueId',
      Cart: 'cart',
      SignIn: 'sign-in',
      Checkout: 'checkout',
      Order: 'order/:orderId',
      Points: 'points',
      Account: 'account',
      Feedback: 'feedback',
    },
  },
};
