// Settings that the emulator ignores, so that no other test would notice them go wrong.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EDGE_FUNCTIONS } from './support/surface';

const read = (path: string) => readFileSync(join(__dirname, '../..', path), 'utf8');
const section = (name: string) =>
  read('supabase/config.toml')
    .split(/^\[/m)
    .find((text) => text.startsWith(`${name}]`)) ?? '';

test.each(['confirmation', 'magic_link'])(
  'the %s mail has the code and its life, and no link',
  (mail) => {
    const template = read(
      /content_path = "(.+)"/.exec(section(`auth.email.template.${mail}`))?.[1] ?? '',
    );
    const seconds = Number(/otp_expiry = (\d+)/.exec(section('auth.email'))?.[1]);
    expect(template.match(/{{.*?}}/g)).toEqual(['{{ .Token }}']);
    expect(template).toContain(`${seconds / 60} minutes`);
  },
);

test.each(Object.entries(EDGE_FUNCTIONS))(
  '%s is deployed with the import map, and without a token check only if guests call it',
  (name, { openTo }) => {
    const settings = section(`functions.${name}`);
    expect(settings).toContain('import_map = "./functions/deno.json"');
    expect(settings.includes('verify_jwt = false')).toBe(openTo === 'everyone');
  },
);

test('the functions run the library versions that the app and the tests do', () => {
  const { dependencies, devDependencies } = JSON.parse(read('package.json'));
  const pins = read('supabase/functions/deno.json').matchAll(/"npm:\/?(.+)@([\d.]+)/g);
  const versions = Object.fromEntries([...pins].map(([, name, version]) => [name, version]));
  expect(versions).toHaveProperty('zod');
  expect({ ...dependencies, ...devDependencies }).toMatchObject(versions);
});
