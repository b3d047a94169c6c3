import { type Art, box, copies, dot, line, mirrored, oval, row, shape, slab } from '../kit';
import { CREAM, INK, mark, RED, waves, YELLOW } from './emblem';

const paperCrane = [
  shape('M-6 14L-2-30 20 8Z', '#F6B8A8'),
  shape('M-14 26L-30-8-44-2-31-20-8 10 30-38 18 12 46 0 16 26Z', CREAM),
];

/** The marks that show an animal or a person. */
export const creatureMarks: Record<string, Art> = {
  koryushkin: mark(
    '#1668B0',
    shape('M-48-10C-30-38 10-36 28-15L48-30 42-10 48 10 28-5C10 16-30 18-48-10Z', CREAM),
    dot(-30, -13, 4, '#1668B0'),
    line('M-18-22Q-11-10-18 2', '#1668B0', 3.5),
    copies(waves(4, '#8AD8F8', 6), [0, 27], [0, 41]),
  ),
  petushok: mark(
    '#FFC21E',
    copies(dot(0, 0, 12, RED), [-20, -27], [-4, -37, 1.1], [14, -33]),
    slab('M24-12L46 0 24 8Z', '#E8640C', 1.5),
    oval(23, 19, 8, 13, RED),
    shape(
      'M-24-8C-20-36 28-36 28-4C28 8 16 14 18 28L22 48 6 40-4 50-16 40-36 46C-36 26-27 12-24-8Z',
      '#FFFFFF',
    ),
    dot(11, -8, 5, INK),
  ),
  'ryba-luna': mark(
    '#1C2458',
    slab('M0-26L24-48 26-14ZM0 26L24 48 26 14ZM24 0L46-18Q39 0 46 18Z', '#FF7F55', 2),
    dot(-8, 0, 36, '#FFF0B8'),
    shape('M-8-36A36 36 0 0 1-8 36C18 22 18-22-8-36Z', YELLOW),
    dot(-24, -8, 5, '#1C2458'),
    line('M-38 10Q-30 17-22 12', '#1C2458', 3.5),
  ),
  tamada: mark(
    '#8A1C34',
    oval(0, 8, 30, 36, '#FBD2A4'),
    box(0, -28, 68, 32, 10, CREAM),
    copies(row(5, 15, dot(0, 0, 9, CREAM)), [0, -40, 0.9], [0, -28], [0, -17]),
    mirrored([dot(12, 3, 3.6, INK), shape('M0 15C14 6 24 24 46 10C44 36 12 36 0 25Z', INK)]),
  ),
  'tri-zhuravlya': mark(
    '#C8282C',
    copies(paperCrane, [0, -10, 0.9], [-26, 36, 0.48], [26, 36, 0.48]),
  ),
  ugolyok: mark(
    '#EE6A1E',
    mirrored([
      shape('M16-22C32-20 44-24 48-40C56-18 40-8 20-9Z', CREAM),
      shape('M22-8Q38-10 46 0Q34 10 20 4Z', INK),
      slab('M0-22H18L26-4 16 26Q24 42 0 42Z', INK, 2),
      dot(12, 1, 4.2, CREAM),
      dot(8, 30, 3, '#EE6A1E'),
    ]),
    line('M-7 37A8.5 8.5 0 1 0 7 37', YELLOW, 3.5),
  ),
  zerno: mark(
    '#4A2C1E',
    shape('M-38-46Q0-26 38-46V6C38 60-38 60-38 6Z', '#E5A552'),
    mirrored([
      dot(17, -10, 18, CREAM),
      oval(17, -10, 9.5, 12, '#4A2C1E'),
      line('M18-21Q13-15 17-10T16 1', CREAM, 2.2),
      shape('M38 4Q14 18 22 41Q38 30 38 4Z', '#B9702C'),
    ]),
    shape('M-7 4H7L0 18Z', '#4A2C1E'),
    line('M-11 27q5.5 7 11 0q5.5 7 11 0', CREAM, 3),
  ),
};
