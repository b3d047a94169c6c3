import { execFile, execFileSync } from 'node:child_process';
import { promisify } from 'node:util';
import * as z from 'zod';

import { until } from './until';

const statusSchema = z
  .object({
    API_URL: z.string(),
    DB_URL: z.string(),
    PUBLISHABLE_KEY: z.string(),
    SECRET_KEY: z.string(),
    MAILPIT_URL: z.string().optional(),
  })
  .transform((status) => ({
    url: assertLocal(status.API_URL),
    databaseUrl: assertLocal(status.DB_URL),
    publishableKey: status.PUBLISHABLE_KEY,
    secretKey: status.SECRET_KEY,
    mailpitUrl: status.MAILPIT_URL && assertLocal(status.MAILPIT_URL),
  }));
type LocalSupabase = z.infer<typeof statusSchema>;

export function assertLocal(url: string): string {
  const { hostname } = new URL(url);
  if (['127.0.0.1', 'localhost', '[::1]'].includes(hostname)) return url;
  throw new Error(`dev/ works only with a Supabase on this computer, not with ${hostname}.`);
}

export const supabaseStatus = (...flags: string[]): string =>
  execFileSync('supabase', ['status', ...flags], { encoding: 'utf8', stdio: 'pipe' });

let settings: LocalSupabase | undefined;

/** What `supabase status` reports. Nothing in dev/ takes an address or a key from anywhere else. */
export function localSupabase(): LocalSupabase {
  settings ??= statusSchema.parse(JSON.parse(supabaseStatus('-o', 'json')));
  return settings;
}

async function answers(path: string, request?: RequestInit): Promise<boolean> {
  try {
    const { url, publishableKey } = localSupabase();
    const headers = { apikey: publishableKey };
    return (await fetch(url + path, { ...request, headers, signal: AbortSignal.timeout(5000) })).ok;
  } catch {
    return false;
  }
}

/** The data API and the Edge Functions come up separately, and after the command has returned. */
export const isSupabaseUp = async (): Promise<boolean> =>
  (await answers('/rest/v1/city_zones?select=city')) &&
  answers('/functions/v1/suggest-address', { method: 'POST', body: '{"query":""}' });

const supabaseUp = (): Promise<boolean> => until('Supabase to answer', isSupabaseUp, 180_000);

async function runSupabase(args: string[], cwd?: string): Promise<void> {
  try {
    await promisify(execFile)('supabase', args, { cwd, maxBuffer: Infinity });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error('The `supabase` command is not on PATH. Install the Supabase CLI first.');
  }
}

/** Keeps the data. `projectDir` is the folder that holds `supabase/`. */
export async function startSupabase(projectDir?: string): Promise<void> {
  await runSupabase(['start'], projectDir);
  await supabaseUp();
}

export const stopSupabase = (): Promise<void> => runSupabase(['stop']);

/** Leaves Supabase running, with only the migrations and the demo catalogue in its database. */
export async function resetSupabase(projectDir?: string): Promise<void> {
  if (!(await isSupabaseUp())) await runSupabase(['start'], projectDir);
  await runSupabase(['db', 'reset'], projectDir);
  await supabaseUp();
}
