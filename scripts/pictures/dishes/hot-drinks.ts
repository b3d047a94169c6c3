import {
  type Art,
  at,
  ball,
  barrel,
  basil,
  berries,
  big,
  blurred,
  bowl,
  box,
  CELADON,
  COBALT,
  coffeeBean,
  copies,
  dark,
  dish,
  dot,
  down,
  drizzle,
  drum,
  type Family,
  filled,
  type Glaze,
  heap,
  HIGHBALL,
  LACQUER,
  leaf,
  lemon,
  light,
  line,
  mint,
  orange,
  outward,
  oval,
  painted,
  plate,
  plump,
  PORCELAIN,
  rosette,
  row,
  shape,
  shine,
  steam,
  STEEL,
  STONE,
  stretch,
  times,
  wall,
} from '../kit';

const MILK = '#FFF9EA';
const CREMA = outward('#D99A4E', '#C47A30', '#8A4616');

const saucer = (glaze: Glaze): Art => at(0, 52, stretch(0.98, 0.66, plate(glaze)));

const handle = (d: string, { body }: Glaze): Art => [
  line(d, dark(body, 0.22), 13),
  line(d, body, 8),
];

/** The open top of a cup. The layers are drawn as if from above, within 60 units of the origin. */
const brim = ({ body }: Glaze, drink: string, ...layers: Art[]): Art => [
  oval(0, 0, 74, 42, light(body, 0.3)),
  painted(
    oval(0, 0, 68, 37, dark(body, 0.2)),
    at(0, 3, stretch(1, 0.55, [dot(0, 0, 66, drink), layers])),
  ),
];

const cup = (glaze: Glaze, drink: string, ...layers: Art[]): Art => [
  saucer(glaze),
  handle('M68-8C112-22 108 40 52 42', glaze),
  plump(
    3,
    painted(
      shape('M-74-22C-74 40-44 74 0 74S74 40 74-22Z', barrel(glaze.body)),
      line('M-74-6C-56 44 56 44 74-6', glaze.trim, 3),
      shine(-44, 36, 16, 4, 50),
    ),
  ),
  at(0, -22, brim(glaze, drink, layers)),
];

const mug = (glaze: Glaze, drink: string, pattern: Art, ...layers: Art[]): Art => [
  handle('M60-6C112-18 112 66 58 60', glaze),
  at(0, -34, [
    painted(wall(64, 34, 102, barrel(glaze.body), 0.94), pattern, shine(-42, 70, 30, 4, 88)),
    big(brim(glaze, drink, layers), 0.865),
  ]),
];

const HEART = 'M0 40C-60 2-40-48 0-22C40-48 60 2 0 40Z';
const fern = [
  times(5, (i) =>
    at(
      0,
      34 - i * 15,
      shape('M-44-18Q-30 4 0-2Q30 4 44-18Q42 18 0 16Q-42 18-44-18Z', MILK),
      1 - i * 0.16,
    ),
  ),
  at(0, -42, shape(HEART, MILK), 0.3),
];

const teapot = (glaze: Glaze, belly: string, ...decoration: Art[]): Art => [
  handle('M58-22C112-40 112 44 58 40', glaze),
  plump(3, shape('M-58 44C-92 36-84-4-108-26Q-98-36-86-28C-74-16-76 0-58 0Z', ball(glaze.body))),
  plump(
    4,
    painted(
      shape('M-36-44C-86-26-84 50-40 68Q0 78 40 68C84 50 86-26 36-44Z', belly),
      decoration,
      shine(-42, -10, 20, 6, -58),
    ),
  ),
  plump(
    2,
    oval(0, -44, 40, 12, glaze.trim),
    shape('M-35-46C-28-68 28-68 35-46Q0-32-35-46Z', ball(glaze.body)),
    dot(0, -67, 9, ball(glaze.body)),
  ),
];
const teaBowl = (glaze: Glaze, tea: string): Art => plump(2, at(-54, 58, bowl(glaze, tea), 0.42));

const GLASS: Glaze = { body: '#D5E6EE', trim: '#A9C2CE' };
const marshmallow = (color: string): Art => drum(10, 5.5, 11, color, light(color, 0.5));

const glassHolder = [
  line('M48-8C104-30 98 70 44 70', '#C9D0D6', 9),
  at(0, 90, wall(46, 12, 12, STEEL, 1.2)),
  plump(
    2,
    painted(
      shape('M-52-4Q-26 22 0 2Q26 22 52-4L45 86C40 102-40 102-45 86Z', STEEL),
      line('M-50 10Q-26 34 0 15Q26 34 50 10M-46 78Q0 98 46 78', '#6F7B85', 2),
      copies(
        [rosette(8, oval(0, -12, 3.6, 7, '#8F3410')), dot(0, 0, 3.5, '#6F7B85')],
        [0, 52, 1.1],
        [-35, 50, 0.55],
        [35, 50, 0.55],
      ),
    ),
  ),
];

