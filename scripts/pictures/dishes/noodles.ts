import {
  type Area,
  type Art,
  at,
  ball,
  beef,
  big,
  bowl,
  box,
  broccoli,
  CELADON,
  cherryTomato,
  chilli,
  chopsticks,
  chunk,
  COBALT,
  copies,
  corn,
  crumbed,
  cube,
  dark,
  dish,
  down,
  egg,
  type Family,
  type Glaze,
  glossy,
  grain,
  grainy,
  GZHEL,
  heap,
  herb,
  IN_BOWL,
  LACQUER,
  light,
  lime,
  line,
  mint,
  mottled,
  mushroom,
  mussel,
  noodles,
  onion,
  outward,
  oval,
  pepper,
  plate,
  plump,
  PORCELAIN,
  puddle,
  ring,
  row,
  scallion,
  scatter,
  sesame,
  shape,
  shred,
  shrimp,
  slab,
  STONE,
  stretch,
  strew,
  times,
  tomato,
} from '../kit';

const EGG_NOODLE = '#F7D272';
const ON_NEST: Area = [0, -4, 58, 30];
const IN_CARTON: Area = [0, -34, 54, 22];

const nori = plump(
  2,
  grainy('#35573A', copies(box(0, 0, 36, 56, 2, '#18301F'), [38, -36, 1, 12], [58, -26, 0.9, 26])),
);
const pork = [
  oval(0, 0, 25, 18, '#9A5228'),
  oval(0, -0.5, 22, 15, '#F2C9AC'),
  line('M0 0C8-4 10 6 0 7C-16 7-16-8 0-9C14-9 19-2 16 5', '#D9937A', 3.4),
];
const slices = (piece: Art): Art =>
  times(3, (i) => glossy(2, at(-48 + i * 14, -10 + i * 16, piece, 1, -18)));

const ramen = (glaze: Glaze, broth: string, ...toppings: Art[]): Art => [
  bowl(
    glaze,
    broth,
    nori,
    noodles(EGG_NOODLE, [0, 6, 62, 30]),
    toppings,
    plump(2, at(52, 10, egg, 1.2, -40)),
    plump(2, at(28, 26, egg, 1.25, -25)),
    strew(14, [6, -6, 20, 12], scallion),
  ),
  at(-34, -50, chopsticks, 1, 164),
];

const wok = (carton: string, noodle: string, ...pieces: Art[]): Art => [
  slab('M-62-34L-88-56-70-74-46-50ZM62-34L88-56 70-74 46-50Z', light(carton, 0.2), 2),
  slab('M-68-18L-52-56H52L68-18Z', dark(carton, 0.5), 2),
  at(40, -66, chopsticks, 0.85, -48),
  noodles(noodle, [0, -32, 66, 30], 4),
  strew(12, IN_CARTON, shred('#E2331F', 20, 5), shred('#4FA532', 20, 5), shred('#F47B1C')),
  strew(7, IN_CARTON, ...pieces),
  scatter(20, IN_CARTON, sesame, sesame, scallion),
  slab('M-70-20L-14-2-10 84-54 66Z', down(light(carton, 0.14), carton), 2),
  slab('M-14-2L70-16 54 70-10 84Z', down(dark(carton, 0.08), dark(carton, 0.28)), 2),
  at(
    25,
    34,
    [
      ring(0, 0, 22, 23, '#FFF3D6', 2.5),
      shape('M-14 1H14A14 13 0 0 1-14 1Z', '#FFF3D6'),
      row(3, 7, line('M0-4C-4-8 4-9 0-14', '#FFF3D6', 2)),
    ],
    1,
    -9,
  ),
];

/** Noodles twirled into a mound on a plate. */
const nest = (glaze: Glaze, color: string, width: number, ...toppings: Art[]): Art =>
  plate(
    glaze,
    plump(3, oval(0, 12, 80, 47, dark(color, 0.3))),
    times(14, (i) => {
      const coil: Area = [((i * 5) % 7) * 1.6 - 5, 12 - i * 1.5, 79 - i * 1.8, 46 - i * 1.1];
      return at(
        0,
        0,
        [
          ring(...coil, dark(color, 0.28), width + 2),
          ring(...coil, color, width + 0.4),
          ring(...coil, light(color, 0.4), width / 4),
        ],
        1,
        ((i * 3) % 5) * 3 - 6,
      );
    }),
    noodles(color, [0, -8, 56, 30], width),
    at(0, -6, toppings, 1.08),
  );
const parmesan = scatter(26, [0, -14, 30, 15], shred('#FFF6D8', 6, 2));

