import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

import { type Menu, type MenuItem, menuSchema, type Venue } from '@domain/catalogue';
import { type CityPoint, delivers, DELIVERY_RADIUS_M, distanceM } from '@domain/geo';
import { openingAt, takesOrders } from '@domain/hours';
import { defaultOptionIds, onOffer, optionProblem } from '@domain/options';
import { cityAt, cityZoneSchema } from '@domain/zone';

import { sql } from './support/database';

const PICTURES = path.join(__dirname, '../../assets/pictures');
const BRANDS = readdirSync(path.join(__dirname, '../seed/brands')).map((file) =>
  path.basename(file, '.sql'),
);

const TVERSKAYA_7: CityPoint = { city: 'moscow', lat: 55.758, lng: 37.6115 };
const NEVSKY_28: CityPoint = { city: 'spb', lat: 59.9357, lng: 30.3259 };
const SUBURBS: (CityPoint & { name: string })[] = [
  { name: 'Zelenograd', city: 'moscow', lat: 55.987, lng: 37.194 },
  { name: 'Troitsk', city: 'moscow', lat: 55.485, lng: 37.305 },
  { name: 'Moskovsky', city: 'moscow', lat: 55.602, lng: 37.347 },
  { name: 'Shcherbinka', city: 'moscow', lat: 55.505, lng: 37.56 },
  { name: 'Butovo', city: 'moscow', lat: 55.545, lng: 37.54 },
  { name: 'Kolpino', city: 'spb', lat: 59.75, lng: 30.59 },
  { name: 'Pushkin', city: 'spb', lat: 59.722, lng: 30.416 },
  { name: 'Peterhof', city: 'spb', lat: 59.88, lng: 29.9 },
  { name: 'Lomonosov', city: 'spb', lat: 59.91, lng: 29.775 },
  { name: 'Kronstadt', city: 'spb', lat: 59.995, lng: 29.767 },
  { name: 'Krasnoye Selo', city: 'spb', lat: 59.733, lng: 30.086 },
  { name: 'Sestroretsk', city: 'spb', lat: 60.098, lng: 29.963 },
];

let menus: Menu[];
let venues: Venue[];
/** One menu a brand, since its branches repeat it. */
let brandMenus: Menu[];
let dishes: MenuItem[];

beforeAll(async () => {
  const rows = await sql`select venue_menu(id) as menu from venues where brand in ${sql(BRANDS)}`;
  menus = rows.map(({ menu }) => menuSchema.parse(menu));
  venues = menus.map(({ venue }) => venue);
  brandMenus = [...new Map(menus.map((menu) => [menu.venue.brand, menu])).values()];
  dishes = brandMenus.flatMap(({ items }) => items);
});

const menusNear = (address: CityPoint): Menu[] =>
  menus
    .filter(({ venue }) => delivers(venue, address))
    .sort((a, b) => distanceM(a.venue, address) - distanceM(b.venue, address));

const venuesNear = (address: CityPoint): Venue[] => menusNear(address).map(({ venue }) => venue);
const brandCount = (among: Venue[]): number => new Set(among.map(({ brand }) => brand)).size;
const repeated = <T>(values: T[]): T[] => values.filter((value, i) => values.indexOf(value) < i);
const optionsOf = (item: MenuItem) => item.optionGroups.flatMap(({ options }) => options);

describe('brands', () => {
  test('there are at least 24, both chains and independents', () => {
    const sizes = BRANDS.map((slug) => venues.filter(({ brand }) => brand === slug).length);

    expect(BRANDS.length).toBeGreaterThanOrEqual(24);
    expect(Math.min(...sizes)).toBe(1);
    expect(Math.max(...sizes)).toBeGreaterThan(10);
  });

  test('cook every cuisine', () => {
    const cuisines = [...new Set(venues.flatMap((venue) => venue.cuisines))].sort();

    expect(cuisines.join(' ')).toBe(
      'asian bakery burgers coffee georgian healthy japanese pizza russian sweets uzbek',
    );
  });
});

describe('menus', () => {
  test('hold at least 540 dishes, named apart in both languages, in over 4,000 rows', () => {
    expect(dishes.length).toBeGreaterThanOrEqual(540);
    expect(repeated(dishes.map(({ name }) => name))).toEqual([]);
    expect(repeated(dishes.map(({ nameEn }) => nameEn))).toEqual([]);
    expect(menus.flatMap(({ items }) => items).length).toBeGreaterThan(4000);
  });

  test('have 20–26 dishes in 4–6 categories', () => {
    const odd = menus.filter(
      ({ items, categories }) =>
        items.length < 20 || items.length > 26 || categories.length < 4 || categories.length > 6,
    );

    expect(odd.map(({ venue }) => venue.brand)).toEqual([]);
  });

  test('describe, weigh and price every dish, briefly and in both languages', () => {
    const russian = z.string().regex(/^[^a-z]{3,60}$/i);
    const english = z.string().regex(/^[^а-яё]{3,60}$/i);
    const finished = z.object({
      name: russian,
      description: russian,
      nameEn: english,
      descriptionEn: english,
      weightG: z.int().min(20).max(1000),
      price: z.int().min(50).max(3000),
    });

    expect(dishes.filter((dish) => !finished.safeParse(dish).success)).toEqual([]);
  });

  test('offer options on about a third of the dishes', () => {
    const share = dishes.filter((dish) => optionsOf(dish).length > 0).length / dishes.length;

    expect(share).toBeCloseTo(1 / 3, 1);
  });

  test('answer every required choice at the listed price, whatever is sold out', () => {
    const items = menus.flatMap((menu) => menu.items);

    expect(items.filter((item) => optionProblem(item, defaultOptionIds(item)))).toEqual([]);
  });

  test('run out of different dishes at different branches', () => {
    const soldOut = menus.flatMap(({ items }) => items.filter(({ available }) => !available));

    expect(soldOut.length).toBeGreaterThanOrEqual(10);
    expect(repeated(soldOut.map(({ name }) => name))).toEqual([]);
  });
});

