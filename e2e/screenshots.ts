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

/** Runs in the page. A browser has no system text size, so this scales the app's style rules. */
function scaleFonts(scale: number) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_match, property, pixels) => `${property}:${pixels * scale}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}

test.describe('with text at 130%', () => {
  test.beforeEach(({ page }) => page.addInitScript(scaleFonts, 1.3));

  walk(tours, 'ru', { width: 360, height: 780 }, async ({ page }, scene) => {
    await page.screenshot({ path: `build/screenshots/ru-large-text/${scene}.png` });
  });
});
