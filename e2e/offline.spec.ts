import { advanceTo } from '@/dev/backOffice';
import { orderCount, placeOrder } from '@/supabase/tests/support/orders';

import { badGateway, reply, silence, unreachable } from './support/network';
import { expect, test } from './support/test';

const OFFLINE = 'You are offline';

test('check 11: in airplane mode the menu stays, the banner shows, and nothing is placed or queued', async ({
  app,
  network,
  customer,
  kitchen,
}) => {
  await app.open(`/venue/${kitchen.venue.id}`, { customer });
  await expect(app.part('dish')).toHaveCount(4);
  await network.airplaneMode(true);

  await app.sees(OFFLINE);
  await expect(app.part('dish')).toHaveCount(4);
  await app.tap('Add Pie');
  await app.tap(/^View cart/);
  await app.tap(/^Checkout/);
  await app.sees(OFFLINE, 'Placing an order needs a connection.');
  await expect(app.button('Place order, 1,199 ₽')).toBeDisabled();

  await network.airplaneMode(false);
  await expect(app.button('Place order, 1,199 ₽')).toBeEnabled();
  await app.seesNo(OFFLINE);
  expect(await orderCount(customer)).toBe(0);
});

test('a cold start with no server and an expired token shows what it knew, and recovers', async ({
  app,
  network,
  customer,
  kitchen,
}) => {
  const order = await placeOrder(customer, kitchen);
  await advanceTo(order.id, 'cooking');
  await app.open('/', { customer, cart: [kitchen, { Mors: 2 }] });
  async function lookAround() {
    await app.sees('Tverskaya ulitsa, 7');
    await expect(app.part('venue').first()).toBeVisible();
    await app.tap('Cart, 2 items');
    await app.tap(/^Kitchen/);
    await expect(app.part('dish')).toHaveCount(4);
    await app.tap('Back');
    await app.tap('Back');
    await app.tap(/Cooking · Kitchen/);
    await expect(app.part('current-step')).toContainText('Cooking');
  }
  await lookAround();
  await expect.poll(async () => Object.keys(await app.stored()).join()).toContain('tracking');

  await app.visit('/metadata.json');
  await app.store({ 'kalach.auth': JSON.stringify({ ...customer.session, expires_at: 1 }) });
  await network.spoil(unreachable);
  await app.visit('/');
  await lookAround();
  await app.sees(OFFLINE, /Last known status, as of \d\d:\d\d/);

  await advanceTo(order.id, 'en_route');
  await network.mend();
  await expect(app.part('current-step')).toContainText('Courier on the way', { timeout: 90_000 });
  await app.seesNo(OFFLINE);
});

test('a network on which nothing answers counts as offline', async ({ app, page, network }) => {
  await page.clock.install();
  await network.spoil(silence);
  const asked = page.waitForRequest(/nearby_venues/);
  await app.open('/');
  await asked;
  await expect(app.role('progressbar')).toBeVisible();

  await page.clock.runFor('00:13');
  await app.sees(OFFLINE, 'No connection');
  await expect(app.role('progressbar')).toBeHidden();

  await network.mend();
  await page.clock.runFor('00:13');
  await expect(app.part('venue').first()).toBeVisible();
});

for (const [what, fault, sentence] of [
  ["a gateway's 401", reply(401, '{"message":"Invalid JWT"}'), 'Our server did not accept'],
  ['an HTML 502', badGateway, 'Our server is having trouble.'],
  ['an empty body', reply(200, ''), 'The reply did not arrive whole.'],
  ['a reply cut short', reply(200, '{"venue":{"id":"4'), 'The reply did not arrive whole.'],
] as const) {
  test(`${what} gives a sentence and a retry, on a menu and on an order`, async ({
    app,
    network,
    customer,
    kitchen,
  }) => {
    await network.spoil(fault, 'venue_menu');
    await app.open(`/venue/${kitchen.venue.id}`, { customer, cart: [kitchen, { Pie: 2 }] });
    await app.sees('Could not load', sentence);
    await network.mend();
    await app.tap('Try again');
    await app.tap(/^View cart/);
    await app.tap(/^Checkout/);

    await network.spoil(fault, 'place-order');
    await app.tap(/^Place order/);
    await app.sees('Order not placed, try again', sentence);
    await network.mend();
    await app.placeOrder('2,000');
  });
}

test('an open order is listed offline, though the history never loaded', async ({
  app,
  network,
  customer,
  kitchen,
}) => {
  await placeOrder(customer, kitchen);
  await app.open('/', { customer });
  await app.sees(/Order placed/);
  await network.airplaneMode(true);
  await app.tab('Orders');
  await app.sees('Under way');
});
