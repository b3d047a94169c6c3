import AxeBuilder from '@axe-core/playwright';

import { tours } from './scenes';
import { walk } from './scenes/stage';
import { expect } from './support/test';

/** Runs in the page. Names each control too small for a thumb, and each text that overflows. */
function flaws() {
  const inFront = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.offsetParent && !element.closest('[aria-hidden="true"]'),
    );
  const small = inFront('button, input, [role=radio], [role=checkbox], [role=tab], [role=slider]')
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map(({ ariaLabel }) => `small: ${ariaLabel}`);
  const clipped = inFront('div[dir=auto]')
    .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + 1)
    .map(({ textContent }) => `clipped: ${textContent}`);
  return [...small, ...clipped];
}

// The longest words on the narrowest phone.
walk(tours, 'ru', { width: 320, height: 640 }, async ({ page }, scene) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft([...serious, ...(await page.evaluate(flaws))], scene).toEqual([]);
});