const lasagna = [
  at(0, 26, glossy(2, big(puddle('#CF3A1A'), 1.45))),
  times(6, (i) =>
    plump(
      1.2,
      at(
        0,
        22 - i * 8,
        i % 2
          ? crumbed('#6E2410', slab('M-60-4L10-24 60-2-8 22Z', '#C4401C', 4))
          : slab('M-61-4L10-24 61-2Q44 8 28 9T-8 24Q-22 12-36 12T-61-4Z', '#F9DD92', 4),
      ),
    ),
  ),
  glossy(
    2.5,
    mottled(
      '#C96A1C',
      shape(
        'M-64-32L10-54 64-30Q68-20 56-18Q52-2 45-14L14-4Q8 14 2 0Q-10 4-30-8Q-36 6-41-14Q-70-22-64-32Z',
        '#FFD45E',
      ),
    ),
  ),
  scatter(14, [0, -28, 38, 14], herb),
  at(0, -32, mint, 1.1),
];

export const noodleDishes: Family = {
  'ramen-pork': dish('teal', ramen(LACQUER, '#E6C08A', slices(pork))),
  'ramen-chicken': dish(
    'amber',
    ramen(
      GZHEL,
      '#D99A34',
      slices([box(0, 0, 50, 20, 9, '#B9651F'), box(0, 2, 46, 15, 7, '#F8E2BC')]),
      strew(14, [-12, -22, 16, 8], corn),
    ),
  ),
  'ramen-spicy': dish(
    'red',
    ramen(
      STONE,
      '#D8361A',
      heap(20, [-36, 10, 28, 18], chunk('#8F3A1C', 0.5)),
      strew(11, IN_BOWL, chilli),
    ),
  ),
  pho: dish(
    'green',
    bowl(
      CELADON,
      '#C99548',
      noodles('#FBF3DE', [0, 8, 68, 32], 4.4),
      slices(grainy('#7A4030', stretch(0.55, 0.55, puddle(outward('#DC8F86', '#A8644C'))))),
      strew(5, [28, 10, 34, 20], onion),
      strew(18, IN_BOWL, scallion, scallion, chilli),
      plump(2, at(58, -22, lime, 1.3)),
      at(14, -6, mint, 1.4),
    ),
  ),
  lagman: dish(
    'ember',
    bowl(
      COBALT,
      '#C2481C',
      noodles('#F6DC9C', [0, 8, 76, 36], 5),
      heap(
        15,
        [0, 2, 46, 22],
        beef,
        cube('#E2331F'),
        shred('#4FA532', 20, 6),
        beef,
        cube('#F7A41C'),
      ),
      scatter(16, IN_BOWL, herb),
    ),
  ),
  'wok-chicken': dish('amber', wok('#E08A1E', '#EDBB58', chunk('#D98A34', 1.1))),
  'wok-beef': dish('red', wok('#D2302A', '#D9A04E', chunk('#6E3018', 1.15))),
  'wok-shrimp': dish('teal', wok('#1F8A96', '#F5DDA2', shrimp)),
  'wok-vegetable': dish('green', wok('#4A9A3A', '#BE9560', big(broccoli), mushroom)),
  'pad-thai': dish(
    'ember',
    nest(
      STONE,
      '#E9A24C',
      5,
      strew(12, ON_NEST, shred('#FBF6DF', 22, 3), shred('#4FA532', 16)),
      strew(4, ON_NEST, big(shrimp)),
      strew(22, [-56, 34, 18, 9], grain('#D9A762', 4)),
      plump(2, at(62, 32, lime, 1.25)),
    ),
  ),
  'pasta-carbonara': dish(
    'amber',
    nest(
      STONE,
      '#F9DF94',
      3.4,
      strew(15, ON_NEST, [box(0, 0, 16, 10, 2, '#C24A36'), line('M-7 0H7', '#F6C4A6', 2.4)]),
      parmesan,
      glossy(2.5, oval(0, -16, 14, 11, ball('#FFA412'))),
      scatter(24, ON_NEST, pepper),
    ),
  ),
  'pasta-bolognese': dish(
    'red',
    nest(
      PORCELAIN,
      EGG_NOODLE,
      3.4,
      glossy(2, at(0, -8, puddle('#C9351A'), 0.95)),
      heap(26, [0, -8, 38, 18], chunk('#8F3A1C', 0.45), cube('#DC4020', 8)),
      parmesan,
      at(4, -26, mint),
    ),
  ),
  'pasta-pesto': dish(
    'green',
    nest(
      PORCELAIN,
      '#B4C955',
      5,
      scatter(60, ON_NEST, grain('#3F7F24', 2)),
      strew(6, ON_NEST, big(tomato, 0.85)),
      strew(12, ON_NEST, grain('#F6E2B0', 4)),
      at(0, -18, mint, 1.2),
    ),
  ),
  'pasta-seafood': dish(
    'blue',
    nest(
      GZHEL,
      '#F4C36C',
      3.8,
      strew(8, ON_NEST, mussel, shrimp, cherryTomato, shrimp),
      scatter(18, ON_NEST, herb),
    ),
  ),
  lasagna: dish('ember', plate(PORCELAIN, lasagna)),
};
