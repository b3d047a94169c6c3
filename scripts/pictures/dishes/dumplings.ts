import {
  around,
  type Art,
  at,
  ball,
  bead,
  bowl,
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
  DOUGH,
  drum,
  type Family,
  glossy,
  GZHEL,
  herb,
  light,
  line,
  lit,
  mint,
  mottled,
  ON_PLATE,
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
  scallion,
  scatter,
  shape,
  skillet,
  STONE,
  strew,
  times,
} from '../kit';

const FRIED = '#EFB656';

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
      strew(24, ON_PLATE, cube('#D98A2A', 6), cube('#EDB448', 7), scallion),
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
};
