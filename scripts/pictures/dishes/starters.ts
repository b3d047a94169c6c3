import {
  around,
  at,
  basil,
  bead,
  big,
  block,
  CLAY,
  copies,
  dill,
  dish,
  dot,
  down,
  drizzle,
  type Family,
  garlic,
  glossy,
  grain,
  heap,
  line,
  oval,
  parsley,
  pepper,
  plate,
  plump,
  pomegranate,
  PORCELAIN,
  rosette,
  scatter,
  section,
  shape,
  shred,
  STONE,
  stretch,
  strew,
  tomato,
} from '../kit';

const furCoat = section([
  [14, '#A3154E', '#D0407A'],
  [5, '#FBD9E4'],
  [11, '#F47B1C', '#FFA346'],
  [5, '#FFF8E8'],
  [11, '#F6DE96', '#E2BE68'],
  [10, '#B49A8C', '#7C7078'],
]);

const gherkin = [
  glossy(
    3,
    shape(
      'M-38 0C-38-18-10-14 4-14S40-16 40 2C40 18 10 14 0 14S-38 18-38 0Z',
      down('#8FA83A', '#4E7424'),
    ),
  ),
  line('M-28-3Q0-7 30-2M-26 6Q0 4 28 7', '#B9C96480', 1.6),
  scatter(14, [0, 0, 32, 9], dot(0, 0, 1.3, '#3A5A1A')),
];

export const starters: Family = {
  'salad-caprese': dish(
    'red',
    plate(
      STONE,
      around(
        14,
        [0, 6, 58, 31],
        glossy(2, stretch(2.2, 1.8, tomato)),
        glossy(2, oval(0, 0, 22, 18, '#FFFDF4')),
      ),
      plump(
        1.5,
        around(5, [0, 2, 58, 30], at(0, 0, basil, 1.1, -40)),
        at(0, 2, rosette(4, at(13, -4, basil, 1.2))),
      ),
      scatter(30, [0, 6, 74, 42], pepper),
    ),
  ),
  'salad-herring': dish(
    'violet',
    plate(
      PORCELAIN,
      block(
        furCoat,
        '#B01C58',
        scatter(50, [0, 0, 46, 16], shred('#D9528A', 10, 2), shred('#8A0F3E', 10, 2)),
        at(0, 0, drizzle('#FFF8E8', 5, 20)),
        strew(20, [0, -3, 18, 8], grain('#FFD23E', 3.4)),
        at(4, -8, parsley, 1.4),
      ),
      at(66, 44, dill, 1.1, 60),
    ),
  ),
  pickles: dish(
    'green',
    plate(
      CLAY,
      heap(
        46,
        [-34, -16, 34, 18],
        shred('#F6ECB4'),
        shred('#E6D68A'),
        shred('#FBF4D0'),
        shred('#F7923A', 16, 2.6),
      ),
      strew(5, [-34, -24, 24, 12], big(pomegranate)),
      glossy(3, copies(bead('#E23A1C', 21), [28, -24], [62, -4])),
      copies(gherkin, [-40, 24, 1.05, 20], [10, 14, 1.1, -24], [20, 40, 1.1, -12]),
      at(68, 32, garlic, 0.85),
      at(-22, 44, dill, 1.3, -70),
    ),
  ),
};
