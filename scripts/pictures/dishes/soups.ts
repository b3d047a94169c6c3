import {
  type Art,
  at,
  ball,
  beef,
  blurred,
  bowl,
  box,
  broccoli,
  carrot,
  CELADON,
  chilli,
  chunk,
  CLAY,
  COBALT,
  copies,
  crouton,
  cube,
  cucumber,
  dill,
  dish,
  dollop,
  dot,
  egg,
  type Family,
  type Glaze,
  glossy,
  grain,
  GZHEL,
  herb,
  IN_BOWL,
  LACQUER,
  lemon,
  lime,
  line,
  mint,
  mushroom,
  olive,
  oval,
  parsley,
  pepper,
  plump,
  PORCELAIN,
  potato,
  puddle,
  radish,
  salmon,
  scallion,
  scatter,
  shred,
  shrimp,
  steam,
  STONE,
  stretch,
  strew,
  tomato,
} from '../kit';

const fat = scatter(22, IN_BOWL, oval(0, 0, 3, 2.4, '#FFD76660'), dot(0, 0, 1.4, '#FFF1B880'));
const herbs = scatter(18, IN_BOWL, herb);
const smetana = [at(0, 4, dollop(), 1.1), at(6, -8, dill, 0.8, 55)];
const swirl = blurred(
  0.7,
  line('M2 6C16 0 4-10-12-4C-34 6-12 24 16 19C52 12 44-18 4-21C-44-23-68 4-46 24', '#FFF8E6', 4.5),
);

const broth = (glaze: Glaze, color: string, ...layers: Art[]): Art =>
  bowl(glaze, color, fat, layers, herbs);

const creamSoup = (glaze: Glaze, color: string, ...layers: Art[]): Art =>
  bowl(glaze, color, swirl, scatter(16, IN_BOWL, pepper), layers);

export const soups: Family = {
  borscht: dish(
    'red',
    broth(
      PORCELAIN,
      '#B8142F',
      strew(46, IN_BOWL, shred('#820C2B'), shred('#F0752B', 15), shred('#D9455A')),
      strew(5, IN_BOWL, chunk('#8A3028')),
    ),
    smetana,
  ),
  shchi: dish(
    'amber',
    broth(
      CLAY,
      '#E0A73C',
      strew(48, IN_BOWL, shred('#E9EBA6', 26, 4.5), shred('#BFD277', 22), shred('#F47B1C', 14)),
      strew(7, IN_BOWL, potato, beef),
    ),
    smetana,
  ),
  solyanka: dish(
    'ember',
    broth(
      STONE,
      '#D9531C',
      strew(34, IN_BOWL, cube('#E58B7A'), shred('#8E3524', 16, 6), cube('#8A9A3A', 10)),
      strew(8, IN_BOWL, olive),
      at(-26, 0, plump(1.5, stretch(1.6, 1.15, lemon))),
      at(26, 8, dollop(), 0.85),
    ),
  ),
  ukha: dish(
    'teal',
    broth(
      GZHEL,
      '#EBBE55',
      strew(15, IN_BOWL, potato, carrot),
      strew(5, [0, 4, 54, 26], at(0, 0, salmon, 1.6), chunk('#FBF2E0', 1.25)),
      copies(dill, [-4, 0, 1.1, 50], [46, 14, 0.8, -50]),
    ),
  ),
  okroshka: dish(
    'green',
    bowl(
      CELADON,
      '#F6F3E2',
      strew(30, IN_BOWL, cube('#F0A59A', 11), cube('#9ED064', 11), cube('#F8DC8A', 10)),
      strew(8, IN_BOWL, radish, cucumber),
      plump(2, at(0, 2, egg, 1.3, -15)),
      scatter(24, IN_BOWL, scallion, herb),
    ),
  ),
  'soup-chicken': dish(
    'amber',
    broth(
      PORCELAIN,
      '#EDB63C',
      strew(44, IN_BOWL, shred('#FFEDB0', 30, 3)),
      strew(11, IN_BOWL, chunk('#F6DDB4'), carrot),
      plump(2, at(24, 2, egg, 1.25, -20)),
      at(-14, 2, parsley, 1.3),
    ),
  ),
  'soup-mushroom': dish(
    'cocoa',
    creamSoup(
      CLAY,
      '#D8B98C',
      strew(6, [0, 4, 44, 20], at(0, 0, mushroom, 1.25)),
      at(4, -4, parsley, 1.2),
    ),
  ),
  'soup-pumpkin': dish(
    'ember',
    creamSoup(
      STONE,
      '#F7931A',
      strew(13, [4, 4, 36, 17], grain('#5C7F2E', 6.5)),
      at(0, 0, mint, 0.8),
    ),
  ),
  'soup-broccoli': dish(
    'green',
    creamSoup(PORCELAIN, '#9CC44E', strew(7, [0, 4, 42, 19], at(0, 0, broccoli, 1.3), crouton)),
  ),
  'soup-tomato': dish(
    'red',
    creamSoup(CELADON, '#E03C1E', strew(6, [0, 6, 46, 20], crouton, tomato), at(0, 2, mint, 1.2)),
  ),
  kharcho: dish(
    'red',
    broth(
      CLAY,
      '#C4401A',
      scatter(80, IN_BOWL, grain('#FBD9A6', 3.6)),
      strew(8, [0, 4, 62, 30], chunk('#7C3A22', 1.2)),
      strew(10, IN_BOWL, parsley, chilli),
    ),
  ),
  shurpa: dish(
    'amber',
    broth(
      COBALT,
      '#DE9A2E',
      strew(
        10,
        IN_BOWL,
        oval(0, 0, 16, 12, ball('#F8DC8A')),
        box(0, 0, 26, 11, 5, '#F47B1C'),
        shred('#DD3320', 24, 6),
      ),
      plump(
        2,
        at(
          22,
          -14,
          [box(0, 0, 46, 9, 4, '#F8EDD8'), copies(dot(0, 0, 6, '#F8EDD8'), [23, -4], [23, 4])],
          1,
          -32,
        ),
      ),
      glossy(3, at(-4, 4, beef, 2.1, -25)),
    ),
  ),
  miso: dish(
    'ember',
    bowl(
      LACQUER,
      '#CF9C4E',
      strew(12, IN_BOWL, at(0, 0, puddle('#2C5230'), 0.26)),
      strew(10, [0, 6, 62, 30], cube('#FFF9E8', 16)),
      scatter(16, IN_BOWL, scallion),
    ),
    at(0, -36, steam),
  ),
  'tom-yum': dish(
    'ember',
    broth(
      STONE,
      '#F0772A',
      strew(13, IN_BOWL, mushroom, chilli, tomato),
      strew(3, [-6, 4, 46, 18], at(0, 0, shrimp, 1.45)),
      plump(2, at(58, -24, lime, 1.3)),
      copies(parsley, [0, 0, 1.3], [-48, 16]),
    ),
  ),
};
