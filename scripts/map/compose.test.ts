import moscow from '@/assets/map/moscow.json';
import spb from '@/assets/map/spb.json';
import { packPath, unpackPath } from '@/components/map/web/mapFile';
import { CITY_CENTRES } from '@domain/geo';

import { composeMap } from './compose';
import { runOn } from './junctions';
import { readSources } from './sources';

const line = (...points) => points.map(([x, y]) => ({ x, y }));

test.each(Object.entries({ moscow, spb }))(
  'assets/map/%s.json is what `npm run map` gives',
  (city, committed) => {
    expect(committed).toEqual(composeMap(readSources(city), CITY_CENTRES[city]));
  },
);

test('a packed path unpacks to its points', () => {
  const points = [CITY_CENTRES.moscow, { lat: 55.70001, lng: 37.5 }, CITY_CENTRES.spb];
  expect(unpackPath(packPath(points))).toEqual(points);
});

test('a sketch that runs along an unlisted street is refused by its name', () => {
  const sketch = [{ kind: 'avenue', name: '', width: 0, course: ['Новая улица'] }];
  expect(() => composeMap({ sketch, houses: [], places: [] }, CITY_CENTRES.moscow)).toThrow(
    'Новая улица',
  );
});

test('a street runs on to a road just ahead, but not across a river', () => {
  const street = line([0, 0], [900, 0]);
  const road = line([1000, -500], [1000, 500]);
  const river = line([950, -500], [950, 500]);

  expect(runOn(street, [road], [])).toEqual(line([0, 0], [900, 0], [1000, 0]));
  expect(runOn(street, [road], [river])).toEqual(street);
});
