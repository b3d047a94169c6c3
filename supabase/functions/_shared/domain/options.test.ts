import { array, assert, constantFrom, property } from 'fast-check';

import { EXTRAS, PIZZA, SIZE, withOption } from '@/supabase/tests/support/samples';

import { defaultOptionIds, optionProblem, toggleOption, unitPriceOf } from './options.ts';

test('the unit price is the price plus the deltas', () => {
  expect(unitPriceOf(PIZZA, ['ham', 'large', 'cheese'])).toBe(820);
});

test.each([
  [['small', 'cheese', 'ham'], null],
  [['cheese'], 'choice_required'],
  [['small', 'large'], 'too_many_choices'],
  [['small', 'cheese', 'ham', 'olives'], 'too_many_choices'],
  [['small', 'pineapple'], 'option_gone'],
  [['small', 'cheese', 'cheese'], 'option_gone'],
])('choosing %j gives %s', (optionIds, problem) => {
  expect(optionProblem(PIZZA, optionIds)).toBe(problem);
});

test('a sold-out option cannot be chosen', () => {
  expect(optionProblem(withOption(PIZZA, 'small', { available: false }), ['small'])).toBe(
    'option_gone',
  );
});

test('only a free option is chosen for the customer', () => {
  expect(defaultOptionIds(PIZZA)).toEqual(['small']);
  expect(defaultOptionIds(withOption(PIZZA, 'small', { available: false }))).toEqual([]);
});

test.each([
  ['swaps a single choice', SIZE, ['small', 'ham'], 'large', ['ham', 'large']],
  ['keeps a required single choice', SIZE, ['small'], 'small', ['small']],
  ['clears an extra', EXTRAS, ['small', 'ham'], 'ham', ['small']],
  ['leaves a full group alone', EXTRAS, ['ham', 'cheese'], 'olives', ['ham', 'cheese']],
])('a tap %s', (_what, group, before, tapped, after) => {
  expect(toggleOption(group, before, tapped)).toEqual(after);
});

test('no run of taps reaches a choice that the server would refuse', () => {
  const taps = PIZZA.optionGroups.flatMap((group) =>
    group.options.map(({ id }) => ({ group, id })),
  );
  const staysValid = property(array(constantFrom(...taps)), (run) => {
    const chosen = run.reduce(
      (ids, tap) => toggleOption(tap.group, ids, tap.id),
      defaultOptionIds(PIZZA),
    );
    expect(optionProblem(PIZZA, chosen)).toBeNull();
  });
  assert(staysValid, { seed: 1, numRuns: 500 });
});
