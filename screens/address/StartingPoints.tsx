import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { LinkRow } from '@/components/LinkRow';
import { Heading, Text } from '@/components/Text';
import { useSavedAddresses } from '@/hooks/addresses';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { colors } from '@/lib/theme';
import type { Address } from '@domain/address';

import { AddressRow } from './AddressRow';
import { joinLine } from './line';
import { SignInRow } from './SignInRow';
import type { Picker } from './usePicker';

/** What the panel offers while there is no pin yet. */
export function StartingPoints({
  picker,
  onChoose,
}: {
  picker: Picker;
  onChoose: (address: Address) => void;
}): ReactElement {
  const saved = useSavedAddresses();
  const { words } = picker.draft;
  const means = picker.hasMap ? 'withMap' : 'withoutMap';

  return (
    <>
      <View style={layout.tightStack}>
        <Heading>{words ? placeName(joinLine(words)) : t('address.whereTo')}</Heading>
        <Text color={colors.muted}>
          {t(words ? `address.placeIt.${means}` : `address.howToStart.${means}`)}
        </Text>
      </View>
      <View>
        {!words &&
          saved.map((address) => (
            <AddressRow key={address.id} address={address} onPress={onChoose} />
          ))}
        {!picker.hasMap && (
          <LinkRow icon="locate" title={t('address.locate')} onPress={picker.locate} />
        )}
        {!words && <SignInRow />}
      </View>
    </>
  );
}
