import type { Locator } from '@playwright/test';

import { deliver } from '@/dev/backOffice';
import { waitForCode } from '@/dev/mail';
import { leaksIn, WEB_BUILD } from '@/dev/release';
import { freshEmail } from '@/supabase/tests/support/customers';

import { expect, test } from './support/test';

test('a new customer goes from a typed address to a delivered order and 4% in points', async ({
  app,
  openVenue,
}) => {
  await openVenue({ name: 'Самовар', nameEn: 'Samovar' });
  await app.open('/', { address: null });

  await app.field('Street and house number').fill('тверская 7');
  await app.tap(/^Tverskaya ulitsa, 7, Moscow/);
  await app.field('Apt').fill('12');
  await app.tap('Save address');

  await app.sees('Nearest to you');
  await app.field('Search venues and dishes').fill('samovar');
  await app.tap(/^Samovar, Open/);
  await app.tap('Add Pie');
  await app.tap('Add Borscht');
  await app.tap('View cart, 2 items · 1,300 ₽');
  await app.tap('Checkout, 1,499 ₽');

  await app.signIn(freshEmail());
  await app.sees('Tverskaya ulitsa, 7', 'Apt 12 · Arrives in 40–60 min');
  await deliver(await app.placeOrder('1,499'));
  await app.sees('Order delivered', '52 points earned');

  await app.tap('Back');
  await expect(app.button('52 points')).toBeVisible();
  await expect(app.button('Cart, 0 items')).toBeVisible();
});

test('an order can be placed in St. Petersburg by keyboard alone', async ({
  app,
  page,
  openVenue,
}) => {
  async function tabTo(target: Locator, typed?: string) {
    await expect(target).toBeEnabled();
    const isFocused = () => target.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 60 && !(await isFocused()); presses++) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await (typed ? page.keyboard.type(typed) : page.keyboard.press('Enter'));
  }
  await openVenue({ city: 'spb', name: 'Фонарь', nameEn: 'Lantern' });
  const email = freshEmail();
  await app.open('/', { address: null });

  await tabTo(app.field('Street and house number'), 'Nevsky prospect 28');
  await tabTo(app.button(/^Nevsky prospekt, 28, St. Petersburg/));
  await tabTo(app.button('Save address'));
  await tabTo(app.field('Search venues and dishes'), 'lantern');
  await tabTo(app.button(/^Lantern, Open/));
  await tabTo(app.button('Add Pizza'));
  await tabTo(app.role('radio', 'Large +200 ₽'));
  await tabTo(app.button('Add, 700 ₽'));
  await tabTo(app.button(/^View cart/));
  await tabTo(app.button('Checkout, 899 ₽'));
  await tabTo(app.field('E-mail'), `${email}\n`);
  await tabTo(app.field('Code from the e-mail'), await waitForCode(email));
  await tabTo(app.role('radio', 'Card to courier'));
  await tabTo(app.button('Place order, 899 ₽'));

  await app.sees('Order placed', '1 × Pizza', 'Large', 'Card to courier');
});

test('the release build holds no secret key, test login or tooling', () => {
  expect(leaksIn(WEB_BUILD)).toEqual([]);
});
