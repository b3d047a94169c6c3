// Release bundles, for the browser tests, the benchmark and the check on what ships.

import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import serve from 'serve-handler';

import { expoDefaults } from './expoEnvironment';
import { localSupabase } from './localSupabase';
import { run } from './run';

export const WEB_BUILD = 'build/web';
export const PHONE_BUILD = 'build/phones';

const exportApp = (folder: string, flags: string[], url: string, key: string): Promise<void> =>
  run(['expo', 'export', '--source-maps', '--output-dir', folder, ...flags], {
    ...expoDefaults(process.env, process.platform, false),
    // .env may name a live Supabase.
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_SUPABASE_URL: url,
    EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: key,
  });

export const exportWeb = (): Promise<void> =>
  exportApp(WEB_BUILD, ['-p', 'web'], localSupabase().url, localSupabase().publishableKey);

/** These bundles are read and never run, so their settings lead nowhere. */
export function exportPhones(): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const flags = ['-p', 'ios', '-p', 'android', ...bytecode];
  return exportApp(PHONE_BUILD, flags, 'https://kalach.invalid', 'sb_publishable_none');
}

/** Serves the web build until the process ends, and returns its address. */
export async function serveWeb(): Promise<string> {
  const site = { public: WEB_BUILD, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => serve(request, response, site));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export const filesIn = (folder: string, name: RegExp): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file))
    .map((file) => join(folder, file));

const SECRET = /sb_secret_[\w-]{20,}|\w+@kalach\.test|warm-kalach/g;
const TOOLING = /^\/(dev|e2e|bench|scripts|testing|supabase\/tests)\//;

/** Secret keys, test logins and tooling modules in an exported build. */
export function leaksIn(folder: string): string[] {
  const modules = filesIn(folder, /\.map$/).flatMap(
    (map): string[] => JSON.parse(readFileSync(map, 'utf8')).sources,
  );
  if (!modules.includes('/App.tsx')) throw new Error(`${folder} holds no build of the app.`);
  return [
    ...modules.filter((module) => TOOLING.test(module)),
    ...filesIn(folder, /\.(js|hbc|json|html)$/).flatMap(
      (file) => readFileSync(file, 'latin1').match(SECRET) ?? [],
    ),
  ];
}
