import {
  type Art,
  at,
  ball,
  banana,
  bead,
  berries,
  big,
  box,
  CELADON,
  CLAY,
  copies,
  crumbed,
  cube,
  dill,
  dip,
  dish,
  dollop,
  type Family,
  glossy,
  grain,
  GZHEL,
  heap,
  lemon,
  mint,
  mottled,
  outward,
  oval,
  plate,
  plump,
  PORCELAIN,
  salmon,
  scallion,
  scatter,
  shape,
  STONE,
  strew,
  times,
} from '../kit';

const HONEY = '#E8920C';
const roe = bead('#FA5514', 3.8);

const bliniStack = (sauce: string): Art => [
  times(8, (i) =>
    plump(
      1.3,
      mottled(
        '#CE7A26',
        oval((i % 3) * 2 - 2, 20 - i * 6, 76, 40, outward('#F2BC5C', '#F6CD78', '#FBE0A0')),
      ),
    ),
  ),
  glossy(
    2.6,
    shape(
      'M-46-26C-48-44-10-50 8-46C40-48 56-30 50-14Q46-4 47 10V28C47 38 37 38 37 28V14Q32 6 25 14V48C25 60 12 60 12 48V20Q0 4-16 14V30C-16 40-27 40-27 30V6C-30-6-46-10-46-26Z',
      ball(sauce),
    ),
  ),
];

const crepe = (outline: Art): Art => plump(3.5, mottled('#C97624', outline));
const rolledBlini = (end: Art): Art =>
  copies(
    [crepe(box(0, 0, 116, 32, 14, '#F7D283')), oval(-50, 0, 10, 15, '#FCE7B2'), at(-51, 0, end)],
    [-10, -20, 1, -16],
    [4, 6, 1, -16],
    [18, 32, 1, -16],
  );
const foldedBlin = [
  crepe(shape('M0 44L-44-22Q0-52 44-22Z', '#F9DC98')),
  crepe(shape('M0 44L-42-14Q0-42 42-14Z', '#F6CD78')),
];

export const blini: Family = {
  'blini-honey': dish(
    'amber',
    plate(GZHEL, bliniStack(HONEY), glossy(2, at(0, -30, cube('#FFE98A', 28)))),
  ),
  'blini-berry': dish(
    'berry',
    plate(
      PORCELAIN,
      bliniStack('#B8164A'),
      berries(9, [0, -30, 34, 14]),
      at(8, -46, mint, 0.8),
      berries(3, [-58, 48, 16, 6]),
    ),
  ),
  'blini-chocolate': dish(
    'cocoa',
    plate(
      CELADON,
      bliniStack('#5A2C16'),
      strew(6, [0, -28, 34, 14], banana),
      strew(14, [0, -26, 42, 18], grain('#D9A762')),
    ),
  ),
  'blini-caviar': dish(
    'red',
    plate(
      GZHEL,
      copies(foldedBlin, [-38, 8, 1, -48], [38, 8, 1, 48], [0, -4, 1.1]),
      heap(36, [0, 18, 30, 17], roe),
      at(-46, 44, dollop(), 0.8),
      at(44, 44, dill, 1.1, 60),
    ),
  ),
  'blini-salmon': dish(
    'teal',
    plate(
      STONE,
      rolledBlini([oval(0, 0, 8, 12, '#FF7F45'), oval(0, 0, 3.5, 6, '#FFF8E8')]),
      heap(4, [14, 0, 24, 12], big(salmon, 1.5)),
      at(22, -14, dill, 1.1, 40),
      plump(2, at(-62, 38, lemon, 1.1)),
    ),
  ),
  'blini-stuffed': dish(
    'ember',
    plate(
      PORCELAIN,
      rolledBlini(crumbed('#4E2210', oval(0, 0, 8, 12, '#94502C'))),
      scatter(14, [8, 2, 44, 26], scallion),
      at(72, 38, dip('#FFFDF6', CLAY)),
    ),
  ),
};
