import type { LatLng, Region } from 'react-native-maps';

import type { Point } from '@domain/geo';

import { boxOf } from '../camera';
import type { Camera } from '../contract';

/** About two points of the screen. */
const STILL_SHARE = 0.005;

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export const toPoint = (at: LatLng): Point => ({ lat: at.latitude, lng: at.longitude });

export function regionOf(camera: Camera): Region {
  const { centre, latSpan, lngSpan } = boxOf(camera);
  return { ...toLatLng(centre), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/** Google reports the middle of the visible bounds, which wanders a little as the map zooms. */
export function sameCentre(a: Region, b: Region): boolean {
  return (['latitude', 'longitude'] as const).every(
    (axis) =>
      Math.abs(a[axis] - b[axis]) <= STILL_SHARE * Math.max(a[`${axis}Delta`], b[`${axis}Delta`]),
  );
}
