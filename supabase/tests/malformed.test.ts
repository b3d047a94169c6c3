import { assert, asyncProperty, constantFrom, json, oneof } from 'fast-check';
import { randomUUID } from 'node:crypto';

import { localSupabase } from '@/dev/localSupabase';
import { CITY_CENTRES } from '@domain/geo';
import { orderSchema } from '@domain/order';
import { refusalSchema } from '@domain/refusal';
import { subtotalOf } from '@domain/totals';

import { sql, unbalanced } from './support/database';
import {
  createWorld,
  EDGE_FUNCTIONS,
  type Endpoint,
  SQL_FUNCTIONS,
  type World,
} from './support/surface';

const { url, publishableKey } = localSupabase();

let world: World;
beforeAll(async () => {
  world = await createWorld();
});

const send = (path: string, body?: string, method = 'POST') =>
  fetch(`${url}/${path}`, {
    method,
    body,
    headers: {
      apikey: publishableKey,
      Authorization: `Bearer ${world.owner.session.access_token}`,
      'Content-Type': 'application/json',
    },
  });

/** As JSON text, since some of them cannot pass through `JSON.stringify`. */
const badValue = oneof(
  constantFrom(
    'null',
    'true',
    '[]',
    '{}',
    '[null]',
    '""',
    '" "',
    '"NaN"',
    '"Infinity"',
    '{"__proto__":{"a":1}}',
  ),
  constantFrom(
    '-1',
    '-0',
    '0.5',
    '90',
    '1e-320',
    '2147483648',
    '9007199254740993',
    '1e308',
    '1e999',
  ),
  constantFrom(
    '"a\\u0000b"',
    '"\\ud83c"',
    '"\\udf55 and enough more"',
    `"${'ß'.repeat(40)}"`,
    `"${'я'.repeat(30_000)}"`,
  ),
  constantFrom('['.repeat(2000) + ']'.repeat(2000), '{"a":'.repeat(2000) + '1' + '}'.repeat(2000)),
  json({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Every way to write a value as JSON with one part, or the whole, swapped for `HOLE`. */
const HOLE = '<hole>';
function withHoles(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [HOLE];
  const inner = Object.entries(value).flatMap(([key, part]) =>
    withHoles(part).map((holed) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: holed }),
    ),
  );
  return [HOLE, ...inner];
}

function fuzz(shapes: unknown[], check: (body: string) => Promise<void>): Promise<void> {
  const holds = asyncProperty(constantFrom(...shapes), badValue, (shape, bad) =>
    check(
      JSON.stringify(shape)
        .replace(world.placement.idempotencyKey, randomUUID())
        .replace(`"${HOLE}"`, () => bad),
    ),
  );
  return assert(holds, { seed: 1, numRuns: shapes.length * 20, endOnFailure: true });
}

/** Ages what a call wrote, or its limit would turn later calls away before they could write. */
const stayUnderLimits = () => sql`
  with past (at) as (select now() - interval '2 days'),
    aged_orders as (
      update orders set created_at = at from past
      where profile_id = ${world.owner.id} and id <> ${world.orderId}
    ),
    aged_feedback as (update feedback set created_at = at from past where profile_id = ${world.owner.id})
  update private.wrong_codes set tried_at = at from past where profile_id = ${world.owner.id}`;

const inputOf = ({ input }: Endpoint) => input?.(world) ?? {};

const fuzzFunction = (name: string, input: object) =>
  fuzz(withHoles(input), async (body) => {
    const reply = await send(`functions/v1/${name}`, body);
    const { error } = await reply.json();
    expect(reply.status).toBeLessThan(500);
    if (!reply.ok)
      expect(refusalSchema.parse(error).code).not.toMatch(/open_orders|attempts|feedback/);
    await stayUnderLimits();
  });

test('suggest-address answers a malformed pin with a refusal, never a failure', () =>
  fuzzFunction('suggest-address', { point: CITY_CENTRES.spb }));

describe.each(Object.entries(EDGE_FUNCTIONS))('%s', (name, endpoint) => {
  const path = `functions/v1/${name}`;

  test('answers malformed input with a refusal, never a failure', () =>
    fuzzFunction(name, inputOf(endpoint)));

  test.each([
    ['text that is not JSON', 'POST', '{"orderId":', 400, 'invalid_request'],
    [
      'nesting 50,000 deep',
      'POST',
      '['.repeat(50_000) + ']'.repeat(50_000),
      400,
      'invalid_request',
    ],
    ['a body over 128 KiB', 'POST', `{}${' '.repeat(128 * 1024)}`, 413, 'body_too_large'],
    ['a GET', 'GET', undefined, 405, 'method_not_allowed'],
  ])('refuses %s in a way that a browser can read', async (_what, method, body, status, code) => {
    const reply = await send(path, body, method);
    expect([reply.status, reply.headers.get('Access-Control-Allow-Origin')]).toEqual([status, '*']);
    expect(await reply.json()).toMatchObject({ error: { code } });
  });

  test('answers a preflight that the browser may cache', async () => {
    const headers = {
      Origin: 'http://127.0.0.1:8081',
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'authorization',
    };
    const reply = await fetch(`${url}/${path}`, { method: 'OPTIONS', headers });
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'access-control-allow-headers': 'authorization',
      // The official CLI's gateway answers in the function's place, and sets no age.
      ...(!reply.headers.get('Server')?.startsWith('kong') && {
        'access-control-max-age': '86400',
      }),
    });
  });
});

test.each(
  Object.entries(SQL_FUNCTIONS).filter(([, { input, openTo }]) => input && openTo !== 'server'),
)('%s answers malformed arguments with a 4xx, never a failure', (name, endpoint) =>
  fuzz(withHoles(inputOf(endpoint)).slice(1), async (body) => {
    const reply = await send(`rest/v1/rpc/${name}`, body);
    const text = await reply.text();
    expect(reply.status >= 500 ? text : null).toBeNull();
  }),
);

test('whatever got through was written whole', async () => {
  const rows =
    await sql`select private.order_json(o) as json from orders o where profile_id = ${world.owner.id}`;
  const orders = rows.map((row) => orderSchema.parse(row.json));
  expect(orders.map(({ lines }) => subtotalOf(lines))).toEqual(
    orders.map(({ subtotal }) => subtotal),
  );
  expect(await unbalanced([world.owner.id])).toEqual([]);
});
