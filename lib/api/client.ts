import type { SupabaseClient } from '@supabase/supabase-js';

import { Failure } from '../failure';
import { settings } from '../settings';
import { boundedFetch } from './transport';
import { durableStorage } from '../storage/durable';

export const AUTH_STORAGE_KEY = 'kalach.auth';

let client: SupabaseClient | undefined;

/** The SDK loads on first use, so that the first screen does not wait for it. */
export async function supabase(): Promise<SupabaseClient> {
  const { createClient } = await import('@supabase/supabase-js').catch(() => {
    throw new Failure('unreachable');
  });
  client ??= createClient(settings.supabaseUrl, settings.supabaseKey, {
    auth: { storage: durableStorage, storageKey: AUTH_STORAGE_KEY, detectSessionInUrl: false },
    global: { fetch: boundedFetch },
  });
  return client;
}
