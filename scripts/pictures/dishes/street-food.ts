import {
  type Art,
  at,
  ball,
  barrel,
  bead,
  big,
  blurred,
  bowl,
  box,
  CELADON,
  chickpea,
  chunk,
  COBALT,
  copies,
  crumbed,
  CRUST,
  cube,
  cucumber,
  dark,
  dip,
  dish,
  dot,
  down,
  drizzle,
  fade,
  type Family,
  glossy,
  grain,
  grainy,
  grillMarks,
  heap,
  herb,
  IN_BOWL,
  lettuce,
  light,
  line,
  lit,
  mottled,
  oval,
  painted,
  parsley,
  plate,
  plump,
  PORCELAIN,
  ring,
  row,
  scatter,
  score,
  sesame,
  shape,
  shine,
  shred,
  slab,
  stretch,
  strew,
  times,
  tomato,
} from '../kit';

const LAVASH = '#F4DBA4';

/** An upright roll of flatbread, cut open at the top. */
const wrap = (bread: string, ...filling: Art[]): Art => [
  plump(
    4,
    painted(
      shape('M-38-50V62C-38 92 38 92 38 62V-50Z', bread),
      mottled(dark(bread, 0.22), box(0, 16, 78, 150, 0, barrel(bread))),
      blurred(
        1,
        times(5, (i) => line(`M-30 ${i * 18 + 2}l58-14`, '#7A38108C', 4)),
      ),
    ),
  ),
  oval(0, -50, 39, 29, light(bread, 0.35)),
  oval(0, -50, 34, 24, dark(bread, 0.5)),
  plump(1.5, copies(lettuce, [-18, -66, 0.85, -35], [16, -68, 0.85, 30])),
  heap(11, [0, -48, 26, 16], ...filling),
];

const paper = plump(
  2.5,
  painted(
    shape('M-42 14L4 34 42 8V70C42 98-42 98-42 70Z', barrel('#D5362A')),
    line('M-42 22L4 42 42 16', '#FFF6E4', 4),
    line('M4 42L-30 90', '#00000030', 1.5),
  ),
);
const greens = cube('#7CC455', 11);
const diced = cube('#E8321F', 12);

const hotDog = [
  plump(5, box(0, -18, 176, 48, 24, ball('#D98A30'))),
  glossy(
    4,
    shape(
      'M-94-22Q0-8 94-22C114-22 114 10 96 12Q0 26-96 12C-114 10-114-22-94-22Z',
      down('#D9552E', '#A82E18'),
    ),
  ),
  plump(1.4, at(0, 15, row(6, 26, cucumber))),
  plump(
    5,
    shape(
      'M-76 12Q0 24 76 12C98 12 96 50 70 54Q0 64-70 54C-96 50-98 12-76 12Z',
      down('#F9CE78', '#E59A38', '#D07E28'),
    ),
  ),
  shine(-28, 30, 36, 4, 3),
  at(0, -2, drizzle('#FFD01E', 7, 10, 3.6), 1.6),
  strew(14, [0, -4, 70, 11], cube('#F0BE64', 6)),
];

const baguetteSandwich = [
  plump(4, box(0, 30, 216, 40, 20, CRUST)),
  plump(2, at(0, 16, row(8, 26, at(0, 0, lettuce, 0.9, 170)))),
  glossy(
    2,
    at(
      0,
      10,
      row(5, 40, [oval(0, 0, 24, 14, '#E9867E'), line('M-18 4Q0 14 18 2', '#FBD0C4', 2.4)]),
    ),
  ),
  glossy(
    2,
    at(0, 2, row(4, 48, oval(0, 0, 20, 11, '#FFF8E4'))),
    at(0, -1, row(3, 48, stretch(1.5, 1, tomato))),
  ),
  plump(4, mottled('#BE6A22', shape('M-110-8C-112-42-70-46 0-46S112-42 110-8Q0 2-110-8Z', CRUST))),
  at(0, -28, row(4, 46, score)),
];

