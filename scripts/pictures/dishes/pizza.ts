import {
  type Area,
  around,
  type Art,
  at,
  ball,
  basil,
  big,
  blurred,
  board,
  box,
  broccoli,
  chunk,
  copies,
  corn,
  CRUST,
  cube,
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
  heap,
  herb,
  line,
  mint,
  mottled,
  mushroom,
  mussel,
  olive,
  onion,
  oval,
  parsley,
  plump,
  puddle,
  ring,
  rocket,
  rosette,
  salami,
  scatter,
  shape,
  shred,
  shrimp,
  slab,
  slate,
  stretch,
  strew,
  times,
  tomato,
  walnut,
} from '../kit';

const TOP: Area = [0, 0, 72, 72];
const RED_SAUCE = '#D5351B';
const WHITE_SAUCE = '#F7E3B0';

const melted = (color: string, size: number): Art => stretch(size, size * 1.5, puddle(color));
const cheese = plump(
  1.5,
  mottled('#EE9A2A', dot(0, 0, 73, '#FFD968'), rosette(13, dot(0, 65, 14, '#FFD968'))),
);

const ham = box(0, 0, 19, 16, 3, ball('#EE8C86'));
const prosciutto = [
  stretch(0.48, 0.5, puddle(ball('#DD5F5C'))),
  line('M-20-3Q-8-10 2-4T21-4M-16 6Q0 1 14 7', '#FBDDD2', 2.4),
];
const pear = [
  shape('M0-72C16-72 16-52 8-42Q4-24 0-24T-8-42C-16-52-16-72 0-72Z', '#A9B23C'),
  shape('M0-70C13-70 13-52 6-42Q3-27 0-27T-6-42C-13-52-13-70 0-70Z', ball('#FBF0C0')),
  oval(0, -55, 1.6, 3, '#6F3F18'),
];

/** Drawn from above, then tilted towards the viewer. */
const pizza = (sauce: string, ...toppings: Art[]): Art =>
  stretch(1, 0.8, [
    dot(0, 9, 99, '#96501A'),
    mottled('#B9601C', dot(0, 0, 100, '#EFB45A')),
    blurred(2, ring(-1, -2, 92, 92, '#FFE6AE90', 4)),
    dot(0, 0, 86, '#B96A22'),
    dot(0, 1, 84, sauce),
    toppings,
    rosette(8, line('M0 0L33 80', '#7A2E0E48', 1.4)),
  ]);

export const pepperoniPizza: Art = pizza(
  RED_SAUCE,
  cheese,
  glossy(1.8, around(10, [0, 0, 60, 60], big(salami)), around(4, [0, 0, 24, 24], big(salami))),
  scatter(22, TOP, herb),
);

const bruschetta = [
  plump(3, oval(0, 8, 46, 25, CRUST), grainy('#D9993E', oval(0, 0, 44, 22, '#F6D794'))),
  heap(12, [0, -2, 32, 13], cube('#E8321F', 12), cube('#F65A35', 11)),
  at(0, -12, mint, 0.8),
];

export const pizzas: Family = {
  'pizza-margherita': dish(
    'red',
    pizza(
      RED_SAUCE,
      cheese,
      fade(0.85, blurred(2, scatter(9, TOP, melted(RED_SAUCE, 0.3)))),
      strew(8, TOP, melted('#FFF6DA', 0.32)),
      strew(6, TOP, tomato),
      strew(7, TOP, big(basil)),
    ),
  ),
  'pizza-pepperoni': dish('ember', pepperoniPizza),
  'pizza-cheese': dish(
    'amber',
    pizza(
      WHITE_SAUCE,
      cheese,
      strew(15, TOP, melted('#FFF8E2', 0.3), melted('#FBA928', 0.27), [
        melted('#EEF0DA', 0.24),
        scatter(7, [0, 0, 9, 7], grain('#5E8A7A')),
      ]),
      at(0, 4, mint, 1.2),
    ),
  ),
  'pizza-mushroom': dish(
    'cocoa',
    pizza(WHITE_SAUCE, cheese, strew(17, TOP, big(mushroom)), scatter(10, TOP, parsley)),
  ),
  'pizza-hawaiian': dish(
    'teal',
    pizza(
      RED_SAUCE,
      cheese,
      strew(26, TOP, ham, [
        slab('M-9-6Q0-10 9-6L4 7H-4Z', '#FFE01F', 1.5),
        line('M-4-5L-2 5M4-5L2 5', '#E8A90C', 1),
      ]),
    ),
  ),
  'pizza-vegetable': dish(
    'green',
    pizza(
      RED_SAUCE,
      cheese,
      strew(13, TOP, tomato, broccoli),
      strew(24, TOP, shred('#3F9E2F', 22, 5), olive, onion),
      scatter(14, TOP, corn),
    ),
  ),
  'pizza-meat': dish(
    'red',
    pizza(
      RED_SAUCE,
      cheese,
      strew(26, TOP, salami, chunk('#7C3A22', 0.85), ham),
      drizzle('#6A2412', 8, 96, 2.2),
    ),
  ),
  'pizza-seafood': dish(
    'blue',
    pizza(
      RED_SAUCE,
      cheese,
      strew(15, TOP, shrimp, ring(0, 0, 9, 9, '#FFF6EA', 4.5), shrimp, at(0, 0, mussel, 0.85)),
      scatter(18, TOP, herb),
    ),
  ),
  'pizza-prosciutto': dish(
    'ember',
    pizza(
      RED_SAUCE,
      cheese,
      strew(8, [0, 0, 64, 64], prosciutto),
      strew(12, [0, 0, 62, 62], rocket),
      strew(10, TOP, box(0, 0, 11, 6, 1, '#FFF5D6')),
    ),
  ),
  'pizza-pear': dish(
    'green',
    pizza(
      WHITE_SAUCE,
      cheese,
      glossy(1.6, rosette(8, pear)),
      strew(15, TOP, walnut, [cube('#E4EBD9', 11), grain('#5E8A7A')]),
    ),
  ),
  calzone: dish(
    'ember',
    board(
      at(
        -4,
        4,
        [
          plump(
            2.5,
            times(15, (i) =>
              at(
                0,
                26,
                stretch(1, 0.92, at(0, 0, oval(0, -80, 11, 10, ball('#E7A246')), 1, i * 12 - 84)),
              ),
            ),
          ),
          glossy(7, mottled('#B9601C', shape('M-80 26C-80-68 80-68 80 26Q0 50-80 26Z', '#F0B558'))),
          copies(
            oval(0, 0, 4, 14, down('#8E1E0E', '#E2441F', '#FFD968')),
            [-30, -4, 1, -20],
            [0, -10],
            [30, -4, 1, 20],
          ),
          scatter(18, [0, 2, 58, 24], herb),
        ],
        1,
        -8,
      ),
      at(68, 36, dip(RED_SAUCE)),
      at(-62, 50, mint),
    ),
  ),
  bruschetta: dish(
    'red',
    slate(copies(bruschetta, [-38, -14, 1.05, -14], [46, -4, 1.05, -14], [-8, 32, 1.15, -10])),
  ),
};
