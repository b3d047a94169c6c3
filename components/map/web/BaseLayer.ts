import { bounds, type Coords, CRS, GridLayer, type Point as Pixel } from 'leaflet';

import { colors } from '@/lib/theme';
import { CITIES, type City, CITY_CENTRES, distanceM, type Point } from '@domain/geo';
import type { CityZone } from '@domain/zone';

import { type Drawing, groundAt, outlinesAt } from './ground';
import { namesAt } from './names';

const nearestCity = (point: Point): City =>
  CITIES.reduce((best, city) =>
    distanceM(point, CITY_CENTRES[city]) < distanceM(point, CITY_CENTRES[best]) ? city : best,
  );

/** Paints the city into squares of canvas as they come into view. Panning only slides them. */
export class BaseLayer extends GridLayer {
  /** One city at one zoom, laid out when it is first seen. */
  private readonly sheets = new Map<string, { ground: Drawing[]; names: Drawing[] }>();
  private zones: CityZone[] = [];

  constructor() {
    super({ updateWhenIdle: false, updateWhenZooming: false, updateInterval: 30 });
  }

  outline(zones: CityZone[] = []): void {
    if (zones.length === 0 && this.zones.length === 0) return;
    this.zones = zones;
    this.redraw();
  }

  protected override createTile(coords: Coords): HTMLElement {
    const size = this.getTileSize();
    const density = Math.ceil(devicePixelRatio);
    const tile = document.createElement('canvas');
    tile.width = size.x * density;
    tile.height = size.y * density;
    const canvas = tile.getContext('2d');
    if (!canvas) throw new Error('The browser gave no canvas to draw the map on.');

    canvas.scale(density, density);
    canvas.lineCap = canvas.lineJoin = 'round';
    canvas.fillStyle = colors.mapLand;
    canvas.fillRect(0, 0, size.x, size.y);

    // Drawings subtract the corner themselves: a canvas transform is too coarse for world pixels.
    const corner = coords.scaleBy(size);
    const square = bounds(corner, corner.add(size));
    for (const drawing of this.drawingsAt(corner, coords.z, canvas)) {
      if (!drawing.bounds.intersects(square)) continue;
      canvas.save();
      drawing.paint(canvas, corner);
      canvas.restore();
    }
    return tile;
  }

  private drawingsAt(corner: Pixel, zoom: number, ruler: CanvasRenderingContext2D): Drawing[] {
    const city = nearestCity(CRS.EPSG3857.pointToLatLng(corner, zoom));
    const key = `${city} ${zoom}`;
    const sheet = this.sheets.get(key) ?? {
      ground: groundAt(city, zoom),
      names: namesAt(city, zoom, ruler),
    };
    this.sheets.set(key, sheet);
    return [...sheet.ground, ...outlinesAt(this.zones, zoom), ...sheet.names];
  }
}
