import { randomUUID } from 'node:crypto';

import { advanceTo, deliver, emitPosition } from '@/dev/backOffice';
import { callFunction, callSql, guestClient } from '@/dev/clients';
import { cancelOrder } from '@/dev/placement';
import { type Customer, signInByCode } from '@/dev/signIn';
import { addTestLogins, TEST_LOGINS } from '@/dev/testLogins';

import { createCustomer, freshEmail, profileOf } from './support/customers';
import { sql } from './support/database';
import { placeOrder } from './support/orders';
import { refusalOf } from './support/outcomes';
import { createVenue, type TestVenue } from './support/venues';

let kitchen: TestVenue;
let customer: Customer;
beforeAll(async () => {
  kitchen = await createVenue();
});
beforeEach(async () => {
  customer = await createCustomer();
});

const call = (name: string, args = {}) => callSql(customer.client, name, args);
const deleteAccount = () => callFunction(customer.client, 'delete-account');

test('the first sign-in makes a profile, and the next finds it', async () => {
  expect(await profileOf(customer)).toEqual({
    id: customer.id,
    displayName: null,
    phone: null,
    pointsBalance: 0,
    firstOrderUsed: false,
    firstOrderCodeHeldBy: null,
  });
  expect((await profileOf(await signInByCode(customer.email))).id).toBe(customer.id);
});

test("a password that a stranger signed up with does not open the address owner's account", async () => {
  const login = { email: freshEmail(), password: 'chosen-by-a-stranger' };
  expect((await guestClient().auth.signUp(login)).error).toBeNull();
  await signInByCode(login.email);
  const { error } = await guestClient().auth.signInWithPassword(login);
  expect(error?.code).toBe('invalid_credentials');
});

test('name and phone are saved, and empty text clears them', async () => {
  const contact = { display_name: ' Аня ', phone: '+79001234567' };
  expect(await call('save_contact', contact)).toMatchObject({
    displayName: 'Аня',
    phone: contact.phone,
  });
  await expect(call('save_contact', { ...contact, phone: 'soon' })).rejects.toThrow('phone');
  expect(await call('save_contact', { display_name: ' ', phone: '' })).toMatchObject({
    displayName: null,
    phone: null,
  });
});

test('favourites are a set of known venues', async () => {
  const { id } = kitchen.venue;
  expect(
    await call('set_favourites', { venue_ids: [id, id, randomUUID()], favourite: true }),
  ).toEqual([id]);
  await call('set_favourites', { venue_ids: [id], favourite: true });
  expect(await call('my_favourites')).toEqual([id]);
  expect(await call('set_favourites', { venue_ids: [id], favourite: false })).toEqual([]);
});

test('the test logins sign in by password and have their points, however often they are added', async () => {
  await addTestLogins();
  await addTestLogins();
  for (const { email, password, points } of TEST_LOGINS) {
    const client = guestClient();
    await client.auth.signInWithPassword({ email, password });
    expect(await callSql(client, 'my_profile')).toMatchObject({ pointsBalance: points });
  }
});

describe('deleting an account', () => {
  test('removes what is personal and keeps anonymous totals', async () => {
    const order = await placeOrder(customer, kitchen, { phone: '+79001234567' });
    await emitPosition(order.id, kitchen.venue);
    await deliver(order.id);
    await call('save_addresses', { addresses: [{ ...order.addressSnapshot, id: randomUUID() }] });
    await call('set_favourites', { venue_ids: [kitchen.venue.id], favourite: true });
    await callFunction(customer.client, 'send-feedback', {
      text: 'Очень вкусно',
      orderId: order.id,
    });

    await deleteAccount();

    const traces = await sql`
      select 'user' from auth.users where id = ${customer.id}
      union select 'profile' from profiles where id = ${customer.id}
      union select 'address' from addresses where profile_id = ${customer.id}
      union select 'favourite' from favourites where profile_id = ${customer.id}
      union select 'feedback' from feedback where order_id = ${order.id}
      union select 'ledger' from points_entries where order_id = ${order.id}
      union select 'position' from courier_positions where order_id = ${order.id}`;
    expect([...traces]).toEqual([]);
    const [kept] =
      await sql`select profile_id, phone, address_snapshot, total from orders where id = ${order.id}`;
    expect(kept).toEqual({
      profile_id: null,
      phone: null,
      address_snapshot: { city: 'moscow' },
      total: 2000,
    });
  });

  test('does not bring a used first order back', async () => {
    await deliver((await placeOrder(customer, kitchen)).id);
    await deleteAccount();
    expect(await profileOf(await signInByCode(customer.email))).toMatchObject({
      firstOrderUsed: true,
      pointsBalance: 0,
    });
  });

  test('waits for an open order, and leaves an unused first order unused', async () => {
    const { id } = await placeOrder(customer, kitchen);
    expect(await refusalOf(deleteAccount())).toEqual({ code: 'order_open' });
    await cancelOrder(customer, id);
    await deleteAccount();
    expect((await profileOf(await signInByCode(customer.email))).firstOrderUsed).toBe(false);
  });

  test('does not wait for an order stuck for a day, which can still be finished', async () => {
    const { id } = await placeOrder(customer, kitchen);
    await advanceTo(id, 'cooking');
    await sql`update orders set created_at = now() - interval '25 hours' where id = ${id}`;
    expect(await refusalOf(deleteAccount())).toBeNull();
    await expect(deliver(id)).resolves.toBeUndefined();
  });
});
