import {
  type Area,
  type Art,
  at,
  barrel,
  bead,
  berries,
  big,
  block,
  blueberry,
  box,
  CELADON,
  cherry,
  CHOCOLATE,
  chunk,
  COBALT,
  coffeeBean,
  copies,
  dark,
  dish,
  dollop,
  dot,
  drizzle,
  dusting,
  type Family,
  glossy,
  grain,
  heap,
  light,
  line,
  mint,
  pistachio,
  plate,
  plump,
  PORCELAIN,
  puddle,
  raspberry,
  scatter,
  section,
  shape,
  shine,
  shred,
  slab,
  STONE,
  type Stratum,
  strawberry,
  stretch,
  times,
  wall,
  walnut,
  wedge,
} from '../kit';

const CREAM = '#FFF8E6';

const repeated = (count: number, ...strata: Stratum[]): Stratum[] =>
  Array.from({ length: count }, () => strata).flat();

const crumbs = (color: string, area: Area): Art =>
  plump(
    0.7,
    scatter(70, area, grain(light(color), 3), grain(color, 3.6), grain(dark(color, 0.12))),
  );

const sugarCarrot = [
  line('M14 0l12-6M14 0h14M14 0l11 6', '#4DA832', 3),
  glossy(1.5, shape('M-22 0Q0-9 12-7Q19 0 12 7Q0 9-22 0Z', '#F7781A')),
];

const honeycomb = glossy(
  1.5,
  copies(
    [
      slab('M0-8L7-4V4L0 8-7 4V-4Z', '#FFD65A', 1.6),
      shape('M0-6.5L5.6-3.2V3.2L0 6.5-5.6 3.2V-3.2Z', '#DD860A'),
    ],
    [-8, -13],
    [8, -13],
    [-16, 0],
    [0, 0],
    [16, 0],
  ),
);

const brownie = (...toppings: Art[]): Art =>
  block(
    section(
      [
        [5, '#7A4426'],
        [35, '#54260F', '#2E1206'],
      ],
      scatter(12, [0, 23, 54, 12], chunk('#D9A868', 0.3)),
    ),
    '#744024',
    line('M-44 2l18-5 10 6 20-9M-14-14l16 2 12-4 22 8M4 14l12-8 20 0', '#A8744A', 1.4),
    toppings,
  );

const baklava = block(
  section([
    ...repeated(3, [4, '#F6CE78'], [2, '#B9701F']),
    [14, '#7A8A2A', '#6A3414'],
    ...repeated(3, [4, '#EBAE48'], [2, '#A9581A']),
  ]),
  '#E59A30',
  shine(-24, -4, 26, 6),
  heap(12, [0, 0, 24, 10], big(pistachio, 1.6)),
);

