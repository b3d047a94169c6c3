// `npm test` runs every stage. `npm test -- STAGE [its runner's arguments]` runs one.

import { ensureBrowser } from './browser';
import { runCommand } from './command';
import { onFreshSupabase } from './freshSupabase';
import { resetSupabase } from './localSupabase';
import { exportWeb } from './release';
import { run } from './run';

type Stage = (args: string[]) => Promise<void>;

// supabase-js needs a WebSocket, which Node 20 has only behind this flag.
const WEBSOCKET = { NODE_OPTIONS: '--experimental-websocket --no-warnings' };

const lint: Stage = async () => {
  await run(['npm', 'run', 'lint']);
  await run(['npm', 'run', 'typecheck']);
};

const jest: Stage = (args) => run(['jest', ...args], WEBSOCKET);

const playwright =
  (project: string): Stage =>
  async (args) => {
    await Promise.all([ensureBrowser(), exportWeb()]);
    await run(['playwright', 'test', `--project=${project}`, ...args], WEBSOCKET);
  };

const browser = playwright('browser');

const everything: Stage = async () => {
  await lint([]);
  await jest([]);
  await resetSupabase();
  await browser([]);
};

const STAGES = new Map(
  Object.entries({ everything, lint, jest, browser, screenshots: playwright('screenshots') }),
);

runCommand(async () => {
  const [name = 'everything', ...args] = process.argv.slice(2);
  const stage = STAGES.get(name);
  if (!stage) throw new Error(`The stages are: ${[...STAGES.keys()].join(', ')}.`);
  await onFreshSupabase(async () => {
    await stage(args);
    // The demo is spared the fixtures. After a failure they stay, to be looked at.
    await resetSupabase();
  });
});
