import { dropSession } from '@/lib/api/auth';
import { queryClient } from '@/lib/queryClient';
import { clearCache, preloadCache } from '@/lib/storage/cache';

import { useAddressChoice } from './address';
import { useCart } from './cart';
import { useCheckoutInput } from './checkout';
import { useGuest } from './guest';
import { useLanguageChoice } from './language';
import { usePendingOrder } from './pendingOrder';
import { useSession } from './session';
import { suspendCart, useSuspendedCart } from './suspendedCart';

const accountStores = [
  useSession,
  useAddressChoice,
  useGuest,
  useCheckoutInput,
  useCart,
  usePendingOrder,
];

export async function restoreDevice(): Promise<void> {
  const stores = [...accountStores, useSuspendedCart, useLanguageChoice];
  await Promise.all([...stores.map((store) => store.restore()), preloadCache()]);
}

/**
 * Removes the account's data from the device. An `expired` session suspends the cart and keeps the
 * chosen address's id, so that the same customer can sign in again and resume the order.
 */
export async function signOut({ expired }: { expired?: boolean } = {}): Promise<void> {
  const { chosen, previousId } = useAddressChoice.getState();
  const { customer } = useSession.getState();
  if (expired && customer) suspendCart(customer.id);
  await dropSession();
  for (const store of accountStores) store.reset();
  if (expired) useAddressChoice.setState({ previousId: chosen?.id ?? previousId });
  // Even the public queries tell where the customer lives and what they eat.
  queryClient.clear();
  await clearCache();
}