const clubHalf = [
  plump(2.5, slab('M-62 0L8-40 62 0Z', lit('#F6D48A', '#E3A445'), 4)),
  line('M-26-6L6-28M-2-4L20-20M22-4L32-12', '#A9581A80', 3.5),
  box(0, 30, 120, 52, 4, '#8F4A1E'),
  copies(
    [
      plump(
        1.5,
        box(0, 26, 132, 13, 5, '#CE8634'),
        grainy('#E9C88A', box(0, 26, 124, 10, 4, '#FCEBC0')),
      ),
      plump(1, at(0, 16, row(8, 16, oval(0, 0, 11, 6, ball('#6DBE38'))))),
    ],
    [0, 32],
    [0, 4],
  ),
  glossy(
    1.2,
    box(0, 41, 128, 9, 4.5, '#EE948A'),
    shape('M-50 35H40L-4 50Z', '#FFC628'),
    at(0, 13, row(3, 41, box(0, 0, 42, 9, 4.5, '#E8321F'))),
  ),
  plump(1.5, box(0, 3, 132, 12, 5, '#CE8634'), box(0, 3, 124, 9, 4, '#FCEBC0')),
  line('M4-18V-62', '#EBC48A', 2.6),
  at(4, -48, bead('#7C9A2E', 8)),
];

const falafel = plump(4, crumbed('#5E2C10', dot(0, 0, 24, ball('#B06C2A'))));
const falafelHalf = [falafel, crumbed('#D2CE6A', oval(0, -2, 19, 18, '#7FA632'))];
const pita = plump(
  2,
  painted(shape('M0 30L-28-26Q0-42 28-26Z', ball('#F4D596')), fade(0.5, grillMarks(4, 14))),
);

export const streetFood: Family = {
  shawarma: dish(
    'ember',
    at(
      0,
      0,
      [
        wrap(LAVASH, chunk('#C9782E', 0.8), diced, chunk('#A4532A', 0.75), greens),
        at(0, -56, drizzle('#FFFBEC', 3, 20, 3.4)),
        paper,
      ],
      1.15,
      32,
    ),
  ),
  'shawarma-cheese': dish(
    'violet',
    copies(
      [
        wrap('#F9B838', chunk('#B4622A', 0.75), diced, cube('#FFE070')),
        glossy(
          2,
          shape(
            'M-24-40Q0-50 26-42Q26-30 16-28V-8C16 2 5 2 5-8Q4-24-6-22C-6-10-18-12-17-24Q-26-28-24-40Z',
            '#FFE27A',
          ),
        ),
      ],
      [-34, -2, 1, -14],
      [36, 8, 1, 20],
    ),
  ),
  'wrap-green': dish(
    'amber',
    copies(
      wrap('#9CC456', chunk('#F6DCAC', 0.75), diced, shred('#F47B1C'), cube('#FFF9E8')),
      [30, -22, 1, -38],
      [-22, 26, 1, -48],
    ),
  ),
  'hot-dog': dish('red', at(0, -8, hotDog, 1, -22)),
  'sandwich-baguette': dish('green', at(0, 0, baguetteSandwich, 1, -22)),
  'sandwich-club': dish(
    'teal',
    plate(CELADON, copies(clubHalf, [30, -38, 0.92, 5], [-20, -4, 1, -3])),
  ),
  falafel: dish(
    'green',
    plate(
      PORCELAIN,
      plump(2, copies(lettuce, [-66, 4, 1.3, -70], [-40, -26, 1.3, -30], [56, -18, 1.3, 50])),
      copies(falafel, [-18, -18], [30, -16], [-48, 12], [6, -38], [4, 4]),
      copies(falafelHalf, [-24, 36], [20, 36]),
      at(66, 24, dip('#F3DFB4', COBALT), 1.1),
      scatter(18, [-4, -12, 48, 26], sesame),
    ),
  ),
  hummus: dish(
    'teal',
    bowl(
      COBALT,
      '#EBC98A',
      copies(pita, [36, -42, 1, 16], [64, -28, 0.95, 44]),
      plump(3, ring(0, 6, 62, 31, '#F4DAA2', 18)),
      oval(0, 8, 50, 23, ball('#E0B020')),
      plump(2.5, ring(0, 6, 30, 14, '#F4DAA2', 12)),
      heap(8, [0, 4, 20, 9], big(chickpea)),
      scatter(46, IN_BOWL, grain('#C9381A', 1.6), grain('#C9381A', 1.2), herb),
      at(-22, -2, parsley, 1.4),
    ),
  ),
};
