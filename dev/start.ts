// `npm start [-- --phone] [other Expo flags]`

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { runCommand } from './command';
import { markDemoRunning, refuseBesideDemo } from './demoLock';
import { DEMO_PACE, runBackOffice } from './dispatcher';
import { expoDefaults, lanUrl, namesSupabase } from './expoEnvironment';
import { isSupabaseUp, localSupabase, startSupabase, stopSupabase } from './localSupabase';
import { printCodes } from './mail';
import { addTestLogins } from './testLogins';

const flags = process.argv.slice(2);
const forPhone = flags.includes('--phone');
const expoFlags = forPhone ? flags.filter((flag) => flag !== '--phone') : ['--web', ...flags];

const ending = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => ending.abort());

async function runExpo(settings: Record<string, string> = {}): Promise<void> {
  if (ending.signal.aborted) return;
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...expoFlags], {
    stdio: 'inherit',
    env: { ...expoDefaults(process.env, process.platform, forPhone), ...process.env, ...settings },
  });
  ending.signal.addEventListener('abort', () => expo.kill());

  const [exitCode] = await once(expo, 'exit');
  if (!ending.signal.aborted) process.exitCode = exitCode ?? 1;
  ending.abort();
}

async function runDemo(): Promise<void> {
  refuseBesideDemo();
  const wasUp = await isSupabaseUp();
  try {
    console.log('Starting the local Supabase…');
    await startSupabase();
    markDemoRunning();
    await addTestLogins();

    const local = localSupabase();
    const url = forPhone ? lanUrl(local.url, networkInterfaces()) : local.url;
    console.log(`Supabase is at ${url}, with a stand-in back office.`);
    console.log('Sign-in codes will be printed here. Test logins are in dev/README.md.');
    await Promise.all([
      runBackOffice(DEMO_PACE, ending.signal),
      printCodes(ending.signal),
      runExpo({
        EXPO_PUBLIC_SUPABASE_URL: url,
        EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: local.publishableKey,
      }),
    ]);
  } finally {
    ending.abort();
    if (!wasUp) await stopSupabase();
  }
}

runCommand(async () => {
  // The first value found stays, so the environment beats .env.local, which beats .env.
  for (const file of ['.env.local', '.env'].filter(existsSync)) process.loadEnvFile(file);
  await (namesSupabase(process.env) ? runExpo() : runDemo());
});
