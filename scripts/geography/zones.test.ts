import { readZones } from '@/bench/geography/files';
import type { Point } from '@domain/geo';
import { cityAt, insidePolygon } from '@domain/zone';

const zones = readZones();

test.each([
  ['Red Square', 55.754, 37.62],
  ['Zelenograd', 55.991, 37.2],
  ['Troitsk', 55.485, 37.305],
  ['Shcherbinka', 55.505, 37.565],
  ['Kommunarka', 55.57, 37.478],
  ['Butovo', 55.54, 37.535],
  ['Mitino', 55.845, 37.362],
  ['Kurkino', 55.891, 37.392],
  ['Solntsevo', 55.65, 37.395],
  ['Vnukovo', 55.611, 37.295],
  ['Novokosino', 55.74, 37.863],
  ['Zhulebino', 55.688, 37.852],
  ['Nekrasovka', 55.7, 37.935],
  ['Severny', 55.935, 37.548],
])('%s is in Moscow', (_, lat, lng) => {
  expect(cityAt({ lat, lng }, zones)).toBe('moscow');
});

test.each([
  ['Palace Square', 59.939, 30.316],
  ['Kronstadt', 59.993, 29.77],
  ['Pushkin', 59.72, 30.41],
  ['Pavlovsk', 59.684, 30.435],
  ['Kolpino', 59.748, 30.595],
  ['Peterhof', 59.88, 29.905],
  ['Lomonosov', 59.911, 29.772],
  ['Krasnoye Selo', 59.735, 30.085],
  ['Sestroretsk', 60.098, 29.963],
  ['Zelenogorsk', 60.197, 29.702],
])('%s is in St. Petersburg', (_, lat, lng) => {
  expect(cityAt({ lat, lng }, zones)).toBe('spb');
});

test.each([
  ['Khimki', 55.889, 37.445],
  ['Mytishchi', 55.91, 37.736],
  ['Korolyov', 55.916, 37.854],
  ['Reutov', 55.76, 37.857],
  ['Lyubertsy', 55.677, 37.894],
  ['Kotelniki', 55.66, 37.863],
  ['Dzerzhinsky', 55.63, 37.85],
  ['Krasnogorsk', 55.831, 37.33],
  ['Putilkovo', 55.864, 37.39],
  ['Odintsovo', 55.678, 37.278],
  ['Dolgoprudny', 55.938, 37.51],
  ['Balashikha', 55.796, 37.938],
  ['Vidnoye', 55.552, 37.709],
  ['Podolsk', 55.431, 37.545],
  ['Aprelevka', 55.545, 37.073],
  ['Murino', 60.051, 30.44],
  ['Kudrovo', 59.908, 30.514],
  ['Novoye Devyatkino', 60.058, 30.48],
  ['Bugry', 60.071, 30.395],
  ['Yanino', 59.947, 30.56],
  ['Sertolovo', 60.144, 30.209],
  ['Vsevolozhsk', 60.02, 30.646],
  ['Otradnoye', 59.775, 30.8],
  ['Gatchina', 59.565, 30.128],
  ['Kazan', 55.796, 49.106],
])('%s is not served', (_, lat, lng) => {
  expect(cityAt({ lat, lng }, zones)).toBeNull();
});

type Edge = readonly [Point, Point];

const side = ([from, to]: Edge, point: Point): number =>
  Math.sign(
    (to.lng - from.lng) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lng - from.lng),
  );
const separates = (edge: Edge, [from, to]: Edge): boolean => side(edge, from) * side(edge, to) < 0;

test('no outline crosses itself or another', () => {
  const edges = zones.flatMap(({ polygon }) =>
    polygon.map((from, index): Edge => [from, polygon[index + 1] ?? from]),
  );
  const crossing = edges.filter((edge) =>
    edges.some((other) => separates(edge, other) && separates(other, edge)),
  );
  expect(crossing).toEqual([]);
});

test('no zone lies within another', () => {
  const covered = zones.flatMap((zone) =>
    zone.polygon.filter((corner) =>
      zones.some((other) => other !== zone && insidePolygon(corner, other.polygon)),
    ),
  );
  expect(covered).toEqual([]);
});
