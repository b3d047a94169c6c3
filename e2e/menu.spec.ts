import { EXTRAS } from '@/supabase/tests/support/samples';
import { changeDish, changeVenue } from '@/supabase/tests/support/venues';

import { expect, test } from './support/test';

test('check 4: a dish from another venue asks to clear the cart, and then stands alone', async ({
  app,
  kitchen,
  openVenue,
}) => {
  const other = await openVenue({ name: 'Sushi bar', dishes: [{ name: 'Roll', price: 450 }] });
  await app.open(`/venue/${other.venue.id}`, { cart: [kitchen, { Pie: 1, Mors: 2 }] });

  await app.tap('Add Roll');
  await app.sees('Clear the cart?', 'It holds dishes from Kitchen');
  await app.tap('Keep my cart');
  await expect(app.part('cart-bar')).toContainText('3 items · 1,200 ₽');

  await app.tap('Add Roll');
  await app.tap('Clear and add');
  await app.tap('View cart, 1 item · 450 ₽');
  await expect(app.part('cart-line')).toHaveText([/Roll/]);
});

test('the sheet prices options as they are chosen, and holds to their limits', async ({
  app,
  kitchen,
}) => {
  await app.open(`/venue/${kitchen.venue.id}`);
  await app.tap('Add Pizza');
  const sheet = app.role('dialog', 'Pizza');

  await app.choose('Large +200 ₽');
  await app.role('checkbox', 'Cheese +50 ₽').tap();
  await app.role('checkbox', 'Ham +70 ₽').tap();
  await expect(app.role('checkbox', 'Olives +30 ₽')).toBeDisabled();
  await sheet.getByRole('button', { name: 'Add Pizza' }).tap();
  await app.tap('Add, 1,640 ₽');

  await expect(sheet).toBeHidden();
  await app.tap('View cart, 2 items · 1,640 ₽');
  await app.sees('Large, Cheese, Ham', 'Delivery is free');
});

test('the sheet closes by a drag and by Escape, adding nothing', async ({ app, page, kitchen }) => {
  await app.open(`/venue/${kitchen.venue.id}`);
  const title = app.role('heading', 'Pizza');

  await app.tap('Add Pizza');
  await title.tap();
  await app.drag(title, 0, 400);
  await expect(title).toBeHidden();

  await app.tap('Add Pizza');
  await title.tap();
  await page.keyboard.press('Escape');
  await expect(title).toBeHidden();
  await expect(app.part('cart-bar')).toBeHidden();
});

test('a line stops at 20, and a sold-out dish cannot be added', async ({ app, openVenue }) => {
  const dishes = [
    { name: 'Bun', price: 50 },
    { name: 'Cake', price: 300, available: false },
  ];
  const bakery = await openVenue({ dishes });
  await app.open(`/venue/${bakery.venue.id}`, { cart: [bakery, { Bun: 19 }] });

  await app.tap('Add Bun');
  await app.tap('Add Bun');
  await app.sees('Up to 20 of one dish in an order.', '20 items · 1,000 ₽', 'Sold out');
  await expect(app.button('Add Cake')).toBeHidden();
});

test('a menu of 2,000 dishes loads whole, with chips that jump and follow, and a search', async ({
  app,
  openVenue,
}) => {
  const dishes = Array.from({ length: 2000 }, (_, index) => ({
    name: `Dish ${index + 1}`,
    price: 100,
    category: `Part ${Math.floor(index / 500) + 1}`,
  }));
  await app.open(`/venue/${(await openVenue({ dishes })).venue.id}`);

  await app.choose('Part 4');
  await expect(app.button('Add Dish 1501')).toBeInViewport();
  await expect(app.role('radio', 'Part 4')).toBeInViewport();
  await app.drag(app.part('menu'), 0, 300);
  await expect(app.role('radio', 'Part 3')).toBeChecked();

  await app.tap('Search the menu');
  await app.field('Search the menu').fill('DISH 2000');
  await app.tap('Add Dish 2000');
  await app.sees('1 item · 100 ₽');
});

test('a photo that fails gives way to the illustration', async ({ app, openVenue, site }) => {
  const dishes = [
    { name: 'Soup', price: 300, picture: 'borscht', photoUrl: `${site}/metadata.json` },
    { name: 'Tea', price: 100, picture: 'tea-black', photoUrl: `${site}/favicon.ico` },
  ];
  await app.open(`/venue/${(await openVenue({ dishes })).venue.id}`);
  const pictureOf = (name: string) =>
    app.part('dish').filter({ hasText: name }).locator('img').last();
  await expect(pictureOf('Soup')).toHaveAttribute('src', /borscht/);
  await expect(pictureOf('Tea')).toHaveAttribute('src', /favicon/);
});

test('a tap outside the sheet closes it', async ({ app, page, kitchen }) => {
  await app.open(`/venue/${kitchen.venue.id}`);
  await app.tap('Add Pizza');
  await app.choose('Large +200 ₽');
  await page.getByTestId('sheet-backdrop').tap({ position: { x: 195, y: 10 } });
  await expect(app.role('dialog', 'Pizza')).toBeHidden();
});

test('a required group with no choice disables Add', async ({ app, openVenue }) => {
  const optionGroups = [{ ...EXTRAS, required: true }];
  const { venue } = await openVenue({ dishes: [{ name: 'Toast', price: 200, optionGroups }] });
  await app.open(`/venue/${venue.id}`);
  await app.tap('Add Toast');
  await expect(app.button('Add, 200 ₽')).toBeDisabled();
  await app.role('checkbox', 'Cheese +50 ₽').tap();
  await expect(app.button('Add, 250 ₽')).toBeEnabled();
});

test("the sheet reopens with the options of the dish's cart line", async ({ app, kitchen }) => {
  await app.open(`/venue/${kitchen.venue.id}`);
  await app.tap('Add Pizza');
  await app.choose('Large +200 ₽');
  await app.tap('Add, 700 ₽');
  await expect(app.role('dialog', 'Pizza')).toBeHidden();
  await app.tap('Add Pizza');
  await expect(app.role('radio', 'Large +200 ₽')).toBeChecked();
});

test('the cart bar uses current prices', async ({ app, kitchen }) => {
  await changeDish(kitchen.dish('Pie'), { price: 1100 });
  await app.open(`/venue/${kitchen.venue.id}`, { cart: [kitchen, { Pie: 2 }] });
  await expect(app.part('cart-bar')).toContainText('2 items · 2,200 ₽');
});

test('the cart bar says when the venue is closed', async ({ app, kitchen }) => {
  await changeVenue(kitchen, { isOpen: false });
  await app.open(`/venue/${kitchen.venue.id}`, { cart: [kitchen, { Pie: 1 }] });
  await expect(app.part('cart-bar')).toContainText('Temporarily closed');
});
