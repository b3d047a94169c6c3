import { CITY_CENTRES } from '@domain/geo';

import { blankDraft, nextDraft } from './draft';

const metresNorth = (metres) => ({
  ...CITY_CENTRES.moscow,
  lat: CITY_CENTRES.moscow.lat + metres / 111_195,
});
const after = (...events) => events.flat().reduce(nextDraft, blankDraft('moscow'));

const typed = (query) => ({ type: 'typed', query });
const draggedTo = (point) => [{ type: 'dragStarted' }, { type: 'dragEnded', point }];
const picked = (point, exact = false) => ({
  type: 'picked',
  suggestion: {
    kind: 'house',
    city: 'moscow',
    street: 'Тверская улица',
    house: '7',
    exact,
    ...point,
  },
});
const TVERSKAYA_7 = { street: 'Тверская улица', house: '7' };

test("the map's own centre, and its own movement, give no pin", () => {
  expect(after().pin).toBeNull();
  expect(after({ type: 'dragEnded', point: metresNorth(300) }).pin).toBeNull();
  expect(after(draggedTo(metresNorth(300)), { type: 'switchedCity', city: 'spb' }).pin).toBeNull();
});

test('editing a chosen suggestion drops its point', () => {
  expect(after(picked(metresNorth(500)), typed('Тверская улица, 77'))).toMatchObject({
    pin: null,
    words: null,
  });
});

test('a pin placed by hand stays put while its street is typed and picked', () => {
  const draft = after(draggedTo(metresNorth(300)), typed('тверская 7'), picked(metresNorth(500)));
  expect(draft).toMatchObject({
    pin: { point: metresNorth(300), exact: true },
    words: TVERSKAYA_7,
  });
});

test('a pick across town replaces a pin placed by hand', () => {
  expect(after(draggedTo(metresNorth(9000)), picked(metresNorth(500))).pin).toMatchObject({
    point: metresNorth(500),
    exact: false,
  });
});

test.each([
  ['an estimated', false, 400, TVERSKAYA_7],
  ['an estimated', false, 2000, null],
  ['an exact', true, 50, TVERSKAYA_7],
  ['an exact', true, 100, null],
])(
  '%s house (exact: %s) whose pin is moved %d m is then named %j',
  (_kind, exact, metres, words) => {
    expect(after(picked(metresNorth(0), exact), draggedTo(metresNorth(metres))).words).toEqual(
      words,
    );
  },
);

test('a position fix counts only if the customer has done nothing since it was asked for', () => {
  const fix = { type: 'located', point: metresNorth(4000), exact: true, askedAtMove: 0 };
  expect(after(fix).pin.point).toEqual(fix.point);
  expect(after(picked(metresNorth(500)), fix).pin.point).toEqual(metresNorth(500));
  expect(after(typed('арб'), fix)).toMatchObject({ query: 'арб', pin: null });
});

test('a map still coasting at a pick moves no pin, and returns to it', () => {
  const coasted = { type: 'dragEnded', point: metresNorth(900) };
  const draft = after(
    draggedTo(metresNorth(300)),
    { type: 'dragStarted' },
    picked(metresNorth(500)),
    coasted,
  );
  expect(draft).toMatchObject({
    pin: { point: metresNorth(300) },
    camera: { centre: metresNorth(300) },
  });
});

test('an unlisted street survives any number of drags and metro stations', () => {
  const station = {
    type: 'picked',
    suggestion: { kind: 'metro', city: 'moscow', ...metresNorth(9000) },
  };
  const draft = after(
    { type: 'keptAsTyped', line: 'Бубличный тупик 4' },
    draggedTo(metresNorth(400)),
    draggedTo(metresNorth(2100)),
    station,
    station,
    draggedTo(metresNorth(15_000)),
  );
  expect(draft.words).toEqual({ street: 'Бубличный тупик', house: '4' });
});
