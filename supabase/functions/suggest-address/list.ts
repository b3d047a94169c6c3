import type { CityPoint, Point } from '../_shared/domain/geo.ts';

/**
 * Millionths of a degree north and east of the street's own point, then the house's label. As one
 * string, a house takes far less memory than as an array.
 */
export type PackedHouse = `${number} ${number} ${string}`;

export type ListedStreet = CityPoint & {
  name: string;
  /** Surveyed positions. */
  houses: PackedHouse[];
  /** Approximate positions, which only show where the street runs. */
  anchors: PackedHouse[];
};

export type ListedPlace = CityPoint & { kind: 'metro' | 'district'; name: string };

/** The files in data/. Streets stand best known first. */
export type AddressList = { streets: ListedStreet[]; places: ListedPlace[] };

const STEPS_PER_DEGREE = 1e6;
const steps = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE);

export function packHouse(label: string, { lat, lng }: Point, origin: Point): PackedHouse {
  return `${steps(lat) - steps(origin.lat)} ${steps(lng) - steps(origin.lng)} ${label}`;
}

export function unpackHouse(house: PackedHouse, origin: Point): Point & { label: string } {
  const [north, east, ...label] = house.split(' ');
  return {
    label: label.join(' '),
    lat: (steps(origin.lat) + Number(north)) / STEPS_PER_DEGREE,
    lng: (steps(origin.lng) + Number(east)) / STEPS_PER_DEGREE,
  };
}

/** The point that lies `share` of the way along a line, as precise as a listed one. */
export function pointBetween(from: Point, to: Point, share: number): Point {
  return {
    lat: steps(from.lat + (to.lat - from.lat) * share) / STEPS_PER_DEGREE,
    lng: steps(from.lng + (to.lng - from.lng) * share) / STEPS_PER_DEGREE,
  };
}
