import { randomUUID } from 'node:crypto';

import { type Menu, type MenuItem, menuSchema, type Venue } from '@domain/catalogue';
import { CITY_CENTRES, type CityPoint, type Point } from '@domain/geo';
import { MOSCOW_OFFSET_MS } from '@domain/hours';

import { sql } from './database';
import { EXTRAS, SIZE } from './samples';

export type DishPlan = Pick<MenuItem, 'name' | 'price'> &
  Partial<Omit<MenuItem, 'venueId' | 'categoryId'>> & { category?: string };

export type VenuePlan = Partial<Venue> & { dishes?: DishPlan[] };

export interface TestVenue extends Menu {
  /** The item with this Russian or English name, as it was when the venue was made. */
  dish: (name: string) => MenuItem;
}

/** Round prices, so that a test's totals can be checked by eye. */
const STANDARD_DISHES: DishPlan[] = [
  { name: 'Пирог', nameEn: 'Pie', price: 1000, picture: 'pie-meat' },
  { name: 'Борщ', nameEn: 'Borscht', price: 300, picture: 'borscht' },
  { name: 'Морс', nameEn: 'Mors', price: 100, picture: 'mors' },
  {
    name: 'Пицца',
    nameEn: 'Pizza',
    price: 500,
    picture: 'pizza-margherita',
    optionGroups: [SIZE, EXTRAS],
  },
];

const DISH_DEFAULTS = { available: true, optionGroups: [] };

const asRow = (fields: object) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name.replace(/[A-Z]/g, '_$&').toLowerCase(),
      value,
    ]),
  );

/** By default round the clock, with no minimum, in the centre of its city (Moscow). */
export async function createVenue(plan: VenuePlan = {}): Promise<TestVenue> {
  const { dishes = STANDARD_DISHES, id = randomUUID(), city = 'moscow', ...chosen } = plan;
  const venue = { id, city, name: `Кухня ${id.slice(0, 8)}`, ...CITY_CENTRES[city], ...chosen };

  const categoryIds = new Map<string, string>();
  const items = dishes.map(({ category = 'Меню', ...dish }, sort) => {
    const categoryId = categoryIds.get(category) ?? randomUUID();
    categoryIds.set(category, categoryId);
    return asRow({ id: randomUUID(), venueId: id, categoryId, sort, ...DISH_DEFAULTS, ...dish });
  });
  const categories = [...categoryIds].map(([title, categoryId], sort) =>
    asRow({ id: categoryId, venueId: id, title, sort }),
  );

  const [row] = await sql.begin(async (tx) => {
    await tx`insert into venues ${tx(asRow(venue))}`;
    await tx`
      insert into menu_categories (id, venue_id, title, sort)
      select id, venue_id, title, sort
      from jsonb_populate_recordset(null::menu_categories, ${tx.json(categories)})`;
    const columns = tx`
      id, venue_id, category_id, name, name_en, description, description_en, weight_g, price,
      photo_url, picture, available, option_groups, sort`;
    await tx`
      insert into menu_items (${columns})
      select ${columns} from jsonb_populate_recordset(null::menu_items, ${tx.json(items)})`;
    return tx`select venue_menu(${id}) as menu`;
  });

  const menu = menuSchema.parse(row?.menu);
  const dish = (name: string): MenuItem => {
    const item = menu.items.find((one) => one.name === name || one.nameEn === name);
    if (!item) throw new Error(`${menu.venue.name} has no dish called ${name}`);
    return item;
  };
  return { ...menu, dish };
}

export async function changeVenue({ venue }: Menu, changes: Partial<Venue>): Promise<void> {
  await sql`update venues set ${sql(asRow(changes))} where id = ${venue.id}`;
}

export async function changeDish({ id }: MenuItem, changes: Partial<MenuItem>): Promise<void> {
  const { optionGroups } = changes;
  const row = asRow({ ...changes, ...(optionGroups && { optionGroups: sql.json(optionGroups) }) });
  await sql`update menu_items set ${sql(row)} where id = ${id}`;
}

/** Its orders stay. */
export async function removeVenue({ venue }: Menu): Promise<void> {
  await sql`delete from venues where id = ${venue.id}`;
}

/** The Moscow time of day this many hours from now, as "HH:MM". */
export const moscowTimeIn = (hours: number): string =>
  new Date(Date.now() + MOSCOW_OFFSET_MS + hours * 3_600_000).toISOString().slice(11, 16);

export const kmNorth = <T extends Point>(point: T, km: number): T => ({
  ...point,
  lat: point.lat + km / 111.195,
});

/** A point far from both cities, cleared of venues, so that a test knows all that is in range. */
export async function emptyGround(lng: number): Promise<CityPoint> {
  await sql`delete from venues where abs(lng - ${lng}) < 0.4`;
  return { city: 'moscow', lat: 56, lng };
}
