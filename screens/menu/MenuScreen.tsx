import type { ReactElement } from 'react';

import { Awaiting, AwaitingRest } from '@/components/Awaiting';
import { Page } from '@/components/Page';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useMenu, useMenuOpening } from '@/hooks/menu';
import { useBrowseVenues } from '@/hooks/venues';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes';

import { MenuView } from './MenuView';

export function MenuScreen({ route }: ScreenProps<'Menu'>): ReactElement {
  const { venueId, dishId } = route.params;
  const whole = useMenu(venueId);
  const opening = useMenuOpening(venueId, whole.data === undefined && !dishId);
  const browseVenues = useBrowseVenues();
  const menu = whole.data ?? opening;

  if (menu) {
    return (
      <Screen bleeds>
        <MenuView
          key={venueId}
          menu={menu}
          dishId={dishId}
          rest={opening && <AwaitingRest error={whole.error} onRetry={whole.refetch} />}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar />
      <Page>
        {whole.data === null ? (
          <Placeholder
            picture="no-venues"
            title={t('trouble.refusal.venue_not_found')}
            action={browseVenues}
          />
        ) : (
          <Awaiting query={whole} shape="tiles" />
        )}
      </Page>
    </Screen>
  );
}
