import { PIZZA, withOption } from '@/supabase/tests/support/samples';

import { buildLine, hasChanged, lineKey, reviewLines, sameLines } from './lines.ts';

const large = buildLine(PIZZA, ['ham', 'large'], 2);
const small = buildLine(PIZZA, ['small'], 1);

test('a line carries its own names and price, with options in menu order', () => {
  expect(large).toMatchObject({ name: 'Пицца', unitPrice: 770, optionIds: ['large', 'ham'] });
  expect(large.options.map(({ name }) => name)).toEqual(['Большая', 'Ветчина']);
});

test('a line is the same in whatever order its options were chosen', () => {
  expect(lineKey({ ...large, optionIds: ['ham', 'large'] })).toBe(lineKey(large));
  expect(lineKey({ ...large, optionIds: ['ham,large'] })).not.toBe(lineKey(large));
});

test('carts are the same if they hold the same dishes in the same numbers', () => {
  expect(sameLines([large, small], [small, large])).toBe(true);
  expect(sameLines([large], [{ ...large, qty: 3 }])).toBe(false);
});

test('an unchanged menu changes no line', () => {
  expect(reviewLines([large, small], [PIZZA]).some(hasChanged)).toBe(false);
});

test.each([
  ['the price rose', [{ ...PIZZA, price: 600 }], 870, null],
  ['the price fell', [{ ...PIZZA, price: 400 }], 670, null],
  ['an option costs more', [withOption(PIZZA, 'ham', { priceDelta: 90 })], 790, null],
  ['an option sold out', [withOption(PIZZA, 'ham', { available: false })], 770, 'option_gone'],
  ['the dish sold out', [{ ...PIZZA, available: false, price: 600 }], 770, 'sold_out'],
  ['the dish is gone', [], 770, 'item_gone'],
])('a line is marked when %s', (_what, items, unitPrice, problem) => {
  expect(reviewLines([large], items).filter(hasChanged)).toMatchObject([
    { seenUnitPrice: 770, unitPrice, problem },
  ]);
});
