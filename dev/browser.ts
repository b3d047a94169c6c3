import { chromium, type LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { run } from './run';

const onPath = (program: string): string | undefined =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, program))
    .find(existsSync);

const findBrowser = (): string | undefined =>
  [
    process.env.CHROMIUM_PATH,
    chromium.executablePath(),
    ...['chromium', 'chromium-browser', 'google-chrome'].map(onPath),
  ].find((path) => path && existsSync(path));

/** Installs Chromium if there is none: Debian's where we are root, and otherwise Playwright's. */
export async function ensureBrowser(): Promise<void> {
  if (findBrowser()) return;
  if (process.getuid?.() !== 0 || !onPath('apt-get')) {
    return run(['playwright', 'install', 'chromium']);
  }
  await run(['apt-get', 'update', '-qq']);
  await run(['apt-get', 'install', '-qq', '--no-install-recommends', 'chromium', 'fonts-roboto'], {
    DEBIAN_FRONTEND: 'noninteractive',
  });
}

export const launchOptions = (): LaunchOptions => ({ executablePath: findBrowser() });

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Moscow',
};
