import type { ReactElement } from 'react';

import { EmptyCart } from '@/components/EmptyCart';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { t } from '@/lib/i18n';
import { useCart } from '@/stores/cart';
import { ask } from '@/stores/dialog';

import { CartContents } from './CartContents';

async function clearAfterAsking(): Promise<void> {
  const agreed = await ask({
    intent: 'warn',
    title: t('cart.clear.title'),
    yes: t('cart.clear.action'),
    no: t('cart.clear.keep'),
  });
  if (agreed) useCart.reset();
}

export function CartScreen(): ReactElement {
  const { venue, lines } = useCart();
  return (
    <Screen>
      <TopBar
        title={t('cart.title')}
        action={
          venue && (
            <IconButton
              bare
              icon="trash-outline"
              label={t('cart.clear.action')}
              onPress={clearAfterAsking}
            />
          )
        }
      />
      {venue ? <CartContents storedVenue={venue} storedLines={lines} /> : <EmptyCart />}
    </Screen>
  );
}
