import { callFunction, callSql } from '@/dev/clients';
import type { Customer } from '@/dev/signIn';
import { feedbackSchema } from '@domain/feedback';

import { createCustomer } from './support/customers';
import { sql } from './support/database';
import { placeOrder } from './support/orders';
import { refusalOf, times } from './support/outcomes';
import { createVenue } from './support/venues';

let customer: Customer;
beforeAll(async () => {
  customer = await createCustomer();
});

const send = async (body: object) =>
  feedbackSchema.parse(await callFunction(customer.client, 'send-feedback', body));

test('feedback is stored trimmed, as written, with its order', async () => {
  const { id: orderId } = await placeOrder(customer, await createVenue());
  const text = `Пирог "остыл"; <b>100%</b>\n\\ 🥧`;
  const { id } = await send({ text: `  ${text}\n`, orderId });
  const [row] = await sql`select profile_id, order_id, text from feedback where id = ${id}`;
  expect(row).toEqual({ profile_id: customer.id, order_id: orderId, text });
});

test.each([10, 2000])('%i emoji are accepted', async (count) => {
  const text = '🍕'.repeat(count);
  expect(await send({ text })).toMatchObject({ text, orderId: null });
});

test.each([
  ['five letters', 'abcde', 'too_short'],
  ['five emoji', '🍕'.repeat(5), 'too_short'],
  ['nine letters and padding', '\u00a0\n123456789\u3000', 'too_short'],
  ['2,001 letters', 'я'.repeat(2001), 'too_long'],
])('function and database both refuse %s', async (_what, text, reason) => {
  expect(await refusalOf(send({ text }))).toEqual({
    code: 'invalid_request',
    field: 'text',
    reason,
  });
  await expect(callSql(customer.client, 'leave_feedback', { message: text })).rejects.toThrow(
    'feedback_text_check',
  );
});

test('the database trims the same characters as JavaScript', async () => {
  const rows = await sql`
    select n from generate_series(1, 65535) n
    where case when n not between 55296 and 57343 then private.trimmed(chr(n)) = '' end`;
  const blanks = times(65536, (n) => n).filter((n) => String.fromCharCode(n).trim() === '');
  expect(rows.map(({ n }) => n)).toEqual(blanks);
});
