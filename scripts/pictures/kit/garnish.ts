import { blurred, glossy, grainy, plump } from './effects';
import { ball, dark, down, light } from './paint';
import { type Area, around, scatter } from './scatter';
import {
  type Art,
  at,
  copies,
  dot,
  fade,
  line,
  oval,
  ring,
  row,
  shape,
  slab,
  stretch,
  times,
} from './svg';

// Pieces are centred on the origin, at the size they have on a plate 200 units wide.

export const cube = (color: string, size = 13): Art =>
  at(
    0,
    0,
    [
      slab('M-5-3L0-5 5-3V3L0 5.5-5 3Z', dark(color, 0.08), 1.2),
      slab('M-5-3L0-5 5-3 0-.5Z', light(color, 0.2), 0.8),
    ],
    size / 11,
  );

export const shred = (color: string, length = 20, width = 3.6): Art =>
  line(`M${-length / 2} 0Q0 ${-length / 5} ${length / 2} 0`, color, width);

export const bead = (color: string, r = 4): Art => [
  dot(0, 0, r, ball(color)),
  dot(-r * 0.3, -r * 0.38, r * 0.25, '#FFFFFFB0'),
];

export const grain = (color: string, length = 2.6): Art => oval(0, 0, length, length / 2, color);

export const leaf = (color: string, size = 1): Art =>
  at(
    0,
    0,
    [
      shape('M-13 0C-8-11 6-10 14 0C6 10-8 10-13 0Z', down(light(color, 0.15), dark(color, 0.2))),
      line('M-12 0H9M-5 0L0-4M-2 0L3 4', light(color, 0.35), 0.9),
    ],
    size,
  );

export const basil: Art = leaf('#3E9B35');
export const sesame: Art = grain('#FFF3D2');
export const pepper: Art = grain('#33211A', 1.6);
export const herb: Art = shape('M-3.4 1L-1.6-1.8 0-.8 2.6-2.4 3.2.4.8 2.2Z', '#3F962C');
export const scallion: Art = [
  oval(0, 0, 3.6, 2.8, '#D9F0A8'),
  ring(0, 0, 3.6, 2.8, '#4DA832', 1.9),
];
export const chilli: Art = [oval(0, 0, 4.6, 3.8, '#FFB070'), ring(0, 0, 4.6, 3.8, '#DD2018', 2.4)];
export const mint: Art = plump(
  1.2,
  copies(leaf('#4DB243'), [-10, -2, 0.9, 200], [10, -3, 0.9, -25], [0, -9, 0.7, -95]),
);

export const dill: Art = [
  line('M0 14V-14', '#3E8E2E', 1.4),
  times(4, (i) =>
    at(0, 8 - i * 6, line('M-10-8L0 0 10-8M-5-4L-5-9M5-4L5-9', '#47A034', 1.4), 1 - i * 0.16),
  ),
];

export const parsley: Art = copies(
  shape('M0 0L-5-5-4-8-2-8 0-12 2-8 4-8 5-5Z', down('#62BE43', '#2E8229')),
  [0, 2, 1, -70],
  [0, 2, 1, 70],
  [0, 2, 1.1],
);

/** A spoonful of cream or thick sauce. */
export const dollop = (color = '#FFFDF6'): Art => [
  glossy(
    2.5,
    shape(
      'M-22 4C-24-4-16-8-13-8C-12-15-2-14 2-22C9-18 13-13 13-8C20-7 24-2 22 5C16 16-16 16-22 4Z',
      color,
    ),
  ),
  line('M-13-7Q0 1 13-7M-5-13Q2-9 8-13', dark(color, 0.14), 1.4),
];

export const drizzle = (color: string, turns: number, height: number, width = 2.6): Art =>
  glossy(
    0.9,
    line(
      `M${-turns * 7} ${height / 2}${`c5 0 6 ${-height} 11 ${-height}s-2 ${height} 3 ${height}`.repeat(turns)}`,
      color,
      width,
    ),
  );

/** A pool of sauce, 100 units wide. */
export const puddle = (fill: string): Art =>
  shape(
    'M-48-4C-52-18-30-22-18-22C-6-30 16-26 24-20C44-22 54-8 47 2C54 16 30 24 16 22C2 30-18 26-24 20C-44 22-54 8-48-4Z',
    fill,
  );

export const grillMarks = (count: number, gap: number): Art =>
  row(count, gap, line('M-16 50L16-50', '#3A150890', gap / 4));

/** A mound of rice or groats, 140 units wide. */
export const groats = (color: string, length = 4.4): Art => [
  plump(
    6,
    shape('M-70 10C-66-24-36-44 0-44S66-24 70 10C60 48-60 48-70 10Z', ball(dark(color, 0.1))),
  ),
  plump(0.8, scatter(230, [0, -2, 67, 41], grain(color, length), grain(light(color), length))),
];

/** A tangle of noodles or pasta that fills the area. */
export const noodles = (color: string, [x, y, rx, ry]: Area, width = 3.4): Art => {
  const strands = times(4, (i) => {
    const r = 12 + i * (width + 0.8);
    const arc = `M${-r} 8A${r} ${r * 0.8} 0 0 1 ${r} 8`;
    return [
      line(arc, dark(color, 0.28), width + 1.2),
      line(arc, color, width - 0.4),
      line(arc, light(color, 0.4), width / 4),
    ];
  });
  return [
    oval(x, y, rx, ry, dark(color, 0.3)),
    plump(
      2,
      around(13, [x, y + 6, rx - 18, ry - 12], strands, stretch(1, -1, strands)),
      scatter(20, [x, y, rx - 18, ry - 10], strands),
    ),
    plump(2, scatter(8, [x, y - 10, rx / 2, ry / 2], strands)),
  ];
};

export const rosemary: Art = [
  line('M-26 0H26', '#5E6A2E', 1.6),
  row(8, 6.5, line('M6-7L0 0 6 7', '#3F7F3A', 2.2)),
];

/** A fall of icing sugar, flour or cocoa. */
export const dusting = (area: Area, color = '#FFFFFF'): Art => [
  blurred(5, fade(0.45, oval(...area, color))),
  scatter(110, area, dot(0, 0, 0.9, color), dot(0, 0, 0.6, color)),
];

/** A piped peak of cream, 100 units wide, that stands on the origin. */
export const swirl = (color: string): Art => [
  times(3, (i) =>
    glossy(
      3,
      at(
        0,
        i * -19,
        [
          shape(
            'M-48 2C-56-16-34-22-10-24C14-26 30-32 38-26C58-14 54 8 26 13C0 18-40 16-48 2Z',
            color,
          ),
          blurred(0.8, line('M-42-2Q4 8 44-16M-24 9Q18 12 46-4', dark(color, 0.13), 1.8)),
        ],
        1 - i * 0.22,
      ),
    ),
  ),
  glossy(2.4, shape('M-17-52C-20-64-2-64 2-78C14-72 22-58 14-51C6-44-14-44-17-52Z', color)),
];

/** A slash that has opened in a crust. */
export const score: Art = [
  slab('M-20 9Q-8-12 20-9Q8 12-20 9Z', '#9C4C16', 1.2),
  grainy('#E9B866', shape('M-19 10Q-6-9 20-8Q8 12-19 10Z', '#FCE6B0')),
];
