import { plump, shine } from './effects';
import { across, ball, barrel, dark, down, light, lit, outward } from './paint';
import { type Area, around } from './scatter';
import {
  type Art,
  at,
  copies,
  dot,
  inside,
  line,
  oval,
  painted,
  ring,
  row,
  shape,
  slab,
} from './svg';

export type Glaze = { body: string; trim: string };

export const PORCELAIN: Glaze = { body: '#F7F5F1', trim: '#DDAE2B' };
export const GZHEL: Glaze = { body: '#F4F6FA', trim: '#2F5FC4' };
export const CLAY: Glaze = { body: '#B8613A', trim: '#F3D3A0' };
export const COBALT: Glaze = { body: '#2456A8', trim: '#E9F3FF' };
export const LACQUER: Glaze = { body: '#C0302A', trim: '#F6CF6A' };
export const STONE: Glaze = { body: '#464C55', trim: '#8E98A5' };
export const CELADON: Glaze = { body: '#8FC7B8', trim: '#EAF7F1' };
export const WOOD: Glaze = { body: '#C48B4F', trim: '#96602E' };

/** The wall of an upright cylinder whose top is centred on the origin. */
export const wall = (rx: number, ry: number, height: number, fill: string, taper = 1): Art =>
  shape(
    `M${-rx} 0L${-rx * taper} ${height}A${rx * taper} ${ry * taper} 0 0 0 ${rx * taper} ${height}L${rx} 0A${rx} ${ry} 0 0 0 ${-rx} 0Z`,
    fill,
  );

export const drum = (rx: number, ry: number, height: number, side: string, top: string): Art => [
  wall(rx, ry, height, barrel(side)),
  oval(0, 0, rx, ry, top),
];

/** Where pieces lie in a `bowl`. */
export const IN_BOWL: Area = [0, 6, 74, 37];

/** A bowl filled with `liquid`. The layers stay behind its front rim and may rise above the back. */
export const bowl = ({ body, trim }: Glaze, liquid: string, ...layers: Art[]): Art => [
  at(0, 88, wall(40, 13, 10, barrel(dark(body, 0.2)))),
  painted(
    shape('M-98 0C-96 58-56 101 0 101S96 58 98 0Z', lit(light(body), body, dark(body, 0.5))),
    line('M-98 18C-70 88 70 88 98 18', trim, 4),
    around(30, [0, 24, 88, 57], dot(0, 0, 1.8, trim)),
    shine(-58, 62, 20, 5, 40),
  ),
  oval(0, 2, 98, 56, dark(body, 0.18)),
  oval(0, 0, 98, 56, light(body, 0.25)),
  painted(
    oval(0, 0, 91, 50, across(dark(body, 0.36), dark(body, 0.06))),
    oval(0, 8, 87, 47, outward(light(liquid, 0.12), liquid, liquid, dark(liquid, 0.22))),
    line('M-74-4Q-62-26-28-32', '#FFFFFF45', 3),
  ),
  inside(shape('M-91 0A91 50 0 0 0 91 0L125-125H-125Z', '#000000'), layers),
];

/** Where pieces lie on a `plate`. */
export const ON_PLATE: Area = [0, 3, 64, 33];

export const plate = ({ body, trim }: Glaze, ...layers: Art[]): Art => [
  oval(0, 15, 102, 66, barrel(dark(body, 0.3))),
  oval(0, 8, 105, 67, lit(light(body, 0.2), body, dark(body, 0.12))),
  ring(0, 8, 98, 61.5, trim, 1.8),
  oval(0, 10, 82, 50, down(dark(body, 0.16), dark(body, 0.04), light(body, 0.1))),
  layers,
];

export const board = (...layers: Art[]): Art => [
  slab('M-82-24H82L95 62H-95Z', '#6E4220', 10),
  slab('M-82-32H82L95 52H-95Z', down('#9A6535', '#B98149'), 10),
  line(
    'M-84-20Q0-26 70-19M-70 2Q10 8 90 0M-94 26Q-10 20 80 28M-80 50Q20 54 96 47',
    '#6E422050',
    1.5,
  ),
  layers,
];

export const slate = (...layers: Art[]): Art => [
  slab('M-84-26H84L99 62H-99Z', '#22262B', 6),
  slab('M-84-32H84L99 55H-99Z', down('#3A4149', '#555E69'), 6),
  layers,
];

export const skillet = (...layers: Art[]): Art => [
  row(2, 184, ring(0, 6, 15, 15, '#474B52', 7)),
  at(0, 4, wall(94, 58, 24, barrel('#33363C'), 0.9)),
  oval(0, 4, 94, 58, lit('#7A808A', '#4A4E56')),
  oval(0, 4, 88, 53, down('#191A1D', '#34373D')),
  layers,
];

/** A small pot of sauce, 50 units wide. */
export const dip = (sauce: string, { body }: Glaze = PORCELAIN): Art => [
  plump(2, wall(25, 14, 17, barrel(body), 0.76)),
  oval(0, 0, 25, 14, light(body)),
  oval(0, 0.5, 21.5, 11.2, dark(body, 0.2)),
  oval(0, 1.5, 20.5, 10, ball(sauce)),
  line('M-13 0Q-8-5 1-5', '#FFFFFF90', 1.8),
];

export const chopsticks: Art = plump(
  1.2,
  copies(
    slab('M-62-.6L62-2V2L-62 .6Z', across('#EBC48A', '#D9A35B', '#B5332A'), 1),
    [0, 0, 1, -4],
    [0, 9],
  ),
);
