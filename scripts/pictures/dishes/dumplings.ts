import {
  type Area,
  around,
  type Art,
  at,
  ball,
  barrel,
  bead,
  blurred,
  bowl,
  CELADON,
  cherry,
  CLAY,
  COBALT,
  copies,
  cube,
  dark,
  dill,
  dip,
  dish,
  dollop,
  dot,
  drum,
  type Family,
  glossy,
  grainy,
  GZHEL,
  heap,
  herb,
  inside,
  LACQUER,
  light,
  line,
  lit,
  mint,
  mottled,
  onion,
  outward,
  oval,
  painted,
  parsley,
  pepper,
  type Place,
  plate,
  plump,
  PORCELAIN,
  puddle,
  row,
  scallion,
  scatter,
  shape,
  shred,
  skillet,
  slate,
  steam,
  STONE,
  strew,
  times,
  wall,
} from '../kit';

const DOUGH = '#FBEFD2';
const FRIED = '#EFB656';
const ON_PLATE: Area = [0, 0, 62, 32];

const pelmen = (dough: string): Art => [
  plump(
    1.8,
    shape('M-2 15C-16 20-26 10-24-2C-22-22 22-22 24-2C26 10 16 20 2 15Z', light(dough, 0.12)),
  ),
  glossy(2.4, oval(0, -1, 16.5, 12.5, dough)),
  line('M-8 13Q0 9 3 16M8 13Q4 11 1 12', dark(dough, 0.22), 1.2),
];

const pelmeni = (piece: Art): Art => [
  around(9, [0, 8, 55, 28], piece, at(0, 0, piece, 1, 20), at(0, 0, piece, 1, -20)),
  copies(piece, [0, -14], [-20, 3, 1, -14], [21, 4, 1, 16]),
];

/** A half moon with a pinched edge. */
const crescent = (dough: string, filling: string): Art => [
  plump(
    1.5,
    times(9, (i) => at(0, 8, oval(0, -27, 6.4, 8, ball(light(dough, 0.1))), 1, i * 21 - 84)),
  ),
  glossy(2.8, shape('M-29 8C-27-24 27-24 29 8Q0 22-29 8Z', outward(filling, dough))),
];

const vareniki = (filling: string): Art =>
  copies(
    crescent(DOUGH, filling),
    [-26, -20, 1, -14],
    [32, -18, 1, 16],
    [-52, 10, 1, -24],
    [54, 12, 1, 24],
    [0, 4, 1.05],
    [-22, 36, 1.05, -6],
  );

const khinkal = (dough: string): Art => [
  plump(
    3.5,
    painted(
      shape(
        'M-7-30C-12-14-37-8-37 10C-37 33 37 33 37 10C37-8 12-14 7-30Z',
        lit(light(dough, 0.4), dough, dark(dough, 0.12)),
      ),
      times(7, (i) => {
        const pleat = `M${(i - 3) * 2}-28Q${(i - 3) * 4}-12 ${(i - 3) * 8}-2T${(i - 3) * 11} ${18 - Math.abs(i - 3) * 3}`;
        return [
          line(pleat, dark(dough, 0.2), 1.8),
          at(-1.6, 0, line(pleat, light(dough, 0.6), 1.2)),
        ];
      }),
    ),
  ),
  at(0, -37, [drum(9, 4.5, 8, dough, light(dough)), oval(0, 0, 4, 1.8, dark(dough, 0.2))]),
];
const KHINKALI_PLACES: Place[] = [
  [2, -22],
  [-48, 4],
  [50, 4],
  [0, 30, 1.1],
];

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

export const dumplings: Family = {
  'pelmeni-broth': dish(
    'amber',
    bowl(
      PORCELAIN,
      '#E7B040',
      pelmeni(pelmen(DOUGH)),
      scatter(22, ON_PLATE, herb, herb, pepper),
      at(4, -10, dill, 1, 50),
    ),
  ),
  pelmeni: dish(
    'blue',
    plate(
      COBALT,
      pelmeni(pelmen(DOUGH)),
      scatter(22, ON_PLATE, herb, pepper),
      glossy(1.5, at(0, -14, cube('#FFE070', 20))),
      at(68, 40, dip('#FFFDF6')),
    ),
  ),
  'pelmeni-fried': dish(
    'ember',
    skillet(
      pelmeni(mottled('#B9601C', pelmen(FRIED))),
      scatter(16, ON_PLATE, scallion),
      at(0, -12, dollop(), 0.9),
    ),
  ),
  'pelmeni-green': dish(
    'green',
    plate(PORCELAIN, pelmeni(pelmen('#96C45A')), at(0, -12, dollop()), at(6, -22, dill, 0.8, 50)),
  ),
  'pelmeni-black': dish(
    'teal',
    plate(
      PORCELAIN,
      pelmeni(pelmen('#3A3A44')),
      at(0, -10, dollop()),
      scatter(14, [0, -18, 13, 8], bead('#FF5E1A', 3.6)),
      scatter(10, ON_PLATE, bead('#FF5E1A', 3)),
    ),
  ),
  'vareniki-potato': dish(
    'amber',
    plate(
      CLAY,
      vareniki('#F9E0A0'),
      strew(24, ON_PLATE, shred('#C27420', 12, 3), shred('#E09C38', 10, 3), scallion),
      at(38, 40, dollop()),
    ),
  ),
  'vareniki-cherry': dish(
    'berry',
    plate(
      GZHEL,
      glossy(2, at(14, 26, puddle('#B3122F'), 1.2)),
      vareniki('#EDA5AE'),
      glossy(1.8, copies(cherry, [26, 38, 1.2], [46, 36, 1.2], [36, 48, 1.2], [2, -26], [-28, 4])),
      at(56, 46, mint, 0.7),
    ),
  ),
  khinkali: dish(
    'red',
    plate(
      CLAY,
      copies(khinkal(DOUGH), ...KHINKALI_PLACES),
      scatter(34, [0, 10, 70, 36], pepper),
      copies(parsley, [-52, 48, 1.3], [56, 46, 1.3]),
    ),
  ),
  'khinkali-fried': dish(
    'ember',
    skillet(
      copies(mottled('#B9601C', khinkal(FRIED)), ...KHINKALI_PLACES),
      scatter(16, ON_PLATE, herb),
    ),
  ),
  'khinkali-cheese': dish(
    'amber',
    plate(
      STONE,
      glossy(2, at(6, 46, puddle('#FFD24E'), 1.05)),
      copies(khinkal('#FBE49A'), ...KHINKALI_PLACES),
      strew(4, [-56, 44, 14, 7], cube('#FFF4CE', 15)),
      at(60, 44, mint, 0.9),
    ),
  ),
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
      times(5, (i) => at(-58 + i * 25, i * 1.5, gyoza, 1.05, -56 + i * 3)),
      scatter(18, [-6, 4, 60, 22], scallion, pepper),
      at(68, 34, dip('#4A2010', LACQUER)),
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
