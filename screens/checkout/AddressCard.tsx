import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/Card';
import { FieldButton } from '@/components/Field';
import { layout } from '@/components/layout';
import { LinkRow } from '@/components/LinkRow';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { doorOf } from '@/lib/wording';
import type { Address } from '@domain/address';

interface Props {
  address: Address;
  eta: string;
}

/** The row selects another address. The pencil edits this one, for a forgotten apartment. */
export const AddressCard = memo(function AddressCard({ address, eta }: Props): ReactElement {
  const navigation = useNavigation();
  const line = placeName(address.line);

  return (
    <RowCard style={layout.tightRow}>
      <View style={layout.fill}>
        <LinkRow
          icon="location"
          title={line}
          detail={dotted(doorOf(address), t('checkout.arrivesIn', { eta }))}
          endIcon="chevron-down"
          onPress={() => navigation.navigate('Address')}
        />
      </View>
      <FieldButton
        icon="create-outline"
        label={t('address.edit', { line })}
        onPress={() => navigation.navigate('Address', { addressId: address.id })}
      />
    </RowCard>
  );
});
