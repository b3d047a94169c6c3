import {
  around,
  type Art,
  at,
  ball,
  barrel,
  berries,
  blurred,
  box,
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
  drum,
  dusting,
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
  wall,
} from '../kit';

const CHOCOLATE = '#5A2A14';
const PINK = '#F9789E';

const sprinkles = ['#FFFFFF', '#FFD83A', '#58C4F0', '#7ED45A'].map((color) => shred(color, 7, 3));

const DOUGH_RING =
  'M-90 0A90 70 0 1 1 90 0A90 70 0 1 1-90 0ZM-25-10A25 14 0 1 0 25-10A25 14 0 1 0-25-10Z';
const ICING =
  'M-84-8C-84-88 84-88 84-8C84 10 74 12 68 22C62 38 48 28 38 36C26 52 10 38 0 40C-14 52-28 44-36 36C-50 30-60 38-68 20C-74 12-84 8-84-8ZM-32-13A32 21 0 1 0 32-13A32 21 0 1 0-32-13Z';

const pyshka = [
  plump(4, mottled('#C9741F', ring(0, 0, 30, 21, ball('#EDAA44'), 23))),
  blurred(3.5, ring(0, -4, 29, 20, '#FFFFFF90', 11)),
  blurred(1.6, crumbed('#F6DDB0', line('M-30-8A31 22 0 0 1 28-12', '#FFFFFF', 9))),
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

const scoop = (color: string, ripple = dark(color, 0.08)): Art => [
  plump(
    4,
    mottled(
      ripple,
      dot(0, 0, 40, color),
      times(7, (i) => oval(i * 12 - 36, 33 - (i - 3) ** 2 * 1.4, 11, 9, color)),
    ),
  ),
  blurred(0.8, line('M-34 16Q-24 26-14 22Q0 30 12 23Q26 26 34 15', dark(color, 0.18), 1.8)),
  shine(-14, -22, 13, 6, -30),
];

const lattice = row(9, 15, line('M0-110V110', '#A9601C', 2.2));
const wafer = (outline: string): Art =>
  plump(
    3,
    painted(shape(outline, barrel('#EDB45C')), copies(lattice, [0, 50, 1, 38], [0, 50, 1, -38])),
  );

const waferStick = plump(
  1.5,
  painted(
    box(0, 0, 13, 90, 3, '#F3CE88'),
    times(6, (i) => line(`M-8 ${i * 16 - 36}l16-9`, CHOCOLATE, 4)),
  ),
);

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
    plate(COBALT, copies(pyshka, [-40, -8], [42, -6], [-32, 30], [36, 30], [0, -14, 1.1, -8])),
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
  'ice-cream-vanilla': dish(
    'blue',
    at(
      0,
      0,
      [
        at(40, -66, waferStick, 1, 26),
        wafer('M-52 6H52L40 96Q0 110-40 96Z'),
        plump(2, at(0, -4, wall(58, 13, 16, barrel('#F0BE6A'), 0.96))),
        at(0, -44, scoop('#FFF6DA'), 1.3),
      ],
      1,
      -6,
    ),
  ),
  'ice-cream-berry': dish(
    'berry',
    at(
      0,
      0,
      [
        wafer('M-42 14H42L4 118Q0 124-4 118Z'),
        at(0, -12, scoop('#A862C4', '#7A3496'), 1.08),
        at(0, -64, scoop('#FB9CB4', '#EE4E72')),
        berries(3, [0, -100, 16, 4]),
      ],
      1,
      18,
    ),
  ),
  'ice-cream-chocolate': dish(
    'amber',
    at(0, 92, drum(40, 11, 4, '#A9CCDD', ball('#DDF0F8'))),
    box(0, 74, 15, 40, 6, barrel('#C4E2EE')),
    oval(0, 4, 82, 20, '#8FB4C6'),
    at(52, -60, waferStick, 1, 28),
    at(0, -52, scoop('#8F5430')),
    copies(scoop('#74391B'), [-35, -10, 0.95, -8], [35, -10, 0.95, 8]),
    strew(16, [0, -42, 52, 32], cube('#EBC48A', 6)),
    plump(3, shape('M-82 4C-64 30 64 30 82 4C78 48 40 66 0 66S-78 48-82 4Z', barrel('#CDE8F2'))),
    shine(-44, 38, 20, 4, 30),
    at(-4, -90, mint, 1.1),
  ),
};
