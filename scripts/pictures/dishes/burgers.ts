import {
  type Art,
  at,
  avocado,
  barrel,
  big,
  box,
  copies,
  crumbed,
  cucumber,
  dark,
  dish,
  dot,
  down,
  type Family,
  glossy,
  grain,
  light,
  line,
  lit,
  onion,
  pepper,
  plump,
  ring,
  scatter,
  sesame,
  shape,
  shine,
  stretch,
  times,
} from '../kit';

/** A filling, and how far it lifts what lies on it. */
type Layer = readonly [height: number, art: Art];

const WHEAT = '#E59A38';

/** The front edge of a round layer, seen from a little above. */
const disc = (r: number, height: number, fill: string): Art =>
  shape(
    `M${-r} 0Q0-24 ${r} 0c8 2 8 ${height - 4} 0 ${height}C${r / 2} ${height + 21} ${-r / 2} ${height + 21} ${-r} ${height}c-8-4-8 ${2 - height} 0 ${-height}Z`,
    fill,
  );

const alongEdge = (count: number, reach: number, piece: Art): Art =>
  times(count, (i) => {
    const side = (2 * i) / (count - 1) - 1;
    return at(side * reach, 17 - side * side * 13 + (i % 2) * 2, piece, 1, side * -18);
  });

const patty = (color: string, crumb: string, height = 24): Layer => [
  height,
  plump(3.5, crumbed(crumb, disc(82, height + 1, barrel(color)))),
];
const beefPatty = patty('#7E3D20', '#421A0C');

const melted = (color: string): Layer => [
  4,
  glossy(
    2,
    shape(
      'M-84-4H84L90 14Q88 19 80 15Q66 14 52 20L20 40Q14 43 8 39L-24 23Q-40 18-52 22L-68 28Q-74 28-76 20Q-78 12-88 9Z',
      color,
    ),
  ),
];
const cheddar = melted('#FFBE1E');

const sauce = (color: string): Layer => [
  4,
  glossy(
    1.8,
    shape(
      'M-78-2H78Q84 10 68 14Q60 16 60 24C60 34 48 34 48 25Q46 18 30 22Q8 26-8 22Q-18 22-18 32C-18 43-32 43-32 32Q-32 20-48 19Q-84 14-78-2Z',
      color,
    ),
  ),
];

const leaves = (color: string): Layer => [
  9,
  plump(
    2,
    disc(82, 6, dark(color, 0.15)),
    alongEdge(9, 80, [
      shape(
        'M-14-12H14C20 0 13 6 8 6C5 14-5 14-8 7C-16 8-19-2-14-12Z',
        down(dark(color, 0.2), color, light(color, 0.3)),
      ),
      line('M-5-6L-7 3M5-6L6 2', dark(color, 0.2), 1.2),
    ]),
  ),
];
const iceberg = leaves('#72C238');

const tomatoes: Layer = [
  11,
  glossy(2, copies(disc(42, 12, barrel('#E8321F')), [-36, 7, 1, 9], [36, 7, 1, -9])),
];
const slices = (count: number, piece: Art): Layer => [
  8,
  glossy(1.4, alongEdge(count, 64, stretch(1.7, 1, piece))),
];

const rasher = 'M-52 0q13-9 26 0t26 0t26 0t26 0';
const bacon: Layer = [
  15,
  glossy(
    1.6,
    copies(
      [line(rasher, '#A82A1A', 16), line(rasher, '#DA5A3A', 8), line(rasher, '#FBD0AC', 3)],
      [-40, 16, 1, 4],
      [40, 18, 1, -3],
    ),
  ),
];
const friedOnion: Layer = [
  12,
  plump(2, crumbed('#B9651F', alongEdge(4, 56, ring(0, -1, 21, 10, '#F0B64A', 9)))),
];

function burger(bun: string, seed: Art, ...fillings: Layer[]): Art {
  let depth = 0;
  const stack = fillings.map(([height, art]) => {
    depth += height;
    return at(0, depth - height, art);
  });
  return at(0, 14 - depth / 2, [
    plump(
      4,
      at(0, depth, shape('M-80-6H80C86 14 78 26 62 32Q0 48-62 32C-78 26-86 14-80-6Z', barrel(bun))),
    ),
    box(0, depth / 2 + 6, 148, depth + 8, 14, '#54240E'),
    stack.reverse(),
    plump(
      4,
      shape(
        'M-84-4C-86-46-46-68 0-68S86-46 84-4C80 20-80 20-84-4Z',
        lit(light(bun, 0.22), bun, dark(bun, 0.22)),
      ),
    ),
    shine(-34, -46, 24, 7, -24),
    plump(0.6, scatter(26, [0, -32, 62, 26], big(seed, 1.35))),
  ]);
}

const hotPepper = [
  line('M0 26V-16', '#EBC48A', 3),
  glossy(2, shape('M-26-8C-10-14 14 0 38-14C30 10-6 14-26 6Q-32 0-26-8Z', '#E32117')),
  line('M-28-1Q-38-2-40-11', '#4DA832', 4.5),
];

export const burgers: Family = {
  'burger-classic': dish(
    'ember',
    burger(WHEAT, sesame, slices(4, onion), tomatoes, cheddar, beefPatty, iceberg),
  ),
  'burger-cheese': dish(
    'amber',
    burger('#E08A2A', [], slices(4, cucumber), cheddar, beefPatty, melted('#FFD64E')),
  ),
  'burger-double': dish(
    'red',
    burger(
      WHEAT,
      sesame,
      iceberg,
      tomatoes,
      cheddar,
      beefPatty,
      cheddar,
      beefPatty,
      slices(4, cucumber),
    ),
  ),
  'burger-bacon': dish(
    'cocoa',
    burger('#C9742A', sesame, friedOnion, bacon, cheddar, beefPatty, sauce('#7A1E0E')),
  ),
  'burger-spicy': dish(
    'red',
    burger(
      '#DD5A26',
      pepper,
      slices(6, [dot(0, 0, 8.5, '#3F962C'), dot(0, 0, 5.5, '#D9EC9A')]),
      sauce('#F0401A'),
      beefPatty,
      cheddar,
      iceberg,
    ),
    at(0, -96, hotPepper),
  ),
  'burger-chicken': dish(
    'teal',
    burger('#EDB052', sesame, iceberg, sauce('#FFF8E4'), patty('#EDA838', '#B9601C', 30), tomatoes),
  ),
  'burger-veggie': dish(
    'green',
    burger(
      '#B9803E',
      grain('#F3E2B4', 3.4),
      slices(4, at(0, 3, avocado, 0.8, 180)),
      tomatoes,
      patty('#B5A23A', '#5E7A24'),
      slices(4, onion),
      leaves('#3E9B35'),
    ),
  ),
  'burger-black': dish(
    'ember',
    burger(
      '#3C3A42',
      sesame,
      slices(4, onion),
      tomatoes,
      cheddar,
      patty('#8F4524', '#421A0C', 28),
      iceberg,
    ),
  ),
};
