import { blurred } from './effects';
import { across, barrel, down, light, lit } from './paint';
import { type Area, scatter } from './scatter';
import { type Art, box, dot, line, oval, painted, ring, shape, times } from './svg';

/** A height on a vessel and its radius there. */
type Level = readonly [y: number, radius: number];
export type Glass = { outline: string; mouth: Level; surface: Level; handle?: string };

/** How flat a circle looks at the angle from which drinks are seen. */
const TILT = 0.26;
const CLEAR = '#EAF6FF';

export const HIGHBALL: Glass = {
  outline: 'M-52-70L-42 88C-40 104 40 104 42 88L52-70C50-88-50-88-52-70Z',
  mouth: [-70, 52],
  surface: [-54, 51],
};
export const TUMBLER: Glass = {
  outline: 'M-62-46L-52 84C-50 104 50 104 52 84L62-46C60-67-60-67-62-46Z',
  mouth: [-46, 62],
  surface: [-28, 60],
};
export const JAR: Glass = {
  outline:
    'M-44-62V-46Q-58-38-58-20V80C-56 106 56 106 58 80V-20Q58-38 44-46V-62C42-77-42-77-44-62Z',
  mouth: [-62, 44],
  surface: [-48, 44],
  handle: 'M62-14C104-22 104 62 62 56',
};
export const JUG: Glass = {
  outline:
    'M-58-76Q-40-56-42-40C-46-14-72 4-72 46C-72 88-44 100 0 100S72 88 72 46C72 4 46-14 42-40Q42-58 48-72C40-88-40-88-58-76Z',
  mouth: [-72, 48],
  surface: [-34, 43],
  handle: 'M48-52C104-66 108 10 74 26',
};
export const TANKARD: Glass = {
  outline: 'M-58-52V82C-56 106 56 106 58 82V-52C56-72-56-72-58-52Z',
  mouth: [-52, 58],
  surface: [-40, 58],
  handle: 'M62-24C112-34 112 68 62 60',
};

/** A glass of a drink whose `tints` run from its surface down, with the layers afloat in it. */
export function filled(
  { outline, mouth: [top, width], surface: [level, radius], handle }: Glass,
  tints: [string, ...string[]],
  ...layers: Art[]
): Art {
  const depth = 102 - level;
  const body = (fill: string): Art => box(0, level + depth / 2, 148, depth, 0, fill);
  return [
    handle ? [line(handle, `${CLEAR}80`, 13), line(handle, `${CLEAR}A0`, 4)] : [],
    painted(
      shape(outline, `${CLEAR}38`),
      body(down(tints[0], ...tints)),
      oval(0, level, radius, radius * TILT, light(tints[0], 0.22)),
      layers,
      body(across('#2A0A0050', '#FFFFFF18', '#FFFFFF00', '#2A0A0010', '#2A0A0070')),
      line(outline, `${CLEAR}48`, 8),
      blurred(1.2, box(-radius * 0.66, level + depth * 0.52, 7, depth * 0.58, 3.5, '#FFFFFF70')),
    ),
    line(outline, `${CLEAR}B0`, 1.8),
    ring(0, top, width, width * TILT, `${CLEAR}D8`, 2.6),
  ];
}

export const ice: Art = [
  box(0, 0, 30, 30, 7, lit('#FFFFFFA0', '#FFFFFF38')),
  line('M-9 4V-6Q-9-9-6-9H4', '#FFFFFFD0', 2.2),
];

export const fizz = (area: Area): Art =>
  scatter(30, area, ring(0, 0, 2.4, 2.4, '#FFFFFFA0', 1), dot(0, 0, 1.3, '#FFFFFFB0'));

/** A striped straw that rises from the origin. */
export const straw = (color: string, width = 9): Art =>
  painted(
    box(0, -32, width, 64, 2.5, barrel('#FFFDF6')),
    times(5, (i) => line(`M-9 ${-i * 15}l18-8`, color, 7)),
  );
