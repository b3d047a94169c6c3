import { bounds } from 'leaflet';

import { placeName } from '@/lib/placeName';
import { colors } from '@/lib/theme';

import { type Feature, featuresAt } from './features';
import type { Drawing } from './ground';
import { type FeatureKind, LINE_KINDS } from './mapFile';
import { Room, type Spot, spotsAlong } from './spots';

interface Lettering {
  kind: FeatureKind;
  color: string;
  font: string;
  shows: (zoom: number, feature: Feature) => boolean;
}

const FAMILY = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif';
const PLAIN = `12px ${FAMILY}`;
const ITALIC = `italic ${PLAIN}`;
const BOLD = `600 ${PLAIN}`;
const LINE_HEIGHT = 14;
const REPEAT_APART = 380;
const METRO_RADIUS = 6.5;

const isLarge = (_: number, { bounds }: Feature) => bounds.getSize().x + bounds.getSize().y > 110;

/** In the order in which they get room. */
const LETTERINGS: Lettering[] = [
  { kind: 'landmark', color: colors.goldLight, font: PLAIN, shows: (zoom) => zoom >= 13 },
  { kind: 'highway', color: colors.muted, font: BOLD, shows: (zoom) => zoom < 14 },
  { kind: 'water', color: colors.sky, font: ITALIC, shows: isLarge },
  { kind: 'district', color: colors.muted, font: BOLD, shows: (zoom) => zoom >= 10 && zoom < 14 },
  {
    kind: 'street',
    color: colors.muted,
    font: PLAIN,
    shows: (zoom, { rank }) => zoom >= 13 && rank < 40,
  },
  { kind: 'metro', color: colors.text, font: BOLD, shows: (zoom) => zoom >= 14 },
  { kind: 'river', color: colors.sky, font: ITALIC, shows: (_, { width }) => width > 4 },
  { kind: 'park', color: colors.success, font: ITALIC, shows: isLarge },
  {
    kind: 'street',
    color: colors.muted,
    font: PLAIN,
    shows: (zoom, { rank }) => zoom >= 14 && rank >= 40,
  },
  { kind: 'avenue', color: colors.muted, font: PLAIN, shows: (zoom) => zoom >= 14 },
  { kind: 'highway', color: colors.muted, font: BOLD, shows: (zoom) => zoom >= 14 },
];

const SHORT_FORMS = {
  улица: 'ул.',
  переулок: 'пер.',
  проспект: 'пр.',
  набережная: 'наб.',
  площадь: 'пл.',
  Большая: 'Б.',
  Малая: 'М.',
  район: '',
};
const shortForms = new Map(Object.entries(SHORT_FORMS));

function shorten(name: string): string {
  return name.replace(/\S+/g, (word) => shortForms.get(word) ?? word).trim();
}

/** Breaks a long name at the space nearest its middle. */
function wrap(text: string): string[] {
  const offMiddle = (index: number) => Math.abs(index - text.length / 2);
  const [space] = [...text.matchAll(/ /g)].sort((a, b) => offMiddle(a.index) - offMiddle(b.index));
  return space && text.length > 13
    ? [text.slice(0, space.index), text.slice(space.index + 1)]
    : [text];
}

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

function paintMetroMark(canvas: CanvasRenderingContext2D) {
  canvas.beginPath();
  canvas.arc(0, 0, METRO_RADIUS, 0, 2 * Math.PI);
  canvas.fillStyle = colors.badge;
  canvas.fill();
  canvas.strokeStyle = colors.text;
  canvas.lineWidth = 1.3;
  canvas.stroke(new Path2D('M-3.4 2.4 L-1.8 -2.8 L0 1.2 L1.8 -2.8 L3.4 2.4'));
}

function paintName(canvas: CanvasRenderingContext2D, lines: string[], { font, color }: Lettering) {
  canvas.font = font;
  canvas.fillStyle = color;
  canvas.strokeStyle = colors.mapLand;
  canvas.lineWidth = 3;
  lines.forEach((line, index) => {
    const y = (index - (lines.length - 1) / 2) * LINE_HEIGHT;
    canvas.strokeText(line, 0, y);
    canvas.fillText(line, 0, y);
  });
}

function spotsAt({ bounds }: Feature, shifts: number[]): Spot[] {
  const { x, y } = bounds.getCenter();
  return shifts.map((shift) => ({ x, y: y + shift, angle: 0 }));
}

/** Lays names out once for a whole zoom level, so they hold still and cross tiles unbroken. */
export function namesAt(zoom: number, ruler: CanvasRenderingContext2D): Drawing[] {
  const room = new Room();
  const mark = { text: '', length: 2 * METRO_RADIUS, height: 10, apart: 0 };
  const drawings = (zoom >= 13 ? featuresAt('metro', zoom) : [])
    .flatMap((station) => spotsAt(station, [0]))
    .filter((spot) => room.claim(spot, mark))
    .map((spot) => drawingAt(spot, METRO_RADIUS, paintMetroMark));

  for (const lettering of LETTERINGS) {
    const { kind, font, shows } = lettering;
    const runsAlong = LINE_KINDS.some((line) => line === kind);
    const air = kind === 'district' ? 30 : 2;
    ruler.font = font;
    for (const feature of featuresAt(kind, zoom)) {
      if (!feature.name || !shows(zoom, feature)) continue;
      const text = placeName(
        kind === 'street' || kind === 'district' ? shorten(feature.name) : feature.name,
      );
      const lines = runsAlong ? [text] : wrap(text);
      const length = Math.max(...lines.map((line) => ruler.measureText(line).width));
      const height = lines.length * LINE_HEIGHT;
      const clear = height / 2 + 2 * METRO_RADIUS;
      const spots = runsAlong
        ? spotsAlong(feature.pixels, length)
        : spotsAt(feature, kind === 'metro' ? [clear, -clear] : [0, clear, -clear]);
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
