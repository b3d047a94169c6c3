import {
  type Art,
  at,
  blurred,
  down,
  glossy,
  GOLD,
  line,
  painted,
  shape,
  shine,
  slab,
  times,
} from '../kit';

const LOAF =
  'M0-88C46-88 72-56 76-14C78 2 94 14 94 38C94 72 50 88 0 88S-94 72-94 38C-94 14-78 2-76-14C-72-56-46-88 0-88Z';
const HOLE = 'M0-63C-30-63-50-42-51-14Q-51-3-40-7Q0-20 40-7Q51-3 51-14C50-42 30-63 0-63Z';
const SCORES =
  'M-56 54Q-58 26-32 14Q-30 42-56 54ZM-15 62Q-18 26 15 10Q18 46-15 62ZM32 58Q30 30 56 18Q58 46 32 58Z';

/** The padlock-shaped loaf: a twisted handle over a scored belly. */
export const kalach = (crust: string): Art => [
  glossy(
    5,
    painted(
      shape(LOAF + HOLE, crust),
      blurred(
        1,
        times(7, (i) => at(0, -10, line('M-9-50C2-54-2-74 10-80', '#D88A00', 2.5), 1, i * 25 - 75)),
      ),
      blurred(2, line('M-86 10Q-70-4-46-8M86 10Q70-4 46-8', '#D07C00', 4)),
      blurred(8, line('M-90 66Q0 116 94 56', '#C26A0080', 20)),
      shine(-18, 2, 36, 6, -6),
    ),
  ),
  slab(SCORES, '#C27400', 2),
  at(0.5, 1, shape(SCORES, down('#FFFBE6', '#FFE9A8'))),
];

export const logo: Art = kalach(GOLD);

export const logoSilhouette: Art = shape(LOAF + HOLE + SCORES, '#FFFFFF');
