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

const personal = [useSession, useAddressChoice, useGuest, useCheckoutInput];
const shopping = [useCart, usePendingOrder];

export async function restoreDevice(): Promise<void> {
  const stores = [...personal, ...shopping, useLanguageChoice];
  await Promise.all([...stores.map((store) => store.restore()), preloadCache()]);
}

/**
 * Removes the account's data from the device. An `expired` session keeps the cart and the chosen
 * address's id, so that signing in again resumes the same order.
 */
export async function signOut({ expired }: { expired?: boolean } = {}): Promise<void> {
  const { chosen, previousId } = useAddressChoice.getState();
  await dropSession();
  for (const store of expired ? personal : [...personal, ...shopping]) store.reset();
  if (expired) useAddressChoice.setState({ previousId: chosen?.id ?? previousId });
  // Even the public queries tell where the customer lives and what they eat.
  queryClient.clear();
  await clearCache();
}
