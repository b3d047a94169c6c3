import { deliver } from '@/dev/backOffice';
import { placeOrder } from '@/supabase/tests/support/orders';
import { emptyGround, kmNorth } from '@/supabase/tests/support/venues';

import { badGateway } from './support/network';
import { expect, test } from './support/test';

const SEARCH = 'Search venues and dishes';
const NO_VENUES = 'No venues deliver here right now.';

test('lists venues within 7 km by distance, and filters by cuisine and favourites', async ({
  app,
  openVenue,
}) => {
  const door = await emptyGround(60);
  await openVenue({ ...kmNorth(door, 7.1), name: 'Beyond' });
  await openVenue({ ...kmNorth(door, 6.9), name: 'Edge', cuisines: ['pizza'], minOrder: 900 });
  await openVenue({ ...kmNorth(door, 0.4), name: 'Near', cuisines: ['russian'], isOpen: false });
  await app.open('/', { address: door });

  await expect(app.part('venue')).toHaveText([
    /Temporarily closed.*Near.*Russian.*40–60\smin.*0\.4\skm/,
    /Open.*Edge.*Pizza.*6\.9\skm.*Min\.\sorder\s900/,
  ]);
  await app.choose('Pizza');
  await expect(app.part('venue')).toHaveText([/Edge/]);

  await app.choose('All');
  await app.tap(/^Near/);
  await app.tap('Add to favourites');
  await app.tap('Back');
  await app.choose('Favourites');
  await expect(app.part('venue')).toHaveText([/Near/]);
});

test('no venues, no matches and a failed load each say their own thing', async ({
  app,
  network,
}) => {
  await network.spoil(badGateway, 'nearby_venues');
  await app.open('/', { address: await emptyGround(61) });
  await app.sees('Could not load');
  await app.seesNo(NO_VENUES);

  await network.mend();
  await app.tap('Try again');
  await app.sees(NO_VENUES);

  await app.field(SEARCH).fill('borscht');
  await app.sees('Nothing matches');
  await app.seesNo(NO_VENUES);
});

test('a dish found despite a slip shows once, and opens its nearest open branch at that dish', async ({
  app,
  page,
  openVenue,
}) => {
  const door = await emptyGround(62);
  const dishes = [
    ...Array.from({ length: 40 }, (_, index) => ({ name: `Блин ${index}`, price: 100 })),
    { name: 'Кулебяка', nameEn: 'Kulebyaka', price: 640 },
  ];
  await openVenue({ ...kmNorth(door, 1), brand: 'chain', dishes, isOpen: false });
  const open = await openVenue({ ...kmNorth(door, 2), brand: 'chain', dishes });
  await openVenue({ ...kmNorth(door, 3), brand: 'chain', dishes });
  await app.open('/', { address: door });

  await app.field(SEARCH).fill('кулибяка');
  await expect(app.part('found-dish')).toHaveCount(1);
  await app.part('found-dish').tap();
  await expect(app.button('Add Kulebyaka')).toBeInViewport();
  expect(page.url()).toContain(open.venue.id);
});

test('wildcards, commas and quotes in a search are plain text', async ({ app }) => {
  await app.open('/');
  for (const text of ['%', '_', `'),"--`]) {
    await app.field(SEARCH).fill(text);
    await app.sees('Nothing matches');
    await app.field(SEARCH).fill(`${text} борщ`);
    await expect(app.part('found-dish').first()).toContainText(/borscht/i);
  }
});

for (const timezoneId of ['Asia/Vladivostok', 'America/New_York']) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a venue opens and closes by Moscow's clock, unreloaded, in ${timezoneId}`, async ({
      app,
      page,
      openVenue,
    }) => {
      const door = await emptyGround(timezoneId.startsWith('Asia') ? 63 : 64);
      await openVenue({ ...door, name: 'Owl', openFrom: '18:00', openTo: '02:00' });
      await page.clock.install({ time: '2027-01-07T17:55:00+03:00' });
      await app.open('/', { address: door });

      await expect(app.button(/^Owl, Opens at 18:00/)).toBeVisible();
      await page.clock.fastForward('05:00');
      await expect(app.button(/^Owl, Open,/)).toBeVisible();
      await page.clock.fastForward('08:00:00');
      await expect(app.button(/^Owl, Opens at 18:00/)).toBeVisible();
    });
  });
}

test('shows a regular their usual dishes and the order under way, and no first-order offer', async ({
  app,
  customer,
  kitchen,
}) => {
  await app.open('/', { customer });
  await app.sees('Your first order, with code FIRST10');

  await deliver((await placeOrder(customer, kitchen)).id);
  const order = await placeOrder(customer, kitchen);
  await app.visit('/');
  await expect(app.button('Pie, Kitchen, 1,000 ₽')).toBeVisible();
  await app.seesNo('FIRST10');
  await app.tap(/^Arriving at .*Order placed · Kitchen/);
  await app.sees(`Order ${order.number}`);
});
