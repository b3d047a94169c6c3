import {
  type Art,
  at,
  ball,
  barrel,
  berries,
  blurred,
  box,
  cherry,
  CHOCOLATE,
  copies,
  cube,
  dark,
  dish,
  dot,
  drum,
  type Family,
  glossy,
  line,
  mottled,
  oval,
  painted,
  plump,
  row,
  shape,
  shine,
  strew,
  times,
  wall,
} from '../kit';

const scoop = (color: string, ripple = dark(color, 0.08)): Art => [
  plump(
    4,
    mottled(
      ripple,
      dot(0, 0, 40, color),
      times(7, (i) => oval(i * 12 - 36, 33 - (i - 3) ** 2 * 1.4, 11, 9, color)),
    ),
  ),
  blurred(0.8, line('M-34 16Q-24 26-14 22Q0 30 12 23Q26 26 34 15', dark(color, 0.18), 1.8)),
  shine(-14, -22, 13, 6, -30),
];

const lattice = row(9, 15, line('M0-110V110', '#A9601C', 2.2));
const wafer = (outline: string): Art =>
  plump(
    3,
    painted(shape(outline, barrel('#EDB45C')), copies(lattice, [0, 50, 1, 38], [0, 50, 1, -38])),
  );

const waferStick = plump(
  1.5,
  painted(
    box(0, 0, 13, 90, 3, '#F3CE88'),
    times(6, (i) => line(`M-8 ${i * 16 - 36}l16-9`, CHOCOLATE, 4)),
  ),
);

export const iceCreams: Family = {
  'ice-cream-vanilla': dish(
    'blue',
    at(
      0,
      0,
      [
        at(40, -66, waferStick, 1, 26),
        wafer('M-52 6H52L40 96Q0 110-40 96Z'),
        plump(2, at(0, -4, wall(58, 13, 16, barrel('#F0BE6A'), 0.96))),
        at(0, -44, scoop('#FFF6DA'), 1.3),
      ],
      1,
      -6,
    ),
  ),
  'ice-cream-berry': dish(
    'berry',
    at(
      0,
      0,
      [
        wafer('M-42 14H42L4 118Q0 124-4 118Z'),
        at(0, -12, scoop('#A862C4', '#7A3496'), 1.08),
        at(0, -64, scoop('#FB9CB4', '#EE4E72')),
        berries(3, [0, -100, 16, 4]),
      ],
      1,
      18,
    ),
  ),
  'ice-cream-chocolate': dish(
    'amber',
    at(0, 92, drum(40, 11, 4, '#A9CCDD', ball('#DDF0F8'))),
    box(0, 74, 15, 40, 6, barrel('#C4E2EE')),
    oval(0, 4, 82, 20, '#8FB4C6'),
    at(52, -60, waferStick, 1, 28),
    at(0, -52, scoop('#E2B484', '#8F5430')),
    copies(scoop('#74391B'), [-35, -10, 0.95, -8], [35, -10, 0.95, 8]),
    strew(16, [0, -42, 52, 32], cube('#EBC48A', 6)),
    plump(3, shape('M-82 4C-64 30 64 30 82 4C78 48 40 66 0 66S-78 48-82 4Z', barrel('#CDE8F2'))),
    shine(-44, 38, 20, 4, 30),
    glossy(2, at(0, -96, cherry, 1.5)),
  ),
};
