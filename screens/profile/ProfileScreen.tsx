import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { Greeting } from '@/components/Greeting';
import { LinkRow } from '@/components/LinkRow';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { SupportLinks } from '@/components/SupportLinks';
import { useSavedAddresses } from '@/hooks/addresses';
import { inEnglish, t } from '@/lib/i18n';
import { signOut } from '@/stores/device';
import { ask } from '@/stores/dialog';
import { chooseLanguage } from '@/stores/language';
import { useCustomer } from '@/stores/session';
import { POINTS_EARN_PERCENT } from '@domain/totals';

import { BalanceCard } from './BalanceCard';
import { Identity } from './Identity';
import { RecentPoints } from './RecentPoints';

async function signOutAfterAsking(): Promise<void> {
  const agreed = await ask({
    intent: 'ask',
    title: t('profile.signOutTitle'),
    message: t('profile.signOutMessage'),
    yes: t('profile.signOut'),
    no: t('profile.stay'),
  });
  if (agreed) await signOut();
}

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const customer = useCustomer();
  const addressCount = useSavedAddresses().length;

  return (
    <Screen>
      <Page>
        {customer ? (
          <>
            <Identity email={customer.email} />
            <BalanceCard />
            <RecentPoints />
          </>
        ) : (
          <Card>
            <Greeting
              picture="points"
              title={t('profile.guest', { percent: POINTS_EARN_PERCENT })}
              message={t('profile.guestHint')}
            />
            <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
          </Card>
        )}
        <RowCard>
          <LinkRow
            icon="location-outline"
            title={t('address.saved')}
            value={addressCount > 0 ? String(addressCount) : undefined}
            onPress={() => navigation.navigate('Addresses')}
          />
          <LinkRow
            icon="chatbubble-outline"
            title={t('feedback.open')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <LinkRow
            icon="language-outline"
            title={t('profile.language')}
            value={t('profile.languageName')}
            endIcon="swap-horizontal"
            onPress={() => chooseLanguage(inEnglish() ? 'ru' : 'en')}
          />
          {customer && (
            <>
              <LinkRow
                icon="key-outline"
                title={t('profile.account')}
                onPress={() => navigation.navigate('Account')}
              />
              <LinkRow
                icon="log-out-outline"
                title={t('profile.signOut')}
                onPress={signOutAfterAsking}
              />
            </>
          )}
        </RowCard>
        <SupportLinks />
      </Page>
    </Screen>
  );
}
