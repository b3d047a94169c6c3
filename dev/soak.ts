// `npm run soak`: customers place, retry and cancel orders across a restart of the local Supabase.

import { runCommand } from './command';
import { onFreshSupabase } from './freshSupabase';
import { resetSupabase } from './localSupabase';

runCommand(() =>
  onFreshSupabase(async () => {
    // The fixtures connect as they load, which needs a running Supabase.
    const { soak } = await import('./soak/run');
    console.table(await soak());
    // After a failure the data stays, to be looked at.
    await resetSupabase();
  }),
);
