import { expect, type Locator, type Page } from '@playwright/test';

import { lastCode, waitForCode } from '@/dev/mail';

import { type Device, storageOf } from './device';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type Bill = Partial<Record<'subtotal' | 'discount' | 'points' | 'delivery' | 'total', string>>;

/** The app as a customer meets it: by the words and roles on the screen in front. */
export class App {
  constructor(
    readonly page: Page,
    private readonly site: string,
  ) {}

  async install(device: Device) {
    await this.page.goto(`${this.site}/metadata.json`);
    await this.store(await storageOf(device));
  }

  visit = (path: string) => this.page.goto(this.site + path);

  async open(path: string, device: Device = {}) {
    await this.install(device);
    await this.visit(path);
  }

  store = (entries: Record<string, string>) =>
    this.page.evaluate((all) => void Object.assign(localStorage, all), entries);

  stored = () => this.page.evaluate((): Record<string, string> => ({ ...localStorage }));

  /** Screens underneath stay in the document. */
  private inFront = (locator: Locator) =>
    locator.and(this.page.locator(':visible:not([aria-hidden="true"] *)'));

  role = (role: Role, name?: Name) => this.page.getByRole(role, { name, exact: true });
  button = (name: Name) => this.role('button', name);
  field = (name: Name) => this.role('textbox', name);
  text = (text: Name) => this.inFront(this.page.getByText(text));
  part = (testId: string) => this.inFront(this.page.getByTestId(testId));

  tap = (name: Name) => this.button(name).tap();
  choose = (name: Name) => this.role('radio', name).tap();
  tab = (name: string) => this.role('tab', name).tap();

  async sees(...texts: Name[]) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  seesNo = (text: Name) => expect(this.text(text)).toHaveCount(0);

  async seesBill(bill: Bill) {
    for (const [row, amount] of Object.entries(bill)) {
      await expect(this.part(`bill-${row}`)).toHaveText(`${amount} ₽`);
    }
  }

  /** Drags a finger from the middle of something, and lifts it at rest. */
  async drag(target: Locator, dx: number, dy: number) {
    await target.hover({ force: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    const browser = await this.page.context().newCDPSession(this.page);
    const touch = (type: 'touchStart' | 'touchMove', share: number) =>
      browser.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x + width / 2 + dx * share, y: y + height / 2 + dy * share }],
      });
    await touch('touchStart', 0);
    for (let step = 1; step <= 10; step++) await touch('touchMove', step / 10);
    await this.page.waitForTimeout(150);
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async signIn(email: string) {
    const replaced = await lastCode(email);
    await this.field('E-mail').fill(email);
    await this.tap('Send me a code');
    await this.field('Code from the e-mail').fill(await waitForCode(email, replaced));
  }

  async applyCode(code: string) {
    await this.field('Promo code').fill(code);
    await this.tap('Apply');
  }

  /** Returns the order's id once it is being tracked. */
  async placeOrder(total: string) {
    await this.tap(`Place order, ${total} ₽`);
    await expect(this.part('current-step')).toContainText('Order placed');
    return new URL(this.page.url()).pathname.replace('/order/', '');
  }
}
