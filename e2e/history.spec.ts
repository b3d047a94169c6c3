import { deliver } from '@/dev/backOffice';
import { createCustomer } from '@/supabase/tests/support/customers';
import { addPastOrders, placeOrder } from '@/supabase/tests/support/orders';
import { SIZE } from '@/supabase/tests/support/samples';
import { changeDish, changeVenue, kmNorth } from '@/supabase/tests/support/venues';

import { expect, test } from './support/test';

test('a receipt stays as it was, and repeating it lists what has changed', async ({
  app,
  customer,
  kitchen,
  openVenue,
}) => {
  const past = await placeOrder(customer, kitchen, { basket: { Pie: 1, Borscht: 2, Mors: 1 } });
  await deliver(past.id);
  await placeOrder(customer, kitchen);
  await changeDish(kitchen.dish('Pie'), { nameEn: 'Grand pie', price: 1200 });
  await changeDish(kitchen.dish('Borscht'), { available: false });
  await changeDish(kitchen.dish('Mors'), { optionGroups: [SIZE] });
  await app.open('/orders', { customer, cart: [await openVenue(), { Mors: 1 }] });

  // A recycling list's DOM order is not its visual order.
  const getCardTop = async (text: RegExp) =>
    (await app.part('order').filter({ hasText: text }).boundingBox())!.y;
  expect(await getCardTop(/Order placed.*2,000/)).toBeLessThan(
    await getCardTop(/Delivered.*Today.*1,700/),
  );
  await app.tap(/Delivered/);
  await app.sees('1 × Pie', '2 × Borscht');
  await app.seesBill({ total: '1,700' });

  await app.tap('Repeat order');
  await app.sees(
    'This order will take the place of what is in your cart.',
    'Pie — Price changed: was 1,000 ₽, now 1,200 ₽',
    'Borscht — Sold out',
    'Mors — Now needs a choice',
  );
  await app.tap('Replace cart');
  await expect(app.part('cart-line')).toHaveText([/Grand pie.*1,200/]);
});

test('an order from a venue now out of reach is not repeated', async ({
  app,
  customer,
  kitchen,
}) => {
  const past = await placeOrder(customer, kitchen);
  await deliver(past.id);
  await changeVenue(kitchen, { lat: kmNorth(kitchen.venue, 9).lat });
  await app.open(`/order/${past.id}`, { customer });
  await app.tap('Repeat order');
  await app.sees('This venue is too far from your address to deliver.');
});

test("a link to another customer's order shows nothing of it", async ({
  app,
  customer,
  kitchen,
}) => {
  const order = await placeOrder(await createCustomer(), kitchen);
  await app.open(`/order/${order.id}`, { customer });
  await app.sees('We cannot find this order');
});

for (const list of ['orders', 'points']) {
  test(`the oldest of 1,200 ${list} can be reached`, async ({
    app,
    customer,
    kitchen,
    openVenue,
  }) => {
    await addPastOrders(customer, await openVenue({ name: 'Where it began' }), 1);
    await addPastOrders(customer, kitchen, 1199);
    await app.open(`/${list}`, { customer });

    const oldest = app.button(/Where it began/);
    while (!(await oldest.isVisible())) {
      await app.part(list).evaluate((scroller) => (scroller.scrollTop = scroller.scrollHeight));
    }
    await oldest.tap();
    await app.sees('Order delivered', 'Where it began');
  });
}
