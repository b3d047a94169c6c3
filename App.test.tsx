// The whole app under a phone's preset, against the local Supabase.

import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { Linking } from 'react-native';

import { advanceTo, deliver, emitPosition } from '@/dev/backOffice';
import { fakeNotifier } from '@/dev/fakeNotifier';
import { waitForCode } from '@/dev/mail';
import { keepSessionFresh } from '@/lib/api/auth';
import { chooseAddress } from '@/stores/address';
import { addLine } from '@/stores/cart';
import { signOut } from '@/stores/device';
import { createCustomerWithPoints } from '@/supabase/tests/support/customers';
import { sql } from '@/supabase/tests/support/database';
import { createVenue, removeVenue } from '@/supabase/tests/support/venues';
import { anAddress } from '@/testing/samples';
import { buildLine } from '@domain/lines';

import { App } from './App';

configure({ asyncUtilTimeout: 40_000 });
jest.setTimeout(240_000);

const sees = (text) => screen.findAllByText(text);
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

let kitchen;
beforeEach(async () => {
  // Real replies arrive when they will, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  kitchen = await createVenue();
});
afterEach(async () => {
  cleanup();
  await Promise.all([signOut(), removeVenue(kitchen), keepSessionFresh(false)]);
  jest.restoreAllMocks();
});

function openLink(path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`kalach://${path}`);
  render(<App />);
}

test('every screen renders, on the way from a first launch to a delivered order', async () => {
  const { email, id } = await createCustomerWithPoints(500);
  const usedCode = await waitForCode(email);
  const listening = jest.spyOn(fakeNotifier, 'onStatus').mockReturnValue(() => {});
  openLink('');

  await type('Street and house number', 'Тверская 7');
  await press(/^Tverskaya ulitsa, 7, Moscow/);
  await press('Save address');
  await sees('Nearest to you');
  await type('Search venues and dishes', kitchen.venue.name);
  await sees('Venues');
  await press(new RegExp(`^${kitchen.venue.name}`));

  await press('Add Pie');
  await press('Add Pizza');
  await press(/^Large/, 'radio');
  await press(/^Add, 700/);
  await press(/^View cart, 2\sitems/);
  await press(/^Checkout, 1,700/);

  await type('E-mail', email);
  await press('Send me a code');
  await type('Code from the e-mail', await waitForCode(email, usedCode));
  fireEvent(await screen.findByLabelText('Pay with points'), 'valueChange', 170);
  await press(/^Place order, 1,530/);
  await sees('Order placed');

  // A status event prompts a refetch, and a notice that opens the order.
  const [[notify]] = listening.mock.calls;
  const [order] =
    await sql`select id, number::int from orders where profile_id = ${id} and status = 'placed'`;
  await advanceTo(order.id, 'en_route');
  await emitPosition(order.id, kitchen.venue);
  notify({ orderId: order.id, orderNumber: order.number, status: 'en_route' });
  await sees(/km away/);
  await press('Back');
  await deliver(order.id);
  notify({ orderId: order.id, orderNumber: order.number, status: 'delivered' });
  await press('Open');
  await sees(/61\spoints earned/);

  await press('Send feedback on this order');
  await sees('How can we do better?');
  await press('Back');
  await press('Back');
  fireEvent.press(await screen.findByLabelText('Orders'));
  await sees('History');
  fireEvent.press(await screen.findByLabelText('Profile'));
  await sees('391');
  for (const [link, text] of [
    ['See all', /A point is a ruble/],
    [/^Saved addresses/, 'Default'],
    ['Account', 'Delete account'],
  ]) {
    await press(link);
    await sees(text);
    await press('Back');
  }
  expect(screen.getByTestId('balance')).toHaveTextContent('391');
});

test("a venue's link opens its menu, which stays when the network goes", async () => {
  chooseAddress(anAddress());
  openLink(`venue/${kitchen.venue.id}`);
  await sees('Borscht');

  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const [tell] = addNetworkStateListener.mock.lastCall;
  act(() => tell({ isConnected: false }));
  await sees('You are offline');
  await press('Add Borscht');
  expect(await screen.findByTestId('cart-bar')).toHaveTextContent(/300/);
});

test('a render error shows a way back, with the cart whole', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  chooseAddress(anAddress());
  openLink('');
  await sees(/^Tverskaya/);
  act(
    () => void addLine(kitchen.venue, { ...buildLine(kitchen.dish('Pie'), [], 3), options: null }),
  );

  await press(/^Cart, 3\sitems/);
  await sees('Something went wrong');
  await press('Back to Home');
  expect(await screen.findByRole('button', { name: /^Cart, 3\sitems/ })).toBeOnTheScreen();
});
