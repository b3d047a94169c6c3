import * as z from 'zod';

import { type Position, shapeRecord, type SourceRecord } from './record';

const spotSchema = z.object({ lat: z.number(), lon: z.number() });
const shapeSchema = spotSchema.partial().extend({
  type: z.string(),
  center: spotSchema.nullish(),
  geometry: z.array(spotSchema.nullable()).nullish(),
});
const elementSchema = shapeSchema.extend({
  id: z.number(),
  tags: z.record(z.string(), z.unknown()).nullish(),
  nodes: z.array(z.number()).nullish(),
  members: z.array(shapeSchema.extend({ ref: z.number() })).nullish(),
});
const replySchema = z.object({ remark: z.string().nullish(), elements: z.array(elementSchema) });

function ownPositions({ lat, lon, center, geometry }: z.infer<typeof shapeSchema>): Position[] {
  return [{ lat, lon }, center, ...(geometry ?? [])].flatMap((spot): Position[] =>
    spot?.lat === undefined || spot.lon === undefined ? [] : [[spot.lon, spot.lat]],
  );
}

/** Reads a reply made with `out center`, `out geom`, or `out body` with the nodes after it. */
export function readOverpass(json: unknown): SourceRecord[] {
  const { remark, elements } = replySchema.parse(json);
  // Overpass reports a timeout inside a reply that otherwise looks complete.
  if (remark?.includes('error')) throw new Error(`Overpass stopped early: ${remark}`);

  const shapes = new Map<string, Position[]>();
  const shapeOf = (type: string, id: number): Position[] => shapes.get(`${type} ${id}`) ?? [];
  for (const level of ['node', 'way', 'relation']) {
    for (const element of elements.filter(({ type }) => type === level)) {
      shapes.set(`${level} ${element.id}`, [
        ...shapeOf(level, element.id),
        ...ownPositions(element),
        ...(element.nodes ?? []).flatMap((id) => shapeOf('node', id)),
        ...(element.members ?? []).flatMap((member) => [
          ...ownPositions(member),
          ...shapeOf(member.type, member.ref),
        ]),
      ]);
    }
  }
  return elements.flatMap(({ type, id, tags }) =>
    tags ? shapeRecord(`${type} ${id}`, tags, shapeOf(type, id)) : [],
  );
}
