import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { backOfficeClient, callFunction, callSql, guestClient } from '@/dev/clients';
import { placementOf } from '@/dev/placement';
import { dishHitSchema, menuSchema, searchResultSchema, venuePageSchema } from '@domain/catalogue';
import { CITY_CENTRES, type CityPoint, delivers, distanceM } from '@domain/geo';
import { buildLine } from '@domain/lines';
import { promoCodeSchema } from '@domain/promo';

import { createCustomer } from './support/customers';
import { sql } from './support/database';
import { createPromo, expirePromo } from './support/orders';
import { times } from './support/outcomes';
import { EXTRAS, SIZE } from './support/samples';
import { createVenue, emptyGround, kmNorth, type TestVenue } from './support/venues';

const guest = guestClient();
const nearby = async (args: object) =>
  venuePageSchema.parse(await callSql(guest, 'nearby_venues', args));
const menuOf = async (args: object) => menuSchema.parse(await callSql(guest, 'venue_menu', args));

describe('nearby_venues', () => {
  let here: CityPoint;
  let paused: TestVenue;
  beforeAll(async () => {
    here = await emptyGround(50);
    await createVenue({ ...kmNorth(here, 6.9), name: '6.9 km', cuisines: ['pizza', 'coffee'] });
    await createVenue({ ...kmNorth(here, 7.1), name: '7.1 km', cuisines: ['uzbek'] });
    await createVenue({ ...here, city: 'spb', name: 'other city' });
    await createVenue({ ...here, name: 'next door', cuisines: ['pizza'] });
    paused = await createVenue({ ...kmNorth(here, -1), name: 'paused', isOpen: false });
  });

  test.each([
    [{}, ['next door', 'paused', '6.9 km'], 3],
    [{ skip: 1, take: 1 }, ['paused'], 3],
    [{ take: 0 }, [], 3],
    [{ cuisine: 'coffee' }, ['6.9 km'], 1],
    [{ cuisine: null, only_ids: null, skip: 2 }, ['6.9 km'], 3],
    [{ only_ids: [] }, [], 0],
  ])('with %j lists %j', async (filter, names, total) => {
    expect(await nearby({ ...here, ...filter })).toMatchObject({
      venues: names.map((name) => ({ name })),
      total,
      cuisines: ['coffee', 'pizza'],
    });
  });

  test('narrows to given venues', async () => {
    const { venues } = await nearby({ ...here, only_ids: [paused.venue.id, randomUUID()] });
    expect(venues).toEqual([paused.venue]);
  });

  test('draws the same circle as the domain, in pages of at most 100', async () => {
    const centre = await emptyGround(51);
    // A ring of venues, each within 35 m of the 7 km line.
    const ring = await sql<(CityPoint & { id: string })[]>`
      insert into venues (city, name, lat, lng)
      select 'moscow', 'ring', 56 + reach * cosd(n), 51 + reach * sind(n) / cosd(56)
      from generate_series(1, 360) n, lateral (select 0.06295 + 0.0003 * sin(n)) wobble (reach)
      returning id, city, lat, lng`;
    const inRange = ring
      .filter((venue) => delivers(venue, centre))
      .sort((a, b) => distanceM(a, centre) - distanceM(b, centre));

    const pages = await Promise.all(
      [0, 100].map((skip) => nearby({ ...centre, skip, take: 1000 })),
    );
    expect(pages[0]?.venues).toHaveLength(100);
    expect(pages.flatMap(({ venues }) => venues.map(({ id }) => id))).toEqual(
      inRange.map(({ id }) => id),
    );
  });
});

describe('venue_menu', () => {
  test('gives 2,000 items whole and in order, or the first few with every category', async () => {
    const dishes = times(2000, (n) => ({
      name: `Блюдо ${n}`,
      price: 100,
      category: `Раздел ${Math.floor(n / 100)}`,
    }));
    const { venue } = await createVenue({ ...(await emptyGround(52)), dishes });

    const whole = await menuOf({ venue_id: venue.id });
    expect(whole.items.map(({ name }) => name)).toEqual(dishes.map(({ name }) => name));
    expect(whole.categories).toHaveLength(20);
    expect(await menuOf({ venue_id: venue.id, max_items: 12 })).toEqual({
      ...whole,
      items: whole.items.slice(0, 12),
    });
  });

  test('gives null for an unknown venue', async () => {
    expect(await callSql(guest, 'venue_menu', { venue_id: randomUUID() })).toBeNull();
  });
});

