import { CITY_CENTRES, type Point } from '@domain/geo';

import type { Camera } from './contract';

/** A box that the map must show whole, with its sides in degrees. */
interface MapBox {
  centre: Point;
  latSpan: number;
  lngSpan: number;
}

export const CAMERA_MS = 400;
const STREET_SPAN_DEGREES = 0.005;
/** Leaves room for the markers that stand on a frame's edge. */
const FRAME_MARGIN = 1.5;

function extent(values: number[]): { middle: number; span: number } {
  const low = Math.min(...values);
  const high = Math.max(...values);
  return {
    middle: (low + high) / 2,
    span: Math.max((high - low) * FRAME_MARGIN, STREET_SPAN_DEGREES),
  };
}

export function boxOf(camera: Camera): MapBox {
  if ('centre' in camera) {
    return { centre: camera.centre, latSpan: STREET_SPAN_DEGREES, lngSpan: STREET_SPAN_DEGREES };
  }
  const points = camera.frame.length > 0 ? camera.frame : [CITY_CENTRES.moscow];
  const lat = extent(points.map((point) => point.lat));
  const lng = extent(points.map((point) => point.lng));
  return { centre: { lat: lat.middle, lng: lng.middle }, latSpan: lat.span, lngSpan: lng.span };
}
