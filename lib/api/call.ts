import type { PostgrestSingleResponse, SupabaseClient } from '@supabase/supabase-js';
import type * as z from 'zod';

import { refusalSchema, Refused } from '@domain/refusal';

import { Failure } from '../failure';
import { supabase } from './client';
import { withDeadline } from '../deadline';
import { NO_CONTENT } from './transport';

type Caller = 'anyone' | 'customer';

export async function connect(caller: Caller): Promise<SupabaseClient> {
  const client = await withDeadline(supabase());
  // Waiting here, not inside the call, means that a call we gave up on is never sent later.
  const { data, error } = await withDeadline(client.auth.getSession());
  // Without a token the SDK would ask as a guest, and an account would seem empty.
  if (caller === 'customer' && !data.session) {
    throw error ? new Failure('unreachable') : new Refused({ code: 'unauthorized' });
  }
  return client;
}

function rejection(status: number, body: unknown): Error {
  const refusal = refusalSchema.safeParse(body);
  if (refusal.success) return new Refused(refusal.data);
  if (status === 0) return new Failure('unreachable');
  if (status < 300) return new Failure('garbled');
  return new Failure(status === 401 || status === 403 ? 'denied' : 'server');
}

function checked<T>(data: unknown, schema: z.ZodType<T>): T {
  const reply = schema.safeParse(data);
  if (!reply.success) throw new Failure('garbled');
  return reply.data;
}

export function databaseReply<T>(reply: PostgrestSingleResponse<unknown>, schema: z.ZodType<T>): T {
  if (reply.error) throw rejection(reply.status, { code: reply.error.message });
  if (reply.status === NO_CONTENT) throw new Failure('garbled');
  return checked(reply.data, schema);
}

export async function callSql<T>(
  caller: Caller,
  name: string,
  args: object,
  schema: z.ZodType<T>,
): Promise<T> {
  const client = await connect(caller);
  return databaseReply(await client.rpc(name, args), schema);
}

export async function callFunction<T>(
  caller: Caller,
  name: string,
  body: object,
  schema: z.ZodType<T>,
): Promise<T> {
  const client = await connect(caller);
  const { data, error, response } = await client.functions.invoke<unknown>(name, { body });
  if (!error) return checked(data, schema);
  if (error instanceof SyntaxError) throw new Failure('garbled');
  const reply: { error?: unknown } | null = await response?.json().catch(() => null);
  throw rejection(response?.status ?? 0, reply?.error);
}
