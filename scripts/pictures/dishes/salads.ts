import {
  across,
  type Area,
  around,
  type Art,
  at,
  ball,
  barrel,
  basil,
  big,
  CELADON,
  cherryTomato,
  chilli,
  COBALT,
  copies,
  crouton,
  cube,
  cucumber,
  dark,
  dill,
  dish,
  egg,
  type Family,
  type Glaze,
  glossy,
  grilledChicken,
  GZHEL,
  heap,
  herb,
  inside,
  LACQUER,
  lemon,
  lettuce,
  light,
  line,
  olive,
  onion,
  oval,
  painted,
  parsley,
  pea,
  plump,
  PORCELAIN,
  radish,
  redCabbage,
  rocket,
  rosette,
  row,
  scallion,
  scatter,
  sesame,
  shape,
  shred,
  slab,
  stretch,
  strew,
  times,
  tomato,
  WOOD,
} from '../kit';

const IN_DISH: Area = [0, -2, 62, 30];

/** A wide, low bowl that a salad rises out of. */
const saladDish = ({ body, trim }: Glaze, ...layers: Art[]): Art => [
  painted(
    shape('M-104 8C-98 58-56 84 0 84S98 58 104 8Z', barrel(dark(body, 0.08))),
    line('M-100 24C-70 88 70 88 100 24', trim, 2.5),
  ),
  oval(0, 8, 104, 55, light(body, 0.2)),
  oval(0, 8, 97, 49, across(dark(body, 0.36), dark(body, 0.1))),
  inside(shape('M-97 8A97 49 0 0 0 97 8L125-125H-125Z', '#000000'), layers),
];

const leafBed = (piece: Art): Art => [
  oval(0, 10, 84, 44, '#2A6420'),
  plump(2, at(0, 2, stretch(1, 0.68, rosette(11, at(0, -60, piece, 1.5))))),
  plump(2, scatter(10, IN_DISH, big(piece, 1.3))),
];

const tomatoWedge = (color: string): Art => [
  shape('M-19-4C-16 20 16 20 19-4Z', ball(color)),
  shape('M-13-2C-10 11 10 11 13-2Z', light(color, 0.25)),
  at(0, 2, row(4, 5, oval(0, 0, 1, 1.8, '#FFE9A0'))),
];
const redWedge = big(tomatoWedge('#E8321F'), 1.15);

const dicedSalad = (dressing: string, ...pieces: Art[]): Art => [
  plump(5, shape('M-88 22C-84-24-44-50 0-50S84-24 88 22C60 70-60 70-88 22Z', ball(dressing))),
  strew(92, [0, 8, 82, 46], ...pieces),
  strew(40, [0, -18, 54, 30], ...pieces),
];

export const salads: Family = {
  'salad-caesar': dish(
    'green',
    saladDish(
      PORCELAIN,
      leafBed(lettuce),
      glossy(
        1.8,
        around(8, [0, 4, 66, 32], big(crouton, 1.35), big(crouton, 1.25), big(cherryTomato, 1.2)),
      ),
      times(4, (i) => glossy(2, at(i * 20 - 30, i * 2 - 10, grilledChicken, 0.95, -62))),
      strew(9, IN_DISH, slab('M-8-3L7-5 5 3-6 4Z', '#FFF2C0', 0.6)),
    ),
  ),
  'salad-greek': dish(
    'blue',
    saladDish(
      GZHEL,
      oval(0, 12, 86, 42, '#6E8A2A'),
      heap(20, [0, 8, 76, 36], redWedge, big(cucumber, 1.3), shred('#FBBF1C', 28, 7)),
      strew(4, IN_DISH, big(onion, 1.6)),
      strew(13, [0, -6, 64, 32], cube('#FFFDF4', 22), big(olive, 1.35)),
      scatter(26, IN_DISH, big(herb, 0.7)),
    ),
  ),
  'salad-garden': dish(
    'green',
    saladDish(
      WOOD,
      leafBed(lettuce),
      strew(9, [0, -4, 70, 34], big(rocket, 1.4)),
      strew(15, [0, 0, 66, 34], big(cucumber, 1.3), big(radish, 1.4), redWedge),
      at(0, -16, dill, 1.3, 30),
    ),
  ),
  'salad-tomato': dish(
    'red',
    saladDish(
      COBALT,
      oval(0, 12, 84, 40, '#A82414'),
      heap(
        17,
        [0, 8, 72, 34],
        big(tomato, 1.6),
        redWedge,
        big(tomato, 1.4),
        big(tomatoWedge('#F9A81E')),
      ),
      strew(8, IN_DISH, big(onion, 1.5)),
      strew(5, [0, -10, 50, 24], basil),
    ),
  ),
  'salad-olivier': dish(
    'amber',
    saladDish(
      GZHEL,
      dicedSalad(
        '#F6E8C0',
        cube('#FBE8A8'),
        big(pea, 1.2),
        cube('#F2AFA0'),
        cube('#FFFAEA'),
        cube('#F7923A', 11),
        cube('#FBE8A8'),
        cube('#A9BC5C', 10),
      ),
      glossy(2, copies(egg, [-14, -38, 1.1, -20], [18, -36, 1.1, 20])),
      at(2, -48, parsley, 1.6),
    ),
  ),
  'salad-vinegret': dish(
    'berry',
    saladDish(
      PORCELAIN,
      dicedSalad(
        '#7E1034',
        cube('#A8143E'),
        cube('#EE8C9A'),
        cube('#8A0F38'),
        big(pea, 1.2),
        cube('#C01E4A'),
        cube('#F4701C', 11),
      ),
      scatter(9, [0, -22, 40, 18], scallion),
      at(0, -42, dill, 1.3, 30),
    ),
  ),
  'salad-coleslaw': dish(
    'violet',
    saladDish(
      CELADON,
      oval(0, 10, 84, 44, '#C9D48E'),
      heap(
        96,
        [0, 6, 78, 42],
        shred('#F6F8DA', 34),
        shred('#CDE594', 34),
        shred('#F7861A', 28),
        shred('#FFFDF0', 30),
        redCabbage,
      ),
      at(0, -30, parsley, 1.6),
    ),
  ),
  'salad-seaweed': dish(
    'teal',
    saladDish(
      LACQUER,
      oval(0, 10, 80, 40, '#1C5A1E'),
      heap(
        70,
        [0, 6, 70, 38],
        ...['#3FA52C', '#8AD23E', '#237A2A'].map((color) =>
          line('M-20 0q10-12 20 0t20 0', color, 3.6),
        ),
      ),
      scatter(40, [0, -10, 56, 30], sesame),
      strew(4, [0, -16, 34, 16], chilli),
      plump(2, at(66, 22, lemon, 1.3)),
    ),
  ),
};
