import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AwaitingRest } from '@/components/Awaiting';
import { Callout } from '@/components/Callout';
import { LinkRow } from '@/components/LinkRow';
import { Placeholder } from '@/components/Placeholder';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import type { Suggestion, SuggestReply } from '@domain/suggestions';

import { joinLine } from './line';

const ICONS = {
  house: 'location-outline',
  street: 'trail-sign-outline',
  metro: 'subway-outline',
  district: 'map-outline',
} as const;

interface Props {
  search: UseQueryResult<SuggestReply>;
  /** False while the reply on show is for an earlier text. */
  answered: boolean;
  hasMap: boolean;
  onPick: (suggestion: Suggestion) => void;
  onKeepAsTyped: () => void;
}

export function Suggestions({
  search,
  answered,
  hasMap,
  onPick,
  onKeepAsTyped,
}: Props): ReactElement {
  const suggestions = search.data?.suggestions ?? [];
  if (!search.data || (!answered && (search.isPaused || suggestions.length === 0))) {
    return <AwaitingRest error={search.error} onRetry={search.refetch} />;
  }
  if (search.data.outsideZone) {
    return (
      <>
        <Callout tone="danger" text={t('trouble.refusal.outside_zone')} />
        <Placeholder picture="no-venues" title={t('address.tryAnother')} />
      </>
    );
  }

  const means = hasMap ? 'withMap' : 'withoutMap';

  if (suggestions.length === 0) {
    return (
      <Callout
        tone="warning"
        text={t('address.unknownStreet')}
        action={{ label: t(`address.keepAsTyped.${means}`), onPress: onKeepAsTyped }}
      />
    );
  }
  return (
    <View>
      {suggestions.map((suggestion, index) => {
        const { kind, city, street, house, district } = suggestion;
        return (
          <LinkRow
            key={index}
            icon={ICONS[kind]}
            title={placeName(joinLine({ street, house: house ?? '' }))}
            detail={dotted(
              t(`address.city.${city}`),
              district && placeName(district),
              kind !== 'house' && t(`address.kind.${kind}`),
            )}
            endIcon={null}
            onPress={() => onPick(suggestion)}
          />
        );
      })}
      <LinkRow
        icon="help-circle-outline"
        title={t('address.notListed')}
        detail={t(`address.keepAsTyped.${means}`)}
        onPress={onKeepAsTyped}
      />
    </View>
  );
}
