import { kalach } from '../app/logo';
import {
  type Art,
  at,
  ball,
  barrel,
  big,
  blurred,
  board,
  box,
  CELADON,
  copies,
  CRUST,
  cube,
  dish,
  dot,
  down,
  dusting,
  type Family,
  glossy,
  grain,
  grainy,
  GZHEL,
  lettuce,
  line,
  lit,
  loaf,
  markup,
  mirrored,
  mottled,
  oval,
  painted,
  plate,
  plump,
  PORCELAIN,
  row,
  scallion,
  scatter,
  score,
  sesame,
  shape,
  shine,
  slab,
  stretch,
  strew,
  times,
  wheatEar,
} from '../kit';

const BROWNED = '#B4581A';

const SLICE = 'M-48 22C-60-8-34-34 0-34S60-8 48 22Q0 34-48 22Z';
const openCrumb = plump(
  2.5,
  at(4, -5, shape(SLICE, '#9C4C16')),
  shape(SLICE, '#C9782A'),
  grainy('#E9CC96', big(shape(SLICE, '#FBEBC6'), 0.9)),
  scatter(20, [0, 0, 38, 19], grain('#D2AC6C', 4.4), grain('#DDBB80', 2.6)),
);

const TIN_LOAF = 'M-32 38L-35-8C-46-42 46-42 35-8L32 38Q0 42-32 38Z';
const ryeFace = [
  shape(TIN_LOAF, '#4A2412'),
  grainy('#5E341A', big(shape(TIN_LOAF, '#9C6A40'), 0.9)),
];

const baguette = [
  plump(5, mottled(BROWNED, box(0, 0, 244, 46, 23, down('#F3B858', '#DD8A30', '#B9651F')))),
  at(0, -4, row(5, 43, score)),
];

/** One turn of a croissant, with the fine lines of its layers. */
const turn = (...trimmings: Art[]): Art =>
  glossy(
    3.6,
    painted(
      shape(
        'M-26-38Q0-54 26-38C36-14 24 24 12 36Q0 44-12 36C-24 24-36-14-26-38Z',
        lit('#F6BE58', '#DD8428', '#B4581A'),
      ),
      mirrored(line('M26-38C34-14 23 24 11 36M20-42C27-14 18 22 7 38', '#FCE0A0B0', 2)),
      trimmings,
    ),
  );
const croissant = (...trimmings: Art[]): Art => [
  [-1, 1].map((side) =>
    copies(
      turn(trimmings),
      [side * 84, 42, 0.5, side * 100],
      [side * 80, 27, 0.68, side * 72],
      [side * 62, 7, 0.9, side * 46],
      [side * 36, -8, 1.1, side * 22],
    ),
  ),
  at(0, -12, turn(trimmings), 1.25),
];

/** Half circles of growing radius that wind out from the origin. */
const spiral = (halfTurns: number, gap: number, color: string, width: number): Art =>
  line(
    `M0 0${markup(times(halfTurns, (i) => `a1 1 0 0 1 ${(i + 1) * gap * (i % 2 ? -1 : 1)} 0`))}`,
    color,
    width,
  );

const ROLL = 'M-42 8C-42-44 42-44 42 8C42 42-42 42-42 8Z';
const poppyFace = [
  shape(ROLL, '#C9782A'),
  big(shape(ROLL, '#FCE9B8'), 0.92),
  at(-6, 5, stretch(1, 0.76, grainy('#6E6A80', spiral(5, 13, '#2A2230', 7)))),
];

const pirozhok = [
  plump(
    4.5,
    shape(
      'M-56 6C-54-38 54-38 56 6C54 34-54 34-56 6Z',
      down('#B85412', '#CE701C', '#EBA640', '#FBE0A0'),
    ),
  ),
  shine(-12, -12, 26, 4, -6),
];
const brokenPirozhok = [
  plump(
    3,
    at(10, -7, shape(SLICE, '#B85412')),
    shape(SLICE, '#D9822B'),
    big(shape(SLICE, '#FDEFC8'), 0.92),
  ),
  oval(0, 1, 36, 20, '#B9A84A'),
  strew(26, [0, 1, 32, 16], cube('#FFFDF4'), big(scallion, 1.4), cube('#FFC52E', 11)),
];

const towel = plump(
  2,
  slab('M-90-46H90L106 70H-106Z', '#FBF4E6', 3),
  mirrored([
    line('M70-48L83 72M86-48L102 72', '#D02A24', 2),
    times(9, (i) => at(78.5 + i * 1.7, i * 13 - 41, shape('M0-6L5 0 0 6-5 0Z', '#D02A24'))),
  ]),
);

