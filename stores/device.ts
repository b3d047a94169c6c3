import { dropSession } from '@/lib/api/auth';
import { queryClient } from '@/lib/queryClient';
import { clearCache } from '@/lib/storage/cache';

import { useAddressChoice } from './address';
import { useCart } from './cart';
import { useGuest } from './guest';
import { useLanguageChoice } from './language';
import { usePendingOrder } from './pendingOrder';
import { useSession } from './session';

const personal = [useSession, useAddressChoice, useGuest];
const shopping = [useCart, usePendingOrder];

export async function restoreDevice(): Promise<void> {
  await Promise.all([...personal, ...shopping, useLanguageChoice].map((store) => store.restore()));
}

/** Leaves nothing of the account here. A session that merely expired keeps its cart. */
export async function signOut({ keepCart }: { keepCart?: boolean } = {}): Promise<void> {
  await dropSession();
  for (const store of keepCart ? personal : [...personal, ...shopping]) store.reset();
  // Even the public queries tell where the customer lives and what they eat.
  queryClient.clear();
  await clearCache();
}
