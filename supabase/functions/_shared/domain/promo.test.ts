import { type PromoCode, promoInputSchema, promoRefusal } from './promo.ts';

const NOW = Date.parse('2027-03-10T12:00:00Z');
const first: PromoCode = {
  code: 'FIRST10',
  percent: 10,
  firstOrderOnly: true,
  validUntil: null,
  active: true,
};
const newcomer = { firstOrderUsed: false, firstOrderCodeHeldBy: null };
const regular = { ...newcomer, firstOrderUsed: true };

test('a code is read whatever its case and spaces', () => {
  expect(promoInputSchema.parse(' first 10\n')).toBe('FIRST10');
  expect(promoInputSchema.parse('лето')).toBe('ЛЕТО');
});

test.each([
  ['unknown', null],
  ['switched off', { ...first, active: false }],
  ['expired', { ...first, validUntil: '2027-03-10T14:59:59+03:00' }],
])('a code that is %s is not valid', (_what, promo) => {
  expect(promoRefusal(promo, newcomer, NOW)).toEqual({ code: 'promo_invalid' });
});

test('a code holds up to its last moment', () => {
  expect(
    promoRefusal({ ...first, validUntil: '2027-03-10T15:00:00+03:00' }, newcomer, NOW),
  ).toBeNull();
});

test('a first-order code is for one order', () => {
  expect(promoRefusal(first, regular, NOW)).toEqual({ code: 'promo_first_order_only' });
  expect(promoRefusal(first, { ...newcomer, firstOrderCodeHeldBy: 1042 }, NOW)).toEqual({
    code: 'promo_in_use',
    orderNumber: 1042,
  });
});

test('any other code is for anyone', () => {
  expect(promoRefusal({ ...first, firstOrderOnly: false }, regular, NOW)).toBeNull();
});
