import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AwaitingRest } from '@/components/Awaiting';
import { Callout } from '@/components/Callout';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Caption, Heading, Text } from '@/components/Text';
import { useZones } from '@/hooks/places';
import { useVenueCount } from '@/hooks/venues';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { colors } from '@/lib/theme';

import type { Pin } from './draft';
import { joinLine } from './line';
import type { Picker } from './usePicker';

/** Names the pin's place, and says whether we deliver there. */
export function PinSummary({ picker, pin }: { picker: Picker; pin: Pin }): ReactElement {
  const { words, pinCity, hasMap } = picker;
  const zones = useZones();
  const count = useVenueCount(pinCity ? { ...pin.point, city: pinCity } : null);

  if (pinCity === undefined) return <AwaitingRest error={zones.error} onRetry={zones.refetch} />;
  if (pinCity === null) return <Callout tone="danger" text={t('trouble.refusal.outside_zone')} />;

  const color = count === 0 ? colors.warning : colors.success;
  return (
    <View aria-live="polite" style={layout.tightStack}>
      <Heading>{placeName(joinLine(words)) || t('address.nameThePin')}</Heading>
      <View style={layout.tightRow}>
        <Icon
          name={count === 0 ? 'information-circle' : 'checkmark-circle'}
          size={18}
          color={color}
        />
        <Text color={color} style={layout.fill}>
          {count === 0
            ? t('address.noVenuesYet')
            : dotted(
                t('address.weDeliver'),
                count !== undefined && t('address.venuesNearby', { count }),
              )}
        </Text>
      </View>
      {!pin.exact && hasMap && <Caption>{t('address.moveToDoor')}</Caption>}
      {words.street !== '' && words.house.trim() === '' && (
        <Caption color={colors.warning}>{t('address.addHouse')}</Caption>
      )}
    </View>
  );
}
