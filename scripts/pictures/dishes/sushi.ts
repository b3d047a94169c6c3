import {
  around,
  type Art,
  at,
  ball,
  barrel,
  bead,
  big,
  board,
  box,
  CELADON,
  COBALT,
  copies,
  crumbed,
  cube,
  dish,
  dollop,
  dot,
  drum,
  type Family,
  glossy,
  grain,
  grainy,
  GZHEL,
  heap,
  LACQUER,
  leaf,
  light,
  line,
  mottled,
  oval,
  painted,
  pepper,
  plate,
  plump,
  PORCELAIN,
  puddle,
  row,
  scallion,
  scatter,
  sesame,
  shape,
  shine,
  slate,
  STONE,
  stretch,
  strew,
  wall,
} from '../kit';

const NORI = '#22382A';
const RICE = '#FFFCF2';
const SALMON = '#FF7F45';
const TUNA = '#D22C48';
const EEL = '#94481C';
const AVOCADO = '#9CCB46';

const riceTop = [oval(0, 0, 23, 15, '#E9E1CE'), scatter(60, [0, 0, 21.5, 13.5], grain(RICE, 3))];
const sides = (color: string, ...pattern: Art[]): Art =>
  painted(wall(25, 17, 27, barrel(color)), pattern);
const core = (...fillings: string[]): Art => [
  oval(0, 0, 14.5, 10, NORI),
  oval(0, 0, 12.5, 8.2, '#FFF6DE'),
  around(
    fillings.length,
    [0, 0, 5.5, 3.4],
    ...fillings.map((color) => oval(0, 0, 6.5, 4.4, ball(color))),
  ),
];

const maki = (filling: string): Art =>
  plump(2, grainy('#3A5A40', sides(NORI)), big(riceTop, 0.96), box(0, 0, 21, 14, 6, ball(filling)));
const roll = (side: Art, ...top: Art[]): Art => [plump(2, side, riceTop), top];

const philadelphia = roll(
  sides(SALMON, row(6, 10, line('M-6 8Q4 24 0 46', '#FFD6BC', 1.6)), shine(-12, 26, 8, 2.5, 80)),
  core(RICE, AVOCADO, RICE),
);
const california = roll(
  sides(
    '#EE5A16',
    scatter(130, [0, 16, 30, 32], dot(0, 0, 1.5, '#FF9A3C'), dot(0, 0, 1.3, '#C9380C')),
  ),
  core('#F58A7A', AVOCADO, '#4FA532'),
);
const eelRoll = roll(
  sides(
    EEL,
    row(3, 15, line('M-3 8Q4 24 0 46', '#42180A', 4)),
    scatter(14, [0, 28, 22, 12], grain('#FFF3D2', 1.9)),
    shine(-12, 26, 8, 2.5, 80),
  ),
  core(EEL, '#4FA532', RICE),
);
const dragon = roll(
  sides(
    AVOCADO,
    row(7, 8, [line('M-4 6Q4 24 0 46', '#3F8A2A', 1.8), line('M-1 6Q7 24 3 46', '#E2EE9A', 2)]),
  ),
  core(EEL, SALMON, RICE),
  scatter(9, [0, -2, 6, 4], bead('#F03A14', 2.4)),
);
const baked = roll(
  sides('#F1EAD8', scatter(30, [0, 26, 25, 16], pepper, grain('#D9A762', 2))),
  glossy(3, mottled('#C4561A', shape('M-25 2C-26-26 26-26 25 2C22 20-22 20-25 2Z', '#FBB65A'))),
  line('M-14-6L-6 6 0-10 8 5 14-7', '#5A200C', 1.8),
);
const fried = roll(crumbed('#B9691F', big(sides('#EFB650'), 1.05)), core(SALMON, RICE, AVOCADO));

