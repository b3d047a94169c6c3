import {
  across,
  type Art,
  at,
  barrel,
  basil,
  bead,
  blurred,
  box,
  copies,
  cube,
  dish,
  dot,
  drum,
  type Family,
  filled,
  type Glass,
  glossy,
  grain,
  HIGHBALL,
  JAR,
  line,
  mint,
  outward,
  oval,
  plump,
  rosette,
  scatter,
  straw,
  strawberry,
  swirl,
  TUMBLER,
} from '../kit';

const SODA_GLASS: Glass = {
  outline:
    'M-46-36C-48 10-26 40-16 76Q-14 88-36 94C-40 106 40 106 36 94Q14 88 16 76C26 40 48 10 46-36C44-52-44-52-46-36Z',
  mouth: [-36, 46],
  surface: [-32, 46],
};

const milkshake = (tints: [string, string], syrup: string, topping: Art): Art => [
  at(18, -52, straw(syrup), 1, 24),
  filled(
    SODA_GLASS,
    tints,
    blurred(1.2, line('M-48-14Q0 14 46-14M-38 16Q0 40 36 14M-24 50Q0 64 24 46', syrup, 5)),
  ),
  at(0, -38, swirl('#FFFBF0'), 0.88),
  at(0, -100, glossy(2, topping)),
];
const mango = [
  plump(3, oval(0, 4, 38, 26, across('#E8452A', '#F9A01E'))),
  glossy(
    1.2,
    copies(
      cube('#FFC22A', 19),
      [-10, -14],
      [10, -14],
      [-21, -2],
      [21, -2],
      [0, -2],
      [-11, 11],
      [11, 11],
    ),
  ),
];
const kiwi = [
  dot(0, 0, 26, '#8A6A34'),
  dot(0, 0, 24, outward('#F6FAD0', '#A9D63E', '#6DB428')),
  rosette(14, oval(0, -11, 1, 2.2, '#22200E')),
];

export const shakes: Family = {
  'bubble-tea': dish(
    'violet',
    filled(
      HIGHBALL,
      ['#F3D2A4', '#E2A868', '#B9742E'],
      blurred(3, line('M-30-30Q-18 0-30 40M24-36Q36 0 22 40', '#8F4A1A90', 8)),
      scatter(26, [0, 70, 42, 26], bead('#3A1C12', 7.5)),
    ),
    plump(2, at(0, -74, drum(57, 14, 7, '#E9E2F4', '#FBF8FF'))),
    at(4, -72, box(0, -22, 17, 48, 4, barrel('#A262DD')), 1, 10),
  ),
  'smoothie-green': dish(
    'green',
    at(8, -48, straw('#F9C22E', 11), 1.1, 14),
    filled(JAR, ['#A4D648', '#58A42A'], scatter(70, [0, 30, 52, 64], grain('#2F7A28', 1.4))),
    plump(1.5, copies(basil, [-26, -72, 1.7, -125], [-8, -76, 1.5, -80])),
    plump(2, copies(kiwi, [-56, 78, 1.1])),
  ),
  'smoothie-mango': dish(
    'berry',
    at(-14, -34, straw('#F0487A', 11), 1.25, -14),
    filled(
      TUMBLER,
      ['#FFD23A', '#FFB41E', '#F9781A'],
      scatter(14, [6, -29, 30, 7], bead('#4A2A10', 2.4)),
    ),
    at(30, -48, mint, 1.5),
    at(52, 80, mango, 1.1, -14),
  ),
  'milkshake-vanilla': dish(
    'blue',
    milkshake(['#FFF4D2', '#F9E2A8'], '#DD9230', [
      line('M0 0Q2-14 12-20', '#5E7A24', 2),
      bead('#D4142E', 11),
    ]),
  ),
  'milkshake-berry': dish(
    'berry',
    milkshake(['#FCB4C8', '#F67CA0'], '#DD2452', at(0, 0, strawberry, 1.3, -12)),
    glossy(2, copies(strawberry, [-54, 86, 1.6, -24], [54, 88, 1.4, 30])),
  ),
};
