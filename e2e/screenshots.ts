// `npm run screenshots`

import { LANGUAGES } from '@/lib/translations';

import { tours } from './scenes';
import { walk } from './scenes/stage';
import { test } from './support/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

test.use({ deviceScaleFactor: 2 });

for (const language of LANGUAGES) {
  for (const viewport of VIEWPORTS) {
    walk(tours, language, viewport, async ({ page }, scene) => {
      await page.screenshot({
        path: `build/screenshots/${language}-${viewport.width}/${scene}.png`,
      });
    });
  }
}