const TOPPING = 'M-50 8C-48-14-24-22 0-22S48-14 52 8Q44 14 34 6Q0 0-32 8Q-44 16-50 8Z';
const nigiri = (color: string, ...extras: Art[]): Art => [
  plump(3, box(0, 12, 82, 36, 17, '#EFE8D6'), scatter(80, [0, 13, 40, 17], grain(RICE, 3.8))),
  glossy(
    2.6,
    stretch(
      1,
      1.25,
      painted(
        shape(TOPPING, ball(color)),
        row(7, 14, line('M8-24Q-4-10-4 14', light(color, color === SALMON ? 0.65 : 0.25), 2)),
      ),
    ),
  ),
  extras,
];
const shrimpNigiri = [
  plump(1.5, shape('M44 0L66-18 64-2 72 10Z', ball('#EE4A22'))),
  nigiri(
    '#FFD9C0',
    row(5, 17, line('M2-21Q-4-10-1 1', '#F4642C', 6)),
    line('M-42-4Q0-18 44-4', '#FFF1E4', 1.5),
  ),
];
const eelNigiri = nigiri(
  EEL,
  plump(1, box(0, 2, 17, 60, 3, NORI)),
  scatter(14, [0, -12, 36, 8], sesame),
);

const gunkan = (...pieces: Art[]): Art => [
  plump(2.5, grainy('#3A5A40', drum(36, 20, 34, NORI, '#14241A'))),
  heap(30, [0, -1, 29, 14], ...pieces),
];

const condiments = [
  at(-16, 0, dollop('#9CC84A'), 0.55),
  strew(5, [16, -2, 9, 4], stretch(0.22, 0.3, puddle('#F9B4A8'))),
];
const sixOf = (piece: Art): Art => [
  copies(piece, [-46, -32], [4, -36], [54, -30], [-56, 2, 1.08], [-2, 0, 1.08], [52, 4, 1.08]),
  at(0, 58, condiments),
];
const fiveOf = (piece: Art): Art => [
  copies(piece, [-32, -46, 1.18], [32, -46, 1.18], [-62, -12, 1.2], [62, -12, 1.2], [0, -8, 1.26]),
  at(52, 50, condiments, 0.9),
];
const pairOf = (piece: Art): Art => [
  plump(1.5, at(0, 14, leaf('#2F7F34', 6.4), 1, -12)),
  copies(piece, [-18, -22, 1.15, -10], [12, 20, 1.25, -10]),
];

export const sushi: Family = {
  'maki-salmon': dish('teal', plate(PORCELAIN, sixOf(maki(SALMON)))),
  'maki-tuna': dish('red', plate(GZHEL, sixOf(maki(TUNA)))),
  'maki-cucumber': dish('green', plate(CELADON, sixOf(maki('#62B53A')))),
  'roll-philadelphia': dish('teal', slate(fiveOf(philadelphia))),
  'roll-california': dish('blue', plate(PORCELAIN, at(0, 4, fiveOf(california), 0.94))),
  'roll-eel': dish('amber', plate(CELADON, at(0, 4, fiveOf(eelRoll), 0.94))),
  'roll-dragon': dish('green', slate(fiveOf(dragon))),
  'roll-baked': dish('ember', board(fiveOf(baked))),
  'roll-tempura': dish('red', slate(fiveOf(fried))),
  'nigiri-salmon': dish('teal', plate(STONE, pairOf(nigiri(SALMON)))),
  'nigiri-tuna': dish('red', board(pairOf(nigiri(TUNA)))),
  'nigiri-shrimp': dish('blue', plate(COBALT, pairOf(shrimpNigiri))),
  'nigiri-eel': dish('amber', plate(LACQUER, pairOf(eelNigiri))),
  gunkan: dish(
    'ember',
    plate(
      PORCELAIN,
      at(0, -38, gunkan(cube('#F58A6A', 10), cube('#FBB08A', 9), scallion)),
      at(-40, 2, gunkan(bead('#FA5514', 4.8))),
      at(40, 4, gunkan(bead('#F9A61C', 4.2))),
    ),
  ),
  'sushi-set': dish(
    'violet',
    board(
      at(0, -44, row(4, 52, philadelphia), 0.8),
      at(-44, -12, row(2, 52, california), 0.82),
      at(44, -12, row(2, 52, dragon), 0.82),
      at(-52, 24, row(2, 52, maki(TUNA)), 0.74),
      at(20, 36, nigiri(SALMON), 0.62, -24),
      at(68, 36, nigiri(TUNA), 0.62, -24),
    ),
  ),
};
