import { readHouses, readPlaces, readZones, STARTER_FOLDER } from '@/bench/geography/files';
import { byStreet } from '@/bench/geography/streets';
import { cityAt } from '@domain/zone';

const zones = readZones();

describe.each([
  { city: 'moscow', leastStreets: 320, known: { street: 'Тверская улица', house: '7' } },
  { city: 'spb', leastStreets: 200, known: { street: 'Невский проспект', house: '28' } },
] as const)('the starter list of $city', ({ city, leastStreets, known }) => {
  const houses = readHouses(STARTER_FOLDER, city);
  const streets = [...byStreet(houses).values()];
  const places = readPlaces().filter((place) => place.city === city);

  test(`has ${leastStreets} streets or more, the main one among them`, () => {
    expect(streets.length).toBeGreaterThanOrEqual(leastStreets);
    expect(houses).toContainEqual(expect.objectContaining(known));
  });

  test("keeps every house and place in its city's zone", () => {
    expect([...houses, ...places].filter((row) => cityAt(row, zones) !== row.city)).toEqual([]);
  });

  test('calls no house exact', () => {
    expect(houses.filter(({ exact }) => exact)).toEqual([]);
  });

  test('gives each street 2 to 7 anchors', () => {
    expect(streets.filter(({ length }) => length < 2 || length > 7)).toEqual([]);
  });

  test('numbers the anchors of a street in rising order', () => {
    const misordered = streets.filter((anchors) =>
      anchors
        .map(({ house }) => Number(house))
        .some((number, index, numbers) => number <= (numbers[index - 1] ?? 0)),
    );
    expect(misordered).toEqual([]);
  });

  test('names each station and district once', () => {
    const names = places.map(({ kind, name }) => `${kind} ${name}`);
    expect(names).toEqual([...new Set(names)]);
  });
});
