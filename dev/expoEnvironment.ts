import type { NetworkInterfaceInfo } from 'node:os';

type Environment = Record<string, string | undefined>;

const SETTINGS = ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY'];

/** Whether the settings name a Supabase. Half of them is a mistake, not a wish for the demo. */
export function namesSupabase(environment: Environment): boolean {
  const missing = SETTINGS.filter((name) => !environment[name]?.trim());
  if (missing.length === 1) {
    throw new Error(
      `${missing[0]} is not set. Set both Supabase settings, or neither for the demo.`,
    );
  }
  return missing.length === 0;
}

// Home routers first: the other ranges are as often a VPN's or Docker's.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** The local URL as a phone on the same network has to write it. */
export function lanUrl(
  localUrl: string,
  interfaces: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>,
): string {
  const addresses = Object.values(interfaces).flatMap((infos = []) => infos.map((i) => i.address));
  const [address] = PRIVATE_RANGES.flatMap((range) => addresses.filter((one) => range.test(one)));
  if (!address)
    throw new Error('This computer has no LAN address. Join the Wi-Fi that the phone is on.');

  const url = new URL(localUrl);
  url.hostname = address;
  return url.origin;
}

/** Lets Expo start with no internet and no display. Anything already set wins. */
export function expoDefaults(
  environment: Environment,
  platform: string,
  forPhone: boolean,
): Environment {
  const headless = platform === 'linux' && !environment.DISPLAY && !environment.WAYLAND_DISPLAY;
  return {
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
    ...(!forPhone && { EXPO_OFFLINE: '1' }),
    ...(headless && { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
  };
}
