import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { type Art, svgDocument } from './kit';

/** A drawing, trimmed and fitted into a box. `x` and `y` move the box from the picture's middle. */
type Figure = {
  art: Art;
  width: number;
  height: number;
  x?: number;
  y?: number;
  position?: 'bottom';
};

export type Picture = { width: number; height: number; backdrop?: Art; figures: Figure[] };

/** Drawings stay within a square of this many units around the origin. */
const STAGE = 250;
const SVG_DPI = 72;
/** Drawings are rasterised larger than needed, so that trimming leaves enough pixels. */
const OVERSAMPLING = 1.6;
/** Below this size, shading and grain would be finer than a pixel. */
const SMALLEST_RASTER = 500;

async function overlay(
  picture: Picture,
  { art, width, height, x = 0, y = 0, position }: Figure,
): Promise<OverlayOptions> {
  const pixels = Math.max(SMALLEST_RASTER, width * OVERSAMPLING);
  const stage = await sharp(Buffer.from(svgDocument(art, STAGE, STAGE)), {
    density: (SVG_DPI * pixels) / STAGE,
  })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const input = await sharp(stage)
    .trim({ threshold: 2 })
    .resize(width, height, { fit: 'contain', position, background: 'transparent' })
    .toBuffer();
  return { input, left: (picture.width - width) / 2 + x, top: (picture.height - height) / 2 + y };
}

export async function compose(picture: Picture): Promise<Sharp> {
  const { width, height, backdrop = [], figures } = picture;
  const overlays = await Promise.all(figures.map((figure) => overlay(picture, figure)));
  const image = sharp(Buffer.from(svgDocument(backdrop, width, height))).composite(overlays);
  return picture.backdrop ? image.removeAlpha() : image;
}
