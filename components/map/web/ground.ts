import { type Bounds, bounds, type Point as Pixel } from 'leaflet';

import { colors, tint } from '@/lib/theme';
import type { City } from '@domain/geo';
import type { CityZone } from '@domain/zone';

import { outlinesOf } from '../outlines';
import { type Feature, featuresAt, isThroughRoad, pixelsAt } from './features';
import type { FeatureKind } from './mapFile';

/** Something to paint on every tile that its bounds reach, in the world's pixels. */
export interface Drawing {
  bounds: Bounds;
  paint: (canvas: CanvasRenderingContext2D, corner: { x: number; y: number }) => void;
}

interface Coat {
  kind: FeatureKind;
  color: string;
  /** A line's width at zoom 14, on top of any width of its own. An area has none. */
  line?: number;
  fromZoom?: number;
  dash?: number[];
  only?: (feature: Feature, zoom: number) => boolean;
}

/** From the bottom up. */
const COATS: Coat[] = [
  { kind: 'park', color: colors.mapPark },
  { kind: 'park', color: tint(colors.forest, 0.16) },
  { kind: 'river', color: colors.mapStreet, line: 5, fromZoom: 14 },
  { kind: 'water', color: colors.mapWater },
  { kind: 'island', color: colors.mapLand },
  { kind: 'river', color: colors.mapWater, line: 2 },
  { kind: 'landmark', color: tint(colors.gold, 0.1) },
  { kind: 'landmark', color: tint(colors.gold, 0.22), line: 1, fromZoom: 12 },
  { kind: 'rail', color: colors.mapStreet, line: 1.5, fromZoom: 12, dash: [6, 5] },
  { kind: 'boulevard', color: tint(colors.forest, 0.45), line: 13 },
  { kind: 'street', color: colors.mapStreet, line: 2.6, fromZoom: 11 },
  { kind: 'street', color: colors.mapStreet, line: 4, only: isThroughRoad },
  { kind: 'avenue', color: colors.mapHighway, line: 4 },
  { kind: 'boulevard', color: colors.mapHighway, line: 4 },
  { kind: 'highway', color: colors.mapHighway, line: 6 },
];

/** Lines grow more slowly than the map does, to stay visible far out and slim close in. */
const LINE_GROWTH = 1.38;

function shape(
  pixels: Pixel[],
  width: number,
  { color, dash }: Pick<Coat, 'color' | 'dash'>,
): Drawing {
  const box = bounds(pixels);
  return {
    bounds: bounds(
      box.getTopLeft().subtract([width, width]),
      box.getBottomRight().add([width, width]),
    ),
    paint(canvas, corner) {
      canvas.beginPath();
      for (const { x, y } of pixels) canvas.lineTo(x - corner.x, y - corner.y);
      canvas.fillStyle = canvas.strokeStyle = color;
      canvas.lineWidth = width;
      canvas.setLineDash(dash ?? []);
      if (width > 0) canvas.stroke();
      else canvas.fill();
    },
  };
}

export function groundAt(city: City, zoom: number): Drawing[] {
  return COATS.filter(({ fromZoom = 0 }) => zoom >= fromZoom).flatMap((coat) => {
    const line = (coat.line ?? 0) * LINE_GROWTH ** (zoom - 14);
    return featuresAt(city, coat.kind, zoom)
      .filter((feature) => coat.only?.(feature, zoom) ?? true)
      .map(({ pixels, width }) => shape(pixels, width + line, coat));
  });
}

export const outlinesAt = (zones: CityZone[], zoom: number): Drawing[] =>
  outlinesOf(zones).map((outline) =>
    shape(pixelsAt(outline, zoom), 2, { color: tint(colors.gold, 0.8) }),
  );
