import { deliver } from '@/dev/backOffice';
import { createCustomerWithPoints, ledgerOf } from '@/supabase/tests/support/customers';
import { createPromo, FIRST_ORDER_CODE, placeOrder } from '@/supabase/tests/support/orders';

import { expect, test } from './support/test';

test('checks 2 and 3: delivery costs 199 ₽ at 1,200 ₽, and nothing at 1,500 ₽', async ({
  app,
  customer,
  kitchen,
}) => {
  await app.open('/cart', { customer, cart: [kitchen, { Borscht: 4 }] });
  await app.tap(/^Checkout/);
  await app.seesBill({ total: '1,399', subtotal: '1,200', delivery: '199' });
  await app.sees('Add 300 ₽ for free delivery');

  await app.tap('Back');
  await app.tap('Add Borscht');
  await app.tap(/^Checkout/);
  await app.seesBill({ total: '1,500', subtotal: '1,500', delivery: '0' });
  await app.placeOrder('1,500');
});

test('check 5: the first-order code takes 200 ₽ off 2,000 ₽', async ({
  app,
  customer,
  kitchen,
}) => {
  await app.open('/checkout', { customer, cart: [kitchen, { Pie: 2 }] });
  await app.applyCode('NOSUCH');
  await app.sees('Code not valid.');

  await app.applyCode(' first10 ');
  await app.seesBill({ discount: '−200', total: '1,800' });
  await app.placeOrder('1,800');
  await app.seesBill({ discount: '−200', total: '1,800' });
});

test('checks 6 and 7: 200 of 500 points pay for 2,000 ₽, and delivery leaves 372', async ({
  app,
  kitchen,
}) => {
  const customer = await createCustomerWithPoints(500);
  await app.open('/checkout', { customer, cart: [kitchen, { Pie: 2 }] });
  const slider = app.role('slider', 'Pay with points');
  await expect(slider).toHaveAttribute('aria-valuemax', '200');
  await app.drag(slider, 180, 0);
  await app.seesBill({ points: '−200', total: '1,800' });
  await app.sees('You get 72 points after delivery');

  await deliver(await app.placeOrder('1,800'));
  await app.sees('72 points earned');
  await app.tap('Back');
  await app.tab('Profile');
  await expect(app.part('balance')).toHaveText('372');
  await expect(app.part('points-entry')).toHaveText([/\+72$/, /−200$/, /\+500$/]);
  expect(await ledgerOf(customer)).toEqual(['earn 500', 'spend -200', 'earn 72']);
});

test('check 8: the first-order code is refused on a second order', async ({
  app,
  customer,
  kitchen,
}) => {
  const first = await placeOrder(customer, kitchen, FIRST_ORDER_CODE);
  await app.open('/checkout', { customer, cart: [kitchen, { Pie: 2 }] });
  await app.applyCode('FIRST10');
  await app.sees(`A first-order code is already on your order ${first.number}.`);

  await deliver(first.id);
  await app.applyCode('First10');
  await app.sees('This code is for your first order only.');
  await app.seesBill({ total: '2,000' });
});

test('the slider takes the keyboard, and drops visibly when a code lowers the cap', async ({
  app,
  kitchen,
}) => {
  const customer = await createCustomerWithPoints(500);
  await app.open('/checkout', { customer, cart: [kitchen, { Pie: 2 }] });
  const slider = app.role('slider', 'Pay with points');
  await slider.press('End');
  await slider.press('ArrowLeft');
  await app.seesBill({ points: '−199', total: '1,801' });

  await app.applyCode((await createPromo(35)).promoCode);
  await app.sees('Lowered from 199 to 130, the most this order allows.');
  await expect(slider).toHaveAttribute('aria-valuenow', '130');
  await app.placeOrder('1,170');
});

test('phone and change are taken as people type them, and a blocked order says why', async ({
  app,
  customer,
  kitchen,
}) => {
  await app.open('/checkout', { customer, cart: [kitchen, { Pie: 1 }] });
  await app.field('Phone for the courier').fill('8 916');
  await app.sees('Check the phone number, or leave it empty.');
  await app.field('Phone for the courier').fill('8 (916) 123 45 67');

  await app.field('Change from (optional)').fill('1000');
  await app.sees('The amount to give change from must be at least 1,199 ₽.');
  await expect(app.button(/^Place order/)).toBeDisabled();
  await app.field('Change from (optional)').fill('2 000');

  await app.placeOrder('1,199');
  await app.sees('+7 916 123-45-67', 'Change from 2,000 ₽');

  await app.open('/checkout', { customer, cart: [kitchen, { Mors: 1 }] });
  await expect(app.field('Phone for the courier')).toHaveValue('+7 916 123-45-67');
});

test("the browser's Back never returns to a spent checkout", async ({
  app,
  page,
  customer,
  kitchen,
}) => {
  await app.open('/', { customer, cart: [kitchen, { Pie: 2 }] });
  await app.tap('Cart, 2 items');
  await app.tap(/^Checkout/);
  await app.placeOrder('2,000');
  await page.goBack();
  await app.sees('Nearest to you');
});

test('the code, phone and payment method survive leaving checkout', async ({
  app,
  customer,
  kitchen,
}) => {
  await app.open('/cart', { customer, cart: [kitchen, { Pie: 1 }] });
  await app.tap(/^Checkout/);
  await app.field(/^Phone/).fill('8 999 123 45 67');
  await app.choose(/^Card/);
  await app.applyCode('first10');
  await app.seesBill({ total: '1,099' });

  await app.tap('Back');
  await app.tap('Add Pie');
  await app.tap(/^Checkout/);
  await expect(app.button('Place order, 1,800 ₽')).toBeEnabled();
  await expect(app.field(/^Phone/)).toHaveValue('8 999 123 45 67');
  await expect(app.role('radio', /^Card/)).toBeChecked();
});

test('the apartment can be corrected from checkout', async ({ app, customer, kitchen }) => {
  await app.open('/checkout', { customer, cart: [kitchen, { Pie: 1 }] });
  await app.tap('Edit Tverskaya ulitsa, 7');
  await app.field('Apt').fill('45');
  await app.tap('Save address');
  await expect(app.button(/^Tverskaya ulitsa, 7, .*45/)).toBeVisible();
});
