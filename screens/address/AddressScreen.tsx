import type { ReactElement } from 'react';

import { useSavedAddresses } from '@/hooks/addresses';
import type { ScreenProps } from '@/lib/routes';

import { AddressPicker } from './AddressPicker';

export function AddressScreen({ route, navigation }: ScreenProps<'Address'>): ReactElement {
  const edited = useSavedAddresses().find(({ id }) => id === route.params?.addressId);
  return <AddressPicker key={edited?.id} edited={edited} onDone={navigation.goBack} />;
}

/** Stands in for the tabs until there is an address to deliver to. */
export function FirstAddressScreen(): ReactElement {
  return <AddressPicker />;
}
