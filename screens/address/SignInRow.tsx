import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/LinkRow';
import { useSavedAddresses } from '@/hooks/addresses';
import { t } from '@/lib/i18n';
import { useCustomer } from '@/stores/session';

/** Lets a returning customer on a new device load their addresses instead of entering one. */
export function SignInRow(): ReactElement | null {
  const navigation = useNavigation();
  const isGuest = useCustomer() === null;
  const hasAddresses = useSavedAddresses().length > 0;
  if (!isGuest || hasAddresses) return null;

  return (
    <LinkRow
      icon="person-outline"
      title={t('address.haveAccount')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
