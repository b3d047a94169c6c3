import { createCustomerWithPoints, freshEmail } from '@/supabase/tests/support/customers';
import { emptyGround } from '@/supabase/tests/support/venues';
import { CITY_CENTRES } from '@domain/geo';

import { DINNER, type Tour } from './stage';
import { badGateway, unreachable } from '../support/network';

const BORSCHT = /Borscht with beef|Борщ с говядиной/;

const address: Tour = async ({ app, network, words, show }) => {
  const search = app.field(words.address.search);
  await app.open('/', { address: null });
  await app.part('map').locator('canvas').first().waitFor();
  await show('address-empty', words.address.whereTo);
  await app.drag(app.part('map'), 70, 110);
  await show('address-pin', words.address.weDeliver);
  await search.fill('Kazan, Baumana 1');
  await show('address-outside', words.trouble.refusal.outside_zone);
  await search.fill('Бубличный тупик 4');
  await show('address-unknown', words.address.unknownStreet);
  await search.fill('Ленин');
  await show('address-suggestions', words.address.notListed);
  await search.fill('Невский 28');
  await app.tap(/^(Nevsky prospekt|Невский проспект), 28/);
  await show('address-full', words.address.weDeliver);
  await network.spoil(badGateway, 'suggest-address');
  await search.fill('Арбат 10');
  await show('address-failed', words.trouble.failure.server);
  await network.airplaneMode(true);
  await show('address-offline', words.trouble.offline);
};

const home: Tour = async ({ app, network, pechka, words, show }) => {
  await app.open('/', { address: await emptyGround(70) });
  await show('home-empty', words.home.noVenues);
  await app.open('/', { cart: [pechka, DINNER] });
  await show('home-full', /Pechka|Печка/);
  await app.field(words.home.search).fill('хачапури');
  await show('search-full', words.home.dishes);
  await app.field(words.home.search).fill('zzz');
  await show('search-empty', words.home.nothingMatches);
  await app.tap(words.home.showAll);
  await network.airplaneMode(true);
  await show('home-offline-cached', words.trouble.offline);
};

const menu: Tour = async ({ app, network, pechka, words, show }) => {
  await app.open(`/venue/${pechka.venue.id}`, { cart: [pechka, DINNER] });
  await show('menu-full', BORSCHT);
  await app.tap(/^(Pelmeni in broth|Пельмени в бульоне),/);
  await show('menu-sheet', words.menu.required);
  await app.tap(words.common.close);
  await network.airplaneMode(true);
  await app.part('menu').evaluate((list) => (list.scrollTop = 700));
  await show('menu-offline-cached', words.trouble.offline);
  await network.airplaneMode(false);
  await app.seesNo(words.trouble.offline);
  await app.tap(words.menu.search);
  await app.field(words.menu.search).fill('zzz');
  await show('menu-empty', words.home.nothingMatches);
};

const cart: Tour = async ({ app, network, pechka, words, show }) => {
  await app.open('/cart', {
    cart: [pechka, DINNER],
    address: { city: 'spb', ...CITY_CENTRES.spb },
  });
  await show('cart-out-of-reach', words.cart.getsYouThere);
  await app.open('/cart', { cart: [pechka, DINNER] });
  await show('cart-full', words.cart.getsYouThere);
  await network.airplaneMode(true);
  await show('cart-offline', words.trouble.offline);
  await network.airplaneMode(false);
  await app.seesNo(words.trouble.offline);
  await app.tap(words.cart.clear.action);
  await show('cart-dialog', words.cart.clear.title);
  await app.role('dialog').getByRole('button', { name: words.cart.clear.action }).tap();
  await show('cart-empty', words.cart.empty);
};

const signIn: Tour = async ({ app, network, words, show }) => {
  await app.open('/sign-in');
  await show('sign-in-empty', words.auth.welcome);
  await app.field(words.auth.email).fill(freshEmail());
  await app.tap(words.auth.sendCode);
  await app.field(words.auth.code).fill('000000');
  await show('sign-in-failed', words.trouble.failure.wrong_code);
  await app.tap(words.common.back);
  await app.tap(words.auth.usePassword);
  await app.field(words.auth.password).fill('rye and caraway');
  await network.spoil(unreachable);
  await app.tap(words.auth.signIn);
  await show('sign-in-offline', words.trouble.failure.unreachable);
};

const checkout: Tour = async ({ app, network, pechka, words, show }) => {
  const customer = await createCustomerWithPoints(500);
  const cheaper = { ...pechka, dish: (name: string) => ({ ...pechka.dish(name), price: 390 }) };
  await app.open('/checkout', { customer, cart: [cheaper, { ...DINNER, Solyanka: 2 }] });
  await show('checkout-changed', words.checkout.acceptChanges);
  await app.tap(new RegExp(words.checkout.acceptChanges));
  await app.field(words.checkout.phone).fill('+7 900 000-00-00');
  await app.role('slider').press('End');
  await app.role('slider').blur();
  await show('checkout-full', words.checkout.bill.points);

  const place = new RegExp(words.checkout.place);
  await network.spoil(badGateway, 'place-order');
  await app.tap(place);
  await app.sees(words.checkout.notPlaced);
  await app.part('bill-total').scrollIntoViewIfNeeded();
  await show('checkout-not-placed', words.checkout.notPlaced);
};

export const orderingTours = { address, home, menu, cart, signIn, checkout };
