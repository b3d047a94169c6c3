import { test as base, expect } from '@playwright/test';

import { localSupabase } from '@/dev/localSupabase';
import { serveWeb } from '@/dev/release';
import type { Customer } from '@/dev/signIn';
import { createCustomer } from '@/supabase/tests/support/customers';
import {
  createVenue,
  removeVenue,
  type TestVenue,
  type VenuePlan,
} from '@/supabase/tests/support/venues';

import { App } from './app';
import { Network } from './network';

export interface Fixtures {
  app: App;
  network: Network;
  /** Has never ordered. */
  customer: Customer;
  /** Opens a venue for the length of the test. */
  openVenue: (plan?: VenuePlan) => Promise<TestVenue>;
  /** Round the clock in central Moscow: Pie 1,000 ₽, Pizza 500, Borscht 300, Mors 100. */
  kitchen: TestVenue;
}

export const test = base.extend<Fixtures, { site: string }>({
  site: [async ({}, provide) => provide(await serveWeb()), { scope: 'worker' }],

  async app({ page, site }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      // The browser and the SDK log each call that is refused, or that a test has spoiled.
      const staged =
        message.location().url.startsWith(localSupabase().url) ||
        /ERR_INTERNET_DISCONNECTED|^TypeError: Failed to fetch|^AsyncRequireError/.test(
          message.text(),
        );
      if (message.type() === 'error' && !staged) errors.push(message.text());
    });
    await provide(new App(page, site));
    expect(errors, 'console errors').toEqual([]);
  },

  async network({ page }, provide) {
    const network = new Network(page);
    await provide(network);
    await network.mend();
  },

  customer: async ({}, provide) => provide(await createCustomer()),

  async openVenue({}, provide) {
    const opened: TestVenue[] = [];
    await provide(async (plan) => {
      const venue = await createVenue(plan);
      opened.push(venue);
      return venue;
    });
    await Promise.all(opened.map(removeVenue));
  },

  kitchen: async ({ openVenue }, provide) =>
    provide(await openVenue({ name: 'Кухня', nameEn: 'Kitchen' })),
});

export { expect };
