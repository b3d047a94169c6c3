const FIELD_NAMES = {
  city: ['city', 'addr:city', 'город'],
  street: ['street', 'addr:street', 'addr:place', 'улица'],
  house: ['house', 'housenumber', 'addr:housenumber', 'дом'],
  lat: ['lat', 'latitude', '@lat', 'широта'],
  lng: ['lng', 'lon', 'longitude', '@lon', 'долгота'],
  exact: ['exact'],
  kind: ['kind'],
  name: ['name'],
};
export type Field = keyof typeof FIELD_NAMES;
const FIELDS = Object.keys(FIELD_NAMES) as Field[];

/** One row, feature or element of a source, as text that is yet to be checked. */
export type SourceRecord = Record<Field, string> & { where: string; problem?: string };

/** Where each field stands among a table's headings or a feature's properties; -1 if nowhere. */
export function locateFields(names: string[]): Record<Field, number> {
  const keys = names.map((name) => name.toLowerCase().replace(/[\s_-]/g, ''));
  const locate = (field: Field): number =>
    FIELD_NAMES[field].map((name) => keys.indexOf(name)).find((at) => at >= 0) ?? -1;
  return Object.fromEntries(FIELDS.map((field) => [field, locate(field)])) as Record<Field, number>;
}

const tidy = (value: unknown): string =>
  String(value ?? '')
    .replace(/[^№]+/g, (text) => text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

export function toRecord(
  where: string,
  at: Record<Field, number>,
  values: unknown[],
): SourceRecord {
  const record = { where } as SourceRecord;
  for (const field of FIELDS) record[field] = tidy(values[at[field]]);
  return record;
}

/** Longitude, then latitude, as GeoJSON has them. */
export type Position = [number, number, ...number[]];

/** A record of tags or properties, placed at the middle of its shape's bounding box. */
export function shapeRecord(where: string, tags: object, shape: Position[]): SourceRecord {
  const middle = (axis: 0 | 1): number => {
    const values = shape.map((position) => position[axis]).sort((a, b) => a - b);
    return ((values[0] ?? NaN) + (values.at(-1) ?? NaN)) / 2;
  };
  const fields = { ...tags, ...(shape.length > 0 && { lng: middle(0), lat: middle(1) }) };
  return toRecord(where, locateFields(Object.keys(fields)), Object.values(fields));
}
