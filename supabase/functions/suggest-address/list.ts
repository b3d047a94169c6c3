import type { City, CityPoint, Point } from '../_shared/domain/geo.ts';

/** A house's label, then millionths of a degree north and east of its street's own point. */
export type PackedHouse = [label: string, north: number, east: number];

export type ListedStreet = CityPoint & {
  name: string;
  /** Surveyed positions. */
  houses: PackedHouse[];
  /** Approximate positions, which only show where the street runs. */
  anchors: PackedHouse[];
};

export type ListedPlace = Point & { city: City; kind: 'metro' | 'district'; name: string };

/** The files in data/. Streets stand best known first. */
export type AddressList = { streets: ListedStreet[]; places: ListedPlace[] };

const STEPS_PER_DEGREE = 1e6;
const steps = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE);

export function packHouse(label: string, { lat, lng }: Point, origin: Point): PackedHouse {
  return [label, steps(lat) - steps(origin.lat), steps(lng) - steps(origin.lng)];
}

export function unpackPoint([, north, east]: PackedHouse, origin: Point): Point {
  return {
    lat: (steps(origin.lat) + north) / STEPS_PER_DEGREE,
    lng: (steps(origin.lng) + east) / STEPS_PER_DEGREE,
  };
}

/** The point that lies `share` of the way along a line, as precise as a listed one. */
export function pointBetween(from: Point, to: Point, share: number): Point {
  return {
    lat: steps(from.lat + (to.lat - from.lat) * share) / STEPS_PER_DEGREE,
    lng: steps(from.lng + (to.lng - from.lng) * share) / STEPS_PER_DEGREE,
  };
}
