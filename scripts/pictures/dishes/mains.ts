import {
  around,
  at,
  ball,
  beef,
  big,
  blurred,
  bowl,
  box,
  carrot,
  cherryTomato,
  chilli,
  chunk,
  CLAY,
  copies,
  crumbed,
  CRUST,
  cucumber,
  dill,
  dish,
  dollop,
  dot,
  down,
  drizzle,
  type Family,
  glossy,
  grilledChicken,
  groats,
  GZHEL,
  heap,
  herb,
  IN_BOWL,
  lemon,
  lettuce,
  light,
  line,
  lit,
  mottled,
  mushroom,
  mussel,
  oval,
  painted,
  parsley,
  plate,
  plump,
  PORCELAIN,
  potato,
  puddle,
  ring,
  rosemary,
  row,
  scatter,
  shape,
  shine,
  skillet,
  steam,
  stretch,
  times,
} from '../kit';

const mash = [
  plump(
    4,
    shape(
      'M-40 8C-46-8-30-18-22-20C-16-36 14-36 20-22C38-20 46-2 40 10C30 32-30 32-40 8Z',
      '#FCE7A4',
    ),
  ),
  blurred(
    0.8,
    line('M-28-6C-14 12 22 10 30-8M-14-20C-6-8 10-10 14-18M-26 14Q0 26 24 16', '#E2BE68', 2.4),
  ),
  scatter(8, [0, -8, 24, 14], herb),
];
const gherkins = plump(1.5, copies(cucumber, [0, 0], [14, 4], [28, 4]));
const cutlet = glossy(4, crumbed('#6E3010', oval(0, 0, 40, 25, ball('#B4662A'))));
const babyPotato = [
  oval(0, 0, 17, 13, lit('#FCE08A', '#EDB244', '#B4661E')),
  oval(3, 1, 8, 5, '#B9601C50'),
];
const cabbageRoll = [
  glossy(4, box(0, 0, 92, 42, 20, ball('#D3D584'))),
  line('M-38 4Q0-4 38 2M-20 1L-8-14M0-1L14-14M-14 1L0 15M10 0L24 14', '#F1F2C4', 1.8),
  at(0, -2, drizzle('#DC4A1E', 4, 24, 3.6)),
];

const smelt = [
  plump(
    2.6,
    crumbed(
      '#A9581A',
      shape(
        'M-62 0C-48-17 10-17 46-3L66-14 60 0 66 14 46 3C10 17-48 17-62 0Z',
        down('#B9762C', '#EDB858', '#F9DE9C'),
      ),
    ),
  ),
  line('M-42-8Q-36 0-42 9M-20-6L-16 4M-4-6L0 4M12-5L15 3', '#8F4A16', 1.6),
  dot(-51, -2, 3, '#FFF6E0'),
  dot(-51, -2, 1.6, '#33211A'),
];

const drumstick = [
  plump(1.5, box(42, 0, 34, 9, 4, '#F8EDD8'), dot(59, -4, 6, '#F8EDD8'), dot(59, 4, 6, '#F8EDD8')),
  glossy(3.5, mottled('#A04414', shape('M-32 0C-32-28 6-26 36-7V7C6 26-32 28-32 0Z', CRUST))),
];

const pot = [
  row(2, 150, ring(0, 6, 14, 16, '#93482A', 9)),
  painted(
    shape('M-58-34C-100 0-84 66-44 84Q0 98 44 84C84 66 100 0 58-34Z', ball(CLAY.body)),
    line('M-86 18Q0 66 86 18M-82 42Q0 90 82 42', CLAY.trim, 2.5),
    around(26, [0, 14, 92, 41], dot(0, 0, 3, CLAY.trim)),
    shine(-52, 16, 18, 6, -70),
  ),
  plump(3, oval(0, -36, 70, 36, light(CLAY.body, 0.18))),
  oval(0, -36, 60, 28, '#6A2C12'),
  heap(15, [0, -36, 48, 18], beef, big(potato), carrot, beef, mushroom),
  scatter(16, [0, -42, 44, 18], herb),
  at(0, -66, steam, 0.9),
];