describe('pictures', () => {
  const missingFrom = (folder: string, keys: MenuItem['picture'][]) =>
    [...new Set(keys)].filter((key) => !existsSync(path.join(PICTURES, folder, `${key}.webp`)));

  test('every dish has one', () => {
    const keys = dishes.map(({ picture }) => picture);

    expect(missingFrom('dishes', keys)).toEqual([]);
  });

  test.each(['covers', 'marks'])('every brand has one in %s', (folder) => {
    expect(missingFrom(folder, BRANDS)).toEqual([]);
  });

  test('differ between neighbours in a menu', () => {
    const twins = brandMenus.flatMap(({ items }) =>
      items.filter((item, i) => item.picture === items[i - 1]?.picture),
    );

    expect(twins.map(({ nameEn }) => nameEn)).toEqual([]);
  });
});

describe('branches', () => {
  test('stand inside their own city', async () => {
    const zones = cityZoneSchema.array().parse(await sql`select city, polygon from city_zones`);

    expect(venues.filter((venue) => cityAt(venue, zones) !== venue.city)).toEqual([]);
  });

  test(`of one chain are over ${DELIVERY_RADIUS_M} m apart`, () => {
    const crowded = venues.filter((venue) =>
      venuesNear(venue).some(({ id, brand }) => brand === venue.brand && id !== venue.id),
    );

    expect(crowded).toEqual([]);
  });

  test.each(SUBURBS)('give $name five brands to choose from', (suburb) => {
    expect(brandCount(venuesNear(suburb))).toBeGreaterThanOrEqual(5);
  });
});

describe.each([TVERSKAYA_7, NEVSKY_28])('the centre of $city', (centre) => {
  test('gets nearly every brand, with varied cuisines among the nearest', () => {
    const near = venuesNear(centre);
    const nearestCuisines = new Set(near.slice(0, 6).map(({ cuisines }) => cuisines[0]));

    expect(brandCount(near)).toBeGreaterThanOrEqual(BRANDS.length - 2);
    expect(nearestCuisines.size).toBeGreaterThanOrEqual(5);
  });

  test('has a choice at 4 a.m., starting with a round-the-clock Pechka', () => {
    const night = Date.parse('2027-01-07T04:00+03:00');
    const near = venuesNear(centre);
    const open = near.filter((venue) => takesOrders(openingAt(venue, night)));

    expect(brandCount(open)).toBeGreaterThanOrEqual(5);
    expect(near.map((venue) => [venue.brand, openingAt(venue, night).state])[0]).toEqual([
      'pechka',
      'always',
    ]);
  });

  test('shows every kind of opening at 1 a.m., with no pause among the three nearest', () => {
    const night = Date.parse('2027-01-07T01:00+03:00');
    const states = venuesNear(centre).map((venue) => openingAt(venue, night).state);

    expect(new Set(states)).toEqual(new Set(['always', 'open', 'closed', 'paused']));
    expect(states.slice(0, 3)).not.toContain('paused');
  });

  test('has sold-out dishes and options', () => {
    const items = menusNear(centre).flatMap((menu) => menu.items);

    expect(items.every(({ available }) => available)).toBe(false);
    expect(items.flatMap(optionsOf).every(onOffer)).toBe(false);
  });
});

describe('the Pechka by Tverskaya 7', () => {
  test('is 0.4 km away and delivers in 40–50 minutes from 600 ₽', () => {
    const [venue] = venuesNear(TVERSKAYA_7);

    expect(venue).toMatchObject({ nameEn: 'Pechka', etaMin: 40, etaMax: 50, minOrder: 600 });
    expect(venue && distanceM(venue, TVERSKAYA_7) / 1000).toBeCloseTo(0.4, 1);
  });

  test('lists its menu as the brand file writes it', () => {
    const [menu] = menusNear(TVERSKAYA_7);
    const titles = menu?.categories.map(({ titleEn }) => titleEn);
    const costing = (...deltas: number[]) => deltas.map((priceDelta) => ({ priceDelta }));

    expect(titles?.slice(0, 4)).toEqual(['Soups', 'Dumplings', 'Pies', 'Blini']);
    expect(menu?.items.slice(0, 3)).toMatchObject([
      { nameEn: 'Borscht with beef', price: 390, weightG: 350, available: true, optionGroups: [] },
      {
        nameEn: 'Pelmeni in broth',
        price: 420,
        weightG: 320,
        available: true,
        optionGroups: [
          { titleEn: 'Portion', required: true, maxChoices: 1, options: costing(0, 160) },
          { titleEn: 'Toppings', required: false, maxChoices: 2, options: costing(50, 40, 40) },
        ],
      },
      { nameEn: 'Solyanka', price: 450, available: true },
    ]);
  });
});

describe('ids', () => {
  test('are version-4 UUIDs', () => {
    const rows = menus.flatMap(({ venue, categories, items }) => [venue, ...categories, ...items]);
    const uuid = z.uuidv4();

    expect(rows.filter(({ id }) => !uuid.safeParse(id).success)).toEqual([]);
  });

  test('are the same after every reset, so a saved cart still finds its dishes', () => {
    expect(menusNear(TVERSKAYA_7)[0]?.items[0]).toMatchObject({
      id: 'c70162fc-aede-4f35-8328-dad35a84b5a2',
      venueId: '22ccd1f3-2e52-458f-813e-069a53129a0f',
    });
  });
});
