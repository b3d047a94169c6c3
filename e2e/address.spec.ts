import { callSql } from '@/dev/clients';
import type { Address } from '@domain/address';
import { CITY_CENTRES, distanceM } from '@domain/geo';

import type { App } from './support/app';
import { unreachable } from './support/network';
import { expect, test } from './support/test';

const ZONE_MESSAGE = 'We deliver only in Moscow and St. Petersburg';
const SEARCH = 'Street and house number';

const chosenIn = async (app: App): Promise<Address> =>
  JSON.parse((await app.stored())['kalach.address']).data.chosen;

async function dragMap(app: App, dx: number, dy: number) {
  await expect(app.part('map').locator('canvas').first()).toBeVisible();
  await app.drag(app.part('map'), dx, dy);
}

test.describe('check 1: an address outside both cities', () => {
  for (const typed of ['Kazan, Baumana 1', 'Химки, Ленинградская 1']) {
    test(`typed as "${typed}" shows the zone error and cannot be saved`, async ({ app }) => {
      await app.open('/', { address: null });
      await app.field(SEARCH).fill(typed);
      await app.sees(ZONE_MESSAGE);
      await expect(app.button('Save address')).toBeDisabled();
    });
  }

  test.describe(() => {
    test.use({ permissions: ['geolocation'], geolocation: { latitude: 55.91, longitude: 37.736 } });

    test('under a pin in Mytishchi shows the zone error and cannot be saved', async ({ app }) => {
      await app.open('/', { address: null });
      await app.sees(ZONE_MESSAGE);
      await dragMap(app, 40, 60);
      await app.sees(ZONE_MESSAGE);
      await expect(app.button('Save address')).toBeDisabled();

      await app.choose('St. Petersburg');
      await app.seesNo(ZONE_MESSAGE);
    });
  });
});

test('with location denied the map opens on the centre, and only a moved pin is saved', async ({
  app,
}) => {
  await app.open('/', { address: null });
  await app.sees('Where shall we deliver?');
  await expect(app.button('Save address')).toBeDisabled();

  await dragMap(app, 60, 90);
  await app.sees('We deliver here');
  await app
    .button(/ulitsa|pereulok/i)
    .first()
    .tap();
  await expect(app.button('Save address')).toBeDisabled();
  await app.field('House').fill('3 стр 1');
  await app.tap('Save address');

  await app.sees('Nearest to you');
  const saved = await chosenIn(app);
  expect(saved).toMatchObject({ line: expect.stringMatching(/^[а-яё ]+, 3 стр 1$/i), exact: true });
  expect(saved.lat).toBeGreaterThan(CITY_CENTRES.moscow.lat);
  expect(saved.lng).toBeLessThan(CITY_CENTRES.moscow.lng);
  expect(distanceM(saved, CITY_CENTRES.moscow)).toBeLessThan(1500);
});

test('a pasted address is found, flat and all, and editing it drops its point', async ({ app }) => {
  await app.open('/', { address: null });
  await app.field(SEARCH).fill('191186, г. Санкт-Петербург, Невский пр-т, д. 28, кв. 5');
  await app.tap(/^Nevsky prospekt, 28/);
  await app.sees(/We deliver here\s· \d+ venues nearby/, 'The pin is approximate');
  await expect(app.field('Apt')).toHaveValue('5');
  await expect(app.role('radio', 'St. Petersburg')).toBeChecked();
  await expect(app.button('Save address')).toBeEnabled();

  await app.field(SEARCH).fill('Nevsky prospekt, 2');
  await expect(app.button('Save address')).toBeDisabled();
  await app.tap('Clear the text');
  await expect(app.button('Save address')).toBeDisabled();
});

test('an unknown street says so, and is saved as typed under the pin', async ({ app }) => {
  await app.open('/', { address: null });
  await app.field(SEARCH).fill('Бубличный тупик 4');
  await app.sees('We do not know this street yet');
  await app.tap('Point to it on the map');
  await dragMap(app, -50, 50);
  await app.tap('Save address');
  await app.sees('Nearest to you');
  expect(await chosenIn(app)).toMatchObject({ line: 'Бубличный тупик, 4', city: 'moscow' });
});

test('with no map, an unlisted street is located by its metro station', async ({ app, page }) => {
  await page.route('**/PlatformMap-*.js', unreachable);
  await app.open('/', { address: null });
  await app.sees('Type your street and house number above.');
  await app.field(SEARCH).fill('Бубличный тупик 4');
  await app.tap('Locate it by metro or district');
  await app.field('Metro station or district').fill('метро Сокольники');
  await app.tap(/^Sokolniki, .*metro station/);
  await app.tap('Save address');

  await app.sees('Nearest to you');
  const saved = await chosenIn(app);
  expect(saved).toMatchObject({ line: 'Бубличный тупик, 4', exact: false });
  expect(distanceM(saved, { lat: 55.789, lng: 37.68 })).toBeLessThan(500);
});

test('saved addresses are added, chosen, edited, made default and deleted', async ({
  app,
  customer,
}) => {
  await app.open('/addresses', { customer });
  await app.tap('Add an address');
  await app.field(SEARCH).fill('арбат 10');
  await app.tap(/^ulitsa Arbat, 10/i);
  await app.choose('Work');
  await app.tap('Save address');
  await app.sees('Work · delivering here');

  await app.tap(/^Edit .*Arbat/);
  await app.field('Floor').fill('3');
  await app.tap('Save address');
  await app.sees('Work · floor 3');
  await app.tap('Make default');
  await expect
    .poll(() => callSql(customer.client, 'my_addresses'))
    .toContainEqual(expect.objectContaining({ label: 'work', floor: '3', isDefault: true }));

  await app.tap(/^Tverskaya ulitsa, 7, Home/);
  await app.sees('Home · Apt 12 · delivering here');
  await app.tap('Delete Tverskaya ulitsa, 7');
  await app.tap('Delete');
  await app.sees('Work · floor 3 · delivering here');
  expect(await callSql(customer.client, 'my_addresses')).toHaveLength(1);
});
