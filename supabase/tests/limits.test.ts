import { callFunction, callSql } from '@/dev/clients';
import type { Customer } from '@/dev/signIn';
import { buildLine } from '@domain/lines';
import type { Quote } from '@domain/quote';

import { createCustomer } from './support/customers';
import { sql } from './support/database';
import { createPromo, type OrderPlan, placementAt, placeOrder } from './support/orders';
import { outcomesOf, refusalOf, times } from './support/outcomes';
import { createVenue, emptyGround, type TestVenue } from './support/venues';

let kitchen: TestVenue;
let customer: Customer;
beforeAll(async () => {
  kitchen = await createVenue();
});
beforeEach(async () => {
  customer = await createCustomer();
});

const quoteWith = (promoCode: string) =>
  callFunction<Quote>(customer.client, 'quote-order', placementAt(kitchen, { promoCode }));

test('an order has up to 100 lines', async () => {
  const canteen = await createVenue({
    dishes: times(101, (n) => ({ name: `Блюдо ${n}`, price: 10 })),
  });
  const lines = canteen.items.map((item) => buildLine(item, [], 20));
  expect(await refusalOf(placeOrder(customer, canteen, { lines }))).toEqual({
    code: 'invalid_request',
    field: 'lines',
    reason: 'too_big',
  });
  expect((await placeOrder(customer, canteen, { lines: lines.slice(1) })).total).toBe(20_000);
});

test.each([
  ['line', 200],
  ['apartment', 20],
  ['entrance', 20],
  ['floor', 20],
  ['comment', 300],
])(
  'the %s of an address has up to %i characters, on an order and when saved',
  async (field, max) => {
    const sized = (length: number) => ({
      ...placementAt(kitchen).address,
      id: customer.id,
      [field]: '🏠'.repeat(length),
    });
    const save = (length: number) =>
      callSql(customer.client, 'save_addresses', { addresses: [sized(length)] });
    const place = (length: number) => placeOrder(customer, kitchen, { address: sized(length) });

    await Promise.all([save(max), place(max)]);
    await expect(save(max + 1)).rejects.toThrow(`addresses_${field}_check`);
    expect(await refusalOf(place(max + 1))).toMatchObject({
      field: `address.${field}`,
      reason: 'too_long',
    });
  },
);

const letters = (count: number) => 'я'.repeat(count);
const pieWith = (optionIds: string[]) => [{ ...buildLine(kitchen.dish('Pie'), [], 1), optionIds }];

test.each<[string, number, (size: number) => OrderPlan]>([
  ['lines.0.optionIds', 50, (size) => ({ lines: pieWith(times(size, String)) })],
  ['lines.0.optionIds.0', 100, (size) => ({ lines: pieWith([letters(size)]) })],
  ['changeFrom', 10_000_000, (changeFrom) => ({ changeFrom })],
  ['promoCode', 40, (size) => ({ promoCode: letters(size) })],
  ['idempotencyKey', 100, (size) => ({ idempotencyKey: letters(size) })],
])("an order's %s is limited to %i", async (field, max, sized) => {
  const refusalAt = (size: number) => refusalOf(placeOrder(customer, kitchen, sized(size)));
  expect((await refusalAt(max))?.code).not.toBe('invalid_request');
  expect(await refusalAt(max + 1)).toMatchObject({ code: 'invalid_request', field });
});

test('a typed address has up to 300 characters', async () => {
  const suggest = (length: number) =>
    refusalOf(callFunction(customer.client, 'suggest-address', { query: letters(length) }));
  expect(await suggest(300)).toBeNull();
  expect(await suggest(301)).toEqual({
    code: 'invalid_request',
    field: 'query',
    reason: 'too_long',
  });
});

test('a name has up to 60 characters', async () => {
  const save = (length: number) =>
    callSql(customer.client, 'save_contact', { display_name: letters(length), phone: '' });
  expect(await save(60)).toMatchObject({ displayName: letters(60) });
  await expect(save(61)).rejects.toThrow('profiles_display_name_check');
});

test('a customer has up to 10 open orders, not counting those stuck for a day', async () => {
  const place = () => placeOrder(customer, kitchen);
  expect(await outcomesOf(times(12, place))).toEqual({ ok: 10, too_many_open_orders: 2 });
  await sql`update orders set created_at = now() - interval '25 hours' where profile_id = ${customer.id}`;
  expect(await refusalOf(place())).toBeNull();
});

test('after 20 wrong codes in an hour, only advertised codes are looked at', async () => {
  const { promoCode } = await createPromo(50);
  expect(await outcomesOf(times(25, (n) => quoteWith(`GUESS${n}`)))).toEqual({
    ok: 20,
    too_many_promo_attempts: 5,
  });
  expect(await refusalOf(quoteWith(promoCode))).toEqual({ code: 'too_many_promo_attempts' });
  expect((await quoteWith('FIRST10')).promoDiscount).toBe(200);
  expect(await refusalOf(placeOrder(customer, kitchen))).toBeNull();

  await sql`update private.wrong_codes set tried_at = now() - interval '61 minutes' where profile_id = ${customer.id}`;
  expect((await quoteWith(promoCode)).promoDiscount).toBe(1000);
});

test('one wrong code, quoted again and again, counts once', async () => {
  expect(await outcomesOf(times(25, () => quoteWith('TYPO')))).toEqual({ ok: 25 });
});

test('a customer sends up to 10 pieces of feedback an hour', async () => {
  const send = () => callFunction(customer.client, 'send-feedback', { text: 'Очень вкусно' });
  expect(await outcomesOf(times(12, send))).toEqual({ ok: 10, too_much_feedback: 2 });
  await sql`update feedback set created_at = now() - interval '61 minutes' where profile_id = ${customer.id}`;
  expect(await refusalOf(send())).toBeNull();
});

test('a customer has up to 200 favourites', async () => {
  const { lat, lng } = await emptyGround(70);
  const venues = await sql`
    insert into venues (city, name, lat, lng)
    select 'moscow', 'Кухня', ${lat}, ${lng} from generate_series(1, 201) returning id`;
  const favour = (from: number) =>
    callSql(customer.client, 'set_favourites', {
      venue_ids: venues.slice(from).map(({ id }) => id),
      favourite: true,
    });
  expect(await favour(1)).toHaveLength(200);
  await expect(favour(0)).rejects.toThrow('too_many_favourites');
});
