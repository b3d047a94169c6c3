import { type Bounds, bounds, CRS, latLng, type Point as Pixel } from 'leaflet';

import moscow from '@/assets/map/moscow.json';
import spb from '@/assets/map/spb.json';
import type { City, Point } from '@domain/geo';

import { type FeatureKind, type MapFile, unpackPath } from './mapFile';

/** A shape in the pixels of the whole world at one zoom. */
export interface Feature {
  name?: string;
  /** 0 for the best known of its kind in its city. */
  rank: number;
  width: number;
  pixels: Pixel[];
  bounds: Bounds;
}

const FILES: Record<City, MapFile> = { moscow, spb };
const EQUATOR_M = 40_075_017;

export const pixelsAt = (points: Point[], zoom: number): Pixel[] =>
  points.map((point) => CRS.EPSG3857.latLngToPoint(latLng(point), zoom));

export function featuresAt(city: City, kind: FeatureKind, zoom: number): Feature[] {
  return (FILES[city][kind] ?? []).map(({ name, widthM = 0, path }, rank) => {
    const points = unpackPath(path);
    const pixels = pixelsAt(points, zoom);
    const parallelM = EQUATOR_M * Math.cos(((points[0]?.lat ?? 0) * Math.PI) / 180);
    const width = (widthM / parallelM) * CRS.EPSG3857.scale(zoom);
    return { name, rank, width, pixels, bounds: bounds(pixels) };
  });
}

/** Pixels from corner to corner. */
export const extentOf = ({ bounds }: Feature): number => bounds.getSize().distanceTo([0, 0]);

/** Longer than about a kilometre and a half. */
export const isThroughRoad = (street: Feature, zoom: number): boolean =>
  extentOf(street) > 280 * 2 ** (zoom - 14);
