import {
  around,
  type Art,
  at,
  ball,
  big,
  board,
  box,
  cherryTomato,
  copies,
  cube,
  dark,
  dill,
  dip,
  dish,
  dot,
  down,
  fade,
  type Family,
  glossy,
  grain,
  grillMarks,
  herb,
  lemon,
  line,
  mottled,
  oval,
  painted,
  pepper,
  plate,
  plump,
  PORCELAIN,
  rosemary,
  row,
  scallion,
  scatter,
  sesame,
  shape,
  shrimp,
  skillet,
  STONE,
  stretch,
  times,
} from '../kit';

const asparagus = [
  box(0, 0, 110, 7, 3.5, down('#8CC84B', '#3F8A2A')),
  oval(56, 0, 11, 5.5, ball('#3F8A2A')),
];

/** A thick cut: the outline is repeated lower down for its side. */
const cut = (outline: string, color: string, ...surface: Art[]): Art => [
  plump(
    2.5,
    times(3, (i) => at(0, 14 - i * 5, shape(outline, dark(color, 0.25)))),
  ),
  glossy(2.5, painted(shape(outline, ball(color)), surface)),
];

const rib = [
  plump(1.5, box(0, 6, 9, 100, 4.5, '#F3E2C2')),
  glossy(3, mottled('#481408', box(0, 0, 27, 80, 11, ball('#A23C18')))),
];

const courgette = (skin: string): Art =>
  painted(dot(0, 0, 17, skin), dot(0, 0, 14.5, '#F0DE9A'), grillMarks(4, 9));
const sweetPepper = (color: string): Art =>
  painted(box(0, 0, 44, 19, 9, ball(color)), grillMarks(4, 10));

export const grill: Family = {
  steak: dish(
    'red',
    board(
      at(
        -10,
        0,
        cut(
          'M-68-4C-72-34-30-46 6-40C44-44 74-26 70 0C66 26 30 22 10 30C-24 42-64 28-68-4Z',
          '#94431F',
          mottled('#5A200C', box(0, 0, 150, 90, 0, ball('#9E4A24'))),
          grillMarks(7, 19),
          scatter(22, [0, -4, 54, 26], grain('#FFF6E6', 1.5), pepper),
        ),
      ),
      glossy(1.5, at(-12, -14, cube('#FFE98A', 20))),
      at(8, 6, rosemary, 1.2, -20),
      glossy(2, copies(cherryTomato, [76, 32, 1.4], [54, 44, 1.4])),
    ),
  ),
  ribs: dish(
    'ember',
    board(
      at(-8, 0, row(6, 24, rib), 1, -12),
      scatter(30, [-8, 0, 62, 28], sesame, sesame, scallion),
      at(72, 38, dip('#7A1E0E')),
    ),
  ),
  'salmon-steak': dish(
    'teal',
    plate(
      STONE,
      plump(1.5, copies(asparagus, [-4, 34, 1.1, -6], [0, 44, 1, -6], [-10, -30, 1, -10])),
      at(
        -4,
        -6,
        cut(
          'M-62-14Q-62-26-48-26L52-20Q66-18 66-4V8Q64 18 50 18L-50 22Q-62 22-62 10Z',
          '#FB8A4E',
          row(10, 13, line('M-4-28Q10-2-4 24', '#FFD2B0', 1.8)),
          fade(0.6, grillMarks(4, 27)),
        ),
        1.05,
        -10,
      ),
      plump(2, at(34, -16, stretch(1.3, 1, lemon))),
      at(-12, -10, dill, 1.3, -60),
    ),
  ),
  'shrimp-grilled': dish(
    'ember',
    skillet(
      glossy(2, around(7, [0, 4, 56, 28], big(shrimp, 1.45), at(0, 0, shrimp, 1.45, 40))),
      plump(2, at(0, 2, lemon, 1.3)),
      scatter(34, [0, 4, 72, 38], herb, pepper, herb),
    ),
  ),
  'vegetables-grilled': dish(
    'green',
    plate(
      PORCELAIN,
      copies(plump(1.5, courgette('#4E2450')), [-30, -22, 1.4], [-52, -6, 1.4], [-62, 16, 1.4]),
      copies(glossy(2, sweetPepper('#FBBF1C')), [22, -28, 1.25, 10], [58, -12, 1.25, 36]),
      copies(glossy(2, sweetPepper('#E2331F')), [8, -4, 1.3, -24], [56, 16, 1.3, 20]),
      copies(plump(1.5, courgette('#3F8A2A')), [-30, 36, 1.2], [-4, 40, 1.2], [22, 40, 1.2]),
      glossy(2, copies(cherryTomato, [22, 14, 1.4], [54, 42, 1.4], [-18, 12, 1.3])),
      at(8, -8, rosemary, 1.1, 20),
    ),
  ),
};
