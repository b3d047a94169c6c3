import {
  appleSlice,
  type Area,
  around,
  type Art,
  at,
  ball,
  barrel,
  basil,
  bead,
  big,
  blurred,
  box,
  cherry,
  CLAY,
  coffeeBean,
  copies,
  dish,
  dot,
  down,
  fade,
  type Family,
  filled,
  fizz,
  type Glass,
  glossy,
  GOLD,
  grainy,
  heap,
  herb,
  HIGHBALL,
  ice,
  JAR,
  JUG,
  leaf,
  lemon,
  lime,
  line,
  mint,
  mirrored,
  orange,
  oval,
  painted,
  plump,
  ring,
  row,
  scatter,
  shape,
  shine,
  straw,
  stretch,
  strew,
  TANKARD,
  times,
  TUMBLER,
  wheatEar,
} from '../kit';

const IN_GLASS: Area = [0, 28, 36, 58];
const IN_JUG: Area = [0, 46, 54, 42];
const BOTTLE: Glass = {
  outline: 'M-14-98V-76C-16-54-40-46-40-14V86C-38 104 38 104 40 86V-14C40-46 16-54 14-76V-98Z',
  mouth: [-98, 14],
  surface: [-50, 27],
};

const iceCubes = copies(ice, [-20, -40, 1, -16], [18, -34, 1, 20], [-4, -6, 1, 38]);

const wholeOrange = [
  plump(3, grainy('#F07A0A', dot(0, 0, 30, ball('#FF9418')))),
  at(10, -30, leaf('#3E9B35', 1.2), 1, -24),
];
const tarragon = [
  line('M0 50V-40', '#2A7A28', 2),
  times(6, (i) =>
    at(0, 36 - i * 15, mirrored(at(11, -10, stretch(1.2, 0.5, leaf('#2E9A34')), 1, -48))),
  ),
];

const foam = (color: string): Art =>
  plump(
    3.5,
    oval(0, -56, 60, 18, color),
    copies(
      dot(0, 0, 19, color),
      [-44, -58],
      [-20, -70, 1.1],
      [10, -72, 1.15],
      [40, -62],
      [22, -46, 0.8],
      [-8, -46, 0.75],
    ),
    box(-38, -34, 17, 46, 8.5, color),
  );

