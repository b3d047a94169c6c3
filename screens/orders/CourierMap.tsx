import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { CityMap } from '@/components/map/CityMap';
import type { Camera, MapMarker } from '@/components/map/contract';
import { Caption } from '@/components/Text';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import type { Point } from '@domain/geo';
import type { Tracking } from '@domain/order';

interface Props {
  destination: Point;
  courier: Tracking['courier'];
  now: number;
}

export function CourierMap({ destination, courier, now }: Props): ReactElement {
  const [hasMap, setHasMap] = useState(true);
  const camera = useMemo<Camera>(
    () => (courier ? { frame: [courier, destination] } : { centre: destination }),
    [courier, destination],
  );

  const markers: MapMarker[] = [
    { id: 'destination', kind: 'destination', point: destination, label: t('orders.destination') },
  ];
  if (courier)
    markers.push({ id: 'courier', kind: 'courier', point: courier, label: t('orders.courier') });
  const minutesOld = courier ? Math.floor((now - Date.parse(courier.at)) / 60_000) : 0;

  return (
    <>
      {hasMap && (
        <View style={[layout.smoked, styles.frame]}>
          <CityMap
            label={t('orders.map')}
            camera={camera}
            markers={markers}
            interactive={false}
            onUnavailable={() => setHasMap(false)}
          />
        </View>
      )}
      {!courier && <Caption centred>{t('orders.noPosition')}</Caption>}
      {minutesOld > 0 && (
        <Caption centred color={colors.warning}>
          {t('orders.positionAge', { minutes: minutesOld })}
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({ frame: { height: 270, overflow: 'hidden' } });
