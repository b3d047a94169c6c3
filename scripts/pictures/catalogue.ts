import { colors } from '@/lib/theme';

import { logo, logoSilhouette } from './app/logo';
import { spots } from './app/spots';
import { brandCovers, type Cover, cuisineCovers } from './brands/covers';
import { marks } from './brands/marks';
import type { Picture } from './compose';
import { dishes } from './dishes';
import { type Art, box, type Dish, fingerprint, GLOWS, grounded, lit, outward, oval } from './kit';

const mapValues = <From, To>(
  record: Record<string, From>,
  change: (value: From) => To,
): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

function drawingOf(key: string): Art {
  const found = dishes[key];
  if (!found) throw new Error(`A cover names the picture "${key}", which is not drawn.`);
  return found.art;
}

/** Opacities that ease out, so the glow has no visible rim. */
const FALLOFF = 'FF FF FF FF FF FC F6 EE E0 CC B2 94 72 4E 2A 0E 00'.split(' ');

const glowing = (color: string, rx: number, ry: number): Art => [
  box(0, 0, 1000, 1000, 0, colors.pictureEdge),
  oval(0, 0, rx, ry, outward(...FALLOFF.map((opacity) => color + opacity))),
];

const square = (size: number, art: Art, artSize = size, backdrop?: Art): Picture => ({
  width: size,
  height: size,
  backdrop,
  figures: [{ art, width: artSize, height: artSize }],
});

const dishPicture = ({ glow, art }: Dish): Picture =>
  square(480, grounded(art), 404, glowing(glow, 240, 240));

const coverPicture = ([glow, left, middle, right]: Cover): Picture => ({
  width: 900,
  height: 400,
  backdrop: glowing(GLOWS[glow], 560, 320),
  figures: [
    { art: grounded(drawingOf(left)), width: 256, height: 220, x: -276, y: 22, position: 'bottom' },
    { art: grounded(drawingOf(right)), width: 256, height: 220, x: 276, y: 22, position: 'bottom' },
    { art: grounded(drawingOf(middle)), width: 350, height: 290, y: 4 },
  ],
});

/** Each collection is a folder under assets/pictures and an export of its index. */
export const collections: Record<string, { folder: string; pictures: Record<string, Picture> }> = {
  dishPictures: { folder: 'dishes', pictures: mapValues(dishes, dishPicture) },
  brandCovers: { folder: 'covers', pictures: mapValues(brandCovers, coverPicture) },
  cuisineCovers: { folder: 'covers', pictures: mapValues(cuisineCovers, coverPicture) },
  brandMarks: {
    folder: 'marks',
    pictures: mapValues(marks, (backdrop) => ({ width: 132, height: 132, backdrop, figures: [] })),
  },
  cuisineCutouts: {
    folder: 'cutouts',
    pictures: mapValues(cuisineCovers, ([, , middle]) => square(96, drawingOf(middle))),
  },
  cutouts: { folder: 'cutouts', pictures: mapValues(spots, (art) => square(320, art)) },
};

/** Android may mask away all but a circle 61% as wide as an adaptive icon. */
const ANDROID_SAFE_SIZE = 540;

const appIcons: Record<string, Picture> = {
  icon: square(1024, logo, 780, box(0, 0, 1024, 1024, 0, lit('#2A7D30', '#164A1A', colors.ink))),
  'adaptive-icon': square(1024, logo, ANDROID_SAFE_SIZE),
  'monochrome-icon': square(1024, logoSilhouette, ANDROID_SAFE_SIZE - 60),
  splash: square(512, logo),
  favicon: square(48, logo),
};

/** Every picture, by its path under assets/. */
export const files: Record<string, Picture> = Object.fromEntries([
  ...Object.values(collections).flatMap(({ folder, pictures }) =>
    Object.entries(pictures).map(([key, picture]) => [`pictures/${folder}/${key}.webp`, picture]),
  ),
  ...Object.entries(appIcons).map(([name, picture]) => [`app/${name}.png`, picture]),
]);

/** What each file should be rendered from. A file whose fingerprint stands is not rendered again. */
export const fingerprints: Record<string, string> = mapValues(files, (picture) =>
  fingerprint(JSON.stringify(picture)),
);
