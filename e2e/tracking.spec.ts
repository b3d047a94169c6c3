import { advanceTo, deliver, emitPosition, moveEta, setStatus } from '@/dev/backOffice';
import { createCustomerWithPoints, ledgerOf } from '@/supabase/tests/support/customers';
import { placeOrder } from '@/supabase/tests/support/orders';
import { kmNorth } from '@/supabase/tests/support/venues';

import { silence, unreachable } from './support/network';
import { expect, test } from './support/test';

const minutesFromNow = (minutes: number) => new Date(Date.now() + minutes * 60_000);

test('check 9: cancelling a placed order refunds its 100 points', async ({ app, kitchen }) => {
  const customer = await createCustomerWithPoints(500);
  const order = await placeOrder(customer, kitchen, { pointsUsed: 100 });
  await app.open(`/order/${order.id}`, { customer });
  await app.tap('Cancel order');
  await app.tap('Yes, cancel it');

  await app.sees('Order cancelled', '100 points returned');
  await expect(app.part('current-step')).toContainText('Cancelled');
  await app.tap('Back');
  await expect(app.button('500 points')).toBeVisible();
  expect(await ledgerOf(customer)).toEqual(['earn 500', 'spend -100', 'refund 100']);
});

test('a cancel that the venue beats is told the real status', async ({
  app,
  network,
  customer,
  kitchen,
}) => {
  const order = await placeOrder(customer, kitchen);
  await network.justBefore('cancel-order', () => setStatus(order.id, 'accepted'));
  await app.open(`/order/${order.id}`, { customer });
  await app.tap('Cancel order');
  await app.tap('Yes, cancel it');

  await app.sees('The venue has already taken your order. Its status is “Accepted”.');
  await app.tap('Got it');
  await expect(app.part('current-step')).toContainText('Accepted');
  await expect(app.button('Cancel order')).toBeHidden();
});

test("check 10: the courier's marker moves, and the timeline marks the step", async ({
  app,
  customer,
  kitchen,
}) => {
  const { id, addressSnapshot: door } = await placeOrder(customer, kitchen);
  await advanceTo(id, 'en_route');
  await emitPosition(id, kmNorth(door, 2));
  await app.open(`/order/${id}`, { customer });

  const topOf = async (marker: string) =>
    (await app.page.getByTestId(`marker-${marker}`).boundingBox())!.y;
  const courierBelowDoor = async () => (await topOf('courier')) - (await topOf('destination'));
  await expect(app.part('current-step')).toContainText(/Courier on the way\d\d:\d\d/);
  await app.sees('2.0 km away');
  await expect.poll(courierBelowDoor).toBeLessThan(-50);
  const marker = await app.page.getByTestId('marker-courier').elementHandle();

  await emitPosition(id, kmNorth(door, -1));
  await app.sees('1.0 km away');
  await expect.poll(courierBelowDoor).toBeGreaterThan(50);
  expect(await marker!.evaluate((element) => element.isConnected)).toBe(true);
});

test('a late order says so, and an old position shows its age', async ({
  app,
  customer,
  kitchen,
}) => {
  const { id, addressSnapshot: door } = await placeOrder(customer, kitchen);
  await advanceTo(id, 'en_route');
  await app.open(`/order/${id}`, { customer });
  await app.sees(/^Arriving at \d\d:\d\d$/, 'Waiting for the courier’s position.');

  await moveEta(id, minutesFromNow(-3));
  await emitPosition(id, kmNorth(door, 1), minutesFromNow(-5.4));
  await app.sees('Running late', 'Courier last seen 5 min ago');
});

test.describe('status polling', () => {
  let orderId: string;

  test.beforeEach(async ({ app, page, customer, kitchen }) => {
    orderId = (await placeOrder(customer, kitchen)).id;
    await page.clock.install();
    const firstPoll = page.waitForResponse(/order-status/);
    await app.open(`/order/${orderId}`, { customer });
    await firstPoll;
  });

  test('stops while another screen covers the order', async ({ app, page, network }) => {
    await app.tap('Send feedback on this order');
    await app.sees('How can we do better?');

    const getPollCount = network.count('order-status');
    await page.clock.runFor('00:30');
    expect(getPollCount()).toBe(0);
  });

  test('resumes on return without waiting for a timer', async ({ app, page, network }) => {
    await app.tap('Send feedback on this order');
    await app.sees('How can we do better?');
    await page.clock.pauseAt(Date.now() + 5000);

    const getPollCount = network.count('order-status');
    await app.tap('Back');
    await expect.poll(getPollCount).toBe(1);
  });

  test('stops once the order is delivered', async ({ app, page, network }) => {
    await deliver(orderId);
    await app.sees('Order delivered');

    const getPollCount = network.count('order-status');
    await page.clock.runFor('00:30');
    expect(getPollCount()).toBe(0);
  });
});

test('no second poll starts while one is in flight', async ({
  app,
  page,
  network,
  customer,
  kitchen,
}) => {
  const order = await placeOrder(customer, kitchen);
  await network.spoil(silence, 'order-status');
  const getPollCount = network.count('order-status');
  await app.open(`/order/${order.id}`, { customer });

  // The request times out after 12 s, which is past the 10 s polling interval.
  await page.waitForEvent('requestfailed', {
    timeout: 60_000,
    predicate: (request) => request.url().includes('order-status'),
  });
  expect(getPollCount()).toBe(1);
});

test('tracking works when the map fails to load', async ({ app, page, customer, kitchen }) => {
  const order = await placeOrder(customer, kitchen);
  await advanceTo(order.id, 'en_route');
  await emitPosition(order.id, kmNorth(order.addressSnapshot, 2));
  await page.route('**/PlatformMap-*.js', unreachable);
  const mapFailure = page.waitForEvent('requestfailed');
  await app.open(`/order/${order.id}`, { customer });

  await mapFailure;
  await app.sees('2.0 km away', 'Courier on the way');
});
