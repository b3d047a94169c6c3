import { createClient, type PostgrestSingleResponse } from '@supabase/supabase-js';

import { refusalSchema, Refused } from './domain/refusal.ts';

/** Supabase gives a function each kind of key as a JSON object of keys by name. */
const defaultKey = (variable: string): string => JSON.parse(Deno.env.get(variable) ?? '{}').default;

const connect = (keysVariable: string) =>
  createClient(Deno.env.get('SUPABASE_URL') ?? '', defaultKey(keysVariable), {
    auth: { persistSession: false, autoRefreshToken: false },
  });

/** Sees what a guest sees. */
export const database = connect('SUPABASE_PUBLISHABLE_KEYS');
const trustedDatabase = connect('SUPABASE_SECRET_KEYS');

/** A query's data. A SQL exception whose message is a refusal code is thrown as that refusal. */
export function dataOf<T>({ data, error }: PostgrestSingleResponse<T>): T {
  if (!error) return data;
  const refusal = refusalSchema.safeParse({ code: error.message });
  throw refusal.success ? new Refused(refusal.data) : new Error(error.message, { cause: error });
}

/** Calls a SQL function with the caller's own token, so the database checks who is asking. */
export async function callAsCustomer<T>(request: Request, name: string, args: object): Promise<T> {
  const authorization = request.headers.get('Authorization');
  if (!authorization) throw new Refused({ code: 'unauthorized' });
  const reply = await database.rpc(name, args).setHeader('Authorization', authorization);
  if (reply.status === 401 || reply.status === 403) throw new Refused({ code: 'unauthorized' });
  return dataOf(reply);
}

/** Calls a SQL function that customers may not call themselves. */
export async function callAsServer<T>(name: string, args: object): Promise<T> {
  return dataOf(await trustedDatabase.rpc(name, args));
}
