import { callSql, guestClient } from '@/dev/clients';
import { searchResultSchema } from '@domain/catalogue';
import type { CityPoint } from '@domain/geo';
import { openingAt, takesOrders } from '@domain/hours';

import { sql } from './support/database';
import { times } from './support/outcomes';
import {
  changeDish,
  changeVenue,
  createVenue,
  emptyGround,
  kmNorth,
  moscowTimeIn,
} from './support/venues';

const guest = guestClient();
const search = async (at: CityPoint, query: string) =>
  searchResultSchema.parse(await callSql(guest, 'search_catalogue', { ...at, query }));
const dish = (name: string, nameEn: string, category = 'Меню') => ({
  name,
  nameEn,
  category,
  price: 100,
});

describe('in one neighbourhood', () => {
  let here: CityPoint;
  beforeAll(async () => {
    here = await emptyGround(60);
    await createVenue({
      ...here,
      name: 'Тёплый угол',
      nameEn: "Anna's Corner",
      cuisines: ['russian'],
      dishes: [
        dish('Борщ с пампушками', 'Borscht with buns', 'Супы'),
        dish('Борщ', 'Borscht', 'Супы'),
        dish('Сырники', 'Syrniki'),
        dish('Сыр жареный в сухарях', 'Fried cheese'),
        dish('Блины с мёдом', 'Blini with honey'),
        dish('Сок «Яблоко», 100%', 'Apple juice'),
        dish('Чай', 'Crème tea'),
        dish('Картофель фри', 'Fries'),
        { ...dish('Окрошка', 'Okroshka', 'Супы'), available: false },
      ],
    });
    const rolls = [dish('Ролл Филадельфия', 'Philadelphia roll')];
    await createVenue({
      ...kmNorth(here, 6.9),
      name: 'Сакура',
      cuisines: ['japanese'],
      dishes: rolls,
    });
    await createVenue({
      ...kmNorth(here, 7.1),
      name: 'Сакура вдали',
      cuisines: ['japanese'],
      dishes: rolls,
    });
  });

  const BORSCHTS = ['Борщ', 'Борщ с пампушками'];
  test.each([
    ...['борщ', ' БОРЩ ', 'бор', 'borscht', 'борш', 'брощ', 'borsht', 'суп', 'супы'].map(
      (query) => [query, BORSCHTS],
    ),
    ...['филад', 'филодельфия', 'филодел', 'роллы', 'rolls'].map((query) => [
      query,
      ['Ролл Филадельфия'],
    ]),
    ['пампушками борщ', ['Борщ с пампушками']],
    ['блины с медом', ['Блины с мёдом']],
    ['сыр', ['Сыр жареный в сухарях', 'Сырники']],
    ['чай'.normalize('NFD'), ['Чай']],
    ['creme', ['Чай']],
    ['сок "яблоко", 100%', ['Сок «Яблоко», 100%']],
    ['картошка фри', ['Картофель фри']],
    ['борщ и пампушки', ['Борщ с пампушками']],
    ['со', ['Сок «Яблоко», 100%']],
    ['окрошка', []],
  ] as [string, string[]][])('%j finds the dishes %j', async (query, names) => {
    expect((await search(here, query)).dishes.map(({ item }) => item.name)).toEqual(names);
  });

  test.each([
    ...['теплый', 'тёпл', 'anna’s', 'annas corner', 'русская кухня', 'Russian'].map((query) => [
      query,
      'Тёплый угол',
    ]),
    ...['сакура', 'сокура', 'суши', 'суши и роллы', 'японская', 'japan', 'sushi'].map((query) => [
      query,
      'Сакура',
    ]),
  ])('%j finds the venue %s', async (query, name) => {
    expect((await search(here, query)).venues).toMatchObject([{ name }]);
  });

  test.each([
    '',
    '%',
    '_',
    '%%',
    'б_рщ',
    ',',
    '"',
    "'",
    '\\',
    '.*',
    '!щ:* | (',
    "'); select 1 --",
    '🍕',
  ])('%j is only text, and matches nothing', async (query) => {
    expect(await search(here, query)).toEqual({ venues: [], dishes: [] });
  });

  test('a query over 100 characters is refused', async () => {
    await expect(search(here, 'я'.repeat(101))).rejects.toThrow('invalid_request');
  });
});

test("a chain's dish shows once: at its nearest open branch that has it, else the nearest", async () => {
  const here = await emptyGround(61);
  const branchAt = (km: number) =>
    createVenue({ ...kmNorth(here, km), brand: 'chain', branch: `${km} km` });
  const [near, middle, far] = await Promise.all([branchAt(1), branchAt(2), branchAt(3)]);
  const branches = async () => (await search(here, 'борщ')).dishes.map(({ venue }) => venue.branch);

  expect(await branches()).toEqual(['1 km']);
  await changeVenue(near, { openFrom: moscowTimeIn(2), openTo: moscowTimeIn(4) });
  expect(await branches()).toEqual(['2 km']);
  await changeDish(middle.dish('Борщ'), { available: false });
  expect(await branches()).toEqual(['3 km']);
  await changeVenue(far, { isOpen: false });
  expect(await branches()).toEqual(['1 km']);
});

test('a renamed dish is found by its new name only', async () => {
  const here = await emptyGround(62);
  await changeDish((await createVenue(here)).dish('Борщ'), { name: 'Ботвинья' });
  expect((await search(here, 'батвинья')).dishes).toHaveLength(1);
  expect((await search(here, 'борщ')).dishes).toEqual([]);
});

test('in a crowded district results are bounded, and a rare dish at the far edge is still found', async () => {
  const here = await emptyGround(63);
  await Promise.all(
    times(45, (n) => createVenue({ ...kmNorth(here, n / 10), cuisines: ['pizza'] })),
  );
  await createVenue({ ...kmNorth(here, 6.9), dishes: [dish('Пицца с грушей', 'Pear pizza')] });

  const { venues, dishes } = await search(here, 'пицца');
  expect([venues.length, dishes.length]).toEqual([20, 30]);
  expect((await search(here, 'пицца груша')).dishes).toHaveLength(1);
});

test('one huge menu next door does not crowd out a better match farther away', async () => {
  const here = await emptyGround(64);
  await createVenue({ ...here, dishes: times(400, (n) => dish(`Сырники ${n}`, 'Syrniki')) });
  await createVenue({ ...kmNorth(here, 5), dishes: [dish('Сыр', 'Cheese')] });
  expect((await search(here, 'сыр')).dishes[0]?.item.name).toBe('Сыр');
});

test('search and the domain agree on when a venue is open', async () => {
  const moments = await sql<{ openFrom: string; openTo: string; time: string; open: boolean }[]>`
    with marks (mark) as (select unnest('{00:00, 01:59, 02:00, 17:59, 18:00, 23:59}'::time[]))
    select v.open_from::text as "openFrom", v.open_to::text as "openTo", now.mark::text as time,
      private.is_open_at(v, now.mark) as open
    from marks opens, marks closes, marks now, jsonb_populate_record(null::venues,
      jsonb_build_object('is_open', true, 'open_from', opens.mark, 'open_to', closes.mark)) v`;
  const disputed = moments.filter(
    ({ time, open, ...hours }) =>
      open !==
      takesOrders(openingAt({ ...hours, isOpen: true }, Date.parse(`2027-03-10T${time}+03:00`))),
  );
  expect([moments.length, disputed]).toEqual([216, []]);
});
