import type { Page, Route } from '@playwright/test';

import { localSupabase } from '@/dev/localSupabase';

type Fault = (route: Route) => Promise<unknown>;

export const reply =
  (status: number, body: string, contentType = 'application/json'): Fault =>
  (route) =>
    route.fulfill({ status, body, contentType, headers: { 'access-control-allow-origin': '*' } });

export const unreachable: Fault = (route) => route.abort('internetdisconnected');

export const silence: Fault = async () => undefined;

export const badGateway = reply(502, '<html><h1>502 Bad Gateway</h1></html>', 'text/html');

/** The server does the work, and its reply never arrives. */
export const lostReply: Fault = async (route) => {
  await route.fetch();
  await route.abort();
};

/** The way between the app and the local Supabase. */
export class Network {
  constructor(private readonly page: Page) {}

  /** Spoils the calls whose path holds this name, or all of them. */
  spoil = (fault: Fault, name = '') =>
    this.page.route(
      ({ origin, pathname }) => origin === localSupabase().url && pathname.includes(name),
      fault,
    );

  mend = () => this.page.unrouteAll({ behavior: 'ignoreErrors' });

  /** Lets something happen between a tap and its call reaching the server. */
  async justBefore(name: string, event: () => Promise<unknown>) {
    let happened: Promise<unknown> | undefined;
    await this.spoil((route) => (happened ??= event()).then(() => route.continue()), name);
  }

  /** Counts calls from now on. */
  count(name: string): () => number {
    let calls = 0;
    this.page.on('request', (request) => (calls += Number(request.url().includes(name))));
    return () => calls;
  }

  /** A phone has the whole app installed, so the browser first gets the time to fetch it. */
  async airplaneMode(on: boolean) {
    if (on) {
      await this.page.waitForFunction(() =>
        performance.getEntriesByType('resource').some(({ name }) => name.includes('screenBundle')),
      );
    }
    await this.page.context().setOffline(on);
  }
}
