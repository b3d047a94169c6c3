import { sql } from '@/supabase/tests/support/database';
import { changeDish, changeVenue, moscowTimeIn } from '@/supabase/tests/support/venues';
import { CITY_CENTRES } from '@domain/geo';

import { expect, test } from './support/test';

test('the cart leads up to the minimum and free delivery, and survives a restart', async ({
  app,
  page,
  openVenue,
}) => {
  await app.open('/cart', { cart: [await openVenue({ minOrder: 600 }), { Borscht: 1 }] });
  await app.sees('Add 300 ₽ to reach the minimum order', 'Add 1,200 ₽ for free delivery');
  await expect(app.button(/^Checkout/)).toBeDisabled();

  await app.tap('Add Borscht');
  await expect(app.button('Checkout, 799 ₽')).toBeEnabled();
  await app.sees('Any of these gets you there');
  await app.tap('Add Pie, 1,000 ₽');

  await page.reload();
  await app.sees('Delivery is free');
  await app.seesBill({ subtotal: '1,600', delivery: '0' });
});

test('a line goes by a swipe or at zero, and Undo puts it back in its place', async ({
  app,
  kitchen,
}) => {
  await app.open('/cart', { cart: [kitchen, { Pie: 2, Mors: 1 }] });
  await app.drag(app.part('cart-line').first(), -170, 0);
  await expect(app.part('cart-line')).toHaveText([/Mors/]);
  await app.tap('Undo');
  await expect(app.part('cart-line')).toHaveText([/Pie.*2,000/, /Mors/]);

  await app.tap('One less Mors');
  await expect(app.part('cart-line')).toHaveText([/Pie/]);
});

test('dishes that have gone, sold out or changed price stay named and removable', async ({
  app,
  kitchen,
}) => {
  await app.install({ cart: [kitchen, { Pie: 1, Borscht: 1, Mors: 1 }] });
  await sql`delete from menu_items where id = ${kitchen.dish('Pie').id}`;
  await changeDish(kitchen.dish('Borscht'), { available: false });
  await changeDish(kitchen.dish('Mors'), { price: 120 });
  await app.visit('/cart');

  await expect(app.part('cart-line')).toHaveText([
    /Pie.*No longer on the menu/,
    /Borscht.*Sold out/,
    /Mors.*was 100\s₽, now 120/,
  ]);
  await app.seesBill({ subtotal: '120' });
  await app.tap('Remove Pie');
  await expect(app.part('cart-line')).toHaveCount(2);
});

test('the cart is kept, and says why, when the venue closes', async ({ app, kitchen }) => {
  await app.open(`/venue/${kitchen.venue.id}`);
  await app.tap('Add Pie');
  const openFrom = moscowTimeIn(2);
  await changeVenue(kitchen, { openFrom, openTo: moscowTimeIn(4) });
  await app.tap(/^View cart/);
  await app.sees(`Opens at ${openFrom}`, 'Pie');
  await expect(app.button(/^Checkout/)).toBeDisabled();
});

test('the cart is kept, and says why, when the address is out of reach', async ({
  app,
  kitchen,
}) => {
  await app.open('/cart', {
    cart: [kitchen, { Pie: 1 }],
    address: { city: 'spb', ...CITY_CENTRES.spb },
  });
  await app.sees('This venue is too far from your address to deliver.', 'Pie');
  await expect(app.button(/^Checkout/)).toBeDisabled();

  await app.tap('Change address');
  await app.field('Street and house number').fill('Москва, Тверская 9');
  await app.tap(/^Tverskaya ulitsa, 9, Moscow/);
  await app.tap('Save address');
  await expect(app.button('Checkout, 1,199 ₽')).toBeEnabled();
});