export const coldDrinks: Family = {
  cola: dish(
    'red',
    at(14, -54, straw('#E2261C'), 1, 16),
    filled(
      HIGHBALL,
      ['#7A3414', '#3E160A', '#2A0E06', '#6A240C'],
      fade(0.7, iceCubes),
      fizz(IN_GLASS),
    ),
    plump(2, at(-50, -68, lime, 1.6)),
  ),
  lemonade: dish(
    'teal',
    at(10, -48, straw('#28A8A0'), 1.1, 16),
    filled(
      JAR,
      ['#FCEE8A', '#F9D62E'],
      copies(lemon, [-18, 58, 1.6], [22, 24, 1.5, 20]),
      copies(ice, [-20, -10, 1, -16], [18, -22, 0.9, 20]),
      copies(basil, [-24, 24, 1, 40], [28, 68, 1, -40]),
      fizz(IN_GLASS),
    ),
    at(-12, -66, mint, 1.5),
    plump(2, at(-48, -56, lemon, 1.7)),
  ),
  'lemonade-tarragon': dish(
    'green',
    at(-44, -8, [
      filled(
        BOTTLE,
        ['#4ED24A', '#129A34'],
        box(0, 30, 82, 52, 0, '#FFF3CE'),
        at(-8, 32, tarragon, 0.42, 30),
      ),
      box(0, -100, 34, 11, 4, GOLD),
    ]),
    at(
      40,
      26,
      [
        filled(HIGHBALL, ['#8AE85A', '#1EB03C'], iceCubes, fizz(IN_GLASS)),
        plump(1.2, at(26, -88, tarragon, 0.85, 18)),
      ],
      0.8,
    ),
  ),
  'juice-orange': dish(
    'ember',
    at(-12, -54, straw('#4DA832'), 1, -16),
    filled(HIGHBALL, ['#FFB420', '#FB8A0C']),
    plump(2, at(50, -66, orange, 1.9)),
    at(-56, 76, wholeOrange),
  ),
  mors: dish(
    'berry',
    filled(
      TUMBLER,
      ['#E0244A', '#8F0A2A'],
      copies(ice, [-20, 10, 1, -16], [22, 36, 1, 24]),
      strew(13, [0, -29, 48, 10], bead('#C4102E', 7.5)),
    ),
    at(36, -56, mint, 1.7),
    heap(7, [-58, 90, 26, 8], bead('#D81834', 9)),
    strew(3, [62, 94, 16, 5], bead('#D81834', 9)),
  ),
  compote: dish(
    'amber',
    filled(
      JUG,
      ['#F0922E', '#C9461A'],
      strew(
        11,
        IN_JUG,
        big(appleSlice, 1.2),
        oval(0, 0, 14, 11, ball('#FFA826')),
        big(cherry, 1.2),
      ),
    ),
    glossy(
      2.5,
      copies(
        [dot(0, 0, 18, ball('#FBA030')), line('M2-16Q-8 0 0 16', '#DD6A14', 1.6)],
        [-66, 86],
        [-36, 94, 0.85, 40],
      ),
    ),
  ),
  kvass: dish(
    'amber',
    filled(
      TANKARD,
      ['#6E2C0C', '#341204', '#54200A'],
      copies(row(3, 34, box(0, 0, 24, 42, 12, down('#FFD08A50', '#FFD08A10'))), [0, 8], [0, 60]),
      fizz(IN_GLASS),
    ),
    foam('#F9E6BC'),
    copies(wheatEar, [-74, 40, 1, -20], [-56, 36, 1.05, -4]),
  ),
  ayran: dish(
    'blue',
    line('M58-18C108-28 104 62 54 56', '#B9642E', 11),
    painted(
      shape(
        'M-58-44C-54-20-70 10-66 50C-62 108 62 108 66 50C70 10 54-20 58-44Z',
        barrel('#D9803E'),
      ),
      line('M-68 22Q0 56 68 22M-68 54Q0 90 68 54', CLAY.trim, 3),
      times(7, (i) =>
        at(i * 20 - 60, 55 - (i - 3) ** 2 * 1.5, shape('M0-10L7 0 0 10-7 0Z', CLAY.trim)),
      ),
      line('M-60-18Q0 12 60-18', '#8A3E14', 2.5),
      shine(-38, 36, 34, 6, 92),
    ),
    oval(0, -44, 61, 25, '#F3B47C'),
    plump(
      3,
      oval(0, -47, 55, 23, '#FFFEF8'),
      around(11, [0, -51, 42, 15], dot(0, 0, 12, '#FFFEF8')),
    ),
    scatter(26, [0, -50, 44, 16], ring(0, 0, 2.6, 2, '#D9D2C0', 1), herb),
    at(6, -60, mint, 1.5),
  ),
  water: dish(
    'blue',
    at(-30, -4, [
      filled(
        BOTTLE,
        ['#A4DEF9', '#4AAEEA'],
        fizz(IN_GLASS),
        box(0, 26, 82, 52, 0, '#F6FBFF'),
        shape('M-28 42L-8 10 4 28 12 18 28 42Z', '#2470C8'),
      ),
      box(0, -101, 34, 18, 4, barrel('#2470C8')),
    ]),
    at(
      44,
      44,
      filled(
        TUMBLER,
        ['#B4E4FA', '#62BAEE'],
        fizz([0, 36, 44, 50]),
        copies(ice, [-16, -6, 1.3, -16], [20, 24, 1.3, 20]),
      ),
      0.62,
    ),
  ),
  'iced-coffee': dish(
    'teal',
    at(12, -54, straw('#3A2418'), 1, 14),
    filled(
      HIGHBALL,
      ['#5E2A10', '#A8642C', '#EBCB9C', '#FFF6E4'],
      blurred(3, line('M-26 0Q-34 30-20 52M6 0Q18 30 4 66M30 0Q24 20 32 40', '#9C5624B0', 9)),
      iceCubes,
    ),
    copies(coffeeBean, [-60, 94, 1.2, -20], [58, 96, 1.2, 30], [72, 82, 1.1, -40]),
  ),
};
