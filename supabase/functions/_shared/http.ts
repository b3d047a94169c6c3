import type * as z from 'zod';

import { type Refusal, Refused } from './domain/refusal.ts';

const MAX_BODY_BYTES = 128 * 1024;

const CORS = { 'Access-Control-Allow-Origin': '*' };

/** Any other refusal is a 409: the request is well formed, but cannot be met as things stand. */
const STATUSES: Partial<Record<Refusal['code'], number>> = {
  invalid_request: 400,
  unauthorized: 401,
  order_not_found: 404,
  venue_not_found: 404,
  method_not_allowed: 405,
  body_too_large: 413,
  too_many_promo_attempts: 429,
  too_much_feedback: 429,
};

const preflight = (request: Request): Response =>
  new Response(null, {
    status: 204,
    headers: {
      ...CORS,
      'Access-Control-Allow-Methods': 'POST',
      'Access-Control-Allow-Headers': request.headers.get('Access-Control-Request-Headers') ?? '',
      'Access-Control-Max-Age': '86400',
    },
  });

async function readText(request: Request): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  let size = 0;
  // The excess is read and dropped: hanging up mid-upload would cost the caller the refusal.
  for await (const chunk of request.body ?? []) {
    size += chunk.length;
    if (size <= MAX_BODY_BYTES) text += decoder.decode(chunk, { stream: true });
  }
  if (size > MAX_BODY_BYTES) throw new Refused({ code: 'body_too_large' });
  return text;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text || '{}');
  } catch {
    throw new Refused({ code: 'invalid_request', field: '', reason: 'not_json' });
  }
}

async function readInput<T>(request: Request, schema: z.ZodType<T>): Promise<T> {
  if (request.method !== 'POST') throw new Refused({ code: 'method_not_allowed' });
  const parsed = schema.safeParse(parseJson(await readText(request)));
  if (parsed.success) return parsed.data;

  const [issue] = parsed.error.issues;
  throw new Refused({
    code: 'invalid_request',
    field: issue?.path.join('.') ?? '',
    reason: (issue?.code === 'custom' ? issue.message : issue?.code) ?? '',
  });
}

/** Serves one JSON endpoint. A `Refused` thrown by the handler becomes a 4xx `{error: refusal}`. */
export function serveJson<T>(
  schema: z.ZodType<T>,
  handler: (input: T, request: Request) => unknown | Promise<unknown>,
): void {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return preflight(request);
    const reply = (body: unknown, status = 200): Response =>
      Response.json(body, { status, headers: CORS });
    try {
      return reply((await handler(await readInput(request, schema), request)) ?? {});
    } catch (error) {
      if (error instanceof Refused) {
        return reply({ error: error.refusal }, STATUSES[error.refusal.code] ?? 409);
      }
      console.error(error);
      return reply({ error: { code: 'server_error' } }, 500);
    }
  });
}
