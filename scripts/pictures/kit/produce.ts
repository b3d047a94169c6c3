import { plump } from './effects';
import { bead, cube, grain, grillMarks, shred } from './garnish';
import { ball, dark, down, light, lit, outward } from './paint';
import { type Area, scatter, strew } from './scatter';
import {
  type Art,
  at,
  box,
  copies,
  dot,
  line,
  mirrored,
  oval,
  painted,
  ring,
  rosette,
  row,
  shape,
  slab,
  times,
} from './svg';

export const tomato: Art = [
  dot(0, 0, 12, ball('#E8321F')),
  rosette(4, [
    shape('M1.5-1.5V-9A8 8 0 0 1 9-1.5Z', '#FF7A4D'),
    dot(4, -5.5, 1, '#FFE08A'),
    dot(6, -3.4, 1, '#FFE08A'),
  ]),
];
export const cherryTomato: Art = bead('#E8321F', 8);
export const cucumber: Art = [
  dot(0, 0, 11.5, '#2F8431'),
  dot(0, 0, 9.8, outward('#B7DE84', '#E6F6C2')),
  rosette(6, oval(0, -4.5, 1, 2, '#F8FDE6')),
];
export const radish: Art = [dot(0, 0, 9, '#E02D5C'), dot(0, 0, 7.4, outward('#FBE1E6', '#FFFFFF'))];
export const carrot: Art = [oval(0, 0, 9, 7, '#F47B1C'), oval(0, -0.5, 4.4, 3.2, '#FFA346')];
export const olive: Art = ring(0, 0, 4.6, 3.9, '#2C2229', 3.8);
export const onion: Art = [ring(0, 0, 11, 8, '#A03C8A', 3), ring(0, 0, 9.8, 6.8, '#F3DAEE', 1.3)];
export const pea: Art = bead('#6DB83A');
export const corn: Art = bead('#FFCE2E', 3.4);
export const pomegranate: Art = bead('#C8102E', 3.2);
export const blueberry: Art = [bead('#46509E', 6), dot(1, -1, 1.6, '#232650')];
export const cherry: Art = bead('#B00F2A', 8);
export const raspberry: Art = [
  dot(0, 0, 7, '#A50F35'),
  rosette(8, at(0, -5.6, bead('#E42A55', 2.9))),
  rosette(3, at(0, -2.2, bead('#F0446A', 2.8))),
];

export const strawberry: Art = [
  shape('M0 14C-8 11-14-1-11-7C-8-13 8-13 11-7C14-1 8 11 0 14Z', ball('#EC2637')),
  scatter(11, [0, 0, 8, 9], oval(0, 0, 0.6, 1, '#FFE6A0')),
  shape('M0-7L-9-8-4-11-6-15 0-12 5-16 4-11 10-8Z', '#43A336'),
];

export const mushroom: Art = [
  shape('M-12 2C-14-13 14-13 12 2Q8 5 4 2L5 11H-5L-4 2Q-8 5-12 2Z', '#94623A'),
  shape('M-9 0C-9-9 9-9 9 0L3-1 3.5 10H-3.5L-3-1Z', '#EBD3AC'),
];

export const broccoli: Art = [
  slab('M-2 12L-5 0H5L2 12Z', '#A5D26A', 1.5),
  copies(
    [dot(0, 0, 6, ball('#3C9433')), scatter(6, [0, 0, 4.5, 4.5], dot(0, 0, 0.9, '#7CC455'))],
    [0, -7],
    [-8, -2],
    [8, -2],
    [0, -1],
  ),
];

export const lettuce: Art = [
  shape(
    'M0 20C-10 18-18 12-15 6C-23 2-20-7-14-8C-17-17-8-21-4-17C0-25 10-22 10-16C19-18 22-8 16-4C23 2 18 10 13 10C12 17 6 19 0 20Z',
    down('#54B032', '#8FD14A', '#D2EC92'),
  ),
  line('M0 18V-12M0 8L-10-2M0 4L10-6', '#E4F6B8', 1.5),
];

export const rocket: Art = [
  shape(
    'M-18 0L-8-2-7-6-2-3 1-8 5-4Q14-8 19 0Q14 7 5 4L1 8-2 3-7 6-8 2Z',
    down('#58AE3A', '#2A7A28'),
  ),
  line('M-20 0H14', '#A5D879', 1),
];

export const avocado: Art = [
  shape(
    'M-22 5C-16-14 16-14 22 5C10 0-10 0-22 5Z',
    down('#4C9A2E', '#A9D24E', '#EEF2A0', '#EEF2A0'),
  ),
];

