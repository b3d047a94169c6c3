import { setTimeout as sleep } from 'node:timers/promises';

import { setStatus } from '@/dev/backOffice';
import { callSql } from '@/dev/clients';
import { cancelOrder, sendPlacement } from '@/dev/placement';

import { createCustomer, createCustomerWithPoints, ledgerOf, profileOf } from './support/customers';
import {
  createPromo,
  FIRST_ORDER_CODE,
  orderCount,
  placementAt,
  placeOrder,
} from './support/orders';
import { outcomesOf, times } from './support/outcomes';
import { changeVenue, createVenue, removeVenue, type TestVenue } from './support/venues';

let kitchen: TestVenue;
beforeAll(async () => {
  kitchen = await createVenue();
});

describe('one idempotency key', () => {
  test('sent 50 times at once makes one order and one spend, and all 50 get that order', async () => {
    const customer = await createCustomerWithPoints(200);
    const placement = placementAt(kitchen, { pointsUsed: 200 });
    const orders = await Promise.all(times(50, () => sendPlacement(customer, placement)));

    expect(orders).toEqual(times(50, () => orders[0]));
    expect(await orderCount(customer)).toBe(2);
    expect(await ledgerOf(customer)).toEqual(['earn 200', 'spend -200']);
  });

  test('is not refused the first-order code that its own order holds', async () => {
    const customer = await createCustomer();
    const placement = placementAt(kitchen, FIRST_ORDER_CODE);
    expect(await outcomesOf(times(20, () => sendPlacement(customer, placement)))).toEqual({
      ok: 20,
    });
    expect(await orderCount(customer)).toBe(1);
  });

  test('finds its order after a lost reply, though the venue has closed or gone', async () => {
    const [customer, closing] = await Promise.all([createCustomer(), createVenue()]);
    const placement = placementAt(closing);
    const lookUp = () =>
      callSql(customer.client, 'find_order', { idempotency_key: placement.idempotencyKey });
    expect(await lookUp()).toBeNull();

    const order = await sendPlacement(customer, placement);
    await changeVenue(closing, { isOpen: false });
    expect(await sendPlacement(customer, placement)).toEqual(order);
    await removeVenue(closing);
    expect(await sendPlacement(customer, placement)).toEqual(order);
    expect(await lookUp()).toEqual(order);
  });

  test('belongs to one customer', async () => {
    const customers = await Promise.all(times(2, createCustomer));
    const placement = placementAt(kitchen);
    for (const customer of customers) {
      expect((await sendPlacement(customer, placement)).profileId).toBe(customer.id);
    }
  });
});

describe('parallel orders under different keys', () => {
  test('cannot spend the same points', async () => {
    const customer = await createCustomerWithPoints(500);
    const orders = times(8, () => placeOrder(customer, kitchen, { pointsUsed: 200 }));
    expect(await outcomesOf(orders)).toEqual({ ok: 2, too_many_points: 6 });
    expect((await profileOf(customer)).pointsBalance).toBe(100);
  });

  test('cannot share a first-order discount, even through two codes', async () => {
    const customer = await createCustomer();
    const codes = [FIRST_ORDER_CODE, await createPromo(20, { firstOrderOnly: true })];
    const orders = times(8, (index) => placeOrder(customer, kitchen, codes[index % 2]));
    expect(await outcomesOf(orders)).toEqual({ ok: 1, promo_in_use: 7 });
  });
});

test('ten cancellations at once refund once', async () => {
  const customer = await createCustomerWithPoints(100);
  const { id } = await placeOrder(customer, kitchen, { pointsUsed: 100 });
  expect(await outcomesOf(times(10, () => cancelOrder(customer, id)))).toEqual({ ok: 10 });
  expect(await ledgerOf(customer)).toEqual(['earn 100', 'spend -100', 'refund 100']);
});

test('a cancel racing an accept has one winner', async () => {
  const customer = await createCustomerWithPoints(100);
  let balance = 100;
  for (let headStartMs = 0; headStartMs < 10; headStartMs++) {
    const { id } = await placeOrder(customer, kitchen, { pointsUsed: 10 });
    const [cancel, accept] = await Promise.allSettled([
      cancelOrder(customer, id),
      sleep(headStartMs).then(() => setStatus(id, 'accepted')),
    ]);
    expect(cancel.status).not.toBe(accept.status);
    if (accept.status === 'fulfilled') balance -= 10;
  }
  expect((await profileOf(customer)).pointsBalance).toBe(balance);
});
