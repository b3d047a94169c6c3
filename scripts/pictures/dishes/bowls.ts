import {
  type Art,
  at,
  avocado,
  ball,
  basil,
  big,
  bowl,
  broccoli,
  CELADON,
  cherryTomato,
  chickpea,
  corn,
  cube,
  cucumber,
  dark,
  dish,
  type Family,
  type Glaze,
  glossy,
  grain,
  grilledChicken,
  heap,
  oval,
  pepper,
  plump,
  pomegranate,
  PORCELAIN,
  radish,
  redCabbage,
  salmon,
  scatter,
  sesame,
  shred,
  STONE,
  strew,
  times,
  WOOD,
} from '../kit';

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

export const bowls: Family = {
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
