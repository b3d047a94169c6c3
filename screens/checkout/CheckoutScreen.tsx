import type { ReactElement } from 'react';

import { EmptyCart } from '@/components/EmptyCart';
import { Page } from '@/components/Page';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { usePendingOrderLookup } from '@/hooks/placement';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes';
import { useChosenAddress } from '@/stores/address';
import { useCart } from '@/stores/cart';

import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { venue, lines } = useCart();
  const address = useChosenAddress();
  usePendingOrderLookup();

  return (
    <Screen>
      <TopBar title={t('checkout.title')} />
      {!venue && <EmptyCart />}
      {venue && address && <CheckoutForm venue={venue} lines={lines} address={address} />}
      {venue && !address && (
        <Page>
          <Placeholder
            picture="no-venues"
            title={t('address.whereTo')}
            action={{ label: t('address.add'), onPress: () => navigation.navigate('Address') }}
          />
        </Page>
      )}
    </Screen>
  );
}
