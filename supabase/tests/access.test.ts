import type { SupabaseClient } from '@supabase/supabase-js';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { callFunction, callSql, guestClient } from '@/dev/clients';

import { createCustomer } from './support/customers';
import { sql } from './support/database';
import { createPromo } from './support/orders';
import { createWorld, EDGE_FUNCTIONS, SQL_FUNCTIONS, type World } from './support/surface';

const EMULATORS_OWN = ['_local_admin'];
const DENIED = '42501';

const PUBLIC_TABLES = ['city_zones', 'venues', 'menu_categories', 'menu_items', 'promo_codes'];
/** Each with the column that ties a row to its owner. */
const PERSONAL_TABLES = {
  profiles: 'id',
  addresses: 'profile_id',
  favourites: 'profile_id',
  orders: 'profile_id',
  points_entries: 'profile_id',
  feedback: 'profile_id',
  courier_positions: 'order_id',
};
const TABLES = [...PUBLIC_TABLES, ...Object.keys(PERSONAL_TABLES)];

const guest = guestClient();
const namesOf = (rows: readonly { name?: string }[]) => rows.map(({ name }) => name).sort();

const ownersRows = ({ owner, orderId }: World) =>
  Promise.all(
    Object.entries(PERSONAL_TABLES).map(async ([table, column]) => [
      ...(await sql`select t::text from ${sql(table)} t where ${sql(column)} in (${owner.id}, ${orderId}) order by 1`),
    ]),
  );

describe('this test covers', () => {
  test('every table and view, and each has row-level security', async () => {
    const tables = await sql`
      select relname as name, relrowsecurity as secured from pg_class
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')`;
    expect(namesOf(tables)).toEqual(TABLES.toSorted());
    expect(tables.filter(({ secured }) => !secured)).toEqual([]);
  });

  test('every SQL function', async () => {
    const functions = await sql`
      select proname as name from pg_proc
      where pronamespace = 'public'::regnamespace and proname not in ${sql(EMULATORS_OWN)}`;
    expect(namesOf(functions)).toEqual(Object.keys(SQL_FUNCTIONS).sort());
  });

  test('every Edge Function', () => {
    const folders = readdirSync(join(__dirname, '../functions'), { withFileTypes: true });
    const functions = folders.filter((entry) => entry.isDirectory() && entry.name !== '_shared');
    expect(namesOf(functions)).toEqual(Object.keys(EDGE_FUNCTIONS).sort());
  });
});

describe('tables', () => {
  let world: World;
  let stranger: SupabaseClient;
  beforeAll(async () => {
    [world, { client: stranger }] = await Promise.all([createWorld(), createCustomer()]);
  });

  test.each(PUBLIC_TABLES)('anyone reads %s', async (table) => {
    for (const client of [guest, stranger, world.owner.client]) {
      expect((await client.from(table).select().limit(1)).data).toHaveLength(1);
    }
  });

  test.each(Object.entries(PERSONAL_TABLES))('only the owner reads %s', async (table, column) => {
    const read = (client: SupabaseClient) =>
      client.from(table).select().in(column, [world.owner.id, world.orderId]);
    expect((await read(guest)).error?.code).toBe(DENIED);
    expect((await read(stranger)).data).toEqual([]);
    expect((await read(world.owner.client)).data?.length).toBeGreaterThan(0);
  });

  test.each(TABLES)('nobody writes %s, not even their own rows', async (table) => {
    const { data } = await world.owner.client.from(table).select().limit(1).single().throwOnError();
    const [column = ''] = Object.keys(data).filter(
      (name) => name !== 'id' && typeof data[name] === 'string',
    );
    const row = { [column]: data[column] };
    for (const client of [guest, stranger, world.owner.client]) {
      const replies = await Promise.all([
        client.from(table).insert(row),
        client.from(table).update(row).match(row),
        client.from(table).delete().match(row),
      ]);
      expect(replies.map(({ error }) => error?.code)).toEqual([DENIED, DENIED, DENIED]);
    }
  });

  test('no single column is writable either, and the private schema is closed', async () => {
    const openings = await sql`
      select role, name from unnest('{anon, authenticated}'::text[]) role, unnest(${TABLES}::text[]) name
      where has_any_column_privilege(role, name, 'insert, update, references')
        or has_table_privilege(role, name, 'delete, truncate, trigger')
        or has_schema_privilege(role, 'private', 'usage')`;
    expect([...openings]).toEqual([]);
  });

  test('nobody lists an unadvertised code', async () => {
    const { promoCode } = await createPromo(50);
    for (const client of [guest, stranger]) {
      expect((await client.from('promo_codes').select().eq('code', promoCode)).data).toEqual([]);
    }
  });
});

describe.each([
  ['SQL function', SQL_FUNCTIONS, callSql, 'permission denied'],
  ['Edge Function', EDGE_FUNCTIONS, callFunction, 'unauthorized'],
])('%s', (_kind, endpoints, call, denied) => {
  const OUTCOMES = {
    everyone: { guest: 'ok', deleted: 'ok', stranger: 'ok', owner: 'ok' },
    customer: { guest: denied, deleted: 'unauthorized', stranger: 'ok', owner: 'ok' },
    owner: { guest: denied, deleted: 'unauthorized', stranger: 'order_not_found', owner: 'ok' },
    server: { guest: denied, deleted: denied, stranger: denied, owner: denied },
  };

  let deleted: SupabaseClient;
  beforeAll(async () => {
    deleted = (await createCustomer()).client;
    await callFunction(deleted, 'delete-account');
  });

  test.each(Object.entries(endpoints))('%s', async (name, { openTo, input, secret }) => {
    const [world, { client: stranger }] = await Promise.all([createWorld(), createCustomer()]);
    // Day-old orders do not stand in the way of deleting the account.
    await sql`update orders set created_at = now() - interval '25 hours' where profile_id = ${world.owner.id}`;
    const attempt = (client: SupabaseClient) =>
      call(client, name, input?.(world)).then(
        (reply) => ({
          outcome: 'ok',
          seesSecret: !!secret && JSON.stringify(reply).includes(secret(world)),
        }),
        ({ message }: Error) => ({
          outcome: message.replace(/ for function .*/, ''),
          seesSecret: false,
        }),
      );
    const expected = OUTCOMES[openTo];

    const before = await ownersRows(world);
    expect(await attempt(guest)).toEqual({ outcome: expected.guest, seesSecret: false });
    expect(await attempt(deleted)).toEqual({ outcome: expected.deleted, seesSecret: false });
    expect(await attempt(stranger)).toEqual({ outcome: expected.stranger, seesSecret: false });
    expect(await ownersRows(world)).toEqual(before);
    expect(await attempt(world.owner.client)).toEqual({
      outcome: expected.owner,
      seesSecret: !!secret,
    });
  });
});
