import { glossy } from './effects';
import { type Art, at, fingerprint, times } from './svg';

/** An ellipse to fill. */
export type Area = readonly [x: number, y: number, rx: number, ry: number];

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// Sines may differ in their last digit between processors; rounding keeps the markup identical.
const rounded = (value: number): number => Math.round(value * 100) / 100;

const pointAt = ([x, y, rx, ry]: Area, angle: number, reach = 1): [number, number] => [
  rounded(x + Math.sin(angle) * rx * reach),
  rounded(y - Math.cos(angle) * ry * reach),
];

const backToFront = (placed: { y: number; art: Art }[]): Art =>
  placed.sort((a, b) => a.y - b.y).map(({ art }) => art);

/** Strews the pieces in turn, evenly but irregularly. The arguments are the seed. */
export function scatter(count: number, area: Area, ...pieces: Art[]): Art {
  const seed = fingerprint([String([count, area]), pieces]);
  const chance = (label: string): number => parseInt(fingerprint(seed + label), 16) / 16 ** 12;
  const start = chance('start') * 2 * Math.PI;
  return backToFront(
    Array.from({ length: count }, (_, i) => {
      const angle = start + i * GOLDEN_ANGLE + chance(`angle${i}`) * 0.35;
      const [x, y] = pointAt(area, angle, Math.sqrt((i + 0.5) / count));
      const scale = rounded(0.85 + chance(`scale${i}`) * 0.3);
      const turn = rounded(chance(`turn${i}`) * 130 - 65);
      return { y, art: at(x, y, pieces[i % pieces.length] ?? '', scale, turn) };
    }),
  );
}

/** A scatter of pieces with body and shine. */
export const strew = (count: number, area: Area, ...pieces: Art[]): Art =>
  glossy(1.8, scatter(count, area, ...pieces));

/** Three narrowing layers of pieces, with `count` in the lowest. */
export const heap = (count: number, [x, y, rx, ry]: Area, ...pieces: Art[]): Art =>
  times(3, (level) => {
    const share = 1 - level * 0.22;
    return strew(
      Math.ceil(count * share ** 2),
      [x, y - level * ry * 0.24, rx * share, ry * share],
      ...pieces,
    );
  });

/** Stands the pieces in turn, upright, along the edge of the area. */
export const around = (count: number, area: Area, ...pieces: Art[]): Art =>
  backToFront(
    Array.from({ length: count }, (_, i) => {
      const [x, y] = pointAt(area, (i * 2 * Math.PI) / count);
      return { y, art: at(x, y, pieces[i % pieces.length] ?? '') };
    }),
  );
