import { simplify } from '@turf/simplify';

import { AREA_KINDS, type FeatureKind, type MapFile, packPath } from '@/components/map/web/mapFile';
import type { Point } from '@domain/geo';

import { alongBank, type River, smooth, stretch } from './curves';
import { gap, toGlobe, toPlane, type Vector } from './plane';
import type { Sources } from './sources';

const TOLERANCE_DEGREES = 0.00001;
/** An outline with no more corners than this is a block or a building, and keeps them sharp. */
const BLOCK_CORNERS = 7;

/** Joins legs end to end, turning each street to start where the course has got to. */
function join(legs: Vector[][]): Vector[] {
  const course: Vector[] = [];
  for (const leg of legs) {
    const [reached, start, end] = [course.at(-1), leg[0], leg.at(-1)];
    const backwards = reached && start && end && gap(reached, end) < gap(reached, start);
    course.push(...(backwards ? leg.toReversed() : leg));
  }
  return course.filter((point, index) => index === 0 || gap(point, course[index - 1] ?? point) > 0);
}

function shape(kind: FeatureKind, course: Vector[]): Vector[] {
  if (!AREA_KINDS.some((area) => area === kind)) return smooth(course);
  const outline = [...course, ...course.slice(0, 1)];
  return kind !== 'water' && course.length <= BLOCK_CORNERS ? outline : smooth(outline);
}

function thin(points: Point[]): Point[] {
  if (points.length < 3) return points;
  const line = { type: 'LineString' as const, coordinates: points.map((at) => [at.lng, at.lat]) };
  const { coordinates } = simplify(line, { tolerance: TOLERANCE_DEGREES, highQuality: true });
  return coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng }));
}

export function composeMap({ sketch, houses, places }: Sources, origin: Point): MapFile {
  const file: MapFile = {};
  function add(kind: FeatureKind, name: string, curve: Vector[], widthM?: number) {
    const path = packPath(thin(curve.map((at) => toGlobe(at, origin))));
    (file[kind] ??= []).push({ name: name || undefined, widthM: widthM || undefined, path });
  }

  const streets = new Map<string, Vector[]>();
  for (const house of houses) {
    streets.set(house.street, [...(streets.get(house.street) ?? []), toPlane(house, origin)]);
  }
  function pointsOf(leg: string | Point): Vector[] {
    if (typeof leg !== 'string') return [toPlane(leg, origin)];
    const anchors = streets.get(leg);
    if (!anchors) throw new Error(`The sketch runs along "${leg}", which the street list lacks.`);
    return anchors;
  }

  const rivers: River[] = [];
  const roadsByStreet = new Map<string, Vector[]>();
  const strokes = sketch.map((row) => ({
    ...row,
    curve: shape(row.kind, join(row.course.map(pointsOf))),
  }));
  for (const { kind, width, course, curve } of strokes) {
    if (kind === 'river') rivers.push({ widthM: width, course: curve });
    for (const leg of course) if (typeof leg === 'string') roadsByStreet.set(leg, curve);
  }

  for (const [name, anchors] of streets) {
    const [start, end] = [anchors[0], anchors.at(-1)];
    if (!start || !end || gap(start, end) === 0) continue;
    const road = roadsByStreet.get(name);
    const bank = name.includes('набережная') ? alongBank(anchors, rivers) : null;
    const curve = road ? stretch(road, [start, end]) : (bank ?? smooth(join([anchors])));
    // "Пушкин, Садовая улица" is already in Pushkin on a map.
    add('street', name.replace(/^.*, /, ''), curve);
  }

  for (const { kind, name, curve, width } of strokes) add(kind, name, curve, width);
  for (const place of places) add(place.kind, place.name, [toPlane(place, origin)]);
  return file;
}
