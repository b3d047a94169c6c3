import { createClient, FunctionsHttpError, type SupabaseClient } from '@supabase/supabase-js';
import * as z from 'zod';

import { refusalSchema, Refused } from '@domain/refusal';

import { localSupabase } from './localSupabase';

const connect = (key: string): SupabaseClient =>
  createClient(localSupabase().url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
  });

export const guestClient = (): SupabaseClient => connect(localSupabase().publishableKey);

let backOffice: SupabaseClient | undefined;
export const backOfficeClient = (): SupabaseClient =>
  (backOffice ??= connect(localSupabase().secretKey));

/** Calls a SQL function. A refusal is thrown as an error whose message is its code. */
export async function callSql<T>(client: SupabaseClient, name: string, args = {}): Promise<T> {
  const { data } = await client.rpc(name, args).throwOnError();
  return data as T;
}

const refusedSchema = z.object({ error: refusalSchema });

/** Calls an Edge Function. A refusal is thrown as `Refused`. */
export async function callFunction<T>(client: SupabaseClient, name: string, body = {}): Promise<T> {
  const { data, error, response } = await client.functions.invoke(name, { body, timeout: 30_000 });
  if (!error) return data as T;
  if (!(error instanceof FunctionsHttpError) || !response) throw error;

  const refused = refusedSchema.safeParse(await response.json().catch(() => null));
  if (refused.success) throw new Refused(refused.data.error);
  throw new Error(`${name} answered ${response.status}`);
}
