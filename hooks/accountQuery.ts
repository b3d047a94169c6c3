import { queryClient } from '@/lib/queryClient';
import { useCustomer, useSession } from '@/stores/session';
import { Refused } from '@domain/refusal';

type AccountKey = readonly ['account', string | undefined, ...unknown[]];

/** Account data is cached under its owner, so that no other customer can be shown it. */
export const accountKey = (...resource: unknown[]): AccountKey => [
  'account',
  useSession.getState().customer?.id,
  ...resource,
];

/** The options that tie a query to whoever is signed in, and idle it for a guest. */
export function useAccountScope(...resource: unknown[]): {
  queryKey: AccountKey;
  enabled: boolean;
} {
  return { enabled: useCustomer() !== null, queryKey: accountKey(...resource) };
}

/** Caches what a save returns, unless its customer has signed out in the meantime. */
export async function replaceAccountData(
  resource: string,
  saving: Promise<unknown>,
): Promise<void> {
  const queryKey = accountKey(resource);
  const data = await saving;
  // A fetch that began before the save would bring the old data back.
  await queryClient.cancelQueries({ queryKey });
  if (queryKey[1] !== accountKey()[1]) throw new Refused({ code: 'unauthorized' });
  queryClient.setQueryData(queryKey, data);
}
