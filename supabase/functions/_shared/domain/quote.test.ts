import { PIZZA } from '@/supabase/tests/support/samples';

import type { Venue } from './catalogue.ts';
import { CITY_CENTRES } from './geo.ts';
import { buildLine } from './lines.ts';
import type { OrderDraft } from './order.ts';
import { type OrderFacts, quoteOrder } from './quote.ts';

const venue: Venue = {
  ...CITY_CENTRES.moscow,
  id: PIZZA.venueId,
  city: 'moscow',
  brand: null,
  name: 'Кухня',
  nameEn: null,
  branch: null,
  cuisines: [],
  openFrom: '10:00:00',
  openTo: '22:00:00',
  isOpen: true,
  minOrder: 2000,
  etaMin: 40,
  etaMax: 60,
  logoUrl: null,
};
const customer = { pointsBalance: 500, firstOrderUsed: false, firstOrderCodeHeldBy: null };
const promo = { code: 'TEN', percent: 10, firstOrderOnly: false, validUntil: null, active: true };

const quote = (draft: Partial<OrderDraft>, facts: Partial<OrderFacts> = {}) =>
  quoteOrder(
    {
      venueId: venue.id,
      address: { ...CITY_CENTRES.moscow, line: 'Тверская улица, 7', exact: true },
      lines: [buildLine(PIZZA, ['small'], 4)],
      pointsUsed: 0,
      paymentMethod: 'cash',
      ...draft,
    },
    {
      nowMs: Date.parse('2027-03-10T12:00+03:00'),
      city: 'moscow',
      venue,
      items: [PIZZA],
      promo: null,
      customer,
      ...facts,
    },
  );

test('exactly the minimum, the cap and the total in change block nothing', () => {
  expect(quote({ pointsUsed: 200, changeFrom: 1800 })).toMatchObject({ total: 1800, blockers: [] });
});

test('points are held to the cap after the discount, and never trimmed', () => {
  expect(quote({ promoCode: 'TEN', pointsUsed: 200 }, { promo })).toMatchObject({
    pointsUsed: 200,
    blockers: [{ code: 'too_many_points', maxPoints: 180 }],
  });
});

test('points are held to the balance', () => {
  const { blockers } = quote({ pointsUsed: 51 }, { customer: { ...customer, pointsBalance: 50 } });
  expect(blockers).toEqual([{ code: 'too_many_points', maxPoints: 50 }]);
});

test('change matters only for cash', () => {
  expect(quote({ changeFrom: 1999 }).blockers).toEqual([{ code: 'change_too_small', total: 2000 }]);
  expect(quote({ changeFrom: 1999, paymentMethod: 'card_on_delivery' }).blockers).toEqual([]);
});

test('every obstacle is listed, the most basic first, and a sold-out dish is not charged for', () => {
  const { blockers, subtotal } = quote(
    { promoCode: 'NOPE' },
    { nowMs: Date.parse('2027-03-10T09:00+03:00'), items: [{ ...PIZZA, available: false }] },
  );
  expect(subtotal).toBe(0);
  expect(blockers).toMatchObject([
    { code: 'venue_closed', opensAt: '10:00' },
    { code: 'lines_changed' },
    { code: 'below_minimum', minOrder: 2000, missing: 2000 },
    { code: 'promo_invalid' },
  ]);
});
