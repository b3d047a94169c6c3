import { bounds, type Coords, GridLayer } from 'leaflet';

import { colors } from '@/lib/theme';

import { type Drawing, groundAt } from './ground';
import { namesAt } from './names';

/** Paints the city into squares of canvas as they come into view. Panning only slides them. */
export class BaseLayer extends GridLayer {
  private readonly drawingsByZoom = new Map<number, Drawing[]>();

  constructor() {
    super({ updateWhenIdle: false, updateWhenZooming: false, updateInterval: 30 });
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
    for (const drawing of this.drawingsAt(coords.z, canvas)) {
      if (!drawing.bounds.intersects(square)) continue;
      canvas.save();
      drawing.paint(canvas, corner);
      canvas.restore();
    }
    return tile;
  }

  private drawingsAt(zoom: number, ruler: CanvasRenderingContext2D): Drawing[] {
    const drawings = this.drawingsByZoom.get(zoom) ?? [...groundAt(zoom), ...namesAt(zoom, ruler)];
    this.drawingsByZoom.set(zoom, drawings);
    return drawings;
  }
}
