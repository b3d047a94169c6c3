import { refuseBesideDemo } from './demoLock';
import { isSupabaseUp, resetSupabase, startSupabase, stopSupabase } from './localSupabase';

/** Gives the work today's functions and an unused database. A Supabase that was off goes off again. */
export async function onFreshSupabase(work: () => Promise<void>): Promise<void> {
  const wasUp = await isSupabaseUp();
  if (wasUp) refuseBesideDemo();
  try {
    console.log('Resetting the local Supabase…');
    await startSupabase();
    await resetSupabase();
    await work();
  } finally {
    if (!wasUp) await stopSupabase();
  }
}
