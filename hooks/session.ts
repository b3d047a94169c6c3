import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import { type Customer, watchSession } from '@/lib/api/auth';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { queryClient } from '@/lib/queryClient';
import { refreshChosenAddress } from '@/stores/address';
import { signOut } from '@/stores/device';
import { useCustomer, useSession } from '@/stores/session';
import { resumeCart } from '@/stores/suspendedCart';
import { Refused } from '@domain/refusal';

import { accountKey } from './accountQuery';
import { adoptGuestAddresses, savedAddresses, useAccountAddresses } from './addresses';
import { adoptGuestFavourites } from './favourites';
import { useOnline } from './online';
import { useProfile } from './profile';

function followSession(customer: Customer | null): void {
  if (customer) {
    resumeCart(customer.id);
    // Most auth events repeat the customer, and a new object would re-render every subscriber.
    if (!shallow(customer, useSession.getState().customer)) useSession.setState({ customer });
    // Whatever failed for want of a token can now be fetched.
    void queryClient.invalidateQueries({
      queryKey: accountKey(),
      predicate: ({ state }) => state.status === 'error',
    });
  } else if (useSession.getState().customer) {
    void signOut({ expired: true });
    showNotice(t('trouble.refusal.unauthorized'));
  }
}

/** Keeps the device in step with the session, and brings a guest's things into the account. */
export function useSessionSync(): void {
  const customer = useCustomer();
  const online = useOnline();

  useEffect(() => {
    // In a browser the SDK itself may fail to load, so this is tried again on reconnecting.
    const watching = watchSession(followSession).catch(() => undefined);
    return () => void watching.then((stop) => stop?.());
  }, [online]);

  useEffect(() => {
    // What cannot be moved now stays on the device, and is tried again.
    if (customer && online)
      void Promise.allSettled([adoptGuestAddresses(), adoptGuestFavourites()]);
  }, [customer, online]);

  const { dataUpdatedAt: addressesFetchedAt } = useAccountAddresses();
  useEffect(() => {
    if (addressesFetchedAt > 0) refreshChosenAddress(savedAddresses());
  }, [addressesFetchedAt]);

  // The token of an account deleted on another device stays valid until it expires.
  const { error } = useProfile();
  useEffect(() => {
    if (error instanceof Refused && error.refusal.code === 'unauthorized') followSession(null);
  }, [error]);
}
