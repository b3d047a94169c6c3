import {
  around,
  type Art,
  at,
  ball,
  barrel,
  blurred,
  box,
  CHOCOLATE,
  chunk,
  COBALT,
  copies,
  crumbed,
  CRUST,
  cube,
  dark,
  dish,
  dot,
  drizzle,
  dusting,
  fade,
  type Family,
  glossy,
  grainy,
  GZHEL,
  light,
  line,
  lit,
  mint,
  mottled,
  outward,
  oval,
  painted,
  pistachio,
  plate,
  plump,
  PORCELAIN,
  raspberry,
  ring,
  row,
  scatter,
  shape,
  shine,
  shred,
  slate,
  STONE,
  strawberry,
  strew,
  swirl,
  times,
} from '../kit';

const PINK = '#F9789E';

const sprinkles = ['#FFFFFF', '#FFD83A', '#58C4F0', '#7ED45A'].map((color) => shred(color, 7, 3));

const DOUGH_RING =
  'M-90 0A90 70 0 1 1 90 0A90 70 0 1 1-90 0ZM-25-10A25 14 0 1 0 25-10A25 14 0 1 0-25-10Z';
const ICING =
  'M-84-8C-84-88 84-88 84-8C84 10 74 12 68 22C62 38 48 28 38 36C26 52 10 38 0 40C-14 52-28 44-36 36C-50 30-60 38-68 20C-74 12-84 8-84-8ZM-32-13A32 21 0 1 0 32-13A32 21 0 1 0-32-13Z';

const pyshka = [
  plump(4, mottled('#BE661A', ring(0, 0, 29, 20, ball('#E59A34'), 27))),
  fade(0.6, blurred(3, line('M-31-1A30 21 0 1 1 10 16', '#FFFFFF', 9))),
  around(
    14,
    [0, -3, 29, 19],
    ...[30, 31, 32].map((count) => scatter(count, [0, 0, 10, 7], dot(0, 0, 0.45, '#FFFFFF'))),
  ),
];

const eclair = (icing: string, ...toppings: Art[]): Art => [
  plump(3, box(0, 16, 156, 30, 15, CRUST)),
  plump(1.4, at(0, 12, row(11, 13, oval(0, 0, 9, 8, '#FFF4D2')))),
  plump(3, box(0, -6, 158, 36, 18, CRUST)),
  glossy(2.6, box(0, -10, 146, 28, 14, icing)),
  at(0, -10, toppings),
];

const macaron = (color: string): Art => {
  const foot = crumbed(dark(color, 0.15), box(0, 0, 84, 7, 3.5, color));
  return [
    plump(2.5, box(0, 16, 84, 22, 11, barrel(color))),
    at(0, 9, foot),
    plump(1.2, box(0, 2, 78, 10, 5, '#FFF6E0')),
    at(0, -5, foot),
    plump(2, shape('M-42-9C-44-34 44-34 42-9Q0-2-42-9Z', ball(color))),
    shine(-14, -20, 14, 3, -8),
  ];
};

const MOCHI = 'M-38 8C-40-38 40-38 38 8C36 34-36 34-38 8Z';
const mochi = (color: string, ...layers: Art[]): Art => [
  plump(4.5, shape(MOCHI, lit(light(color, 0.5), color, color))),
  layers,
];
const flour = dusting([-4, -12, 20, 8]);

const cookie = [
  plump(
    3.5,
    crumbed(
      '#BE7A30',
      oval(0, 5, 48, 35, '#B9732C'),
      oval(0, 0, 48, 34, outward('#F2C67A', '#E9B260', '#D2903E')),
    ),
  ),
  strew(9, [0, -1, 38, 25], chunk(CHOCOLATE, 0.46), chunk(CHOCOLATE, 0.34)),
];

export const sweets: Family = {
  donut: dish(
    'violet',
    at(
      0,
      0,
      [
        plump(8, shape(DOUGH_RING, ball('#EDAE50'))),
        glossy(4, shape(ICING, PINK)),
        plump(
          0.8,
          around(
            9,
            [0, -14, 57, 37],
            ...[4, 5, 3].map((count) => scatter(count, [0, 0, 19, 12], ...sprinkles)),
          ),
        ),
      ],
      1.1,
      -12,
    ),
  ),
  pyshki: dish(
    'blue',
    plate(
      COBALT,
      dusting([0, 34, 76, 26]),
      copies(pyshka, [-40, -8, 1.15, -8], [42, -4, 1.15, 10], [-2, 26, 1.25, -4]),
    ),
  ),
  eclair: dish(
    'cocoa',
    plate(
      PORCELAIN,
      at(-6, -18, eclair('#D98A2C', drizzle('#FFF6E0', 8, 16, 2)), 1, -14),
      at(6, 24, eclair(CHOCOLATE, drizzle('#FFF6E0', 8, 16, 2)), 1.05, -14),
    ),
  ),
  'eclair-pistachio': dish(
    'green',
    plate(
      STONE,
      copies(
        eclair(
          '#A9D066',
          strew(16, [0, 0, 64, 8], pistachio, cube('#4E8A2A', 5)),
          glossy(1.2, at(0, -4, row(3, 40, raspberry))),
        ),
        [6, -18, 1, 14],
        [-6, 24, 1.05, 14],
      ),
    ),
  ),
  macarons: dish(
    'violet',
    plate(
      PORCELAIN,
      at(44, -6, macaron('#B99AE6'), 0.95, 8),
      at(-34, 22, macaron('#9CD276')),
      at(-30, -20, macaron('#FBD24E'), 1, 3),
      at(-35, -62, macaron(PINK), 1, -5),
      at(40, 36, macaron('#EE4E72'), 1, -10),
    ),
  ),
  mochi: dish(
    'berry',
    slate(
      at(-44, -12, mochi('#B4D888', flour), 1.1),
      at(38, -14, mochi('#FCD878', flour), 1.1),
      at(-42, 28, mochi('#FBB4C8', flour), 1.05),
      at(
        38,
        26,
        mochi(
          '#FBB4C8',
          oval(0, 2, 30, 21, '#FFF8EC'),
          at(0, 1, [
            shape(
              'M0-16C10-14 18 4 14 12Q0 20-14 12C-18 4-10-14 0-16Z',
              outward('#FFD9D2', '#F9707A', '#E21E34'),
            ),
            line('M0-8V10', '#FFF0EA', 2.5),
          ]),
        ),
        1.1,
      ),
      at(-2, 46, mint),
    ),
  ),
  cookies: dish(
    'cocoa',
    plate(
      GZHEL,
      copies(
        cookie,
        [-34, 14],
        [-38, -2, 1, -4],
        [-32, -18, 1, 5],
        [-36, -34, 1, -3],
        [46, -2, 0.95, 30],
        [24, 32, 1.05, -8],
      ),
    ),
  ),
  cupcake: dish(
    'teal',
    plump(4, grainy('#B9701F', oval(0, 16, 64, 28, ball('#E5A44C')))),
    plump(
      3,
      painted(
        shape(
          `M-64 22${'q8-8 16 3'.repeat(4)}${'q8-11 16-3'.repeat(4)}L46 92Q0 108-46 92Z`,
          barrel('#62C4CE'),
        ),
        times(7, (i) => line(`M${(i - 3) * 16} 24L${(i - 3) * 11.5} 104`, '#1C7A8870', 2.2)),
      ),
    ),
    at(0, 0, swirl('#FBA4BE'), 1.2),
    scatter(18, [0, -22, 42, 28], ...sprinkles),
    glossy(2, at(4, -82, strawberry, 1.6, 14)),
  ),
};
