import {
  across,
  type Art,
  at,
  ball,
  bead,
  big,
  box,
  COBALT,
  copies,
  crumbed,
  cube,
  dark,
  dill,
  dip,
  dish,
  dot,
  down,
  fade,
  type Family,
  garlic,
  type Glaze,
  glossy,
  grain,
  heap,
  herb,
  light,
  line,
  mottled,
  oval,
  painted,
  pepper,
  plate,
  plump,
  PORCELAIN,
  ring,
  rosemary,
  rosette,
  row,
  scallion,
  scatter,
  sesame,
  shape,
  skillet,
  slab,
  slate,
  STONE,
  stretch,
  strew,
  times,
} from '../kit';

const KETCHUP = '#D5261A';
const MAYONNAISE = '#FFFBEC';
const CHEESE = '#FFB81E';

const chip = (length: number): Art => [
  box(0, 0, 13, length, 2.5, down('#F0B034', '#FFDB68', '#F9C846')),
  box(4.5, 0, 4, length, 2, '#D98F2290'),
];

const standingChips = (count: number, y: number): Art =>
  times(count, (i) => {
    const side = i - (count - 1) / 2;
    return plump(
      1.4,
      at(
        side * 13,
        y + ((i * 7) % 5) * 5 + Math.abs(side) * 2,
        chip(110),
        1,
        side * 5 + ((i * 5) % 3) * 3 - 3,
      ),
    );
  });

const stripes = (outline: Art, color: string): Art =>
  plump(
    3,
    painted(
      outline,
      times(7, (i) => at(0, 520, box(0, -480, 13, 170, 0, color), 1, (i - 3) * 3.1)),
      box(0, 40, 160, 150, 0, across('#3A100020', '#FFFFFF20', '#3A100000', '#3A100050')),
    ),
  );

const basket = (color: string, ...layers: Art[]): Art => [
  slab('M-84-30H84L98 34H-98Z', dark(color, 0.4), 4),
  plump(
    2,
    painted(
      shape('M-100 30L-92-46-40-38 0-56 44-38 94-48 100 30Z', '#FFF6E4'),
      fade(0.35, [
        row(9, 24, box(0, 0, 12, 130, 0, color)),
        times(4, (i) => box(0, i * 24 - 48, 210, 12, 0, color)),
      ]),
    ),
  ),
  layers,
  plump(
    2.5,
    slab('M-99 32Q0 42 99 32L84 72Q0 80-84 72Z', down(light(color, 0.1), dark(color, 0.15)), 3),
  ),
  line('M-90 52Q0 62 90 52', '#FFF6E4', 3),
];

const nugget = plump(
  3.5,
  crumbed(
    '#BE6A1C',
    shape(
      'M-30-4C-32-22-10-24 2-19C16-24 32-16 30 2C30 20 12 22 0 18C-14 24-30 14-30-4Z',
      ball('#F2B244'),
    ),
  ),
);
const onionRing = plump(3, crumbed('#BE6A1C', ring(0, 0, 29, 25, ball('#F4BA4C'), 15)));

const potatoWedge = [
  shape('M-36-4C-22 26 22 26 36-4Z', '#A2561C'),
  mottled('#D9822B', shape('M-36-4Q0-16 36-4C20 16-20 16-36-4Z', down('#FFE490', '#F2B844'))),
  line('M-32-4Q0 0 32-4', '#FFF0B8', 1.4),
];

const WING = 'M-9 26C-12 10-26 2-26-18C-26-48 26-48 26-18C26 2 12 10 9 26Q0 31-9 26Z';
const bone = plump(1.4, box(0, 34, 9, 24, 3, '#F8EDD8'), row(2, 8, dot(0, 46, 6, '#F8EDD8')));
const crispyWing = [bone, plump(4, crumbed('#AE5616', shape(WING, ball('#EBA238'))))];
const glazedWing = [
  bone,
  glossy(3.5, mottled('#7A1A0A', shape(WING, ball('#CE4418')))),
  scatter(7, [0, -16, 16, 18], sesame),
];

const sauceboat = (glaze: Glaze, color: string, ...specks: Art[]): Art => [
  at(0, -12, dip(color, glaze), 3.3),
  glossy(3, ring(0, -8, 44, 19, color, 15)),
  glossy(3, oval(0, -12, 24, 12, color)),
  scatter(26, [0, -8, 56, 24], ...specks),
];

