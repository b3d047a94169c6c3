import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { settings } from '@/lib/settings';
import { colors } from '@/lib/theme';

import type { CityMapProps } from '../contract';
import { regionOf, toLatLng } from './coordinates';
import { GOOGLE_STYLE } from './googleStyle';
import { PhoneMarker } from './PhoneMarker';
import { useSteering } from './useSteering';

const READY_WITHIN_MS = 10_000;

export function PhoneMap(props: CityMapProps): ReactNode {
  const { label, camera, zones, markers, interactive = true, onUnavailable } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(camera));
  const [ready, setReady] = useState(false);
  // Android throws when a map with no size is asked to show a region.
  const [hasSize, setHasSize] = useState(false);
  const steering = useSteering(map, ready && hasSize, props);

  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(() => giveUp(), READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  // Lines rather than polygons, which would take the taps meant for the map.
  const outlines = useMemo(
    () => zones?.map(({ polygon }) => [...polygon, ...polygon.slice(0, 1)].map(toLatLng)),
    [zones],
  );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      provider={settings.hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined}
      customMapStyle={GOOGLE_STYLE}
      userInterfaceStyle="dark"
      initialRegion={initialRegion}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      scrollDuringRotateOrZoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      {...steering}
    >
      {outlines?.map((outline, index) => (
        <Polyline key={index} coordinates={outline} strokeColor={colors.gold} strokeWidth={2} />
      ))}
      {markers?.map((marker) => (
        <PhoneMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}
