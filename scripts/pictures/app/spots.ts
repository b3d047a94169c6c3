import { pepperoniPizza } from '../dishes/pizza';
import {
  around,
  type Art,
  at,
  ball,
  bead,
  blurred,
  bowl,
  box,
  copies,
  CRUST,
  dot,
  down,
  drum,
  glossy,
  GOLD,
  grain,
  herb,
  inside,
  lettuce,
  line,
  lit,
  oval,
  painted,
  plate,
  plump,
  PORCELAIN,
  puddle,
  ring,
  row,
  scatter,
  shape,
  shred,
  slab,
  STEEL,
  stretch,
  strew,
  times,
} from '../kit';
import { logo } from './logo';

const PAPER = lit('#FFFFFF', '#F6F1E6', '#DDD5C4');
const RED = ball('#E23B30');
const GREEN = ball('#3FA548');

const star = (fill: string): Art =>
  slab('M0-20L6-7 20-6 9.5 4 12.5 18 0 10.5-12.5 18-9.5 4-20-6-6-7Z', fill, 2);
const sparkle = shape('M0-12Q2-2 12 0Q2 2 0 12Q-2 2-12 0Q-2-2 0-12Z', '#FFE98A');
const badge = (fill: string, sign: string): Art => [
  glossy(3, dot(0, 0, 28, fill)),
  line(sign, '#FFFFFF', 7),
];
const seal = [dot(0, 0, 30, ball('#1F6A26')), at(0, 0, logo, 0.23)];
const coin = [
  plump(3, dot(5, 3, 52, '#C98A00'), dot(0, 0, 52, GOLD)),
  dot(0, 0, 41, down('#D99A00', '#F7CB2A')),
  glossy(2.5, at(0, 0, star('#FFEE9C'), 1.45)),
];
const wheel = [dot(0, 0, 27, ball('#454A52')), dot(0, 0, 16, STEEL), dot(0, 0, 5, '#454A52')];

