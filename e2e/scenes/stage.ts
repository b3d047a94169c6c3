import { callSql, guestClient } from '@/dev/clients';
import type { Customer } from '@/dev/signIn';
import { type Language, translationsIn } from '@/lib/translations';
import type { TestVenue } from '@/supabase/tests/support/venues';
import type { Menu, VenuePage } from '@domain/catalogue';

import type { App } from '../support/app';
import { TVERSKAYA_7 } from '../support/device';
import type { Network } from '../support/network';
import { test as base } from '../support/test';

export interface Stage {
  app: App;
  network: Network;
  customer: Customer;
  /** The demo's round-the-clock branch beside Tverskaya 7. */
  pechka: TestVenue;
  words: ReturnType<typeof translationsIn<Language>>;
  /** Hands the screen over, under this name, once that text is on it. */
  show: (name: string, text: string | RegExp) => Promise<void>;
}

/** A walk past several states of a screen, in whichever language the device has. */
export type Tour = (stage: Stage) => Promise<void>;

export const DINNER = { 'Borscht with beef': 2, 'Pelmeni in broth': 1 };

async function findPechka(): Promise<TestVenue> {
  const { city, lat, lng } = TVERSKAYA_7;
  const { venues } = await callSql<VenuePage>(guestClient(), 'nearby_venues', { city, lat, lng });
  const venue_id = venues.find(({ brand }) => brand === 'pechka')?.id;
  const menu = await callSql<Menu>(guestClient(), 'venue_menu', { venue_id });
  return { ...menu, dish: (name) => menu.items.find(({ nameEn }) => nameEn === name)! };
}

/** Nothing is fading or sliding, and the pictures and icons have come. */
async function settle({ page }: App) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let before = ''; before !== (before = document.body.innerHTML);) {
      await new Promise((resolve) => setTimeout(resolve, 200));
    }
  });
}

/** Declares one test a tour, which gives each scene to `inspect`. */
export function walk(
  tours: Record<string, Tour>,
  language: Language,
  viewport: { width: number; height: number },
  inspect: (app: App, scene: string) => Promise<void>,
) {
  base.describe(`${language} at ${viewport.width}`, () => {
    base.use({ locale: language, viewport });

    for (const [name, tour] of Object.entries(tours)) {
      base(name, async ({ app, network, customer }) => {
        const show: Stage['show'] = async (scene, text) => {
          await app.text(text).or(app.role('progressbar', text)).first().waitFor();
          await settle(app);
          await inspect(app, scene);
        };
        const words = translationsIn(language);
        await tour({ app, network, customer, pechka: await findPechka(), words, show });
      });
    }
  });
}