export const bakery: Family = {
  'bread-sourdough': dish(
    'cocoa',
    at(76, -16, wheatEar, 1.1, 22),
    plump(
      8,
      mottled('#8A3E12', shape('M-94 16C-98-44-52-68-8-68S82-44 78 16C72 62-88 62-94 16Z', CRUST)),
    ),
    dusting([-14, -30, 54, 26], '#FFF4DE'),
    copies(score, [-50, -20, 1.5, -42], [-10, -20, 1.9, -42], [32, -14, 1.55, -42]),
    at(40, 48, openCrumb, 1.1, -6),
  ),
  'bread-rye': dish(
    'amber',
    board(
      at(-22, 4, [loaf(TIN_LOAF, '#74391B'), ryeFace]),
      at(30, -42, strew(34, [0, 0, 52, 10], dot(0, 0, 2.2, '#E2BE7C')), 1, -26),
      plump(2, at(-54, 20, [at(5, -3, shape(TIN_LOAF, '#3E1C0C')), ryeFace], 0.96, -7)),
      at(50, 40, wheatEar, 0.85, 74),
    ),
  ),
  baguette: dish('blue', copies(baguette, [-16, -22, 0.96, -42], [14, 22, 1, -34])),
  kalach: dish(
    'red',
    towel,
    at(
      0,
      -4,
      stretch(1, 0.8, at(0, 0, [kalach(CRUST), dusting([0, 12, 52, 10], '#FFF4DE')], 0.92, -16)),
    ),
  ),
  croissant: dish('blue', at(0, 0, croissant(), 1, -14)),
  'croissant-chocolate': dish(
    'berry',
    at(
      0,
      0,
      croissant(
        line('M-34-30Q0-44 34-22M-34-12Q0-26 34-4M-30 8Q0-6 30 14', '#4A2010', 6),
        scatter(5, [0, -14, 16, 20], cube('#F6DCA8', 5)),
      ),
      1,
      12,
    ),
    plump(
      2,
      at(
        -18,
        62,
        row(3, 21, [box(0, 0, 22, 26, 2, '#4A2010'), box(0, -1, 16, 19, 2, ball('#7A4022'))]),
        1,
        -8,
      ),
    ),
  ),
  'croissant-filled': dish(
    'green',
    at(0, 30, stretch(1, 0.66, croissant())),
    plump(
      2,
      copies(
        lettuce,
        [-74, 26, 1.1, -140],
        [76, 26, 1.1, 140],
        [-42, 20, 1.1, -170],
        [42, 20, 1.1, 170],
        [0, 22, 1.1, 180],
      ),
    ),
    glossy(2, copies(oval(0, 0, 32, 15, '#EE8C82'), [-52, 14, 1, -16], [52, 14, 1, 16], [0, 14])),
    glossy(1.5, slab('M-60-4H-4L-34 28ZM8-4H62L32 26Z', '#FFCE3A', 2)),
    at(0, -16, stretch(1, 0.74, croissant(scatter(5, [0, -16, 14, 20], sesame)))),
  ),
  'cinnamon-bun': dish(
    'cocoa',
    plate(
      CELADON,
      plump(6, mottled(BROWNED, box(0, 2, 156, 112, 54, barrel('#E5A04A')))),
      at(
        2,
        -14,
        stretch(1, 0.62, [
          dot(2, 0, 74, '#DD9640'),
          dot(2, 0, 64, '#6E2E10'),
          glossy(3, spiral(6, 23, ball('#F3BC64'), 16)),
        ]),
      ),
      strew(34, [0, -14, 64, 38], cube('#FFFDF6', 4.5)),
    ),
  ),
  'poppy-roll': dish(
    'violet',
    board(
      at(-28, 0, [loaf(ROLL, '#D27C28'), poppyFace]),
      at(28, -40, scatter(90, [0, 0, 52, 12], dot(0, 0, 1, '#2A2230')), 1, -26),
      plump(2, at(42, 24, [at(6, -4, shape(ROLL, '#A9581A')), poppyFace], 0.92, 6)),
    ),
  ),
  vatrushka: dish(
    'blue',
    plate(
      GZHEL,
      glossy(7, oval(0, 6, 84, 56, CRUST)),
      blurred(1.5, oval(0, -3, 57, 34, '#9C4C16')),
      plump(3, mottled('#F2C058', oval(0, -3, 54, 31, '#FFF2C4'))),
      strew(9, [0, -4, 42, 22], grain('#7A3418', 4.6)),
    ),
  ),
  pirozhki: dish(
    'ember',
    plate(
      PORCELAIN,
      copies(pirozhok, [-26, -16, 1, -18], [40, 0, 0.98, 24], [-30, 24, 1.02, 4]),
      at(40, 36, brokenPirozhok, 0.74, -6),
    ),
  ),
};
