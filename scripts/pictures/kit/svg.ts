import { createHash } from 'node:crypto';

import { gradientsIn } from './paint';

/** SVG markup, or layers of it from back to front. */
export type Art = string | readonly Art[];
export type Place = readonly [x: number, y: number, scale?: number, turn?: number];

export const markup = (art: Art): string =>
  typeof art === 'string' ? art : art.map(markup).join('');

export const fingerprint = (art: Art): string =>
  createHash('sha256').update(markup(art)).digest('hex').slice(0, 12);

/** A whole SVG file, with the origin in its middle. */
export function svgDocument(art: Art, width: number, height: number): string {
  const body = markup(art);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-width / 2} ${-height / 2} ${width} ${height}" stroke-linecap="round" stroke-linejoin="round" color-interpolation-filters="sRGB">${markup(gradientsIn(body))}${body}</svg>`;
}

export const shape = (d: string, fill: string): Art =>
  `<path d="${d}" fill="${fill}" fill-rule="evenodd"/>`;

/** A shape whose corners are rounded outwards. */
export const slab = (d: string, fill: string, radius = 3): Art =>
  `<path d="${d}" fill="${fill}" stroke="${fill}" stroke-width="${radius * 2}"/>`;

export const line = (d: string, color: string, width: number): Art =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): Art =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const dot = (x: number, y: number, r: number, fill: string): Art => oval(x, y, r, r, fill);

export const ring = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  color: string,
  width: number,
): Art =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

/** A rounded rectangle centred on x, y. */
export const box = (x: number, y: number, w: number, h: number, r: number, fill: string): Art =>
  `<rect x="${x - w / 2}" y="${y - h / 2}" width="${w}" height="${h}" rx="${r}" fill="${fill}"/>`;

export const at = (x: number, y: number, art: Art, scale = 1, turn = 0): Art => [
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">`,
  art,
  '</g>',
];

export const big = (art: Art, scale = 1.25): Art => at(0, 0, art, scale);

export const stretch = (x: number, y: number, art: Art): Art => [
  `<g transform="scale(${x} ${y})">`,
  art,
  '</g>',
];

/** Tilts horizontal lines and keeps upright ones, as on a wall seen at an angle. */
export const slant = (slope: number, art: Art): Art => [
  `<g transform="matrix(1 ${slope} 0 1 0 0)">`,
  art,
  '</g>',
];

/** The drawing and its mirror image. */
export const mirrored = (art: Art): Art => [art, stretch(-1, 1, art)];

export const fade = (opacity: number, art: Art): Art => [`<g opacity="${opacity}">`, art, '</g>'];

/** Shows the layers only inside `outline`, which is made of plain, unmoved shapes. */
export function inside(outline: Art, ...layers: Art[]): Art {
  const id = `clip${fingerprint(outline)}`;
  return [
    `<clipPath id="${id}">`,
    outline,
    `</clipPath><g clip-path="url(#${id})">`,
    layers,
    '</g>',
  ];
}

/** Draws `outline`, then the layers on it, cut off at its edge. */
export const painted = (outline: Art, ...layers: Art[]): Art => [outline, inside(outline, layers)];

export const copies = (art: Art, ...places: Place[]): Art =>
  places.map(([x, y, scale, turn]) => at(x, y, art, scale, turn));

export const times = (count: number, draw: (index: number) => Art): Art =>
  Array.from({ length: count }, (_, index) => draw(index));

/** Copies side by side, centred on the origin. */
export const row = (count: number, gap: number, art: Art): Art =>
  times(count, (i) => at((i - (count - 1) / 2) * gap, 0, art));

/** Copies turned evenly about the origin. */
export const rosette = (count: number, art: Art): Art =>
  times(count, (i) => at(0, 0, art, 1, (i * 360) / count));