export const hotDrinks: Family = {
  espresso: dish(
    'ember',
    saucer(STONE),
    at(
      0,
      8,
      mug(
        PORCELAIN,
        CREMA,
        [],
        blurred(3, line('M-34 10C-30-34 34-34 30 4C26 30-12 26-8 2', '#F0C684', 8)),
      ),
      0.68,
    ),
    at(0, -42, steam, 1.1),
    copies(coffeeBean, [-62, 66, 1, -20], [-44, 80, 1, 30], [58, 74, 1, -30]),
  ),
  americano: dish(
    'amber',
    mug(
      PORCELAIN,
      outward('#2A1208', '#3A1A0C', '#3A1A0C', '#54260F', '#B9783A'),
      [
        line('M-64 50C-44 88 44 88 64 50', '#E8A030', 40),
        at(0, 76, row(3, 32, at(0, 0, coffeeBean, 1.1, -50))),
      ],
      line('M-44-12Q-32-40 0-42', '#FFFFFF50', 5),
    ),
    at(0, -66, steam, 1.3),
  ),
  cappuccino: dish(
    'cocoa',
    cup(
      LACQUER,
      CREMA,
      shape(HEART, MILK),
      big(line(HEART, '#D9A05A', 3.5), 0.62),
      big(line(HEART, '#F6DDB0', 2.5), 1.22),
    ),
  ),
  matcha: dish(
    'green',
    cup(
      { ...PORCELAIN, trim: '#5E9E34' },
      outward('#A4CE58', '#86BA40', '#5A9428'),
      fern,
      line('M0-34V50', '#86BA40', 2.5),
    ),
    plump(1.2, copies(basil, [-66, 70, 1.3, 20], [-44, 82, 1.1, -20])),
  ),
  latte: dish(
    'cocoa',
    at(0, 50, saucer(CELADON), 0.72),
    filled({ ...HIGHBALL, handle: 'M54-30C98-38 94 44 50 40' }, [
      MILK,
      '#A8622A',
      '#D9A468',
      '#F3DDB8',
      MILK,
    ]),
    plump(3, shape('M-50-70C-46-102 46-102 50-70C44-52-44-52-50-70Z', MILK)),
    at(0, -76, drizzle('#C9782A', 5, 17)),
  ),
  cocoa: dish(
    'red',
    mug(
      COBALT,
      outward('#A8683E', '#8A4C28'),
      copies(
        times(5, (i) => dot(i * 26 - 52, -((i - 2) ** 2) * 3.4, 5, MILK)),
        [0, 52],
        [0, 118],
        [0, 85],
      ),
    ),
    plump(
      1.5,
      at(
        38,
        -64,
        [box(0, 0, 13, 66, 3, barrel('#A8562A')), line('M0-31V31', '#5E2A10', 1.6)],
        1,
        26,
      ),
    ),
    heap(7, [-4, -40, 36, 14], marshmallow('#FFF6EC'), marshmallow('#FBC0D0')),
  ),
  'tea-black': dish(
    'ember',
    filled(HIGHBALL, ['#B8480E', '#4A1204']),
    glassHolder,
    plump(2, at(-50, -66, lemon, 1.7)),
    at(6, -80, steam),
  ),
  'tea-green': dish(
    'green',
    at(
      6,
      -12,
      teapot(
        CELADON,
        ball(CELADON.body),
        line('M-30 44Q10 30 44-10', '#2F6A4A', 2),
        copies(
          leaf('#3E8E4E'),
          [0, 18, 1.2, -80],
          [24, 34, 1.2, 10],
          [22, 0, 1.1, -90],
          [46, 12, 1.1, -10],
        ),
      ),
    ),
    teaBowl(PORCELAIN, '#C4CC48'),
  ),
  'tea-berry': dish(
    'berry',
    at(
      6,
      -12,
      teapot(
        GLASS,
        '#B99AAE',
        box(0, 30, 160, 96, 0, down('#EE3E52', '#9C0E34')),
        oval(0, -18, 68, 10, '#F9707A'),
        copies(orange, [28, 22, 1.5]),
        big(berries(9, [-8, 26, 38, 22]), 1.2),
        at(-10, -14, mint, 1.2),
      ),
    ),
    teaBowl(PORCELAIN, '#D4203E'),
  ),
};
