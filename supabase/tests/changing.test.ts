import { sendPlacement } from '@/dev/placement';
import type { Customer } from '@/dev/signIn';
import { until } from '@/dev/until';

import { createCustomerWithPoints, ledgerOf } from './support/customers';
import { sql } from './support/database';
import { createPromo, expirePromo, orderCount, placementAt } from './support/orders';
import { refusalOf } from './support/outcomes';
import { withOption } from './support/samples';
import {
  changeDish,
  changeVenue,
  createVenue,
  moscowTimeIn,
  removeVenue,
  type TestVenue,
} from './support/venues';

type Change = (kitchen: TestVenue, code: string) => Promise<unknown>;

const opensAt = moscowTimeIn(2);
const pizza = (kitchen: TestVenue) => kitchen.dish('Pizza');
const marked = (line: object) => ({
  code: 'lines_changed',
  lines: [{ seenUnitPrice: 500, ...line }],
});

const CHANGES: [string, Change, object][] = [
  ['the venue pauses', (k) => changeVenue(k, { isOpen: false }), { code: 'venue_paused' }],
  [
    'the venue closes',
    (k) => changeVenue(k, { openFrom: opensAt, openTo: moscowTimeIn(4) }),
    { code: 'venue_closed', opensAt },
  ],
  ['the venue leaves', removeVenue, { code: 'venue_not_found' }],
  ['the minimum rises', (k) => changeVenue(k, { minOrder: 2500 }), { code: 'below_minimum' }],
  [
    'the dish sells out',
    (k) => changeDish(pizza(k), { available: false }),
    marked({ problem: 'sold_out' }),
  ],
  ['the price rises', (k) => changeDish(pizza(k), { price: 550 }), marked({ unitPrice: 550 })],
  ['the price falls', (k) => changeDish(pizza(k), { price: 450 }), marked({ unitPrice: 450 })],
  [
    'an option costs more',
    (k) => changeDish(pizza(k), withOption(pizza(k), 'small', { priceDelta: 10 })),
    marked({ unitPrice: 510 }),
  ],
  [
    'an option sells out',
    (k) => changeDish(pizza(k), withOption(pizza(k), 'small', { available: false })),
    marked({ problem: 'option_gone' }),
  ],
  ['the code expires', (_, code) => expirePromo(code), { code: 'promo_invalid' }],
  [
    'the code is worth less',
    (_, code) => sql`update promo_codes set percent = 5 where code = ${code}`,
    { code: 'total_changed', total: 1800 },
  ],
];

let customer: Customer;
beforeAll(async () => {
  customer = await createCustomerWithPoints(100);
});

async function checkout() {
  const [kitchen, promo] = await Promise.all([createVenue(), createPromo(10)]);
  const placement = placementAt(kitchen, { basket: { Pizza: 4 }, pointsUsed: 100, ...promo });
  return { kitchen, code: promo.promoCode, placement };
}

/** Stalls a placement on its customer's lock, which it meets after reading the offer, and acts then. */
async function midway<T>({ id }: Customer, place: () => Promise<T>, act: () => Promise<unknown>) {
  const { placing } = await sql.begin(async (tx) => {
    const [holder] =
      await tx`select pg_backend_pid() as pid from profiles where id = ${id} for update`;
    const stalled = { placing: place() };
    await until('the placement to stall', async () => {
      const waiting = await sql`
        select from pg_locks where not granted and ${holder?.pid} = any (pg_blocking_pids(pid))`;
      return waiting.length > 0;
    });
    await act();
    return stalled;
  });
  return placing;
}

describe('nothing is placed or spent', () => {
  afterEach(async () => {
    expect(await orderCount(customer)).toBe(1);
    expect(await ledgerOf(customer)).toEqual(['earn 100']);
  });

  test.each(CHANGES)('when %s before the tap', async (_what, change, refusal) => {
    const { kitchen, code, placement } = await checkout();
    await change(kitchen, code);
    expect(await refusalOf(sendPlacement(customer, placement))).toMatchObject(refusal);
  });

  test.each(CHANGES)('when %s between the read and the commit', async (_what, change, refusal) => {
    const { kitchen, code, placement } = await checkout();
    const place = () => refusalOf(sendPlacement(customer, placement));
    expect(await midway(customer, place, () => change(kitchen, code))).toMatchObject(refusal);
  });
});

test('a harmless change between the read and the commit does not stop the order', async () => {
  const [lucky, { kitchen, placement }] = await Promise.all([
    createCustomerWithPoints(100),
    checkout(),
  ]);
  const order = await midway(
    lucky,
    () => sendPlacement(lucky, placement),
    () => changeDish(pizza(kitchen), { name: 'Маргарита' }),
  );
  expect(order).toMatchObject({ total: 1700, lines: [{ name: 'Маргарита' }] });
});

test('a database failure after the order row is written leaves nothing, and the key still works', async () => {
  const [unlucky, { placement }] = await Promise.all([createCustomerWithPoints(100), checkout()]);
  await sql.unsafe(`
    alter table points_entries add constraint broken check (profile_id <> '${unlucky.id}') not valid`);
  try {
    await expect(sendPlacement(unlucky, placement)).rejects.toThrow('answered 500');
  } finally {
    await sql`alter table points_entries drop constraint broken`;
  }
  expect(await orderCount(unlucky)).toBe(1);

  await sendPlacement(unlucky, placement);
  expect(await ledgerOf(unlucky)).toEqual(['earn 100', 'spend -100']);
});
