import { assert, asyncProperty, constantFrom, json, oneof } from 'fast-check';
import { randomUUID } from 'node:crypto';

import { localSupabase } from '@/dev/localSupabase';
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

const inputOf = ({ input }: Endpoint) => input?.(world) ?? {};

describe.each(Object.entries(EDGE_FUNCTIONS))('%s', (name, endpoint) => {
  const path = `functions/v1/${name}`;

  test('answers malformed input with a refusal, never a failure', () =>
    fuzz(withHoles(inputOf(endpoint)), async (body) => {
      const reply = await send(path, body);
      const { error } = await reply.json();
      expect(reply.status).toBeLessThan(500);
      if (!reply.ok) refusalSchema.parse(error);
    }));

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
    const headers = { 'Access-Control-Request-Headers': 'authorization' };
    const reply = await fetch(`${url}/${path}`, { method: 'OPTIONS', headers });
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'access-control-allow-headers': 'authorization',
      'access-control-max-age': '86400',
    });
  });
});

test.each(
  Object.entries(SQL_FUNCTIONS).filter(([, { input, openTo }]) => input && openTo !== 'server'),
)('%s answers malformed arguments with a 4xx, never a failure', (name, endpoint) =>
  fuzz(withHoles(inputOf(endpoint)).slice(1), async (body) => {
    const reply = await send(`rest/v1/rpc/${name}`, body);
    const text = await reply.text();
    // PostgreSQL turns away an array of over six dimensions before the function starts.
    if (text.includes('number of array dimensions')) return;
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
