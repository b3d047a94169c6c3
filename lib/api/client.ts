import type { SupabaseClient, SupabaseClientOptions } from '@supabase/supabase-js';

import { Failure } from '../failure';
import { settings } from '../settings';
import { boundedFetch } from './transport';
import { durableStorage } from '../storage/durable';

const SESSION_KEY = 'kalach.auth';

type AuthOptions = SupabaseClientOptions<'public'>['auth'];

/** The SDK loads on first use, so that the first screen does not wait for it. */
async function loadSdk(): Promise<(auth: AuthOptions) => SupabaseClient> {
  const { createClient } = await import('@supabase/supabase-js').catch(() => {
    throw new Failure('unreachable');
  });
  return (auth) =>
    createClient(settings.supabaseUrl, settings.supabaseKey, {
      auth: { detectSessionInUrl: false, ...auth },
      global: { fetch: boundedFetch },
    });
}

let client: SupabaseClient | undefined;

export async function supabase(): Promise<SupabaseClient> {
  const connect = await loadSdk();
  return (client ??= connect({ storage: durableStorage, storageKey: SESSION_KEY }));
}

/** On a client of its own, so that a late answer cannot touch whoever signs in next. */
async function revoke(session: string): Promise<void> {
  const storage = { getItem: () => session, setItem() {}, removeItem() {} };
  const connect = await loadSdk();
  const { auth } = connect({
    storage,
    storageKey: `revoked.${Date.now()}`,
    autoRefreshToken: false,
  });
  await auth.signOut({ scope: 'local' });
}

/** Forgets the session first and tells the server after: the SDK keeps it when nothing answers. */
export async function dropSession(): Promise<void> {
  const session = await durableStorage.getItem(SESSION_KEY);
  await durableStorage.removeItem(SESSION_KEY);
  if (session) revoke(session).catch(() => undefined);
}
