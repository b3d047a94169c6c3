import { slipsBetween } from './slips.ts';

it.each([
  ['арбат', 0],
  ['арбт', 1],
  ['арбатт', 1],
  ['орбат', 1],
  ['абрат', 1],
  ['рабта', 2],
  ['арб', 2],
  ['марта', 3],
  ['', 3],
])('counts the slips in %j, up to one past the limit', (typed, slips) => {
  expect(slipsBetween(typed, 'арбат', 2)).toBe(slips);
  expect(slipsBetween('арбат', typed, 2)).toBe(slips);
});
