import { type Art, box, dark, dot, down, light, line, shape } from '../kit';

const mark = (ground: string, ...emblem: Art[]): Art => [
  box(0, 0, 132, 132, 0, down(light(ground, 0.08), dark(ground, 0.18))),
  emblem,
];

export const marks: Record<string, Art> = {
  fallback: mark(
    '#1B5E20',
    shape('M-38 18A38 40 0 0 1 38 18Z', '#F5C518'),
    dot(0, -27, 7, '#F5C518'),
    line('M-42 28H42', '#FFF6E0', 8),
  ),
};
