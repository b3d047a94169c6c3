import { deliver } from '@/dev/backOffice';
import { callSql } from '@/dev/clients';
import { cancelOrder } from '@/dev/placement';
import type { Customer } from '@/dev/signIn';
import { pointsEntrySchema } from '@domain/account';
import { dishHitSchema } from '@domain/catalogue';
import { CITY_CENTRES } from '@domain/geo';
import { orderSchema } from '@domain/order';

import { createCustomer } from './support/customers';
import { addPastOrders, placeOrder } from './support/orders';
import { changeDish, createVenue, kmNorth, removeVenue, type TestVenue } from './support/venues';

let customer: Customer;
let kitchen: TestVenue;
beforeEach(async () => {
  [customer, kitchen] = await Promise.all([createCustomer(), createVenue()]);
});

const call = (name: string, args = {}) => callSql(customer.client, name, args);
const place = () => placeOrder(customer, kitchen);

test('open and past orders are listed apart, newest first', async () => {
  const [delivered, older, cancelled, newer] = [
    await place(),
    await place(),
    await place(),
    await place(),
  ];
  await deliver(delivered.id);
  await cancelOrder(customer, cancelled.id);

  expect(await call('open_orders')).toEqual([newer, older]);
  expect(await call('past_orders')).toMatchObject([{ id: cancelled.id }, { id: delivered.id }]);
});

test('a receipt stays as it was, whatever happens to the menu', async () => {
  const order = await place();
  await changeDish(kitchen.dish('Pie'), { name: 'Кулебяка', price: 1 });
  expect(await call('find_order', { order_id: order.id, idempotency_key: null })).toEqual(order);
  await removeVenue(kitchen);
  expect(await call('find_order', { order_id: order.id })).toEqual(order);
});

test.each([
  ['past_orders', orderSchema],
  ['points_history', pointsEntrySchema],
])('%s pages through 1,200 entries to the oldest', async (name, schema) => {
  await addPastOrders(customer, kitchen, 1200);
  const numbers: number[] = [];
  for (let page = 0; page <= 12; page++) {
    const entries = schema
      .array()
      .parse(await call(name, { before_number: numbers.at(-1) ?? null, take: 5000 }));
    expect(entries).toHaveLength(page < 12 ? 100 : 0);
    numbers.push(...entries.map(({ number }) => number));
  }
  expect(numbers).toEqual([...new Set(numbers)].sort((a, b) => b - a));
});

test('usual dishes are the most ordered of those delivered, still available and in range', async () => {
  const usual = async (km = 0) =>
    dishHitSchema
      .array()
      .parse(await call('usual_dishes', { city: 'moscow', ...kmNorth(CITY_CENTRES.moscow, km) }))
      .map(({ item }) => item.nameEn);
  await deliver((await placeOrder(customer, kitchen, { basket: { Mors: 1, Borscht: 1 } })).id);
  await deliver((await placeOrder(customer, kitchen, { basket: { Pie: 5, Borscht: 1 } })).id);
  await placeOrder(customer, kitchen, { basket: { Pizza: 9 } });

  expect(await usual()).toEqual(['Borscht', 'Pie', 'Mors']);
  await changeDish(kitchen.dish('Pie'), { available: false });
  expect(await usual()).toEqual(['Borscht', 'Mors']);
  expect(await usual(7.1)).toEqual([]);
});
