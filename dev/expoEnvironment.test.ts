import { expoDefaults, lanUrl, namesSupabase } from './expoEnvironment';

const LOCAL_URL = 'http://127.0.0.1:54321';
const lo = [{ address: '127.0.0.1' }, { address: '::1' }];

test("a phone gets the Wi-Fi address with the same port, not Docker's", () => {
  const docker0 = [{ address: '172.17.0.1' }];
  const wlan0 = [{ address: 'fe80::1' }, { address: '192.168.1.20' }];
  expect(lanUrl(LOCAL_URL, { lo, docker0, wlan0 })).toBe('http://192.168.1.20:54321');
});

test('a computer off the network says so', () => {
  expect(() => lanUrl(LOCAL_URL, { lo })).toThrow('no LAN address');
});

test('both settings name a Supabase, neither means the demo, and one alone is a mistake', () => {
  const url = { EXPO_PUBLIC_SUPABASE_URL: LOCAL_URL };
  expect(namesSupabase({ ...url, EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: 'key' })).toBe(true);
  expect(namesSupabase({ EXPO_PUBLIC_SUPABASE_URL: '' })).toBe(false);
  expect(() => namesSupabase(url)).toThrow('EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY is not set');
});

test('a browser is opened only where there is a display', () => {
  expect(expoDefaults({}, 'linux', false).BROWSER).toBe('none');
  expect(expoDefaults({ DISPLAY: ':0' }, 'linux', false).BROWSER).toBeUndefined();
  expect(expoDefaults({}, 'darwin', false).BROWSER).toBeUndefined();
});
