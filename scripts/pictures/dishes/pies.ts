import {
  appleSlice,
  around,
  type Art,
  at,
  ball,
  barrel,
  bead,
  big,
  block,
  box,
  CELADON,
  chunk,
  copies,
  cube,
  dark,
  dill,
  dish,
  dot,
  type Family,
  glossy,
  grain,
  inside,
  leaf,
  lemon,
  line,
  loaf,
  mottled,
  mushroom,
  oval,
  painted,
  parsley,
  plate,
  plump,
  PORCELAIN,
  rosette,
  row,
  scallion,
  scatter,
  section,
  shape,
  shine,
  shred,
  slate,
  stretch,
  strew,
  times,
  wall,
  wedge,
} from '../kit';

const PASTRY = '#E9A244';
const CRUMB = '#FBE6B4';

const plait = (count: number): Art =>
  glossy(
    1.4,
    row(count, 11, copies(oval(0, 0, 9, 4.4, ball('#F3BC5C')), [0, -3, 1, 32], [5, 3, 1, -32])),
  );
const pastryLeaf = plump(1.4, leaf('#F3BC5C', 1.3));

/** A whole round pie. The toppings are drawn as if from above, within 80 units of the origin. */
const roundPie = (side: string, filling: string, ...toppings: Art[]): Art => [
  painted(
    wall(98, 62, 26, barrel(side), 0.92),
    around(44, [0, 6, 94, 62], line('M0 0V20', dark(side, 0.25), 2)),
  ),
  stretch(1, 0.63, [
    painted(dot(0, 0, 92, filling), toppings),
    glossy(2.6, rosette(24, at(0, -90, oval(0, 0, 15, 10, ball(PASTRY)), 1, -28))),
  ]),
];

const strips = plump(1.8, row(5, 35, box(0, 0, 13, 190, 4, barrel('#F3BC5C'))));

const COULIBIAC = 'M-50 26C-60-50 60-50 50 26Q48 38 0 38T-50 26Z';

const cabbagePiece = block(
  section(
    [
      [5, '#D9822B'],
      [6, CRUMB],
      [26, '#C9B24E'],
      [8, CRUMB],
      [4, '#D9822B'],
    ],
    scatter(
      90,
      [0, 24, 64, 10],
      shred('#F2E49A', 15, 2.8),
      shred('#9CB248', 14, 2.8),
      shred('#E6D070', 14, 2.8),
      shred('#F08A2A', 9, 2),
    ),
  ),
  '#DD8A2C',
  shine(-24, -4, 22, 5),
  copies(plait(8), [-13, 8, 1, 14], [11, -8, 1, 14]),
);

export const pies: Family = {
  'pie-cherry': dish(
    'berry',
    roundPie(
      '#F4F0E8',
      '#7E0A22',
      strew(70, [0, 0, 82, 82], bead('#C4122F', 9)),
      copies(strips, [0, 0, 1, 40], [0, 0, 1, -50]),
    ),
  ),
  'pie-apple': dish(
    'green',
    roundPie(
      '#C9402E',
      '#B9651F',
      [16, 10, 5].map((count, i) =>
        rosette(count, plump(1.2, at(0, i * 24 - 64, appleSlice, 1.25 - i * 0.15, -32))),
      ),
      scatter(70, [0, 0, 74, 74], grain('#8A4416', 1.3)),
    ),
    at(70, 58, [
      glossy(
        3,
        shape('M0-18C24-32 36 2 18 22Q10 29 0 25Q-10 29-18 22C-36 2-24-32 0-18Z', ball('#9CCB3C')),
      ),
      line('M0-16Q0-26 4-31', '#6E4220', 3),
      at(14, -28, leaf('#3E9B35', 0.8), 1, -20),
    ]),
  ),
  quiche: dish(
    'teal',
    roundPie(
      '#DD9A44',
      '#FBDC78',
      mottled('#E29A2C', dot(0, 0, 90, '#FCE088')),
      strew(22, [0, 0, 72, 72], cube('#CE5A42', 15), big(mushroom, 1.15), big(scallion, 1.7)),
      rosette(3, line('M-44-76L44 76', '#A9601C70', 2)),
      at(0, 8, parsley, 1.8),
    ),
  ),
  'pie-cabbage': dish('green', plate(CELADON, at(0, 4, cabbagePiece, 1.12))),
  'pie-meat': dish(
    'red',
    plate(
      PORCELAIN,
      at(
        0,
        6,
        wedge(
          section(
            [
              [5, '#C9701F'],
              [7, CRUMB],
              [30, '#6A3018'],
              [8, CRUMB],
              [4, '#D9822B'],
            ],
            times(3, (i) =>
              strew(
                26,
                [0, 18 + i * 8, 84, 3],
                chunk('#9C5630', 0.42),
                chunk('#84422A', 0.36),
                chunk('#A8643A', 0.4),
                cube('#EBCB8A', 5),
              ),
            ),
          ),
          '#D9822B',
          at(28, -9, plait(6), 1.1, 42),
          copies(pastryLeaf, [-34, 10, 1, 170], [-4, 8, 1, 10], [-12, -4, 0.9, -50]),
        ),
        1.1,
      ),
      at(48, 52, parsley, 1.5),
    ),
  ),
  'pie-fish': dish(
    'blue',
    slate(
      at(-38, 12, [
        loaf(COULIBIAC, '#DD8A2C'),
        at(50, -46, plait(8), 1.05, -26),
        copies(pastryLeaf, [68, -16, 0.9, -50], [100, -32, 0.9, -50]),
        shape(COULIBIAC, '#CE7C2A'),
        big(shape(COULIBIAC, CRUMB), 0.93),
        at(
          0,
          1,
          inside(
            shape(COULIBIAC, '#000000'),
            at(
              0,
              -34,
              section(
                [
                  [20, '#3F7F2E', '#6DAA44'],
                  [32, '#FB8650'],
                  [22, '#FFF6DC', '#F6CE58'],
                ],
                at(0, 35, row(7, 15, line('M-3-13Q5 0-3 13', '#FFD2B0', 2))),
              ).art,
            ),
          ),
          0.78,
        ),
      ]),
      plump(2, at(70, 36, lemon, 1.25)),
      at(38, 44, dill, 1.2, -70),
    ),
  ),
};
