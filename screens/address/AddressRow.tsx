import type { ReactElement } from 'react';

import { LinkRow } from '@/components/LinkRow';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { doorOf } from '@/lib/wording';
import { useChosenAddress } from '@/stores/address';
import type { Address } from '@domain/address';

export const LABEL_ICONS = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'location-outline',
} as const;

export function AddressRow({
  address,
  onPress,
}: {
  address: Address;
  onPress: (address: Address) => void;
}): ReactElement {
  const isChosen = useChosenAddress()?.id === address.id;
  return (
    <LinkRow
      icon={LABEL_ICONS[address.label]}
      title={placeName(address.line)}
      detail={dotted(
        t(`address.label.${address.label}`),
        doorOf(address),
        isChosen && t('address.chosen'),
      )}
      endIcon={isChosen ? 'checkmark-circle' : null}
      onPress={() => onPress(address)}
    />
  );
}
