import { EXTRAS } from '@/supabase/tests/support/samples';
import { aDish, aVenue } from '@/testing/samples';
import { buildLine } from '@domain/lines';

import { addLine, removeLine, setLineQty, useCart } from './cart';

const venue = aVenue();
const pizza = aDish('Pizza', 500, { optionGroups: [EXTRAS] });
const pie = buildLine(aDish('Pie', 1000), [], 1);
const contents = () =>
  useCart.getState().lines.map(({ qty, name, unitPrice }) => `${qty} ${name} ${unitPrice}`);

beforeEach(() => useCart.reset());

test('lines merge when their options match in any order', () => {
  addLine(venue, buildLine(pizza, ['cheese', 'ham'], 1));
  addLine(venue, buildLine(pizza, ['cheese'], 1));
  addLine(venue, buildLine(pizza, ['ham', 'cheese'], 2));
  expect(contents()).toEqual(['3 Pizza 620', '1 Pizza 550']);
});

test('a merge past 20 changes nothing', () => {
  addLine(venue, { ...pie, qty: 15 });
  expect(addLine(venue, { ...pie, qty: 6 })).toBe('lineFull');
  expect(addLine(venue, { ...pie, qty: 5 })).toBe('added');
  expect(contents()).toEqual(['20 Pie 1000']);
});

test('a 101st line is refused', () => {
  const outcomes = Array.from({ length: 101 }, () =>
    addLine(venue, buildLine(aDish('Bun', 1), [], 1)),
  );
  expect(outcomes.slice(-2)).toEqual(['added', 'cartFull']);
});

test('the last line takes its venue with it', () => {
  addLine(venue, pie);
  setLineQty(pie, 0);
  expect(useCart.getState()).toEqual({ venue: null, lines: [] });
});

test("an undo never puts a dish into another venue's cart", () => {
  addLine(venue, pie);
  const undo = removeLine(pie);
  addLine(aVenue(), buildLine(pizza, [], 1));
  undo();
  expect(contents()).toEqual(['1 Pizza 500']);
});
