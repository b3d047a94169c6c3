import { orderCount } from '@/supabase/tests/support/orders';

import { expect, test } from './support/test';

test('a corrupt entry costs only itself', async ({ app, page, customer, kitchen }) => {
  await app.open('/', { customer, cart: [kitchen, { Pie: 2 }] });
  await expect.poll(async () => Object.keys(await app.stored()).join()).toContain('venues');

  await app.visit('/metadata.json');
  const cached = Object.keys(await app.stored()).filter((key) => key.startsWith('kalach.cache'));
  await app.store({
    ...Object.fromEntries(cached.map((key) => [key, '{"version":1,"data":{"pages":7}}'])),
    'kalach.language': '{"vers',
  });
  await app.visit('/');
  await expect(app.part('venue').first()).toBeVisible();
  await expect(app.button('Cart, 2 items')).toBeVisible();

  await app.store({ 'kalach.cart': '{"version":1,"data":{"lines":[{"qty":-1}]}}' });
  await page.reload();
  await expect(app.button('Cart, 0 items')).toBeVisible();
  await expect(app.button('0 points')).toBeVisible();
});

test('on a full device, cached menus make way for the cart and the order', async ({
  app,
  page,
  customer,
  kitchen,
}) => {
  await app.open(`/venue/${kitchen.venue.id}`, { customer });
  await expect(app.part('dish')).toHaveCount(4);
  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`kalach.cache.${count++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });

  await app.tap('Add Pie');
  await expect.poll(async () => (await app.stored())['kalach.cart']).toContain('Pie');
  await app.visit('/checkout');
  await app.placeOrder('1,199');
  expect(await orderCount(customer)).toBe(1);
});
