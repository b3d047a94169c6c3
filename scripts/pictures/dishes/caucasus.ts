import {
  around,
  type Art,
  at,
  ball,
  barrel,
  big,
  blurred,
  board,
  bowl,
  box,
  chunk,
  CLAY,
  copies,
  crumbed,
  cube,
  dark,
  dip,
  dish,
  dot,
  drum,
  type Family,
  glossy,
  grainy,
  heap,
  herb,
  IN_BOWL,
  leaf,
  lettuce,
  line,
  mint,
  mottled,
  ON_PLATE,
  onion,
  oval,
  painted,
  parsley,
  plate,
  plump,
  pomegranate,
  PORCELAIN,
  ring,
  rosette,
  row,
  scatter,
  shape,
  shred,
  skillet,
  slab,
  stretch,
  strew,
  times,
  walnut,
  WOOD,
} from '../kit';

const adjarian = at(
  0,
  0,
  [
    glossy(
      6,
      mottled(
        '#B9601C',
        shape(
          'M-110-7Q-116 0-110 8L-92 10C-50 70 50 70 92 10L110 8Q116 0 110-7L92-10C50-64-50-64-92-10Z',
          '#EDAA4A',
        ),
      ),
    ),
    line('M-100-7L-92 8M-90-8L-82 5M100-7L92 8M90-8L82 5', '#A9581A', 2),
    slab('M-72 0C-40-42 40-42 72 0C40 40-40 40-72 0Z', '#B9691F', 2),
    mottled('#F2B93E', shape('M-70 1C-40-38 40-38 70 1C40 40-40 40-70 1Z', '#FFF0B8')),
    blurred(2, oval(0, 0, 32, 22, '#FFFDF4')),
    glossy(3, oval(0, -1, 19, 16, ball('#FF9F0E'))),
    glossy(1.5, at(40, 0, cube('#FFE470', 17))),
  ],
  1,
  -24,
);

const roundKhachapuri = (filling: string, ...toppings: Art[]): Art => [
  at(0, 10, drum(104, 68, 8, WOOD.trim, ball(WOOD.body))),
  glossy(6, mottled('#B9601C', oval(0, 2, 94, 62, '#EDAE50'))),
  mottled('#D98524', oval(0, -2, 76, 47, filling)),
  toppings,
  stretch(1, 0.63, rosette(6, line('M0-3L24 86', '#8A440F90', 2))),
];

const pkhali = (color: string): Art => [
  plump(5, crumbed(dark(color), dot(0, 0, 26, ball(color)))),
  strew(3, [0, -17, 6, 3], big(pomegranate)),
];

const eggplantRoll = [
  glossy(
    3,
    painted(
      box(0, 0, 36, 70, 15, '#44203F'),
      mottled('#7A3E16', box(0, 0, 25, 72, 0, barrel('#CE9444'))),
    ),
  ),
  oval(0, 24, 17, 14, '#44203F'),
  grainy('#B08A50', oval(0, 24, 13, 10.5, '#E9D2A0')),
  strew(3, [0, -6, 6, 9], big(pomegranate)),
];

const dolma = [
  glossy(3, box(0, 0, 58, 27, 13, ball('#5E7230'))),
  line('M-22 1H22M-12 1L-4-8M2 1L10-8M-8 1L0 9M6 1L14 9', '#9AAA5C', 1.1),
];

const skewers = (meat: Art): Art =>
  board(
    plump(1.5, mottled('#CE9A58', slab('M-74-26L70-30 82 44-84 48Z', '#F6E4BC', 4))),
    copies(
      [line('M-100 0H92', '#C9D0D6', 3.5), ring(98, 0, 6, 6, '#C9D0D6', 3), meat],
      [-2, -20, 1, -12],
      [2, 18, 1, -12],
    ),
    strew(5, [14, 46, 26, 6], onion),
    scatter(22, ON_PLATE, herb, herb, pomegranate),
    at(72, 36, dip('#C9281A'), 0.9),
  );
