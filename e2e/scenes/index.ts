import { randomUUID } from 'node:crypto';

import { accountTours } from './account';
import { orderingTours } from './ordering';
import { DINNER, type Tour } from './stage';
import { badGateway, silence, unreachable } from '../support/network';

const FAULTS = { loading: silence, failed: badGateway, offline: unreachable };

/** Every screen that waits for the server, with nothing cached. */
const waiting =
  (state: keyof typeof FAULTS): Tour =>
  async ({ app, network, customer, pechka, words, show }) => {
    const sign = {
      loading: new RegExp(`${words.common.loading}|…`),
      failed: words.trouble.failure.server,
      offline: words.trouble.offline,
    }[state];
    const paths = {
      home: '/',
      menu: `/venue/${pechka.venue.id}`,
      checkout: '/checkout',
      order: `/order/${randomUUID()}`,
      orders: '/orders',
      profile: '/profile',
      points: '/points',
      account: '/account',
      addresses: '/addresses',
    };
    await app.install({ customer, cart: [pechka, DINNER] });
    await network.spoil(FAULTS[state]);
    for (const [screen, path] of Object.entries(paths)) {
      await app.visit(path);
      await show(`${screen}-${state}`, sign);
    }
  };

export const tours = {
  ...orderingTours,
  ...accountTours,
  loading: waiting('loading'),
  failed: waiting('failed'),
  offline: waiting('offline'),
};
