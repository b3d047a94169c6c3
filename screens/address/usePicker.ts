import { type Dispatch, useEffect, useEffectEvent, useReducer, useState } from 'react';

import { usePinSuggestions, useZones } from '@/hooks/places';
import { t } from '@/lib/i18n';
import { getDevicePosition } from '@/lib/location';
import { showNotice } from '@/lib/notice';
import { useChosenAddress } from '@/stores/address';
import type { Address } from '@domain/address';
import { CITIES, type City, CITY_CENTRES, distanceM, type Point } from '@domain/geo';
import { cityAt } from '@domain/zone';

import { blankDraft, type Draft, type DraftEvent, draftOf, nextDraft } from './draft';
import type { Words } from './line';

const CITY_SURROUNDINGS_M = 60_000;

const nearServedCity = (point: Point): boolean =>
  CITIES.some((city) => distanceM(point, CITY_CENTRES[city]) < CITY_SURROUNDINGS_M);

export interface Picker {
  draft: Draft;
  dispatch: Dispatch<DraftEvent>;
  /** The customer's own words, or else the listed house under the pin. */
  words: Words;
  nearbyStreets: string[];
  /** The pin's city: null outside the zones, undefined while there is no pin or no zones. */
  pinCity: City | null | undefined;
  hasMap: boolean;
  loseMap: () => void;
  locate: () => Promise<void>;
}

export function usePicker(edited: Address | undefined): Picker {
  const chosen = useChosenAddress();
  const [draft, dispatch] = useReducer(nextDraft, null, () =>
    edited ? draftOf(edited) : blankDraft(chosen?.city ?? 'moscow'),
  );
  const [hasMap, setHasMap] = useState(true);
  const { data: zones } = useZones();
  const { pin } = draft;

  const nearby =
    usePinSuggestions(pin && pin.origin !== 'suggestion' ? pin.point : null).data?.suggestions ??
    [];
  const underPin = pin?.exact ? nearby.find(({ exact }) => exact) : undefined;

  const locateOnFirstLaunch = useEffectEvent(async () => {
    const position = chosen ? null : await getDevicePosition();
    if (position && nearServedCity(position.point)) {
      dispatch({ type: 'located', ...position, askedAtMove: 0 });
    }
  });
  useEffect(() => void locateOnFirstLaunch(), []);

  return {
    draft,
    dispatch,
    words: draft.words ?? { street: underPin?.street ?? '', house: underPin?.house ?? '' },
    nearbyStreets: [...new Set(nearby.map(({ street }) => street))],
    pinCity: pin && zones ? cityAt(pin.point, zones) : undefined,
    hasMap,
    loseMap: () => setHasMap(false),
    async locate() {
      const position = await getDevicePosition();
      if (position) dispatch({ type: 'located', ...position, askedAtMove: draft.moves });
      else showNotice(t('address.notLocated'));
    },
  };
}
