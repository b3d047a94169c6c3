import { setTimeout as sleep } from 'node:timers/promises';

import { createCustomer } from '@/supabase/tests/support/customers';
import { sql } from '@/supabase/tests/support/database';
import { times } from '@/supabase/tests/support/outcomes';
import { createVenue } from '@/supabase/tests/support/venues';

import { runBackOffice } from '../dispatcher';
import { startSupabase, stopSupabase } from '../localSupabase';
import { until } from '../until';
import { audit } from './audit';
import { dine, type Evening } from './diner';

const CUSTOMERS = 50;
const ORDERS = 2000;
const TIME_LIMIT_MS = 10 * 60_000;

/** Accepts soon enough that cancellations race it. */
const RUSH = { stayMs: { placed: 300 }, roundMs: 100 };

const secondsSince = (startMs: number): number => Math.round((Date.now() - startMs) / 100) / 10;

/** Returns how many seconds Supabase was away. */
async function restartMidway({ receipts, signal }: Evening): Promise<number> {
  while (receipts.length < ORDERS / 2) await sleep(20, undefined, { signal });
  console.log('Halfway: restarting Supabase…');
  const stoppedMs = Date.now();
  await stopSupabase();
  await startSupabase();
  return secondsSince(stoppedMs);
}

const allFinished = async (): Promise<boolean> =>
  (await sql`select from orders where private.is_under_way(status)`).length === 0;

export async function soak(): Promise<Record<string, number>> {
  const kitchen = await createVenue();
  const customers = await Promise.all(times(CUSTOMERS, createCustomer));
  const closing = new AbortController();
  const timer = setTimeout(
    () => closing.abort(new Error('The soak ran out of time.')),
    TIME_LIMIT_MS,
  );
  const evening: Evening = { kitchen, receipts: [], failedCalls: 0, signal: closing.signal };

  console.log(`${CUSTOMERS} customers are placing ${ORDERS} orders…`);
  const startMs = Date.now();
  const backOffice = runBackOffice(RUSH, closing.signal);
  try {
    const [secondsAway] = await Promise.all([
      restartMidway(evening),
      ...customers.map((customer) => dine(evening, customer, ORDERS / CUSTOMERS)),
    ]);
    await until('the last deliveries', allFinished, 60_000);

    const { receipts, failedCalls } = evening;
    const faults = await audit(receipts);
    if (Object.values(faults).some((count) => count > 0)) {
      throw new Error(`The soak found faults: ${JSON.stringify(faults, null, 2)}`);
    }
    return {
      Orders: receipts.length,
      Cancelled: receipts.filter(({ cancelled }) => cancelled).length,
      'Placements repeated on purpose': receipts.flatMap(({ repliedIds }) => repliedIds.slice(1))
        .length,
      'Calls that failed and were retried': failedCalls,
      'Seconds in all': secondsSince(startMs),
      'Seconds without Supabase': secondsAway,
      ...faults,
    };
  } finally {
    clearTimeout(timer);
    closing.abort();
    await backOffice;
  }
}