export const mains: Family = {
  stroganoff: dish(
    'cocoa',
    plate(
      PORCELAIN,
      at(-36, -8, mash, 1.15),
      glossy(2, at(24, 18, stretch(1.1, 1.25, puddle('#EBC894')))),
      heap(
        17,
        [24, 16, 42, 22],
        stretch(1.15, 0.7, beef),
        stretch(1.1, 0.7, chunk('#A8683A')),
        mushroom,
      ),
      scatter(12, [24, 8, 36, 20], herb),
      at(-54, 36, gherkins),
      at(26, -2, parsley, 1.2),
    ),
  ),
  'cutlet-mash': dish(
    'amber',
    plate(
      GZHEL,
      at(-32, -12, mash, 1.2),
      copies(cutlet, [42, 0, 1, 24], [14, 28, 1.05, 10]),
      at(-60, 30, gherkins),
      at(24, 14, dill, 1.1, 50),
    ),
  ),
  'chicken-buckwheat': dish(
    'cocoa',
    plate(
      PORCELAIN,
      at(-26, -2, groats('#9C6238', 4), 0.82),
      times(5, (i) => glossy(2, at(52 - i * 9, -14 + i * 13, grilledChicken, 1, 16))),
      glossy(2, copies(cherryTomato, [-44, 40, 1.2], [-24, 46, 1.2])),
      at(-26, -20, parsley, 1.4),
    ),
  ),
  'chicken-roast': dish(
    'ember',
    plate(
      PORCELAIN,
      plump(2, around(9, [0, 14, 66, 32], at(0, 0, lettuce, 1, 70), at(0, 0, lettuce, 1, -70))),
      at(34, -30, drumstick, 0.9, -42),
      glossy(
        7,
        mottled(
          '#B0501A',
          shape('M-68 12C-74-36-28-58 8-50C44-44 62-14 58 14C48 46-56 48-68 12Z', CRUST),
        ),
      ),
      at(22, 10, drumstick, 1.1, -30),
      glossy(
        2.5,
        shape(
          'M-54 2C-44-10-22-2-20 16C-20 32-52 34-58 26C-50 22-42 22-38 18C-46 16-56 12-54 2Z',
          CRUST,
        ),
      ),
      plump(2, at(46, 46, lemon)),
      at(-10, 52, rosemary),
    ),
  ),
  golubtsy: dish(
    'green',
    plate(
      PORCELAIN,
      glossy(2, at(0, 14, big(puddle('#D5451C'), 1.55))),
      copies(cabbageRoll, [-24, -16, 1, -16], [34, 4, 1, -22], [-22, 26, 1, -10]),
      at(46, 38, dollop(), 0.9),
      scatter(18, [0, 4, 60, 30], herb),
    ),
  ),
  'pot-roast': dish('ember', pot),
  'fish-fried': dish(
    'blue',
    plate(
      GZHEL,
      copies(smelt, [-4, -24, 1.1, -10], [0, -2, 1.25, -8], [2, 22, 1.25, -6]),
      plump(2, copies(lemon, [34, 46, 1.15], [10, 50, 1.1])),
      at(-34, 46, dill, 1.2, -70),
    ),
  ),
  mussels: dish(
    'blue',
    bowl(
      PORCELAIN,
      '#F1D9A0',
      heap(9, [0, 8, 62, 28], big(mussel, 1.4)),
      scatter(22, IN_BOWL, herb, herb, big(chilli, 0.8)),
      plump(2, at(62, -24, lemon, 1.3)),
    ),
  ),
  potatoes: dish(
    'amber',
    skillet(
      heap(16, [0, 6, 66, 34], babyPotato),
      scatter(26, [0, -2, 62, 32], herb),
      at(4, -16, dill, 1.2, 60),
    ),
  ),
};
