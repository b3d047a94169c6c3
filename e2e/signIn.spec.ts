import { callSql } from '@/dev/clients';
import { waitForCode } from '@/dev/mail';
import { setPassword } from '@/dev/signIn';
import { freshEmail } from '@/supabase/tests/support/customers';

import { storageOf } from './support/device';
import { reply, silence, unreachable } from './support/network';
import { expect, test } from './support/test';

test('a code signs in whatever the case and spaces, after a wrong try and a resend', async ({
  app,
  page,
  kitchen,
}) => {
  const email = freshEmail();
  await page.clock.install();
  await app.open('/checkout', { cart: [kitchen, { Pie: 1 }] });
  await expect(app.field('E-mail')).toBeEmpty();
  await app.field('E-mail').fill(` ${email.toUpperCase()} `);
  await app.tap('Send me a code');

  const first = await waitForCode(email);
  await app.field('Code from the e-mail').fill(first === '000000' ? '111111' : '000000');
  await app.sees('That code is wrong or has expired.');
  await expect(app.button(/^New code in \d+ s/)).toBeDisabled();

  await page.clock.fastForward('01:01');
  await app.tap('Send a new code');
  await app.sees('A new code is on its way.');
  await app.field('Code from the e-mail').fill(`Your code: ${await waitForCode(email, first)}.`);
  await app.sees('Checkout', '1 × Pie', 'Tverskaya ulitsa, 7');

  await page.reload();
  await expect(app.button('Place order, 1,199 ₽')).toBeEnabled();
});

test("a password signs in, and the guest's address joins the account without a twin", async ({
  app,
  customer,
}) => {
  await setPassword(customer, 'rye and caraway');
  await storageOf({ customer });
  await app.open('/profile');
  await app.tap('Sign in');
  await app.tap('Use a password instead');
  await app.field('E-mail').fill(customer.email);
  await app.field('Password').fill('wheat');
  await app.tap('Sign in');
  await app.sees('Wrong e-mail or password.');

  await app.field('Password').fill('rye and caraway');
  await app.tap('Sign in');
  await app.sees('Points history');
  await expect.poll(async () => (await app.stored())['kalach.guest']).not.toContain('Тверская');
  await expect(app.button('Saved addresses, 1')).toBeVisible();
  expect(await callSql(customer.client, 'my_addresses')).toHaveLength(1);
});

for (const [trouble, fault, sentence] of [
  ['slow', silence, 'This is taking longer than usual…'],
  ['refused', reply(429, '{"code":429}'), 'Too many tries. Wait a minute, then try again.'],
  ['unreachable', unreachable, 'We cannot reach Kalach. Check your connection.'],
] as const) {
  test(`a sign-in that is ${trouble} says so, and the cart is kept`, async ({
    app,
    network,
    kitchen,
  }) => {
    await network.spoil(fault, '/otp');
    await app.open('/cart', { cart: [kitchen, { Pie: 1 }] });
    await app.tap(/^Checkout/);
    await app.field('E-mail').fill(freshEmail());
    await app.tap('Send me a code');
    await app.sees(sentence);
    await app.tap('Back');
    await expect(app.part('cart-line')).toHaveText([/Pie/]);
  });
}

test('a code stays usable after Back, without a second e-mail', async ({ app, network }) => {
  const email = freshEmail();
  await app.open('/points');
  await app.field('E-mail').fill(email);
  await app.tap('Send me a code');
  await app.sees('Check your e-mail');

  await network.spoil(reply(429, '{"code":429}'), '/otp');
  await app.tap('Back');
  await app.tap('Send me a code');
  await app.field('Code from the e-mail').fill(await waitForCode(email));
  await app.sees(/A point is a ruble/);
});

test('signing in after an expired session restores the cart and the chosen address', async ({
  app,
  page,
  customer,
  kitchen,
}) => {
  await storageOf({ customer });
  const workAddress = { line: 'улица Арбат, 10', label: 'work', isDefault: false } as const;
  await app.install({ customer, address: workAddress, cart: [kitchen, { Pie: 1 }] });
  await page.evaluate(() => localStorage.removeItem('kalach.auth'));
  await app.visit('/checkout');

  await app.signIn(customer.email);
  await app.sees('1 × Pie', 'ulitsa Arbat, 10');
});
