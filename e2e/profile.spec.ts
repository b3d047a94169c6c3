import { deliver } from '@/dev/backOffice';
import { guestClient } from '@/dev/clients';
import { createCustomerWithPoints, freshEmail } from '@/supabase/tests/support/customers';
import { sql } from '@/supabase/tests/support/database';
import { placeOrder } from '@/supabase/tests/support/orders';

import { badGateway, unreachable } from './support/network';
import { expect, test } from './support/test';

const feedbackOf = async (id: string) => [
  ...(await sql`select text, order_id from feedback where profile_id = ${id}`),
];

test('check 12: feedback of 5 characters is refused, and of 30 is recorded', async ({
  app,
  customer,
}) => {
  await app.open('/profile', { customer });
  await app.tap('Send feedback');
  await app.field('Your message').fill('  🥟🥟🥟🥟🥟  ');
  await app.tap('Send');
  await app.sees('Write between 10 and 2,000 characters.', '5 / 2,000');
  expect(await feedbackOf(customer.id)).toEqual([]);

  const text = 'Please add more kinds of pies!';
  await app.field('Your message').fill(text);
  await app.sees('30 / 2,000');
  await app.tap('Send');
  await app.sees('Thank you for your feedback');
  expect(await feedbackOf(customer.id)).toEqual([{ text, order_id: null }]);
});

test('feedback on an order names it, and keeps its text through a failure', async ({
  app,
  network,
  customer,
  kitchen,
}) => {
  const order = await placeOrder(customer, kitchen);
  const text = `<b>Cold</b> pie'); --`;
  await app.open(`/order/${order.id}`, { customer });
  await app.tap('Send feedback on this order');
  await expect(app.role('radio', `Order ${order.number} · Kitchen`)).toBeChecked();
  await app.field('Your message').fill(text);

  await network.spoil(badGateway, 'send-feedback');
  await app.tap('Send');
  await app.sees('Our server is having trouble.');
  await app.tap('Back');
  await app.tap('Keep editing');

  await network.mend();
  await app.tap('Send');
  await app.sees('Thank you for your feedback');
  expect(await feedbackOf(customer.id)).toEqual([{ text, order_id: order.id }]);
});

test('name, password and language are changed, and outlive a restart', async ({
  app,
  page,
  customer,
}) => {
  await app.open('/profile', { customer });
  await app.tap('Edit name and phone');
  await app.field('Name').fill('Anna');
  await app.tap('Save');
  await app.sees('Saved.');
  await app.field('New password').fill('rye and caraway');
  await app.tap('Set password');
  await app.sees('Your password is set.');
  const credentials = { email: customer.email, password: 'rye and caraway' };
  expect((await guestClient().auth.signInWithPassword(credentials)).error).toBeNull();

  await app.tap('Back');
  await app.tap('Language, English');
  await app.tab('Главная');
  await app.sees('Тверская улица, 7');
  await page.reload();
  await app.tab('Профиль');
  await app.sees('Anna', 'Выйти');
});

test('signing out works offline, and a second account sees nothing of the first', async ({
  app,
  network,
  kitchen,
}) => {
  const customer = await createCustomerWithPoints(500);
  await app.open('/orders', { customer, cart: [kitchen, { Pie: 1 }] });
  await expect(app.part('order')).toHaveCount(1);
  await app.tab('Profile');
  await expect.poll(async () => JSON.stringify(await app.stored())).toContain('Banquet');

  await network.spoil(unreachable);
  await app.tap('Sign out');
  await app.role('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await app.sees('Where shall we deliver?');
  await expect
    .poll(async () => JSON.stringify(await app.stored()))
    .not.toMatch(new RegExp(`${customer.id}|${customer.email}|Тверская|Banquet|Pie|token`));

  await network.mend();
  await app.tap('I already have an account');
  await app.signIn(freshEmail());
  await app.field('Street and house number').fill('арбат 10');
  await app.tap(/^ulitsa Arbat, 10/);
  await app.tap('Save address');
  await app.tab('Orders');
  await app.sees('No orders yet');
  await app.tab('Profile');
  await expect(app.part('balance')).toHaveText('0');
  await expect(app.button('Saved addresses, 1')).toBeVisible();
});

test('signing out ends the session on the server too', async ({ app, page, customer }) => {
  await app.open('/profile', { customer });
  await app.tap('Sign out');
  const told = page.waitForResponse(/logout/);
  await app.role('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await told;
  expect((await guestClient().auth.refreshSession(customer.session)).data.session).toBeNull();
});

test('an account is deleted only once its order has ended', async ({ app, customer, kitchen }) => {
  const order = await placeOrder(customer, kitchen);
  await app.open('/account', { customer });
  await app.tap('Delete account');
  await app.tap('Delete for good');
  await app.sees('An order is still under way.');

  await deliver(order.id);
  await app.tap('Delete account');
  await app.tap('Delete for good');
  await app.sees('Your account has been deleted.', 'Where shall we deliver?');
  const [kept] = await sql`select profile_id, total from orders where id = ${order.id}`;
  expect(kept).toEqual({ profile_id: null, total: 2000 });
});
