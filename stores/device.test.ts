import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAddressChoice } from './address';
import { useCart } from './cart';
import { useCheckoutInput } from './checkout';
import { restoreDevice } from './device';
import formatOne from './fixtures/format-1.json';
import { useGuest } from './guest';
import { useLanguageChoice } from './language';
import { reserveOrderKey, usePendingOrder } from './pendingOrder';
import { useSession } from './session';
import { useSuspendedCart } from './suspendedCart';

// The fixture is what phones hold. It is never edited: a new format gets a new one, and a migration.
test('everything stored in format 1 opens whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(formatOne).map(([key, entry]) => [key, JSON.stringify(entry)]),
  );
  await restoreDevice();

  const stores = [
    useSession,
    useAddressChoice,
    useGuest,
    useCart,
    usePendingOrder,
    useLanguageChoice,
    useCheckoutInput,
    useSuspendedCart,
  ];
  expect(stores.map((store) => store.getState())).toEqual(
    Object.values(formatOne).map(({ data }) => data),
  );
});

test('an order key is on the device before it is handed out, and is reused', async () => {
  usePendingOrder.reset();
  const key = await reserveOrderKey();
  expect(await AsyncStorage.getItem('kalach.pendingOrder')).toContain(key);
  expect(await reserveOrderKey()).toBe(key);
});

test('no order key is handed out if it cannot be stored', async () => {
  const full = new Error('database or disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await expect(reserveOrderKey()).rejects.toMatchObject({ reason: 'storage' });
});
