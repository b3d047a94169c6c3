import {
  across,
  type Area,
  around,
  type Art,
  at,
  avocado,
  ball,
  barrel,
  basil,
  bead,
  big,
  block,
  bowl,
  broccoli,
  CELADON,
  cherryTomato,
  chickpea,
  chilli,
  CLAY,
  COBALT,
  copies,
  corn,
  crouton,
  cube,
  cucumber,
  dark,
  dill,
  dish,
  dot,
  down,
  drizzle,
  egg,
  type Family,
  garlic,
  type Glaze,
  glossy,
  grain,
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
  pepper,
  plate,
  plump,
  pomegranate,
  PORCELAIN,
  radish,
  rocket,
  rosette,
  row,
  salmon,
  scallion,
  scatter,
  section,
  sesame,
  shape,
  shred,
  slab,
  STONE,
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

/** Five heaps of toppings around a middle one. */
const grainBowl = (
  glaze: Glaze,
  base: string,
  [left, back, right, front, corner]: [Art, Art, Art, Art, Art],
  middle: Art,
): Art =>
  bowl(
    glaze,
    dark(base, 0.1),
    plump(0.8, scatter(190, [0, 6, 86, 46], grain(base, 4))),
    heap(9, [-22, -26, 26, 11], back),
    heap(9, [36, -22, 24, 12], corner),
    times(5, (i) => plump(1.2, at(-70 + i * 8, i * 5 - 4, left))),
    heap(9, [62, 10, 20, 18], right),
    heap(9, [-2, 38, 34, 8], front),
    middle,
    scatter(26, [4, 0, 44, 22], sesame, pepper),
  );
const avocadoFan = at(0, 0, avocado, 1.25, -65);
const beans = oval(0, 0, 8, 5.6, ball('#74C23A'));
const redCabbage = [shred('#8E2C86', 26, 5), shred('#DDA6DA', 24, 1.4)];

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
  'poke-salmon': dish(
    'teal',
    grainBowl(
      PORCELAIN,
      '#FFFBF0',
      [avocadoFan, redCabbage, cube('#FFC22A', 15), beans, cucumber],
      heap(8, [6, 4, 28, 16], big(salmon)),
    ),
  ),
  'poke-tuna': dish(
    'blue',
    grainBowl(
      STONE,
      '#FFFBF0',
      [big(cucumber, 1.4), shred('#3FA52C', 26), beans, big(corn, 1.6), big(radish)],
      heap(9, [6, 4, 28, 16], cube('#D92A48', 21)),
    ),
  ),
  'bowl-chicken': dish(
    'amber',
    grainBowl(
      WOOD,
      '#EBD2A0',
      [big(cucumber, 1.4), big(broccoli), cherryTomato, big(corn, 1.6), shred('#F47B1C', 24)],
      times(4, (i) => glossy(2, at(i * 16 - 18, 2, grilledChicken, 0.85, -65))),
    ),
  ),
  'bowl-quinoa': dish(
    'green',
    grainBowl(
      CELADON,
      '#E2BE82',
      [avocadoFan, big(basil), redCabbage, big(chickpea, 1.3), cherryTomato],
      [heap(8, [6, 4, 26, 15], cube('#F7801A', 21)), strew(9, [4, 0, 36, 20], pomegranate)],
    ),
  ),
};
