/** Stands in for react-native-maps, whose views are native. Tests fire its gestures themselves. */
import { type ReactNode, type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { MapMarkerProps, MapPolylineProps, MapViewProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

const LAID_OUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } } };

/** What the app asked of the native map. `starts` returns false for one that does not get ready. */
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
  const start = useEffectEvent(() => {
    props.onLayout?.(LAID_OUT as LayoutChangeEvent);
    if (nativeMap.starts()) props.onMapReady?.();
  });
  useEffect(() => start(), []);
  return <View testID="native-map" {...props} />;
}

export const Marker = (props: MapMarkerProps): ReactNode => <View {...props} />;

export const Polyline = (props: MapPolylineProps): ReactNode => (
  <View testID="native-line" {...props} />
);
