import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  integer,
  nat,
  record,
} from 'fast-check';

import { advanceTo, deliver, setStatus } from '@/dev/backOffice';
import { cancelOrder } from '@/dev/placement';
import type { Order } from '@domain/order';

import { createCustomer, createCustomerWithPoints, ledgerOf, profileOf } from './support/customers';
import { sql, unbalanced } from './support/database';
import { FIRST_ORDER_CODE, placeOrder } from './support/orders';
import { refusalOf, times } from './support/outcomes';
import { createVenue, type TestVenue } from './support/venues';

let kitchen: TestVenue;
beforeAll(async () => {
  kitchen = await createVenue();
});

test('200 of 500 points leave at placement, and delivery, however often reported, makes it 372', async () => {
  const customer = await createCustomerWithPoints(500);
  const { id, total } = await placeOrder(customer, kitchen, { pointsUsed: 200 });
  await advanceTo(id, 'en_route');
  expect([total, (await profileOf(customer)).pointsBalance]).toEqual([1800, 300]);

  await Promise.all(times(5, () => setStatus(id, 'delivered')));
  expect(await ledgerOf(customer)).toEqual(['earn 500', 'spend -200', 'earn 72']);
  expect((await profileOf(customer)).pointsBalance).toBe(372);
});

test.each(['placed', 'accepted', 'cooking'] as const)(
  'the back office cancelling from %s refunds once and earns nothing',
  async (status) => {
    const customer = await createCustomerWithPoints(100);
    const { id } = await placeOrder(customer, kitchen, { pointsUsed: 100 });
    await advanceTo(id, status);
    await Promise.all(times(3, () => setStatus(id, 'cancelled')));
    expect(await ledgerOf(customer)).toEqual(['earn 100', 'spend -100', 'refund 100']);
  },
);

test('the first-order code is held by an open order, freed by cancelling and used up by delivery', async () => {
  const customer = await createCustomer();
  const withCode = () => placeOrder(customer, kitchen, FIRST_ORDER_CODE);

  const first = await withCode();
  expect(first).toMatchObject({ promoDiscount: 200, total: 1800 });
  expect(await refusalOf(withCode())).toEqual({ code: 'promo_in_use', orderNumber: first.number });

  await cancelOrder(customer, first.id);
  await deliver((await withCode()).id);
  expect(await refusalOf(withCode())).toEqual({ code: 'promo_first_order_only' });
  expect(await profileOf(customer)).toMatchObject({
    firstOrderUsed: true,
    firstOrderCodeHeldBy: null,
  });
});

test('the ledger only grows, even for the owner of the database', async () => {
  const { id } = await createCustomerWithPoints(100);
  await expect(sql`update points_entries set delta = 1 where profile_id = ${id}`).rejects.toThrow(
    'ledger_only_grows',
  );
  await expect(sql`delete from points_entries where profile_id = ${id}`).rejects.toThrow(
    'ledger_only_grows',
  );
});

test('after any run of placing, cancelling and delivering, the balance is right and equals the ledger', async () => {
  const step = record({
    action: constantFrom('place', 'place', 'cancel', 'deliver'),
    pies: integer({ min: 2, max: 5 }),
    points: nat(200),
    pick: nat(),
    byBackOffice: boolean(),
  });
  const balances = asyncProperty(array(step, { minLength: 6, maxLength: 10 }), async (steps) => {
    const customer = await createCustomerWithPoints(250);
    const open: Order[] = [];
    let balance = 250;

    for (const { action, pies, points, pick, byBackOffice } of steps) {
      const [order] = action === 'place' ? [] : open.splice(pick % open.length, 1);
      if (!order) {
        const placing = placeOrder(customer, kitchen, {
          basket: { Pie: pies },
          pointsUsed: points,
        });
        const refusal = await refusalOf(placing);
        expect(refusal).toEqual(
          points > balance ? { code: 'too_many_points', maxPoints: balance } : null,
        );
        if (refusal) continue;
        open.push(await placing);
        balance -= points;
      } else if (action === 'cancel') {
        await (byBackOffice ? setStatus(order.id, 'cancelled') : cancelOrder(customer, order.id));
        balance += order.pointsUsed;
      } else {
        await deliver(order.id);
        balance += Math.floor(order.total / 25);
      }
    }
    expect((await profileOf(customer)).pointsBalance).toBe(balance);
    expect(await unbalanced([customer.id])).toEqual([]);
  });
  await assert(balances, { seed: 1, numRuns: 20 });
});
