import type { Point } from '@domain/geo';

/** Metres east and north of a city's centre. At a city's size the earth is flat enough. */
export interface Vector {
  x: number;
  y: number;
}

const METRES_PER_DEGREE = 111_195;
const metresEast = (origin: Point) => METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);

export const toPlane = (point: Point, origin: Point): Vector => ({
  x: (point.lng - origin.lng) * metresEast(origin),
  y: (point.lat - origin.lat) * METRES_PER_DEGREE,
});

export const toGlobe = ({ x, y }: Vector, origin: Point): Point => ({
  lat: origin.lat + y / METRES_PER_DEGREE,
  lng: origin.lng + x / metresEast(origin),
});

export const gap = (a: Vector, b: Vector): number => Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

/** The unit vector from one point to another, or nought between a point and itself. */
export function heading(from: Vector, to: Vector): Vector {
  const length = gap(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export const advance = (from: Vector, direction: Vector, metres: number): Vector => ({
  x: from.x + direction.x * metres,
  y: from.y + direction.y * metres,
});

export const between = (a: Vector, b: Vector, share: number): Vector =>
  advance(a, heading(a, b), gap(a, b) * share);
