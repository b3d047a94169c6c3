import {
  Fragment,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { settings } from '@/lib/settings';
import { colors, radii } from '@/lib/theme';

import type { CityMapProps } from '../contract';
import { outlinesOf } from '../outlines';
import { regionOf, toLatLng } from './coordinates';
import { GOOGLE_STYLE } from './googleStyle';
import { PhoneMarker } from './PhoneMarker';
import { useSteering } from './useSteering';

const READY_WITHIN_MS = 10_000;
/** Lifts Google's logo, which must stay in sight, above a sheet's edge. Even, to keep the centre. */
const PADDING = { top: radii.sheet, bottom: radii.sheet, left: 0, right: 0 };

export function PhoneMap(props: CityMapProps): ReactNode {
  const { label, camera, zones, markers, interactive = true, onUnavailable } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(camera));
  const [ready, setReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Android crashes on a region for a map with no size, and on padding for one that is not ready.
  const movable = ready && hasSize;
  const steering = useSteering(map, movable, props);

  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    // iOS is ready once it begins to draw, which takes a size.
    if (ready || !hasSize) return;
    const timer = setTimeout(() => giveUp(), READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [ready, hasSize]);

  // Lines rather than polygons, which would take the taps meant for the map.
  const outlines = useMemo(
    () => outlinesOf(zones ?? []).map((outline) => outline.map(toLatLng)),
    [zones],
  );
  // Android's map forgets a child when another is put in before it, so a new set goes in whole.
  const childrenKey = [outlines.length, markers?.map(({ id, kind }) => `${id}:${kind}`)].join();

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      provider={settings.hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined}
      customMapStyle={GOOGLE_STYLE}
      userInterfaceStyle="dark"
      initialRegion={initialRegion}
      mapPadding={movable ? PADDING : undefined}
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
      <Fragment key={childrenKey}>
        {outlines.map((outline, index) => (
          <Polyline key={index} coordinates={outline} strokeColor={colors.gold} strokeWidth={2} />
        ))}
        {markers?.map((marker) => (
          <PhoneMarker key={marker.id} {...marker} />
        ))}
      </Fragment>
    </MapView>
  );
}
