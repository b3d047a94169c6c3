import type { ReactElement } from 'react';

import { useBrowseVenues } from '@/hooks/venues';
import { t } from '@/lib/i18n';

import { Page } from './Page';
import { Placeholder } from './Placeholder';

export function EmptyCart(): ReactElement {
  return (
    <Page>
      <Placeholder
        picture="empty-cart"
        title={t('cart.empty')}
        message={t('cart.emptyHint')}
        action={useBrowseVenues()}
      />
    </Page>
  );
}
