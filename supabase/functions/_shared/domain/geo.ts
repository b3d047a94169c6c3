import * as z from 'zod';

export const CITIES = ['moscow', 'spb'] as const;
export const citySchema = z.enum(CITIES);
export type City = z.infer<typeof citySchema>;

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;
export type CityPoint = Point & { city: City };

export const CITY_CENTRES: Record<City, Point> = {
  moscow: { lat: 55.7558, lng: 37.6176 },
  spb: { lat: 59.9375, lng: 30.3165 },
};

export const DELIVERY_RADIUS_M = 7000;
const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance in metres. */
export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function delivers(venue: CityPoint, address: CityPoint): boolean {
  return venue.city === address.city && distanceM(venue, address) <= DELIVERY_RADIUS_M;
}
