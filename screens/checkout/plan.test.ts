import { aDish, anAddress, aVenue } from '@/testing/samples';
import { buildLine } from '@domain/lines';

import { planCheckout } from './plan';

const venue = aVenue();
const lines = [buildLine(aDish('Pie', 700), [], 1)];
const basket = {
  venue,
  lines,
  address: anAddress({ apartment: '12', comment: 'Ring twice' }),
  promo: null,
};
const quote = { venue, lines: [], blockers: [], promo: null, pointsBalance: 500 };
const choices = {
  phone: '',
  promoText: '',
  requestedPoints: 0,
  paymentMethod: 'cash',
  changeFrom: '',
};

test('the order carries the whole address, and the total on show', () => {
  const promo = { code: 'THIRD', percent: 35 };
  const { order, totals } = planCheckout(
    { ...basket, promo },
    { ...quote, promo },
    { ...choices, requestedPoints: 70 },
  );
  expect(totals).toMatchObject({ promoDiscount: 245, pointsUsed: 45, total: 609 });
  expect(order).toMatchObject({
    address: { apartment: '12', comment: 'Ring twice' },
    promoCode: 'THIRD',
    pointsUsed: 45,
    expectedTotal: 609,
  });
});

test('points stop at the balance when that is under the cap', () => {
  expect(planCheckout(basket, { ...quote, pointsBalance: 12 }, choices).maxPoints).toBe(12);
});

test('change typed for cash neither blocks nor joins a card order', () => {
  const typed = { ...choices, changeFrom: '500' };
  expect(planCheckout(basket, quote, typed).obstacle).toMatch(/at least 899/);
  expect(
    planCheckout(basket, quote, { ...typed, paymentMethod: 'card_on_delivery' }),
  ).toMatchObject({
    obstacle: null,
    order: { changeFrom: null },
  });
});

test('a code typed and not applied is never dropped in silence', () => {
  expect(planCheckout(basket, quote, { ...choices, promoText: 'FIRST10' }).obstacle).toBe(
    'Apply the promo code, or clear it.',
  );
});
