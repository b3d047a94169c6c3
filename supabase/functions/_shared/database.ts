import { createClient, type PostgrestSingleResponse } from '@supabase/supabase-js';

import { refusalSchema, Refused } from './domain/refusal.ts';

const connect = (keyName: string) =>
  createClient(Deno.env.get('SUPABASE_URL') ?? '', Deno.env.get(keyName) ?? '', {
    auth: { persistSession: false, autoRefreshToken: false },
  });

/** Sees what a guest sees. */
export const database = connect('SUPABASE_ANON_KEY');
const trustedDatabase = connect('SUPABASE_SERVICE_ROLE_KEY');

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
