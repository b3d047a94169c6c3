import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { localSupabase } from './localSupabase';

// Named after the Supabase and not the checkout, since two checkouts share one database.
const lockPath = (): string =>
  join(tmpdir(), `kalach-demo-${new URL(localSupabase().url).port}.pid`);

export function markDemoRunning(): void {
  writeFileSync(lockPath(), String(process.pid));
  process.once('exit', () => rmSync(lockPath(), { force: true }));
}

function isDemoRunning(): boolean {
  try {
    // Signal 0 only asks whether the process exists.
    return process.kill(Number.parseInt(readFileSync(lockPath(), 'utf8'), 10), 0);
  } catch {
    return false;
  }
}

/** For whatever resets or restarts the local Supabase. */
export function refuseBesideDemo(): void {
  if (isDemoRunning()) {
    throw new Error('`npm start` is using the local Supabase. Stop it with Ctrl-C and try again.');
  }
}
