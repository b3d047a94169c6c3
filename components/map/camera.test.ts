import { array, assert, double, property, record } from 'fast-check';

import { CITY_CENTRES } from '@domain/geo';

import { boxOf } from './camera';
import { sameCentre } from './phone/coordinates';

const { moscow, spb } = CITY_CENTRES;
const between = (min, max) => double({ min, max, noNaN: true });

test('a centred camera spans 0.005 degrees', () => {
  expect(boxOf({ centre: spb })).toEqual({ centre: spb, latSpan: 0.005, lngSpan: 0.005 });
});

test('a frame keeps every point within the middle two thirds of its box', () => {
  const points = array(record({ lat: between(55, 61), lng: between(29, 39) }), { minLength: 1 });
  assert(
    property(points, (frame) => {
      const { centre, latSpan, lngSpan } = boxOf({ frame });
      for (const { lat, lng } of frame) {
        expect(Math.abs(lat - centre.lat)).toBeLessThan(latSpan / 3 + 1e-9);
        expect(Math.abs(lng - centre.lng)).toBeLessThan(lngSpan / 3 + 1e-9);
      }
    }),
  );
});

test('a courier at the door is framed no closer than the street zoom', () => {
  expect(boxOf({ frame: [spb, spb] })).toEqual(boxOf({ centre: spb }));
});

test('an empty frame shows the centre of Moscow', () => {
  expect(boxOf({ frame: [] }).centre).toEqual(moscow);
});

test('ten metres is a move at the street zoom, and none at the city zoom', () => {
  const movedAt = (delta) => {
    const from = { latitude: 55.75, longitude: 37.6, latitudeDelta: delta, longitudeDelta: delta };
    return !sameCentre(from, { ...from, latitude: 55.75009 });
  };
  expect([movedAt(0.005), movedAt(0.2)]).toEqual([true, false]);
});
