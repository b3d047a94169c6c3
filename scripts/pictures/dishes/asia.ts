import {
  at,
  ball,
  big,
  bowl,
  box,
  broccoli,
  carrot,
  CELADON,
  chilli,
  chopsticks,
  chunk,
  COBALT,
  copies,
  crumbed,
  cube,
  dip,
  dish,
  down,
  type Family,
  glossy,
  grain,
  grainy,
  groats,
  heap,
  IN_BOWL,
  LACQUER,
  lemon,
  lettuce,
  lime,
  line,
  mint,
  oval,
  pea,
  pepper,
  plate,
  plump,
  potato,
  puddle,
  row,
  scallion,
  scatter,
  shape,
  shred,
  slab,
  STONE,
  stretch,
  strew,
  times,
} from '../kit';

const RICE = '#FBF7EC';

const katsu = times(5, (i) =>
  plump(
    2,
    at(i * 19 - 38, 0, [
      box(2, 1, 19, 52 - Math.abs(i - 2) * 6, 6, '#FBEBD0'),
      crumbed('#A9581A', box(-2, 0, 16, 54 - Math.abs(i - 2) * 6, 6, '#E8A440')),
    ]),
  ),
);

const springRoll = [
  glossy(3.5, grainy('#C9741F', box(0, 0, 112, 30, 13, '#EBAE4C'))),
  line('M-14-14Q4-2 8 14M18-14Q34-4 38 14', '#B4661E', 1.4),
  oval(-49, 0, 9, 14, '#F9DFA2'),
  scatter(12, [-49, 0, 5, 10], grain('#F0701A', 3.4), grain('#5EA836', 3.4)),
];

const tempura = [
  glossy(1.5, shape('M0-46L-16-74Q-4-74 0-62Q6-76 18-72Z', ball('#F0502A'))),
  plump(
    4,
    crumbed(
      '#D98E2A',
      shape('M-8-50H8C20-20 24 20 14 42C6 54-14 52-17 36C-12 10-14-20-8-50Z', '#F9D272'),
    ),
  ),
  plump(0.8, scatter(20, [2, 4, 13, 42], grain('#FDE6A4', 3.2))),
];

const pod = [
  shape(
    'M-28 4Q-22-10-12-8Q-6-12 2-9Q12-12 18-6Q26-6 30-2Q22 10 12 7Q4 11-4 7Q-14 12-28 4Z',
    down('#93CF4E', '#4E9A2C'),
  ),
  row(3, 14, oval(0, -1, 5.5, 4.5, ball('#9AD455'))),
];

export const asia: Family = {
  'katsu-curry': dish(
    'amber',
    plate(
      STONE,
      glossy(2.5, at(18, 20, stretch(1.3, 1.4, puddle(ball('#B4681C'))))),
      at(-34, -8, groats(RICE, 5.5), 0.72),
      strew(7, [34, 34, 38, 12], carrot, potato),
      at(18, 0, katsu, 1.05, 14),
      scatter(9, [14, -2, 36, 14], scallion),
    ),
  ),
  'curry-green': dish(
    'green',
    bowl(
      STONE,
      '#BFCD6A',
      strew(16, IN_BOWL, chunk('#F4E0B4', 1.1), shred('#E2331F', 22, 5), broccoli, pea),
      strew(6, IN_BOWL, chilli),
      at(0, 2, mint, 1.3),
      plump(2, at(60, -22, lime, 1.2)),
    ),
  ),
  'rice-fried': dish(
    'ember',
    bowl(
      LACQUER,
      '#B98434',
      at(0, 2, groats('#EDC26A', 3.8), 1.22),
      strew(36, [0, -2, 72, 38], pea, cube('#F47B1C', 9), chunk('#FFDE58', 0.55), scallion),
    ),
  ),
  'rice-plain': dish(
    'teal',
    bowl(
      COBALT,
      '#D9D2C0',
      at(0, 0, groats(RICE, 3.8), 1.22),
      scatter(18, [0, -24, 22, 11], pepper),
    ),
    at(30, 30, chopsticks, 1.25, -22),
  ),
  'spring-rolls': dish(
    'green',
    plate(
      CELADON,
      plump(2, copies(lettuce, [-50, -16, 1.4, -50], [46, -22, 1.4, 40])),
      copies(springRoll, [-8, -8, 1, -14], [2, 24, 1, -14], [4, -6, 1, -32]),
      at(66, 38, dip('#EE4A1C'), 1.05),
    ),
  ),
  tempura: dish(
    'blue',
    plate(
      STONE,
      plump(1.5, slab('M-70-6L10-38 74 8-8 50Z', '#FBF6EA', 1)),
      copies(tempura, [-38, -4, 0.95, -8], [-6, -4, 1, 14], [26, 2, 0.95, 36]),
      at(64, 40, dip('#6A3012', LACQUER)),
      plump(2, at(-62, 40, lemon)),
    ),
  ),
  edamame: dish(
    'green',
    bowl(
      STONE,
      '#2E5A20',
      heap(15, [0, 8, 62, 30], big(pod, 1.1)),
      scatter(36, [0, -4, 60, 28], box(0, 0, 2, 2, 0.4, '#FFFFFF')),
    ),
  ),
};
