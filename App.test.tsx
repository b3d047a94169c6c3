import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState, BackHandler, Platform } from 'react-native';

import { advanceTo, deliver, emitPosition } from '@/dev/backOffice';
import { fakeNotifier } from '@/dev/fakeNotifier';
import { waitForCode } from '@/dev/mail';
import { supabase } from '@/lib/api/client';
import { chooseAddress } from '@/stores/address';
import { addLine } from '@/stores/cart';
import { useGuest } from '@/stores/guest';
import { createCustomerWithPoints, freshEmail } from '@/supabase/tests/support/customers';
import { placeOrder } from '@/supabase/tests/support/orders';
import { createVenue, removeVenue } from '@/supabase/tests/support/venues';
import { closeApp, fillField, launchApp, pressControl, storeSession } from '@/testing/app';
import { anAddress } from '@/testing/samples';
import { buildLine } from '@domain/lines';

// With a cold cache, a test's time includes transforming the screens that it loads.
jest.setTimeout(240_000);

let menu;

beforeEach(async () => {
  menu = await createVenue();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([closeApp(), removeVenue(menu)]);
});

function storeAddress() {
  const address = anAddress({ isDefault: true });
  useGuest.setState({ addresses: [address] });
  chooseAddress(address);
}

const addPies = (quantity) => addLine(menu.venue, buildLine(menu.dish('Pie'), [], quantity));

test('the first launch leads from a typed address to Home', async () => {
  launchApp();
  await fillField('Street and house number', 'Тверская 7');
  await pressControl(/^Tverskaya ulitsa, 7, Moscow/);
  await pressControl('Save address');
  expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
});

describe('for a guest', () => {
  beforeEach(storeAddress);

  test('a search result opens its menu', async () => {
    launchApp();
    await fillField('Search venues and dishes', menu.venue.name);
    await screen.findByText('Venues');
    await pressControl(new RegExp(`^${menu.venue.name}`));
    expect(await screen.findByText('Borscht')).toBeOnTheScreen();
  });

  test('the item sheet adds a dish with its options to the cart', async () => {
    launchApp(`venue/${menu.venue.id}`);
    await pressControl('Add Pizza');
    await pressControl(/^Large/, 'radio');
    await pressControl(/^Add, 700/);
    await pressControl(/^View cart, 1\sitem/);
    expect(await screen.findByRole('button', { name: /^Checkout, 899/ })).toBeOnTheScreen();
  });

  test("on Android, Back closes a menu's search and keeps the menu open", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    launchApp(`venue/${menu.venue.id}`);
    await pressControl('Search the menu');

    const [, pressBack] = addBackListener.mock.lastCall;
    act(() => void pressBack());
    expect(await screen.findByRole('button', { name: 'Search the menu' })).toBeOnTheScreen();
  });

  test('signing in with a code continues to checkout', async () => {
    const email = freshEmail();
    addPies(2);
    launchApp('checkout');
    await fillField('E-mail', email);
    await pressControl('Send me a code');
    await fillField('Code from the e-mail', await waitForCode(email));
    expect(await screen.findByRole('button', { name: /^Place order, 2,000/ })).toBeOnTheScreen();
  });

  test('a loaded menu stays usable offline', async () => {
    launchApp(`venue/${menu.venue.id}`);
    await screen.findByText('Borscht');

    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
    act(() => emitNetworkState({ isConnected: false }));
    await screen.findByText('You are offline');
    await pressControl('Add Borscht');
    expect(await screen.findByTestId('cart-bar')).toHaveTextContent(/300/);
  });

  test('a render error offers a way back and keeps the cart', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    launchApp();
    await screen.findByText(/^Tverskaya/);
    const malformedLine = { ...buildLine(menu.dish('Pie'), [], 3), options: null };
    act(() => void addLine(menu.venue, malformedLine));

    await pressControl(/^Cart, 3\sitems/);
    await pressControl('Back to Home');
    expect(await screen.findByRole('button', { name: /^Cart, 3\sitems/ })).toBeOnTheScreen();
  });
});

describe('for a customer with 500 points', () => {
  let customer;

  beforeEach(async () => {
    customer = await createCustomerWithPoints(500);
    storeAddress();
    await storeSession(customer);
  });

  test.each([
    ['address', 'Where shall we deliver?'],
    ['addresses', 'Default'],
    ['orders', 'History'],
    ['profile', '500'],
    ['points', /A point is a ruble/],
    ['account', 'Delete account'],
    ['feedback', 'How can we do better?'],
  ])('the link kalach://%s renders its screen', async (path, expectedText) => {
    launchApp(path);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('checkout places an order that is partly paid with points', async () => {
    addPies(2);
    launchApp('checkout');
    fireEvent(await screen.findByLabelText('Pay with points'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressControl(/^Place order, 1,990/);
    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  });

  test('leaving a form with unsaved input asks for confirmation', async () => {
    launchApp('account');
    await fillField('Name', 'Anna');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(await screen.findByDisplayValue('Anna')).toBeOnTheScreen();
  });

  test('leaving a saved form asks for no confirmation', async () => {
    launchApp('account');
    await fillField('Phone', '8 999 123 45 67');
    await pressControl('Save');
    await screen.findByDisplayValue('+7 999 123-45-67');
    await pressControl('Back');
    expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
  });

  test('pull to refresh updates the points balance', async () => {
    launchApp('points');
    await screen.findByText('+500');
    await deliver((await placeOrder(customer, menu)).id);

    act(() => screen.getByTestId('points').props.refreshControl.props.onRefresh());
    expect(await screen.findByText('580')).toBeOnTheScreen();
  });

  test('returning to the foreground resumes token refresh', async () => {
    const startAutoRefresh = jest.spyOn((await supabase()).auth, 'startAutoRefresh');
    launchApp();
    await screen.findByText('Nearest to you');

    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    act(() => emitAppState('active'));
    await waitFor(() => expect(startAutoRefresh).toHaveBeenCalled());
  });

  test("tracking shows the courier's distance", async () => {
    const order = await placeOrder(customer, menu);
    await advanceTo(order.id, 'en_route');
    await emitPosition(order.id, menu.venue);
    launchApp(`order/${order.id}`);
    expect(await screen.findByText(/km away/)).toBeOnTheScreen();
  });

  describe('a status event', () => {
    let onStatus;
    let order;

    beforeEach(async () => {
      onStatus = jest.spyOn(fakeNotifier, 'onStatus').mockReturnValue(() => {});
      order = await placeOrder(customer, menu);
    });

    async function emitDeliveredEvent() {
      await waitFor(() => expect(onStatus).toHaveBeenCalled());
      await deliver(order.id);
      const [emitStatus] = onStatus.mock.lastCall;
      emitStatus({ orderId: order.id, orderNumber: order.number, status: 'delivered' });
    }

    test('shows a notice that opens the order', async () => {
      launchApp();
      await emitDeliveredEvent();
      await pressControl('View order');
      expect(await screen.findByText(/80\spoints earned/)).toBeOnTheScreen();
    });

    test("shows no notice on the order's own screen", async () => {
      launchApp(`order/${order.id}`);
      await emitDeliveredEvent();
      await screen.findByText(/80\spoints earned/);
      expect(screen.queryByText('View order')).toBeNull();
    });
  });
});
