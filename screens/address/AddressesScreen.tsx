import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Awaiting } from '@/components/Awaiting';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { Page } from '@/components/Page';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { TopBar } from '@/components/TopBar';
import {
  deleteAddress,
  saveAddress,
  useAccountAddresses,
  useSavedAddresses,
} from '@/hooks/addresses';
import { explain } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { placeName } from '@/lib/placeName';
import type { ScreenProps } from '@/lib/routes';
import { colors } from '@/lib/theme';
import { chooseAddress } from '@/stores/address';
import { ask } from '@/stores/dialog';
import type { Address } from '@domain/address';

import { AddressRow } from './AddressRow';

async function deleteAfterAsking(address: Address): Promise<void> {
  const agreed = await ask({
    intent: 'warn',
    title: t('address.deleteTitle'),
    message: placeName(address.line),
    yes: t('common.delete'),
    no: t('common.keep'),
  });
  if (agreed) await deleteAddress(address);
}

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>): ReactElement {
  const addresses = useSavedAddresses();
  const query = useAccountAddresses();
  const awaited = query.isEnabled && !query.data;
  const { mutate: change } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onError: (error) => showNotice(explain(error)),
  });

  return (
    <Screen>
      <TopBar title={t('address.saved')} />
      <Page
        footer={
          !awaited && (
            <Button
              icon="add"
              label={t('address.add')}
              onPress={() => navigation.navigate('Address')}
            />
          )
        }
      >
        {awaited && <Awaiting query={query} shape="lines" />}
        {!awaited && addresses.length === 0 && (
          <Placeholder
            picture="no-venues"
            title={t('address.noneSaved')}
            message={t('address.noneSavedHint')}
          />
        )}
        {addresses.map((address) => {
          const line = placeName(address.line);
          return (
            <RowCard key={address.id}>
              <AddressRow address={address} onPress={chooseAddress} />
              <View style={[layout.tightRow, styles.actions]}>
                <View style={styles.standing}>
                  {address.isDefault ? (
                    <Tag label={t('address.default')} color={colors.success} />
                  ) : (
                    <Button
                      kind="link"
                      label={t('address.makeDefault')}
                      onPress={() => change(() => saveAddress({ ...address, isDefault: true }))}
                    />
                  )}
                </View>
                <IconButton
                  bare
                  icon="create-outline"
                  label={t('address.edit', { line })}
                  onPress={() => navigation.navigate('Address', { addressId: address.id })}
                />
                <IconButton
                  bare
                  icon="trash-outline"
                  color={colors.danger}
                  label={t('address.delete', { line })}
                  onPress={() => change(() => deleteAfterAsking(address))}
                />
              </View>
            </RowCard>
          );
        })}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 4, paddingTop: 4, borderTopWidth: 1, borderColor: colors.hairline },
  standing: { flex: 1, alignItems: 'flex-start' },
});
