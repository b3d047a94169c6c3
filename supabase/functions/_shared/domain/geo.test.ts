import { CITY_CENTRES, delivers, distanceM } from './geo.ts';

const venue = { city: 'moscow', ...CITY_CENTRES.moscow } as const;
const KM_A_DEGREE = { north: 111.195, east: 62.572 };

test('the two cities are 634 km apart', () => {
  expect(distanceM(CITY_CENTRES.moscow, CITY_CENTRES.spb) / 1000).toBeCloseTo(634, 0);
});

test('the far side of the earth is half its girth away', () => {
  const antipode = { lat: -venue.lat, lng: venue.lng - 180 };
  expect(distanceM(venue, antipode) / 1000).toBeCloseTo(20_015, 0);
});

test.each([
  [0, true],
  [6.9, true],
  [7.1, false],
])('a venue %d km away delivers: %s', (km, expected) => {
  expect(delivers(venue, { ...venue, lat: venue.lat + km / KM_A_DEGREE.north })).toBe(expected);
  expect(delivers(venue, { ...venue, lng: venue.lng + km / KM_A_DEGREE.east })).toBe(expected);
});

test('a venue never delivers to the other city', () => {
  expect(delivers(venue, { ...venue, city: 'spb' })).toBe(false);
});
