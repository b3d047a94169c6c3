import {
  around,
  type Art,
  at,
  ball,
  barrel,
  bead,
  blurred,
  CELADON,
  COBALT,
  copies,
  cube,
  dark,
  dip,
  dish,
  dollop,
  dot,
  DOUGH,
  type Family,
  glossy,
  grainy,
  heap,
  herb,
  inside,
  LACQUER,
  line,
  mottled,
  ON_PLATE,
  onion,
  outward,
  oval,
  painted,
  pepper,
  plate,
  plump,
  row,
  scallion,
  scatter,
  shape,
  slate,
  steam,
  strew,
  times,
  wall,
} from '../kit';

const manti = (filling: string): Art =>
  copies(
    [
      glossy(
        3.5,
        shape('M-36 6C-38-12-18-24 0-24S38-12 36 6C32 30-32 30-36 6Z', outward(filling, DOUGH)),
      ),
      row(2, 40, oval(0, -7, 7, 4, dark(filling, 0.1))),
      plump(
        1.3,
        line('M-27-18Q-12-16-8-11H8Q12-16 27-18M-28 6Q-14 0-8-11M28 6Q14 0 8-11', '#FFF8E6', 5),
      ),
    ],
    [0, -24],
    [-46, 2],
    [46, 2],
    [0, 30, 1.1],
  );

const gyoza = [
  glossy(
    2.8,
    painted(
      shape('M-42 10C-30-30 30-30 42 10Q0 28-42 10Z', DOUGH),
      blurred(3, mottled('#8F4614', oval(0, 18, 44, 15, '#DF9232'))),
    ),
  ),
  times(6, (i) => at(0, 30, line('M-2-48Q4-43 1-35', '#D6B988', 1.7), 1, i * 15 - 38)),
];

const steamer = (...layers: Art[]): Art => [
  wall(96, 54, 42, barrel('#D6A45C')),
  copies(line('M-96 0A96 54 0 0 0 96 0', '#96642C', 1.8), [0, 13], [0, 30]),
  row(3, 7, line('M0 68V83', '#7A4A1E', 2.6)),
  oval(0, 0, 96, 54, '#F0CE90'),
  painted(oval(0, 0, 88, 47, '#9C6A30'), oval(0, 16, 86, 46, ball('#4E9A38'))),
  inside(shape('M-88 0A88 47 0 0 0 88 0V-120H-88Z', '#000000'), layers),
];

const shumai = [
  plump(2.5, wall(23, 14, 24, barrel('#F6CF5A'), 0.9)),
  row(5, 9, line('M0 8Q2 20 0 30', '#CE9A2A', 1.4)),
  around(12, [0, 0, 20, 12], dot(0, 0, 5.5, '#FBE08A')),
  glossy(2, grainy('#D9825A', oval(0, -1, 18, 11, '#F2B592'))),
  scatter(7, [0, -4, 6, 3], bead('#F4581A', 2.6)),
];

const bao = [
  plump(5, shape('M0-32C14-26 40-16 40 8C40 38-40 38-40 8C-40-16-14-26 0-32Z', '#FFFAEE')),
  blurred(
    0.7,
    line(
      'M0-27Q-22-18-28-2M0-27Q-14-12-13 4M0-27Q0-10 6 4M0-27Q12-14 22-2M0-27Q20-20 30-10',
      '#DCC7A4',
      2,
    ),
  ),
  scatter(7, [0, -20, 10, 5], pepper),
];

export const steamed: Family = {
  manti: dish(
    'blue',
    plate(
      COBALT,
      manti('#E6CBA8'),
      scatter(22, ON_PLATE, herb, pepper),
      strew(3, [-56, 40, 12, 6], onion),
      at(64, 40, dip('#FFFDF6')),
    ),
  ),
  'manti-pumpkin': dish(
    'ember',
    plate(
      CELADON,
      manti('#FBA93A'),
      scatter(12, ON_PLATE, herb),
      heap(4, [56, 42, 16, 8], cube('#F7861A', 16)),
      at(-56, 42, dollop(), 0.8),
    ),
  ),
  gyoza: dish(
    'teal',
    slate(
      copies(
        gyoza,
        [-44, -20, 1.05, -14],
        [40, -22, 1.05, 8],
        [0, 2, 1.05, -6],
        [-56, 26, 1.05, -8],
        [14, 36, 0.95, -4],
      ),
      scatter(18, [-6, 4, 60, 22], scallion, pepper),
      at(74, 18, dip('#4A2010', LACQUER)),
    ),
  ),
  'dim-sum': dish(
    'red',
    steamer(
      copies(shumai, [-26, -30, 1.1], [28, -30, 1.1], [-54, 0, 1.1], [54, 0, 1.1], [0, 8, 1.2]),
    ),
  ),
  bao: dish('ember', steamer(copies(bao, [0, -24], [-40, 12], [40, 12])), at(0, -58, steam, 0.9)),
};
