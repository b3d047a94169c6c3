import { createPromo, expirePromo, orderCount } from '@/supabase/tests/support/orders';
import { withOption } from '@/supabase/tests/support/samples';
import { changeDish, changeVenue, type TestVenue } from '@/supabase/tests/support/venues';

import { badGateway, lostReply, reply, unreachable } from './support/network';
import { expect, test } from './support/test';

const NOT_PLACED = 'Order not placed, try again';

// Two pies and a pizza, less 20%, come to 2,000 ₽. `total` is what is left to order after the change.
const CHANGES = [
  {
    what: 'the venue closes',
    change: (kitchen: TestVenue) => changeVenue(kitchen, { isOpen: false }),
    shows: 'Temporarily closed',
  },
  {
    what: 'a dish sells out',
    change: (kitchen: TestVenue) => changeDish(kitchen.dish('Pizza'), { available: false }),
    shows: 'Sold out',
    consent: /^Accept changes/,
    total: '1,600',
  },
  {
    what: 'a price rises',
    change: (kitchen: TestVenue) => changeDish(kitchen.dish('Pie'), { price: 1100 }),
    shows: 'was 1,000 ₽, now 1,100 ₽',
    consent: /^Accept changes/,
    total: '2,160',
  },
  {
    what: 'a price falls',
    change: (kitchen: TestVenue) => changeDish(kitchen.dish('Pie'), { price: 900 }),
    shows: 'was 1,000 ₽, now 900 ₽',
    consent: /^Accept changes/,
    total: '1,840',
  },
  {
    what: "an option's price rises",
    change(kitchen: TestVenue) {
      const { optionGroups } = withOption(kitchen.dish('Pizza'), 'small', { priceDelta: 50 });
      return changeDish(kitchen.dish('Pizza'), { optionGroups });
    },
    shows: 'was 500 ₽, now 550 ₽',
    consent: /^Accept changes/,
    total: '2,040',
  },
  {
    what: 'the code expires',
    change: (_kitchen: TestVenue, code: string) => expirePromo(code),
    shows: 'Code not valid.',
    consent: 'Remove the code',
    total: '2,500',
  },
];

for (const moment of ['on the cart', 'on checkout', 'between the last look and the tap']) {
  for (const { what, change, shows, consent, total } of CHANGES) {
    test(`nothing is placed unseen or lost when ${what} ${moment}`, async ({
      app,
      page,
      network,
      customer,
      kitchen,
    }) => {
      const { promoCode } = await createPromo(20);
      await page.clock.install();
      await app.open('/cart', { customer, cart: [kitchen, { Pie: 2, Pizza: 1 }] });
      await expect(app.button('Checkout, 2,500 ₽')).toBeEnabled();

      await app.tap(/^Checkout/);
      await app.applyCode(promoCode);
      await expect(app.button('Place order, 2,000 ₽')).toBeEnabled();

      if (moment === 'on the cart') {
        await app.tap('Back');
        await network.justBefore('quote-order', () => change(kitchen, promoCode));
        await app.tap(/^Checkout/);
      } else if (moment === 'on checkout') {
        await change(kitchen, promoCode);
        await page.clock.fastForward('00:31');
      } else {
        await network.justBefore('place-order', () => change(kitchen, promoCode));
        await app.tap('Place order, 2,000 ₽');
      }

      await app.sees(shows, '2 × Pie', '1 × Pizza');
      await expect(page.getByRole('button', { name: 'Place order', disabled: false })).toBeHidden();
      expect(await orderCount(customer)).toBe(0);
      if (!consent) return;
      await app.tap(consent);
      await app.placeOrder(total);
      expect(await orderCount(customer)).toBe(1);
    });
  }
}

test('a server error keeps the cart, and trying again places one order', async ({
  app,
  network,
  customer,
  kitchen,
}) => {
  await network.spoil(reply(500, '{"error":{"code":"internal"}}'), 'place-order');
  await app.open('/checkout', { customer, cart: [kitchen, { Pie: 2 }] });
  await app.tap(/^Place order/);
  await app.sees(NOT_PLACED, '2 × Pie');

  await network.mend();
  await app.button(/^Place order/).dblclick();
  await app.sees('Order placed');
  expect(await orderCount(customer)).toBe(1);
});

test.describe('when the order commits and the gateway answers 502', () => {
  test.beforeEach(async ({ app, network, customer, kitchen }) => {
    await network.spoil((route) => route.fetch().then(() => badGateway(route)), 'place-order');
    await app.open('/checkout', { customer, cart: [kitchen, { Pie: 2 }] });
  });

  test('the order is looked up and tracked', async ({ app, customer }) => {
    await app.placeOrder('2,000');
    expect(await orderCount(customer)).toBe(1);
  });

  test('a retry with another payment method reports the earlier order', async ({
    app,
    network,
  }) => {
    await network.spoil(badGateway, 'find_order');
    await app.tap(/^Place order/);
    await app.sees(NOT_PLACED);

    await network.mend();
    await app.choose(/^Card/);
    await app.tap(/^Place order/);
    await app.sees('Your earlier order went through');
  });
});

test.describe('when the order commits and its reply is lost', () => {
  test.beforeEach(async ({ app, network, customer, kitchen }) => {
    await app.open('/cart', { customer, cart: [kitchen, { Pie: 2 }] });
    await app.tap(/^Checkout/);
    await expect(app.button(/^Place order/)).toBeEnabled();
    // The connection drops at `place-order`. An earlier failure would disable the button.
    await network.spoil(async (route) => {
      await network.spoil(unreachable);
      await lostReply(route);
    }, 'place-order');
    await app.tap(/^Place order/);
    await app.sees(NOT_PLACED);
  });

  test.afterEach(async ({ customer }) => expect(await orderCount(customer)).toBe(1));

  test('a restart finds it without resending, though the venue has closed', async ({
    app,
    network,
    kitchen,
  }) => {
    await app.visit('/metadata.json');
    await changeVenue(kitchen, { isOpen: false });
    await network.mend();
    const placements = network.count('place-order');
    await app.visit('/');
    await app.sees('Your earlier order went through', 'Order placed', '2 × Pie');
    await app.tap('Back');
    await expect(app.button('Cart, 0 items')).toBeVisible();
    expect(placements()).toBe(0);
  });

  test('a cart changed since is kept, and the customer is told', async ({ app, network }) => {
    await app.tap('Back');
    await app.tap('Add Pie');
    await network.mend();
    await app.sees('Your earlier order went through', 'Your current cart is kept');
    await app.tap('Close');
    await app.seesBill({ subtotal: '3,000' });
  });
});
