import {
  type Art,
  at,
  blurred,
  box,
  dot,
  drum,
  glossy,
  GOLD,
  line,
  lit,
  oval,
  shape,
  STEEL,
} from '../kit';

export const cloche: Art = [
  at(0, 40, drum(102, 26, 6, '#8C98A2', STEEL)),
  glossy(2.5, box(0, -54, 10, 14, 3, GOLD), dot(0, -66, 12, GOLD)),
  blurred(3, oval(0, 42, 87, 19, '#00000070')),
  shape(
    'M-84 36C-84-24-44-52 0-52S84-24 84 36C60 60-60 60-84 36Z',
    lit('#FFFFFF', '#C9D1D8', '#66737E'),
  ),
  line('M-84 36C-60 60 60 60 84 36', GOLD, 6),
  blurred(1.5, line('M-64 12C-60-14-44-30-24-36', '#FFFFFF', 6)),
];
