import { assert, double, integer, property } from 'fast-check';

import { cityAt, insidePolygon } from './zone.ts';

const outline = (...corners: [number, number][]) => corners.map(([lng, lat]) => ({ lat, lng }));
const square = (at: number) => outline([at, at], [at + 1, at], [at + 1, at + 1], [at, at + 1]);
const horseshoe = outline([0, 0], [3, 0], [3, 3], [2, 3], [2, 1], [1, 1], [1, 3], [0, 3]);

test.each([
  ['in an arm', 0.5, 2, true],
  ['in the notch', 1.5, 2, false],
  ['level with a corner, inside', 0.5, 1, true],
  ['level with a corner, outside', -1, 1, false],
])('a point %s', (_where, lng, lat, inside) => {
  expect(insidePolygon({ lat, lng }, horseshoe)).toBe(inside);
});

test('the answer does not depend on where the outline starts, its direction, or closing it', () => {
  const along = double({ min: -1, max: 4, noNaN: true });
  const sameAnswer = property(along, along, integer({ min: 0, max: 7 }), (lat, lng, start) => {
    const redrawn = [...horseshoe.slice(start), ...horseshoe.slice(0, start + 1)].reverse();
    return insidePolygon({ lat, lng }, redrawn) === insidePolygon({ lat, lng }, horseshoe);
  });
  assert(sameAnswer, { seed: 1, numRuns: 1000 });
});

test('a city may have several zones, and between them there is no city', () => {
  const zones = [
    { city: 'moscow', polygon: square(0) },
    { city: 'spb', polygon: square(2) },
    { city: 'moscow', polygon: square(4) },
  ] as const;
  const cities = [0.5, 1.5, 2.5, 4.5].map((at) => cityAt({ lat: at, lng: at }, zones));
  expect(cities).toEqual(['moscow', null, 'spb', 'moscow']);
});
