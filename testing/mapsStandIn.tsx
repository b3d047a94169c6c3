/** Stands in for react-native-maps, whose views are native. Tests fire its events themselves. */
import { type ReactNode, type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { MapMarkerProps, MapPolylineProps, MapViewProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

/** What the app asked of the native map. `starts` returns false for one that never gets ready. */
export const nativeMap = {
  starts: jest.fn(() => true),
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
};

export default function MapView({
  ref,
  ...props
}: MapViewProps & { ref?: Ref<typeof nativeMap> }): ReactNode {
  useImperativeHandle(ref, () => nativeMap);
  const reportReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => {
    if (nativeMap.starts()) reportReady();
  }, []);
  return <View testID="native-map" {...props} />;
}

export const Marker = (props: MapMarkerProps): ReactNode => <View {...props} />;

export const Polyline = (props: MapPolylineProps): ReactNode => (
  <View testID="native-line" {...props} />
);