/** The pictures of offers and of empty, failed and finished states. */
export const spots: Record<string, Art> = {
  logo,
  promo: [
    stretch(0.92, 1.1, pepperoniPizza),
    at(
      54,
      56,
      [
        glossy(3, slab('M-50 0L-28-27H40V27H-28Z', RED, 6)),
        dot(-36, 0, 5, '#FFE9A8'),
        line('M22-18L-4 18', '#FFFFFF', 6),
        copies(ring(0, 0, 6.5, 7.5, '#FFFFFF', 5), [-7, -11], [25, 11]),
      ],
      1.1,
      -18,
    ),
  ],
  delivery: [
    line('M-112 6H-96M-116 26H-100M-110 46H-98', '#FFFFFF80', 5),
    copies(wheel, [-50, 66], [72, 66]),
    line('M72 66L46-44 26-50', '#C5CDD4', 8),
    line('M30-49L18-52', '#454A52', 10),
    glossy(
      4,
      shape(
        'M-88 60C-92 24-70 10-46 10H-4C-2 26-10 46 8 48H22C42 40 44 4 36-28L54-34C64-10 70 12 70 30C88 30 100 42 102 56C80 46 56 48 40 68H-14L-22 60Z',
        GOLD,
      ),
    ),
    glossy(2.5, box(-34, 5, 72, 15, 7, ball('#7A4426'))),
    glossy(2, dot(58, -38, 12, GOLD), oval(64, -38, 6, 9, '#FFFFFF')),
    glossy(3, box(-56, -36, 72, 66, 10, GREEN)),
    plump(2, box(-56, -64, 78, 16, 6, ball('#5CC262'))),
    at(-56, -29, logo, 0.24),
  ],
  points: [
    times(6, (i) =>
      at(52 + (i % 2) * 3, 62 - i * 15, [
        drum(44, 17, 12, '#E0A400', GOLD),
        ring(0, 0, 33, 11.5, '#D99A00', 2.5),
      ]),
    ),
    at(-30, 26, coin, 1.25, -10),
    copies(sparkle, [-74, -58, 1.2], [14, -66, 1.6], [76, -52, 0.9]),
  ],
  'empty-cart': [
    shape('M-62-44H92L72 28H-44Z', '#FFFFFF18'),
    line('M-28-44L-18 28M14-44V28M54-44L44 28M-54-20H84M-48 4H78', '#C5CDD4', 5),
    glossy(2.5, line('M-96-72H-70L-44 28H72L92-44H-62M-44 28C-62 32-60 54-42 54H74', GOLD, 11)),
    glossy(2, box(-92, -72, 34, 17, 8, GREEN)),
    copies(wheel, [-30, 78, 0.6], [58, 78, 0.6]),
    copies(sparkle, [10, -74, 1.2], [52, -84, 0.8]),
  ],
  'no-orders': at(
    0,
    0,
    [
      plump(3, shape(`M-66-84Q-66-94-56-94H56Q66-94 66-84V94${'l-11-11-11 11'.repeat(6)}Z`, PAPER)),
      at(0, -56, seal, 0.85),
      line('M-44-12H10M32-12H44M-44 8H-4M32 8H44M-44 28H16M32 28H44', '#BDB6A6', 7),
      line('M-44 58H-16', '#5E5A50', 9),
      line('M16 58H44', '#E5AE00', 10),
    ],
    1,
    8,
  ),
  'no-venues': [
    painted(
      shape('M-80-10L-28-24 28-10 80-24 104 70 36 88-36 70-104 88Z', '#EFEAD6'),
      copies(puddle('#8FCF7E'), [-70, 14, 0.7], [74, 62, 0.8]),
      line('M-104 70C-50 30-20 84 30 54S60 10 100 8', '#7DBDF2', 13),
      line('M-96 40L90 26M-52-20L-60 84M44-20L60 86', '#FFFFFF', 6),
      shape('M-28-24L28-10 36 88-36 70Z', '#00000022'),
    ),
    blurred(3, oval(0, 36, 20, 7, '#00000070')),
    glossy(
      5,
      shape(
        'M0 36C-18 8-42-16-42-46A42 42 0 0 1 42-46C42-16 18 8 0 36ZM-16-46A16 16 0 0 0 16-46A16 16 0 0 0-16-46Z',
        GOLD,
      ),
    ),
  ],
  'no-match': [
    at(0, 22, plate(PORCELAIN, scatter(6, [-30, 22, 34, 16], grain('#C98A3C', 3)))),
    glossy(3, at(66, 44, box(0, 0, 70, 20, 10, GREEN), 1, 48)),
    dot(8, -22, 50, lit('#E6F5FFD0', '#8CCBFF90')),
    glossy(2.5, ring(8, -22, 52, 52, GOLD, 13)),
    line('M-26-28A36 36 0 0 1 2-57', '#FFFFFF', 7),
  ],
  offline: [
    shape(
      'M-56 50C-110 50-112-22-62-26C-58-82 26-90 42-34C108-44 120 50 58 50Z',
      lit('#FFFFFF', '#DDE5EC', '#8FA0B0'),
    ),
    line('M-46-6Q-8-40 30-6M-30 12Q-8-8 14 12', '#66778A', 9),
    dot(-8, 29, 7, '#66778A'),
    at(60, 46, badge(RED, 'M-10-10L10 10M10-10L-10 10'), 1.15),
  ],
  failed: [
    glossy(
      3,
      at(24, 62, stretch(1.6, 0.95, puddle(ball('#C81E38')))),
      oval(-76, 80, 10, 5, '#C81E38'),
    ),
    at(
      -8,
      -12,
      bowl(
        PORCELAIN,
        '#E6E0D6',
        inside(
          oval(0, 0, 91, 50, '#000000'),
          at(74, 14, oval(0, 0, 42, 70, ball('#C81E38')), 1, 32),
        ),
      ),
      0.8,
      58,
    ),
    shape('M10 34Q26 40 40 24Q40 52 58 56L6 62Q18 50 10 34Z', '#C81E38'),
    strew(11, [28, 64, 62, 15], shred('#820C2B'), shred('#F0752B', 15), herb),
    copies(bead('#C81E38', 5), [74, 18], [90, 0, 0.7], [96, 28, 0.8]),
  ],
  mail: [
    slab('M-88-16L0-84 88-16V76H-88Z', '#C98A00', 6),
    plump(3, box(0, -6, 140, 116, 8, PAPER)),
    row(6, 20, dot(0, -26, 6, '#2E7D32')),
    plump(3, slab('M-88-14L0 42 88-14V76H-88Z', GOLD, 6)),
    glossy(3, slab('M-86 77L0 22 86 77Z', GOLD, 5)),
  ],
  celebration: [
    around(
      16,
      [0, -8, 100, 92],
      at(0, 0, shred('#FF8A80', 14, 6), 1, 40),
      sparkle,
      dot(0, 0, 5, '#8CCBFF'),
      at(0, 0, shred('#81D486', 14, 6), 1, -50),
    ),
    at(
      -30,
      -46,
      [glossy(4, box(0, 0, 30, 90, 15, CRUST)), line('M-6-24L6-32M-6-6L6-14', '#FBE2AA', 5)],
      1,
      -16,
    ),
    plump(2, copies(lettuce, [4, -42, 1.5])),
    at(
      36,
      -40,
      [
        glossy(3, box(0, 8, 28, 56, 11, RED), box(0, -26, 13, 26, 4, RED)),
        box(0, -38, 16, 8, 2, GOLD),
      ],
      1,
      12,
    ),
    plump(5, slab('M-56-22H56L64 88H-64Z', lit('#F0C58A', '#DBA35E', '#B97C3C'), 4)),
    plump(2, box(0, -18, 122, 18, 4, '#EFC78F')),
    at(0, 38, seal, 1.15),
    at(60, 74, badge(GREEN, 'M-12 1L-3 10 12-9'), 0.9),
  ],
  feedback: [
    glossy(
      4,
      shape('M0 0H78Q100 0 100 22V50Q100 72 80 72L84 94 54 72H0Q-20 72-20 50V22Q-20 0 0 0Z', GREEN),
    ),
    at(42, 48, row(3, 24, dot(0, 0, 6.5, '#FFFFFF'))),
    plump(
      4,
      shape(
        'M-74-76H56Q82-76 82-50V0Q82 26 56 26H-40L-76 54-72 26Q-100 26-100 0V-50Q-100-76-74-76Z',
        PAPER,
      ),
    ),
    glossy(2, at(-9, -24, row(3, 46, star(GOLD)), 1.12)),
  ],
};