const cheeseWedge = plump(
  2,
  slab('M-34 0L16-24 32-6Z', '#FFE37A', 1.5),
  slab('M-34 1L32-5V22L-34 28Z', '#F9C636', 1.5),
  copies(oval(0, 0, 5, 4.4, '#D9961A'), [-18, 14], [4, 8, 0.7], [18, 14, 1.1], [-2, 20, 0.6]),
);

export const fried: Family = {
  fries: dish(
    'red',
    slab('M-58-16H58L46 60H-46Z', '#8F1A14'),
    standingChips(8, -50),
    standingChips(7, -26),
    standingChips(8, -2),
    stripes(shape('M-68-10Q0 34 68-10L52 92Q0 104-52 92Z', '#FFF6E4'), '#DD2A20'),
  ),
  'fries-cheese': dish(
    'amber',
    basket(
      '#2F6FB8',
      times(3, (level) =>
        plump(
          1.5,
          scatter(
            16 - level * 4,
            [0, 8 - level * 14, 68 - level * 12, 20],
            plump(1.2, chip(66)),
            plump(1.2, at(0, 0, chip(60), 1, 70)),
          ),
        ),
      ),
      glossy(
        2.4,
        shape(
          'M-44-22C-46-44-10-50 8-46C40-48 52-26 46-14V4C46 14 35 14 35 4Q32-8 22-2V18C22 29 9 29 9 18Q4-6-14 2V10C-14 20-26 20-26 10C-26-8-44-6-44-22Z',
          '#FF9F14',
        ),
      ),
      strew(17, [0, -22, 46, 22], cube('#B0361E', 11), big(scallion)),
    ),
  ),
  'potato-wedges': dish(
    'ember',
    skillet(
      heap(12, [0, 6, 58, 32], potatoWedge),
      scatter(24, [0, 0, 60, 30], herb, grain('#B5331A', 1.5)),
      at(0, -16, rosemary, 1.2, -16),
    ),
  ),
  nuggets: dish(
    'amber',
    basket(
      '#DD3A24',
      copies(
        nugget,
        [-30, -28, 1, -20],
        [30, -30, 1, 24],
        [-60, 2, 1, 50],
        [58, 0, 1, -40],
        [0, -8, 1.05, 6],
        [-32, 22, 1, -10],
        [28, 22, 1, 14],
      ),
    ),
    at(66, 58, dip(CHEESE), 1.3),
  ),
  'onion-rings': dish(
    'violet',
    slate(
      copies(
        onionRing,
        [-54, -12],
        [40, -22],
        [-8, -36, 1.1, -20],
        [-46, 22, 1.05, 10],
        [14, 16, 1.15, -10],
        [-14, -6, 1.05, 20],
      ),
      at(72, 32, dip(KETCHUP), 1.1),
    ),
  ),
  wings: dish(
    'ember',
    oval(0, -8, 76, 22, '#8F5A14'),
    copies(
      crispyWing,
      [-40, -52, 1, 155],
      [44, -50, 1, 208],
      [0, -52, 1.1, 4],
      [-44, -14, 1.05, -28],
      [44, -12, 1.05, 30],
      [0, -6, 1.1, -6],
    ),
    stripes(shape('M-76-6C-60 22 60 22 76-6L60 86C44 106-44 106-60 86Z', '#FFF6E4'), '#F0A010'),
    line('M-76-6C-60 22 60 22 76-6', '#FFFDF6', 6),
  ),
  'wings-glazed': dish(
    'red',
    plate(
      PORCELAIN,
      copies(
        glazedWing,
        [-62, 0, 0.92, 186],
        [52, -18, 0.92, 214],
        [-14, -22, 0.95, 200],
        [4, 32, 1.05, 274],
      ),
      scatter(12, [0, 2, 52, 28], scallion),
      at(76, 22, dip(MAYONNAISE, STONE)),
    ),
  ),
  'sauce-red': dish(
    'red',
    sauceboat(PORCELAIN, KETCHUP),
    glossy(
      3,
      copies(
        [
          bead('#E8321F', 24),
          at(0, -17, stretch(1, 0.6, rosette(5, shape('M-3 0L0-15 3 0Z', '#3F962C')))),
        ],
        [62, 62],
        [22, 78, 0.7],
      ),
    ),
  ),
  'sauce-white': dish(
    'green',
    sauceboat(COBALT, MAYONNAISE, big(herb), pepper),
    at(60, 66, garlic, 1.5),
    at(16, 82, dill, 1.6, -70),
  ),
  'sauce-yellow': dish('amber', sauceboat(STONE, CHEESE), at(52, 60, cheeseWedge, 1.15)),
};