const citrus = (color: string): Art => [
  dot(0, 0, 15, color),
  dot(0, 0, 13.2, light(color, 0.8)),
  rosette(8, slab('M0-2.5L-3.4-10.8Q0-12 3.4-10.8Z', light(color, 0.2), 0.4)),
];
export const lemon: Art = citrus('#FAD21E');
export const lime: Art = citrus('#74BC2F');
export const orange: Art = citrus('#FB8C14');

export const walnut: Art = [
  row(2, 6, oval(0, 0, 4.4, 7, ball('#B9793A'))),
  line('M0-6V6M-5-2L-2 0-5 3M5-2L2 0 5 3', '#6F3F18', 1),
];

export const chunk = (color: string, size = 1): Art =>
  at(
    0,
    0,
    [
      shape('M-12-4Q-10-11-1-10L9-9Q14-4 12 4Q10 11 0 10L-8 9Q-14 5-12-4Z', ball(color)),
      line('M-6-4L-3 5M1-6L4 4', dark(color, 0.2), 1.1),
    ],
    size,
  );
export const beef: Art = chunk('#86432A');
export const potato: Art = cube('#F8DC8A', 16);
export const crouton: Art = cube('#E3A445');

export const salami: Art = [
  dot(0, 0, 12, outward('#D8402C', '#C93222', '#9E2016')),
  scatter(9, [0, 0, 9, 9], grain('#F6A98C', 1.6)),
];
export const salmon: Art = [
  box(0, 0, 19, 15, 3.5, ball('#FF7F45')),
  line('M-7 5L-3-6M-1 6L3-6M5 6L8-2', '#FFD6BC', 1.2),
];
export const egg: Art = [
  oval(0, 0, 17, 13, '#FFFCF2'),
  oval(1.5, 0, 8.5, 7.5, outward('#FF9A12', '#FFC52E')),
];

export const shrimp: Art = [
  shape('M3 10L-10 5-7 11-11 17Z', '#E8431F'),
  shape(
    'M-14-5C-12-18 14-19 17-2C18 8 10 14 1 13L1 8C8 6 8-3 1-4C-4-5-8 2-14-5Z',
    lit('#FFD9BC', '#FF9460', '#EE5526'),
  ),
  line('M-5-14L-3-5M5-14L2-5M13-9L6-2M16 1L8 2M11 10L6 6', '#FFEDE0', 1.2),
];

export const mussel: Art = [
  shape('M-20 2C-10-14 16-15 20-2C21 12-6 14-20 2Z', ball('#2A3048')),
  shape('M-15 1C-7-10 13-11 16-2C17 8-4 10-15 1Z', '#AEB6CC'),
  oval(3, -0.5, 10, 6, ball('#F79A3A')),
];

export const berries = (count: number, area: Area): Art =>
  strew(count, area, strawberry, blueberry, raspberry, blueberry);

export const grilledChicken: Art = painted(
  box(0, 0, 58, 20, 9, '#FAE8C8'),
  box(0, -6, 60, 14, 0, '#DD9638'),
  at(0, -50, grillMarks(6, 12)),
);

export const chickpea: Art = bead('#E2B25C', 5);
export const pistachio: Art = cube('#86B53A', 6);

export const appleSlice: Art = [
  shape('M-20 5C-15-15 15-15 20 5Q0 0-20 5Z', down('#FBE6A6', '#F0BE5E')),
  line('M-20 5C-15-15 15-15 20 5', '#D2381F', 2.4),
];

export const garlic: Art = [
  plump(2.5, shape('M0-22C4-10 19-10 19 3C19 19-19 19-19 3C-19-10-4-10 0-22Z', '#F6E6C6')),
  line('M-1-12Q-14 2-7 13M1-12Q14 2 7 13M0-10V14', '#C9A672', 1.2),
];

export const coffeeBean: Art = [
  oval(0, 0, 11, 8, ball('#74391B')),
  line('M-9 1Q-3-3 0 0T9-1', '#2E1206', 1.5),
];

export const wheatEar: Art = plump(
  1,
  line('M0 60V-30', '#D9A94A', 2.4),
  times(6, (i) =>
    at(0, i * 10 - 34, mirrored(at(6, 0, oval(0, 0, 4.2, 8.5, ball('#F4CE6A')), 1, 32))),
  ),
  oval(0, -45, 4, 8.5, ball('#F4CE6A')),
);

export const banana: Art = [oval(0, 0, 12, 9, '#FBEDB4'), rosette(5, dot(0, -3, 0.9, '#B8975A'))];

export const redCabbage: Art = [shred('#8E2C86', 26, 5), shred('#DDA6DA', 24, 1.4)];
