import { type Art, box, dark, down, light, line, row, shape } from '../kit';

export const CREAM = '#FFF6E0';
export const YELLOW = '#FFC82E';
export const RED = '#DD2E24';
export const INK = '#241A18';

/** A flat emblem on a coloured square. It keeps within 50 units of the origin. */
export const mark = (ground: string, ...emblem: Art[]): Art => [
  box(0, 0, 132, 132, 0, down(light(ground, 0.08), dark(ground, 0.12))),
  emblem,
];

export const flame = (outer: string, inner: string): Art => [
  shape(
    'M2-40C4-22 28-14 28 10C28 44-28 44-28 10C-28 0-22-8-17-14Q-16-4-10-3C-14-18-8-32 2-40Z',
    outer,
  ),
  shape('M1 0C4 10 13 12 13 22C13 38-13 38-13 22C-13 12-2 10 1 0Z', inner),
];

/** Repeated ripples, 24 units each, centred on the origin. */
export const waves = (count: number, color: string, width: number): Art =>
  line(`M${-count * 12} 0${'q6-7 12 0t12 0'.repeat(count)}`, color, width);

export const vapour = (color: string): Art => row(3, 18, line('M0 9C-8 2 8-2 0-9', color, 5));

export const sparkle = (color: string): Art =>
  shape('M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z', color);
