import { type Art, at, fade, fingerprint, line, oval, row } from './svg';

function filtered(art: Art, steps: string, margin = 0.4): Art {
  const id = `filter${fingerprint(steps + margin)}`;
  const region = `x="${-margin}" y="${-margin}" width="${1 + 2 * margin}" height="${1 + 2 * margin}"`;
  return [`<filter id="${id}" ${region}>${steps}</filter><g filter="url(#${id})">`, art, '</g>'];
}

const WHITE = '0 0 0 0 1 0 0 0 0 .98 0 0 0 0 .92';
const UMBER = '0 0 0 0 .16 0 0 0 0 .06 0 0 0 0 .02';
const KEEP = '1 0 0 0 0 0 1 0 0 0 0 0 1 0 0';

const volume = (depth: number): string => `
  <feGaussianBlur in="SourceAlpha" stdDeviation="${depth}" result="soft"/>
  <feOffset dx="${-depth * 0.5}" dy="${-depth * 1.1}" result="raised"/>
  <feComponentTransfer in="SourceGraphic">
    <feFuncR type="gamma" amplitude=".84" exponent="1.3"/>
    <feFuncG type="gamma" amplitude=".75" exponent="1.4"/>
    <feFuncB type="gamma" amplitude=".66" exponent="1.5"/>
  </feComponentTransfer>
  <feComposite in2="raised" operator="out"/>
  <feComposite in2="SourceGraphic" operator="atop" result="shaded"/>
  <feOffset in="soft" dx="${depth * 0.2}" dy="${depth * 0.7}"/>
  <feColorMatrix values="${UMBER} 0 0 0 .5 0"/>
  <feComposite in="shaded" result="solid"/>`;

const sheen = (depth: number): string => `
  <feColorMatrix in="soft" values="${KEEP} 0 0 0 9 -7.4" result="core"/>
  <feOffset dx="${depth * 0.35}" dy="${depth * 0.6}"/>
  <feComposite in="core" operator="out"/>
  <feGaussianBlur stdDeviation="${depth * 0.26}"/>
  <feColorMatrix values="${WHITE} 0 0 0 .55 0"/>
  <feComposite in2="solid"/>`;

/** Rounds a flat shape: a shaded lower edge and a contact shadow. */
export const plump = (depth: number, ...layers: Art[]): Art => filtered(layers, volume(depth));

/** As `plump`, with the highlight of something wet or glazed. */
export const glossy = (depth: number, ...layers: Art[]): Art =>
  filtered(layers, volume(depth) + sheen(depth));

const specks = (color: string, frequency: number, strength: number): string => `
  <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2" result="noise"/>
  <feColorMatrix values="${KEEP} ${strength} 0 0 0 ${-strength * 0.48}" result="spots"/>
  <feFlood flood-color="${color}"/>
  <feComposite in2="spots" operator="in"/>
  <feComposite in2="SourceGraphic" operator="atop"/>`;

/** The broad, uneven spots left by a pan or an oven. */
export const mottled = (color: string, ...layers: Art[]): Art =>
  filtered(layers, specks(color, 0.085, 3.2), 0.15);

/** The fine grain of sponge, mince or bread. */
export const grainy = (color: string, ...layers: Art[]): Art =>
  filtered(layers, specks(color, 0.26, 3), 0.15);

/** Grainy, with the ragged edge of breadcrumbs or batter. */
export const crumbed = (color: string, ...layers: Art[]): Art =>
  filtered(
    layers,
    `${specks(color, 0.19, 3.2)}<feDisplacementMap in2="noise" scale="5" xChannelSelector="R" yChannelSelector="G"/>`,
    0.3,
  );

export const blurred = (radius: number, ...layers: Art[]): Art =>
  filtered(layers, `<feGaussianBlur stdDeviation="${radius}"/>`, 1);

/** A soft highlight. */
export const shine = (x: number, y: number, rx: number, ry: number, turn = -15): Art =>
  at(x, y, blurred(ry * 0.5, oval(0, 0, rx, ry, '#FFFBEE80')), 1, turn);

export const steam: Art = fade(
  0.4,
  blurred(1.8, row(3, 22, line('M0 0C-12-12 10-20-1-36', '#FFFFFF', 5))),
);

/** The shadow that a whole dish casts on its backdrop. */
export const grounded = (art: Art): Art =>
  filtered(art, '<feDropShadow dx="0" dy="4" stdDeviation="3.5" flood-opacity=".5"/>');