const grilled = (color: string): Art =>
  times(5, (i) =>
    glossy(3, mottled(dark(color, 0.6), at(i * 32 - 66, 0, chunk(color, 1.6), 1, 70 + i * 47))),
  );

export const caucasus: Family = {
  'khachapuri-adjarian': dish('ember', adjarian),
  'khachapuri-round': dish(
    'amber',
    roundKhachapuri('#FFE388'),
    glossy(1.5, at(0, -6, cube('#FFF0A8', 20))),
  ),
  'khachapuri-spinach': dish(
    'green',
    roundKhachapuri(
      '#C4D072',
      scatter(70, [0, -2, 68, 41], big(herb, 1.8), leaf('#2F7A28', 0.5)),
      strew(12, [0, -2, 62, 36], cube('#FFF9E8', 11)),
    ),
    at(0, -2, mint, 1.2),
  ),
  pkhali: dish(
    'berry',
    plate(
      PORCELAIN,
      around(
        5,
        [0, 4, 50, 26],
        pkhali('#E08A2A'),
        pkhali('#4F8A34'),
        pkhali('#A81E4E'),
        pkhali('#4F8A34'),
        pkhali('#A81E4E'),
      ),
      plump(1.5, copies(walnut, [0, 52], [-66, 34], [68, 34])),
    ),
  ),
  'eggplant-rolls': dish(
    'violet',
    plate(
      PORCELAIN,
      plump(2, copies(lettuce, [-62, 0, 1.2, -70], [62, 4, 1.2, 70])),
      times(4, (i) => at(i * 37 - 55, i * 3 - 2, eggplantRoll, 1.05, 14)),
      strew(8, [0, 50, 44, 5], pomegranate, parsley),
    ),
  ),
  lobio: dish(
    'red',
    bowl(
      CLAY,
      '#7A3220',
      heap(54, IN_BOWL, oval(0, 0, 8.5, 5.2, ball('#94281F')), oval(0, 0, 8, 5, ball('#B04A30'))),
      strew(3, [0, -6, 24, 10], big(onion)),
      strew(8, IN_BOWL, parsley, walnut),
    ),
  ),
  chakhokhbili: dish(
    'red',
    skillet(
      oval(0, 8, 83, 47, ball('#D2401A')),
      strew(20, ON_PLATE, cube('#EE5A2A'), shred('#F6B45A')),
      strew(6, [0, 4, 58, 28], chunk('#E08A3C', 1.8)),
      scatter(26, ON_PLATE, herb, herb, herb, parsley),
    ),
  ),
  dolma: dish(
    'green',
    plate(
      PORCELAIN,
      copies(
        dolma,
        [-36, -16, 1, -20],
        [22, -22, 1, -10],
        [-48, 12, 1, -16],
        [44, 2, 1, -14],
        [-24, 34, 1, -14],
        [4, 10, 1, -16],
        [-8, -12, 1, -18],
      ),
      strew(10, ON_PLATE, pomegranate),
      at(52, 34, dip('#FFFDF6', CLAY), 1.1),
    ),
  ),
  'shashlik-pork': dish('red', skewers(grilled('#B0562A'))),
  'shashlik-chicken': dish(
    'amber',
    skewers([
      grilled('#EDA640'),
      glossy(
        1.5,
        at(-2, 0, row(2, 96, box(0, 0, 7, 34, 3, '#4FA532'))),
        at(-2, 0, row(2, 32, box(0, 0, 7, 34, 3, '#E2331F'))),
      ),
    ]),
  ),
  lyulya: dish(
    'ember',
    skewers(
      glossy(
        3.5,
        crumbed(
          '#54200C',
          box(-2, 0, 154, 26, 13, '#9C4C24'),
          at(-2, 0, row(7, 21, oval(0, 0, 13, 16, ball('#A4532A')))),
        ),
      ),
    ),
  ),
};
