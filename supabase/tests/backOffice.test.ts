import { randomUUID } from 'node:crypto';

import { advanceTo, deliver, emitPosition, moveEta, setStatus } from '@/dev/backOffice';
import { backOfficeClient, callFunction, callSql } from '@/dev/clients';
import { cancelOrder } from '@/dev/placement';
import type { Customer } from '@/dev/signIn';
import { type Order, orderSchema, trackingSchema } from '@domain/order';
import { type OrderStatus, orderStatusSchema, STATUS_FLOW } from '@domain/status';
import { totalsOf } from '@domain/totals';

import { createCustomer, ledgerOf } from './support/customers';
import { sql } from './support/database';
import { placeOrder } from './support/orders';
import { refusalOf } from './support/outcomes';
import { createVenue, type TestVenue } from './support/venues';

let kitchen: TestVenue;
let customer: Customer;
let order: Order;
beforeAll(async () => {
  kitchen = await createVenue();
});
beforeEach(async () => {
  customer = await createCustomer();
  order = await placeOrder(customer, kitchen);
});

const track = async () =>
  trackingSchema.parse(await callFunction(customer.client, 'order-status', { orderId: order.id }));

test.each<[OrderStatus, OrderStatus[]]>([
  ['placed', ['accepted', 'cancelled']],
  ['accepted', ['cooking', 'cancelled']],
  ['cooking', ['en_route', 'cancelled']],
  ['en_route', ['delivered']],
  ['delivered', []],
  ['cancelled', []],
])('%s leads only to %j, and repeating it changes nothing', async (from, allowed) => {
  await (from === 'cancelled' ? setStatus : advanceTo)(order.id, from);
  const before = await track();

  await setStatus(order.id, from);
  for (const to of orderStatusSchema.options.filter((one) => ![from, ...allowed].includes(one))) {
    await expect(setStatus(order.id, to)).rejects.toThrow('illegal_transition');
  }
  expect(await track()).toEqual(before);
});

test('every change is appended to the history with its time', async () => {
  await deliver(order.id);
  const { statusHistory } = await track();
  const moments = statusHistory.map(({ at }) => Date.parse(at));
  expect(statusHistory.map(({ status }) => status)).toEqual(STATUS_FLOW);
  expect(moments).toEqual(moments.filter(Number.isFinite).toSorted((a, b) => a - b));
});

test('a customer who cancels too late is told the real status', async () => {
  await advanceTo(order.id, 'cooking');
  expect(await refusalOf(cancelOrder(customer, order.id))).toEqual({
    code: 'not_cancellable',
    status: 'cooking',
  });
});

test('a moved ETA reaches the customer', async () => {
  const later = new Date(Date.parse(order.etaAt) + 600_000);
  await moveEta(order.id, later);
  expect(new Date((await track()).etaAt)).toEqual(later);
});

test('the courier shows only en route, at the newest position in whatever order they arrive', async () => {
  await emitPosition(order.id, { lat: 55.71, lng: 37.6 });
  await emitPosition(order.id, { lat: 55.7, lng: 37.6 }, new Date(Date.now() - 60_000));
  expect((await track()).courier).toBeNull();

  await advanceTo(order.id, 'en_route');
  expect((await track()).courier).toMatchObject({ lat: 55.71, lng: 37.6 });
  await emitPosition(order.id, { lat: 55.72, lng: 37.6 });
  expect((await track()).courier).toMatchObject({ lat: 55.72 });

  await deliver(order.id);
  expect((await track()).courier).toBeNull();
});

test("nobody can change an order's amounts", async () => {
  const discount = { subtotal: 1, total: 1 };
  const { error } = await backOfficeClient().from('orders').update(discount).eq('id', order.id);
  expect(error?.code).toBe('42501');
  await expect(sql`update orders set ${sql(discount)} where id = ${order.id}`).rejects.toThrow(
    'order_is_fixed',
  );
});

test('an order taken outside the app gets its names, history and points', async () => {
  const id = randomUUID();
  const { id: itemId, venueId } = kitchen.dish('Pizza');
  const row = {
    id,
    profile_id: customer.id,
    venue_id: venueId,
    address_snapshot: order.addressSnapshot,
    lines: [{ itemId, venueId, optionIds: ['large', 'ham'], qty: 1, unitPrice: 770 }],
    subtotal: 770,
    delivery_fee: 199,
    total: 969,
    payment_method: 'cash',
    eta_at: order.etaAt,
  };
  await backOfficeClient().from('orders').insert(row).throwOnError();
  await deliver(id);

  expect(
    orderSchema.parse(await callSql(customer.client, 'find_order', { order_id: id })),
  ).toMatchObject({
    venueName: kitchen.venue.name,
    lines: [{ name: 'Пицца', options: [{ name: 'Большая' }, { name: 'Ветчина' }] }],
    statusHistory: STATUS_FLOW.map((status) => ({ status })),
    pointsToEarn: totalsOf(row.lines).pointsToEarn,
  });
  expect(await ledgerOf(customer)).toEqual(['earn 30']);
});
