import { randomUUID } from 'node:crypto';

import { callFunction } from '@/dev/clients';
import type { Customer } from '@/dev/signIn';
import { CITY_CENTRES } from '@domain/geo';
import { buildLine } from '@domain/lines';
import { quoteSchema } from '@domain/quote';

import { createCustomer, createCustomerWithPoints, profileOf } from './support/customers';
import { createPromo, orderCount, type OrderPlan, placementAt, placeOrder } from './support/orders';
import { refusalOf } from './support/outcomes';
import { createVenue, kmNorth, type TestVenue } from './support/venues';

let customer: Customer;
let kitchen: TestVenue;
beforeAll(async () => {
  [customer, kitchen] = await Promise.all([
    createCustomerWithPoints(500),
    createVenue({ minOrder: 500, etaMax: 55 }),
  ]);
});

const centre = { ...CITY_CENTRES.moscow, line: 'Тверская улица, 7', exact: true };
const quote = async (plan: OrderPlan) =>
  quoteSchema.parse(await callFunction(customer.client, 'quote-order', placementAt(kitchen, plan)));

describe('quote-order', () => {
  test.each([
    [{ Borscht: 4 }, { subtotal: 1200, deliveryFee: 199, total: 1399 }],
    [{ Borscht: 5 }, { subtotal: 1500, deliveryFee: 0, total: 1500 }],
    [{ Pie: 2 }, { pointsCap: 200, pointsBalance: 500, pointsToEarn: 80 }],
  ])('prices %j', async (basket, amounts) => {
    expect(await quote({ basket })).toMatchObject({ ...amounts, blockers: [] });
  });

  test('lists all that blocks an order', async () => {
    const { blockers } = await quote({ basket: { Mors: 1 }, promoCode: 'nope', pointsUsed: 11 });
    expect(blockers.map(({ code }) => code)).toEqual([
      'below_minimum',
      'promo_invalid',
      'too_many_points',
    ]);
  });
});

describe('place-order refuses', () => {
  afterEach(async () => {
    expect(await orderCount(customer)).toBe(1);
  });

  test.each<[string, OrderPlan, object]>([
    [
      'an address in Tver',
      { address: { ...centre, lat: 56.86, lng: 35.9 } },
      { code: 'outside_zone' },
    ],
    ['the other city', { address: { ...centre, ...CITY_CENTRES.spb } }, { code: 'out_of_reach' }],
    ['a door 7.1 km away', { address: kmNorth(centre, 7.1) }, { code: 'out_of_reach' }],
    ['an unknown venue', { venueId: randomUUID() }, { code: 'venue_not_found' }],
    [
      'too small an order',
      { basket: { Mors: 4 } },
      { code: 'below_minimum', minOrder: 500, missing: 100 },
    ],
    ['an unknown code', { promoCode: 'NOPE' }, { code: 'promo_invalid' }],
    ['points over the cap', { pointsUsed: 201 }, { code: 'too_many_points', maxPoints: 200 }],
    [
      'points over the balance',
      { basket: { Pie: 6 }, pointsUsed: 501 },
      { code: 'too_many_points', maxPoints: 500 },
    ],
    ['negative points', { pointsUsed: -1 }, { code: 'invalid_request', field: 'pointsUsed' }],
    [
      'too little to give change from',
      { changeFrom: 1999 },
      { code: 'change_too_small', total: 2000 },
    ],
    ['a total too low', { expectedTotal: 1 }, { code: 'total_changed', total: 2000 }],
    ['a total too high', { expectedTotal: 2001 }, { code: 'total_changed', total: 2000 }],
    ['no lines', { basket: {} }, { code: 'invalid_request', field: 'lines' }],
    ['none of a dish', { basket: { Pie: 0 } }, { code: 'invalid_request', field: 'lines.0.qty' }],
    ['21 of a dish', { basket: { Pie: 21 } }, { code: 'invalid_request', field: 'lines.0.qty' }],
    ['half a dish', { basket: { Pie: 1.5 } }, { code: 'invalid_request', field: 'lines.0.qty' }],
    ['a phone that is none', { phone: '12' }, { code: 'invalid_request', reason: 'bad_phone' }],
  ])('%s', async (_what, plan, refusal) => {
    expect(await refusalOf(placeOrder(customer, kitchen, plan))).toMatchObject(refusal);
  });

  test.each([
    ['a price of its own', { unitPrice: 1 }, { problem: null, seenUnitPrice: 1, unitPrice: 500 }],
    ['an option left unpaid', { optionIds: ['large'] }, { problem: null, unitPrice: 700 }],
    ['no size', { optionIds: [] }, { problem: 'choice_required' }],
    ['two sizes', { optionIds: ['small', 'large'] }, { problem: 'too_many_choices' }],
    ['an option of another dish', { optionIds: ['small', 'ice'] }, { problem: 'option_gone' }],
  ])('a line with %s', async (_what, forged, marked) => {
    const lines = [{ ...buildLine(kitchen.dish('Pizza'), ['small'], 2), ...forged }];
    expect(await refusalOf(placeOrder(customer, kitchen, { lines }))).toMatchObject({
      code: 'lines_changed',
      lines: [marked],
    });
  });

  test("another venue's dish", async () => {
    const { lines } = placementAt(await createVenue());
    expect(await refusalOf(placeOrder(customer, kitchen, { lines }))).toMatchObject({
      lines: [{ problem: 'item_gone' }],
    });
  });

  test('one line split in two to pass its limit', async () => {
    const line = buildLine(kitchen.dish('Pie'), [], 20);
    const refusal = await refusalOf(placeOrder(customer, kitchen, { lines: [line, line] }));
    expect(refusal).toMatchObject({ reason: 'repeated_line' });
  });
});

describe('a placed order', () => {
  test('holds the amounts, names, address and ETA', async () => {
    const { promoCode } = await createPromo(35);
    const address = { ...kmNorth(centre, 6.9), apartment: '5', comment: `'; "<b>" 🔔` };
    const order = await placeOrder(await createCustomerWithPoints(45), kitchen, {
      lines: [buildLine(kitchen.dish('Pizza'), ['large'], 1)],
      address,
      promoCode: ` ${promoCode.toLowerCase()} `,
      promoPercent: 35,
      pointsUsed: 45,
      changeFrom: 1000,
    });

    expect(order).toMatchObject({
      venueName: kitchen.venue.name,
      addressSnapshot: { ...address, city: 'moscow' },
      lines: [{ name: 'Пицца', options: [{ name: 'Большая' }], unitPrice: 700 }],
      promoCode,
      subtotal: 700,
      promoDiscount: 245,
      pointsUsed: 45,
      deliveryFee: 199,
      total: 609,
      pointsToEarn: 16,
      changeFrom: 1000,
      statusHistory: [{ status: 'placed', at: order.createdAt }],
    });
    expect(Date.parse(order.etaAt) - Date.parse(order.createdAt)).toBe(55 * 60_000);
  });

  test('paid by card has no change', async () => {
    const plan = { paymentMethod: 'card_on_delivery', changeFrom: 5 } as const;
    expect((await placeOrder(await createCustomer(), kitchen, plan)).changeFrom).toBeNull();
  });

  test('leaves its phone on the profile, where an order without one does not erase it', async () => {
    const caller = await createCustomer();
    const order = await placeOrder(caller, kitchen, { phone: '8 (900) 123-45-67' });
    await placeOrder(caller, kitchen, { phone: '' });
    expect([order.phone, (await profileOf(caller)).phone]).toEqual([
      '+79001234567',
      '+79001234567',
    ]);
  });
});
