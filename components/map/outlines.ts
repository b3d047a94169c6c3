import type { Point } from '@domain/geo';
import type { CityZone } from '@domain/zone';

/** Each zone as a line that ends where it began. */
export const outlinesOf = (zones: CityZone[]): Point[][] =>
  zones.flatMap(({ polygon }) => (polygon[0] ? [[...polygon, polygon[0]]] : []));
