import {
  type Art,
  at,
  avocado,
  banana,
  barrel,
  basil,
  bead,
  berries,
  blurred,
  bowl,
  box,
  CELADON,
  cherryTomato,
  chunk,
  copies,
  crumbed,
  CRUST,
  cube,
  dill,
  dish,
  dollop,
  dot,
  egg,
  type Family,
  glossy,
  grain,
  grainy,
  GZHEL,
  heap,
  herb,
  IN_BOWL,
  lemon,
  lettuce,
  mint,
  mottled,
  outward,
  oval,
  pepper,
  plate,
  plump,
  PORCELAIN,
  puddle,
  row,
  salmon,
  scallion,
  scatter,
  sesame,
  shape,
  shred,
  STONE,
  stretch,
  strew,
  times,
} from '../kit';

const syrnik = plump(
  2.5,
  box(0, 8, 70, 46, 22, barrel('#F8DE9E')),
  mottled('#A9531A', oval(0, 0, 32, 19, outward('#D9822B', '#E39A3A', '#F6CF7C'))),
);
const dranik = plump(
  2.5,
  crumbed('#A9531A', oval(0, 0, 44, 29, outward('#F6C95E', '#ECAE44', '#B9651F'))),
  scatter(34, [0, 0, 37, 23], shred('#FBDF8E', 12, 1.8), shred('#B9651F', 10, 1.5)),
);

const toast = (spread: string, ...toppings: Art[]): Art =>
  at(
    0,
    2,
    [
      plump(
        3,
        box(0, 10, 156, 84, 36, '#9C5620'),
        box(0, 0, 156, 82, 36, CRUST),
        grainy('#D9993E', box(0, 0, 146, 72, 32, '#F6D794')),
      ),
      glossy(2, stretch(1.36, 1.25, puddle(spread))),
      toppings,
    ],
    1,
    -10,
  );

const waffle = stretch(1, 0.62, [
  at(0, 18, box(0, 0, 112, 112, 14, '#B9701F'), 1, 32),
  at(
    0,
    0,
    [
      box(0, 0, 112, 112, 14, '#F4C060'),
      times(4, (i) =>
        at(
          0,
          i * 25 - 37.5,
          row(4, 25, [box(0, 0, 18, 18, 3, '#A95E18'), box(2, 2.5, 14, 13, 2, '#DE9836')]),
        ),
      ),
    ],
    1,
    32,
  ),
]);

export const breakfasts: Family = {
  syrniki: dish(
    'berry',
    plate(
      CELADON,
      copies(syrnik, [4, -26], [-42, 2], [24, 10]),
      scatter(70, [-4, -8, 54, 24], dot(0, 0, 0.9, '#FFFFFF')),
      at(62, 30, dollop()),
      berries(6, [-18, 46, 34, 8]),
      at(22, 4, mint, 0.8),
    ),
  ),
  draniki: dish(
    'amber',
    plate(
      GZHEL,
      copies(dranik, [-30, -14], [32, -12], [-34, 20], [22, 22]),
      at(6, 0, dollop(), 1.1),
      scatter(14, [0, 6, 56, 28], scallion),
    ),
  ),
  porridge: dish(
    'blue',
    bowl(
      GZHEL,
      '#F1DFB8',
      plump(0.8, scatter(130, IN_BOWL, grain('#FBF0D6', 4), grain('#E2C894', 4))),
      blurred(2, at(-16, 6, puddle('#FFD24E'), 0.55)),
      glossy(1.5, at(-16, 2, cube('#FFE98A', 22))),
      berries(8, [40, 6, 26, 22]),
    ),
  ),
  omelette: dish(
    'amber',
    plate(
      STONE,
      plump(2, copies(lettuce, [44, 34, 1.1, 100], [20, 44, 1, 150])),
      at(
        -4,
        0,
        [
          plump(2, oval(0, 18, 76, 16, '#F7C63E')),
          strew(12, [0, 21, 60, 5], cube('#EE8C86'), cube('#E8321F', 11), basil),
          glossy(5, mottled('#EBA22C', shape('M-78 16C-72-58 72-58 78 16Q0 20-78 16Z', '#FFDB58'))),
          scatter(16, [0, -10, 50, 18], scallion, herb),
        ],
        1,
        -12,
      ),
      glossy(2, copies(cherryTomato, [54, 34, 1.3], [34, 46, 1.3])),
    ),
  ),
  granola: dish(
    'violet',
    bowl(
      CELADON,
      '#FFFAF0',
      heap(
        44,
        [-30, 8, 44, 32],
        chunk('#CE8E3E', 0.42),
        grain('#EFCB8A', 5),
        chunk('#A8662A', 0.36),
      ),
      strew(3, [24, -16, 22, 8], banana),
      berries(10, [42, 14, 30, 20]),
      at(12, 0, mint, 0.8),
    ),
  ),
  'toast-avocado': dish(
    'green',
    plate(
      PORCELAIN,
      toast(
        '#8DBF3F',
        times(6, (i) => plump(1.2, at(-48 + i * 12, 0, avocado, 1.35, -75))),
        glossy(2.5, at(36, -2, egg, 1.6)),
        scatter(26, [0, 0, 58, 24], pepper, sesame, grain('#DD2018', 2)),
      ),
    ),
  ),
  'toast-salmon': dish(
    'teal',
    plate(
      STONE,
      toast(
        '#FFFBF0',
        times(4, (i) => glossy(2, at(-42 + i * 28, -2, stretch(2.6, 2, salmon), 1, -70))),
        strew(8, [0, 0, 52, 18], bead('#6C8430', 3.2)),
        copies(dill, [-18, -6, 1, 50], [30, 0, 1, -30]),
      ),
      plump(2, at(62, 44, lemon, 1.1)),
    ),
  ),
  waffle: dish(
    'berry',
    plate(
      PORCELAIN,
      plump(2, at(0, 10, waffle, 1.08)),
      plump(2, at(0, -8, waffle, 1.04)),
      at(0, -22, dollop(), 1.35),
      berries(4, [-34, -8, 16, 10]),
      berries(4, [34, -4, 16, 10]),
      at(14, -40, mint, 0.7),
    ),
  ),
};
