import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Awaiting } from '@/components/Awaiting';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Caption, Heading } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useProfile } from '@/hooks/profile';
import { deleteAccount } from '@/lib/api/account';
import { explain } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import type { ScreenProps } from '@/lib/routes';
import { signOut } from '@/stores/device';
import { ask } from '@/stores/dialog';

import { ContactForm } from './ContactForm';
import { PasswordForm } from './PasswordForm';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const profile = useProfile();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await signOut();
      navigation.popToTop();
      showNotice(t('profile.deleted'));
    },
  });

  async function deleteAfterAsking(): Promise<void> {
    const agreed = await ask({
      intent: 'warn',
      title: t('profile.deleteTitle'),
      message: t('profile.deleteWarning'),
      yes: t('profile.deleteForGood'),
      no: t('common.keep'),
    });
    if (agreed) deletion.mutate();
  }

  return (
    <Screen>
      <TopBar title={t('profile.account')} />
      <Page>
        {profile.data ? (
          <>
            <Heading>{t('profile.contact')}</Heading>
            <ContactForm profile={profile.data} />
            <Heading style={styles.section}>{t('auth.password')}</Heading>
            <Caption>{t('profile.passwordHint')}</Caption>
            <PasswordForm />
            <Heading style={styles.section}>{t('profile.leaving')}</Heading>
            <Caption>{t('profile.deleteHint')}</Caption>
            {deletion.error && <Callout tone="danger" text={explain(deletion.error)} />}
            <Button
              kind="danger"
              label={t('profile.delete')}
              busy={deletion.isPending}
              onPress={deleteAfterAsking}
            />
          </>
        ) : (
          <Awaiting query={profile} shape="lines" />
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 14, marginBottom: -8 } });