test('advertised_codes lists only codes that are advertised and live', async () => {
  const [secret, expired] = await Promise.all([createPromo(50), createPromo(50)]);
  await expirePromo(expired.promoCode);
  await sql`update promo_codes set advertised = true where code = ${expired.promoCode}`;

  const codes = promoCodeSchema.array().parse(await callSql(guest, 'advertised_codes'));
  const ours = ['FIRST10', secret.promoCode, expired.promoCode];
  expect(codes.filter(({ code }) => ours.includes(code))).toMatchObject([
    { code: 'FIRST10', percent: 10, firstOrderOnly: true },
  ]);
});

describe('the back office', () => {
  const insert = async (table: string, row: object) =>
    (await backOfficeClient().from(table).insert(row).select().single().throwOnError()).data;

  let addDish: (columns: object) => Promise<unknown>;
  let here: CityPoint;
  beforeAll(async () => {
    here = await emptyGround(53);
    const venue = await insert('venues', { ...here, name: 'Новая', cuisines: ['russian'] });
    const category = await insert('menu_categories', { venue_id: venue.id, title: 'Супы' });
    addDish = (columns) =>
      insert('menu_items', {
        venue_id: venue.id,
        category_id: category.id,
        name: 'Щи',
        price: 300,
        ...columns,
      });
  });

  test('adds a venue and a dish with the fewest columns, and search finds it at once', async () => {
    await addDish({ name: 'Рассольник', option_groups: [SIZE, EXTRAS] });
    expect(await callSql(guest, 'search_catalogue', { ...here, query: 'расольник' })).toMatchObject(
      {
        dishes: [{ item: { optionGroups: [SIZE, EXTRAS] }, venue: { name: 'Новая' } }],
      },
    );
  });

  test("can follow the manual's example, whose dish is found and priced", async () => {
    const manual = readFileSync(join(__dirname, '../../docs/back-office.md'), 'utf8');
    await sql.unsafe(/```sql([^`]+)```/.exec(manual)?.[1] ?? '');
    const { dishes } = searchResultSchema.parse(
      await callSql(guest, 'search_catalogue', {
        city: 'moscow',
        ...CITY_CENTRES.moscow,
        query: 'щи',
      }),
    );
    const { item, venue } = dishHitSchema.parse(
      dishes.find((hit) => hit.venue.name === 'Щи да каша'),
    );

    const placement = placementOf(venue, [buildLine(item, ['cream'], 2)]);
    const { client } = await createCustomer();
    expect(await callFunction(client, 'quote-order', placement)).toMatchObject({
      lines: [{ unitPrice: 430, problem: null }],
      total: 1059,
    });
  });

  test('may write a code in any case', async () => {
    const code = `summer ${randomUUID().slice(0, 8)}`;
    expect((await insert('promo_codes', { code, percent: 5 })).code).toBe(
      code.toUpperCase().replace(' ', ''),
    );
  });

  const sizeWith = (option: object) => [{ ...SIZE, options: [{ ...SIZE.options[0], ...option }] }];
  test.each([
    ['not a list', SIZE],
    ['a list in a list', [[SIZE]]],
    ['a group that is null', [null]],
    ['no title', [{ ...SIZE, title: undefined }]],
    ['no choices allowed', [{ ...SIZE, maxChoices: 0 }]],
    ['no options', [{ ...SIZE, options: [] }]],
    ['options in a list in a list', [{ ...SIZE, options: [SIZE.options] }]],
    ['an option id twice in a dish', [SIZE, { ...SIZE, id: 'again' }]],
    ['a numeric option id', sizeWith({ id: 1 })],
    ['a padded option id', sizeWith({ id: 'small ' })],
    ['a nameless option', sizeWith({ name: null })],
    ['a price as text', sizeWith({ priceDelta: '50' })],
    ['kopecks', sizeWith({ priceDelta: 49.9 })],
    ['a price below zero', sizeWith({ priceDelta: -301 })],
    ['availability as text', sizeWith({ available: 'no' })],
  ])('cannot write option groups with %s', async (_what, groups) => {
    await expect(addDish({ option_groups: groups })).rejects.toThrow('option_groups_well_formed');
  });
});