export const cakes: Family = {
  'cake-berry': dish(
    'berry',
    plate(
      PORCELAIN,
      wedge(
        section([
          [7, '#F0688E'],
          ...repeated(2, [13, '#FBDF9A', '#EDC270'], [5, CREAM], [6, '#D21E4E']),
          [13, '#FBDF9A', '#EDC270'],
        ]),
        '#F67C9E',
        copies(dollop(), [8, -20, 0.7], [32, 2, 0.7]),
        big(berries(7, [-8, 0, 24, 9]), 1.3),
        at(10, -22, mint, 0.8),
      ),
      berries(3, [44, 48, 20, 5]),
    ),
  ),
  'cake-carrot': dish(
    'ember',
    plate(
      CELADON,
      stretch(
        -1,
        1,
        wedge(
          section(
            repeated(3, [8, CREAM], [16, '#C9742C', '#8F4616']),
            times(3, (i) => scatter(14, [0, 16 + i * 24, 76, 3], shred('#FB8A1E', 6, 2))),
          ),
          CREAM,
          plump(1.2, copies(walnut, [12, -20, 1.1, 60], [34, 2, 1.1, 80])),
          at(-14, 2, sugarCarrot, 1.3, -20),
        ),
      ),
    ),
  ),
  'cake-chocolate': dish(
    'red',
    plate(
      PORCELAIN,
      wedge(
        section(
          repeated(3, [8, '#A8683E'], [16, CHOCOLATE, '#2E1206']),
          box(0, 3, 160, 10, 0, CHOCOLATE),
        ),
        '#5E2C16',
        shine(-40, 12, 22, 2.5, -20),
        glossy(2, copies(bead('#7A4022', 11), [8, -22], [30, -2])),
        glossy(1.5, at(0, -2, raspberry, 1.6)),
      ),
      glossy(1.5, copies(raspberry, [30, 50, 1.3], [52, 45, 1.3])),
      at(68, 42, mint, 0.7),
    ),
  ),
  'cake-honey': dish(
    'amber',
    plate(
      COBALT,

      wedge(
        section([...repeated(6, [6.5, '#D2862C'], [4.5, '#FCEBC0']), [6, '#C2741F']]),
        '#E2A048',
        at(-8, 2, crumbs('#E2A048', [0, 0, 48, 13]), 1, -16),
        at(6, -10, honeycomb, 1.15),
      ),
    ),
  ),
  'cake-napoleon': dish(
    'blue',
    plate(
      STONE,
      block(
        section(repeated(7, [3, '#F0C678', '#C98A3A'], [1.5, '#B9782E'], [4.5, '#FFF4D2'])),
        '#F3D494',
        crumbs('#F0CC88', [0, 0, 54, 20]),
        dusting([0, 0, 36, 13]),
        glossy(1.5, copies(raspberry, [-8, -6, 1.3], [10, -3, 1.3])),
        at(4, -15, mint, 0.8),
      ),
    ),
  ),
  cheesecake: dish(
    'violet',
    plate(
      STONE,
      wedge(
        section([
          [4, '#EDB458'],
          [38, '#FFF0C0'],
          [13, '#BE7A34', '#8A4A1A'],
        ]),
        '#F6CE78',
        glossy(
          2,
          shape(
            'M-30 2C-20-14 6-28 16-24C34-18 46-2 44 12V30C44 38 35 38 35 30Q33 18 22 22V44C22 54 10 54 10 44Q10 22-4 24C-6 36-17 34-17 24C-24 20-38 14-30 2Z',
            '#D21E3A',
          ),
        ),
        glossy(1.8, at(8, -12, strawberry, 1.6, 24)),
      ),
    ),
  ),
  tiramisu: dish(
    'cocoa',
    plate(
      PORCELAIN,
      block(
        section([
          [3, '#6A3418'],
          ...repeated(2, [15, '#FFF0CC'], [4, '#8A4A20'], [10, '#C48A48', '#8A4A20']),
        ]),
        '#7A4020',
        scatter(160, [0, 0, 52, 19], dot(0, 0, 1, '#54260F'), dot(0, 0, 0.8, '#9C6038')),
        at(0, -4, dollop('#FFF0CC')),
        at(8, -20, mint, 0.8),
      ),
      copies(coffeeBean, [62, 46, 0.9, 30], [78, 34, 0.9, -30], [-52, 50, 0.9]),
    ),
  ),
  brownie: dish(
    'teal',
    plate(
      PORCELAIN,
      at(0, 6, brownie()),
      at(
        4,
        -28,
        stretch(
          -0.86,
          0.86,
          brownie(
            at(0, 0, drizzle('#E9A444', 5, 22, 3)),
            glossy(2, copies(cherry, [-6, -8, 1.3], [12, -4, 1.3])),
          ),
        ),
      ),
    ),
  ),
  baklava: dish(
    'teal',
    plate(
      COBALT,
      glossy(2, at(0, 22, puddle('#E8A01C'), 1.5)),
      copies(baklava, [2, -28, 0.62], [-44, 2, 0.62], [48, 4, 0.62], [0, 30, 0.64]),
    ),
  ),
  'panna-cotta': dish(
    'berry',
    plate(
      CELADON,
      glossy(2, at(0, 28, puddle('#C4143C'), 1.45)),
      plump(3, at(0, -42, wall(42, 19, 62, barrel('#FFF8E8'), 1.32))),
      glossy(
        2.4,
        shape(
          'M-43-42C-42-68 42-68 43-42L46-20C46-10 36-10 35-19Q30-28 22-22V2C22 13 9 13 9 2Q10-20-6-20Q-16-22-17-12C-18-2-30-4-29-14Q-28-28-38-28Q-44-32-43-42Z',
          '#D41A44',
        ),
      ),
      glossy(
        1.5,
        copies(raspberry, [-12, -56, 1.5], [76, 24, 1.4]),
        copies(blueberry, [12, -50, 1.5], [58, 40, 1.5], [-60, 38, 1.5]),
      ),
      at(2, -64, mint),
    ),
  ),
};
