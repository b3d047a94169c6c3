import { bounds } from 'leaflet';

import { colors } from '@/lib/theme';
import type { City } from '@domain/geo';

import { type Feature, featuresAt } from './features';
import type { Drawing } from './ground';
import { caption, type Lettering, LETTERINGS, wrap } from './lettering';
import { type FeatureKind, LINE_KINDS } from './mapFile';
import { Room, type Spot, spotsAlong } from './spots';

const LINE_HEIGHT = 14;
const REPEAT_APART = 340;
const METRO_RADIUS = 6;
/** Moscow's metro sign is red, and St. Petersburg's blue. */
const METRO_LOOKS: Record<City, { fill: string; rim: string }> = {
  moscow: { fill: colors.badge, rim: colors.badge },
  spb: { fill: colors.mapWater, rim: colors.sky },
};

function drawingAt(
  spot: Spot,
  reach: number,
  paint: (canvas: CanvasRenderingContext2D) => void,
): Drawing {
  return {
    bounds: bounds([spot.x - reach, spot.y - reach], [spot.x + reach, spot.y + reach]),
    paint(canvas, corner) {
      canvas.translate(spot.x - corner.x, spot.y - corner.y);
      canvas.rotate(spot.angle);
      canvas.textAlign = 'center';
      canvas.textBaseline = 'middle';
      paint(canvas);
    },
  };
}

function paintMetroMark(canvas: CanvasRenderingContext2D, city: City) {
  canvas.beginPath();
  canvas.arc(0, 0, METRO_RADIUS, 0, 2 * Math.PI);
  canvas.fillStyle = METRO_LOOKS[city].fill;
  canvas.fill();
  canvas.strokeStyle = METRO_LOOKS[city].rim;
  canvas.stroke();
  canvas.strokeStyle = colors.text;
  canvas.lineWidth = 1.3;
  canvas.stroke(new Path2D('M-3.4 2.4 L-1.8 -2.8 L0 1.2 L1.8 -2.8 L3.4 2.4'));
}

function paintName(canvas: CanvasRenderingContext2D, lines: string[], { font, color }: Lettering) {
  canvas.font = font;
  canvas.fillStyle = color;
  canvas.strokeStyle = colors.mapLand;
  canvas.lineWidth = 3.5;
  lines.forEach((line, index) => {
    const y = (index - (lines.length - 1) / 2) * LINE_HEIGHT;
    canvas.strokeText(line, 0, y);
    canvas.fillText(line, 0, y);
  });
}

function spotAt({ bounds }: Feature, right = 0, down = 0): Spot {
  const { x, y } = bounds.getCenter();
  return { x: x + right, y: y + down, angle: 0 };
}

/** A name goes on its place, or below or above it. A station's goes on any side of its mark. */
function spotsAround(kind: FeatureKind, place: Feature, length: number, height: number): Spot[] {
  const down = height / 2 + 2 * METRO_RADIUS + 1;
  const right = length / 2 + 2 * METRO_RADIUS + 4;
  const stacked = [spotAt(place, 0, down), spotAt(place, 0, -down)];
  return kind === 'metro'
    ? [...stacked, spotAt(place, right), spotAt(place, -right)]
    : [spotAt(place), ...stacked];
}

/** Lays names out once for a whole zoom level, so they hold still and cross tiles unbroken. */
export function namesAt(city: City, zoom: number, ruler: CanvasRenderingContext2D): Drawing[] {
  const room = new Room();
  const mark = { text: '', length: 2 * METRO_RADIUS, height: 10, apart: 0 };
  const drawings = (zoom >= 13 ? featuresAt(city, 'metro', zoom) : [])
    .filter((station) => room.claim(spotAt(station), mark))
    .map((station) =>
      drawingAt(spotAt(station), METRO_RADIUS + 1, (canvas) => paintMetroMark(canvas, city)),
    );

  for (const lettering of LETTERINGS) {
    const { kind, font, only, zooms: [from, to = Infinity] = [0] } = lettering;
    if (zoom < from || zoom > to) continue;
    const runsAlong = LINE_KINDS.some((line) => line === kind);
    const air = kind === 'district' ? 30 : 2;
    ruler.font = font;
    for (const feature of featuresAt(city, kind, zoom)) {
      if (!feature.name || only?.(feature, zoom) === false) continue;
      const text = caption(kind, feature.name);
      const lines = runsAlong || kind === 'city' ? [text] : wrap(text);
      const length = Math.max(...lines.map((line) => ruler.measureText(line).width));
      const height = lines.length * LINE_HEIGHT;
      const spots = runsAlong
        ? spotsAlong(feature.pixels, length)
        : spotsAround(kind, feature, length, height);
      const name = { text, length: length + air + 8, height: height + air, apart: REPEAT_APART };
      for (const spot of spots.filter((spot) => room.claim(spot, name))) {
        drawings.push(
          drawingAt(spot, length / 2 + height, (canvas) => paintName(canvas, lines, lettering)),
        );
      }
    }
  }
  return drawings;
}
