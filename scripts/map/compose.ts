import { simplify } from '@turf/simplify';

import { AREA_KINDS, type FeatureKind, type MapFile, packPath } from '@/components/map/web/mapFile';
import type { Point } from '@domain/geo';

import { alongBank } from './banks';
import { smooth, stretch } from './curves';
import { runOn } from './junctions';
import { gap, toGlobe, toPlane, type Vector } from './plane';
import type { Sources } from './sources';

const TOLERANCE_DEGREES = 0.000015;
/** A park with no more corners than this fills a city block, and keeps them sharp. */
const BLOCK_CORNERS = 6;

interface Stroke {
  kind: FeatureKind;
  name: string;
  width?: number;
  curve: Vector[];
}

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
  const angular = kind === 'landmark' || (kind === 'park' && course.length <= BLOCK_CORNERS);
  return angular ? outline : smooth(outline);
}

function thin(points: Point[]): Point[] {
  if (points.length < 3) return points;
  const line = { type: 'LineString' as const, coordinates: points.map((at) => [at.lng, at.lat]) };
  const { coordinates } = simplify(line, { tolerance: TOLERANCE_DEGREES, highQuality: true });
  return coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng }));
}

function drawShapes({ sketch, houses }: Sources, origin: Point): Stroke[] {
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

  const sketched = sketch
    .filter(({ name }) => !streets.has(name))
    .map((row) => ({ ...row, curve: shape(row.kind, join(row.course.map(pointsOf))) }));
  const rivers = sketched.filter(({ kind }) => kind === 'river');

  const listed = [...streets].flatMap(([name, anchors]): Stroke[] => {
    const [start, end] = [anchors[0], anchors.at(-1)];
    if (!start || !end || gap(start, end) === 0) return [];
    const road = sketched.find(({ course }) => course.includes(name));
    const bank = name.includes('набережная') ? alongBank(anchors, rivers) : null;
    const curve = road ? stretch(road.curve, [start, end]) : (bank ?? smooth(join([anchors])));
    // "Пушкин, Садовая улица" is already in Pushkin on a map.
    return [{ kind: 'street', name: name.replace(/^.*, /, ''), curve }];
  });
  return [...listed, ...sketched];
}

export function composeMap(sources: Sources, origin: Point): MapFile {
  const strokes: Stroke[] = [
    ...drawShapes(sources, origin),
    ...sources.places.map((place) => ({ ...place, curve: [toPlane(place, origin)] })),
  ];
  const curvesOf = (...kinds: FeatureKind[]) =>
    strokes.filter(({ kind }) => kinds.includes(kind)).map(({ curve }) => curve);
  const [roads, rivers] = [curvesOf('street', 'avenue', 'highway'), curvesOf('river')];

  const file: MapFile = {};
  for (const { kind, name, width, curve } of strokes) {
    const whole = kind === 'street' ? runOn(curve, roads, rivers) : curve;
    const path = packPath(thin(whole.map((at) => toGlobe(at, origin))));
    (file[kind] ??= []).push({ name: name || undefined, widthM: width || undefined, path });
  }
  return file;
}
