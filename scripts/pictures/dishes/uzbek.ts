import {
  around,
  type Art,
  at,
  ball,
  beef,
  big,
  blurred,
  CELADON,
  COBALT,
  copies,
  CRUST,
  dish,
  dot,
  type Family,
  garlic,
  type Glaze,
  glossy,
  grain,
  groats,
  line,
  mint,
  mottled,
  ON_PLATE,
  outward,
  oval,
  parsley,
  pepper,
  plate,
  plump,
  pomegranate,
  PORCELAIN,
  rosette,
  scatter,
  sesame,
  shape,
  shred,
  slab,
  stretch,
  strew,
  times,
} from '../kit';

const plov = (glaze: Glaze, ...toppings: Art[]): Art =>
  plate(
    glaze,
    around(26, [0, 8, 90, 56], dot(0, 0, 2.4, glaze.trim)),
    at(0, 2, groats('#F2BE58'), 1.1),
    strew(26, [0, 2, 66, 36], shred('#F0701A', 18, 4)),
    toppings,
  );

const samsa = [
  glossy(5, mottled('#B0561A', slab('M0-28Q22-8 34 18Q0 28-34 18Q-22-8 0-28Z', CRUST, 9))),
  scatter(20, [0, 2, 16, 13], sesame, pepper),
];

const cheburek = [
  plump(2, shape('M-78 20C-78-68 78-68 78 20Q0 32-78 20Z', '#E5A544')),
  times(25, (i) =>
    at(0, 20, stretch(1, 0.86, at(0, 0, line('M0-67V-75', '#A9601C', 1.6), 1, i * 7 - 84))),
  ),
  glossy(5, mottled('#C9741F', shape('M-66 20C-66-52 66-52 66 20Q0 34-66 20Z', '#F3C263'))),
  plump(
    1,
    scatter(14, [0, -2, 48, 19], oval(0, 0, 4.5, 3.4, '#F9D98A'), dot(0, 0, 2.4, '#F9D98A')),
  ),
];

export const uzbek: Family = {
  plov: dish(
    'blue',
    plov(
      COBALT,
      strew(8, [0, -6, 48, 22], big(beef, 1.15)),
      at(0, -32, garlic),
      scatter(14, ON_PLATE, grain('#6A1420')),
      glossy(1.5, shape('M22-34C44-38 62-24 66-6C54-20 40-24 22-24Z', '#DD2018')),
    ),
  ),
  'plov-fruit': dish(
    'amber',
    plov(
      CELADON,
      strew(
        15,
        [0, -6, 54, 28],
        oval(0, 0, 12, 9, ball('#F7801A')),
        oval(0, 0, 10, 7.5, ball('#3E1E2C')),
        grain('#EED2A0', 7),
      ),
      strew(18, ON_PLATE, grain('#7A3418', 3.6), pomegranate),
      at(0, -30, mint, 0.9),
    ),
  ),
  samsa: dish(
    'ember',
    plate(COBALT, copies(samsa, [0, -22, 1, 6], [-42, 18, 1, -12], [42, 20, 1, 14])),
  ),
  cheburek: dish(
    'amber',
    plate(
      PORCELAIN,
      copies(cheburek, [-6, -8, 1, -14], [8, 22, 1.02, 4]),
      at(-66, 44, parsley, 1.4),
    ),
  ),
  flatbread: dish(
    'ember',
    glossy(9, mottled('#B4581A', oval(0, 4, 100, 74, CRUST))),
    stretch(1, 0.7, [
      blurred(1, rosette(22, line('M0-58Q8-74 2-92', '#9A481480', 2.4))),
      blurred(3, dot(0, -3, 55, '#8F4212')),
      dot(0, 1, 51, outward('#F9DFA2', '#F3CB7C', '#DE9E46')),
      times(4, (i) => rosette(6 + i * 6, dot(0, 9 + i * 11, 1.9, '#A9601C'))),
    ]),
    scatter(50, [0, 0, 84, 58], sesame, sesame, pepper),
  ),
};
