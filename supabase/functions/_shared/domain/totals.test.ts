import { array, assert, integer, property, record } from 'fast-check';

import { missingForFreeDelivery, totalsOf } from './totals.ts';

const worth = (subtotal: number) => [{ unitPrice: subtotal, qty: 1 }];

test.each([
  [1200, 199, 300],
  [1499, 199, 1],
  [1500, 0, 0],
  [2000, 0, 0],
])('a subtotal of %i pays %i for delivery and is %i short of free', (subtotal, fee, missing) => {
  expect(totalsOf(worth(subtotal))).toMatchObject({ deliveryFee: fee, total: subtotal + fee });
  expect(missingForFreeDelivery(subtotal)).toBe(missing);
});

test('free delivery goes by the subtotal, before the discount and points', () => {
  expect(totalsOf(worth(1500), 10, 135)).toMatchObject({ deliveryFee: 0, total: 1215 });
});

test('10% off 2,000 is 200, and lowers the points cap', () => {
  expect(totalsOf(worth(2000), 10)).toMatchObject({
    promoDiscount: 200,
    total: 1800,
    pointsCap: 180,
  });
});

test('200 points on 2,000 leave 1,800 to pay and earn 72', () => {
  expect(totalsOf(worth(2000), 0, 200)).toMatchObject({
    pointsCap: 200,
    total: 1800,
    pointsToEarn: 72,
  });
});

test('35% of 700 is 245', () => {
  expect(totalsOf(worth(700), 35).promoDiscount).toBe(245);
});

test('any cart agrees with exact integer arithmetic', () => {
  const line = record({
    unitPrice: integer({ min: 0, max: 3000 }),
    qty: integer({ min: 1, max: 20 }),
  });
  const percents = integer({ min: 0, max: 100 });
  const agrees = property(array(line), percents, percents, (lines, percent, capShare) => {
    const subtotal = lines.reduce((sum, { unitPrice, qty }) => sum + BigInt(unitPrice * qty), 0n);
    const discount = (subtotal * BigInt(percent)) / 100n;
    const cap = (subtotal - discount) / 10n;
    const points = (cap * BigInt(capShare)) / 100n;
    const fee = subtotal >= 1500n ? 0n : 199n;

    expect(totalsOf(lines, percent, Number(points))).toEqual({
      subtotal: Number(subtotal),
      promoDiscount: Number(discount),
      pointsCap: Number(cap),
      pointsUsed: Number(points),
      deliveryFee: Number(fee),
      total: Number(subtotal - discount - points + fee),
      pointsToEarn: Number((subtotal - discount - points) / 25n),
    });
  });
  assert(agrees, { seed: 1, numRuns: 2000 });
});
