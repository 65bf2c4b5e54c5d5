import {contours} from 'd3-contour';
import {type Coords, GridLayer} from 'leaflet';
import {range} from 'lodash-es';
import {createNoise2D} from 'simplex-noise';

import type {MapColors} from './mapColors';

const TILE_SIZE = 256;
const PIXEL_RATIO = 2;
const CELL_SIZE = 4;
/** Contours close along the grid's edge, which the margin keeps out of view. */
const MARGIN_CELLS = 2;
const GRID_SIZE = TILE_SIZE / CELL_SIZE + 2 * MARGIN_CELLS;
const WOODLAND_LEVEL = 0.3;
const CONTOUR_LEVELS = range(-1.2, 1.2, 0.3);

// A constant generator gives the same terrain in every screenshot.
const getNoise = createNoise2D(() => 0.37);

function sampleElevations(tile: Coords): number[] {
  return range(GRID_SIZE * GRID_SIZE).map(index => {
    const column = (index % GRID_SIZE) - MARGIN_CELLS;
    const row = Math.floor(index / GRID_SIZE) - MARGIN_CELLS;
    const x = tile.x + (column * CELL_SIZE) / TILE_SIZE;
    const y = tile.y + (row * CELL_SIZE) / TILE_SIZE;
    return getNoise(x * 0.55, y * 0.55) + 0.2 * getNoise(x * 1.9, y * 1.9);
  });
}

function traceContour(elevations: number[], level: number): Path2D {
  const rings = contours()
    .size([GRID_SIZE, GRID_SIZE])
    .contour(elevations, level)
    .coordinates.flat();
  return new Path2D(rings.map(ring => `M${ring.join('L')}Z`).join(''));
}

/** Invented woods and contour lines, which make pans and zooms visible. */
export class TerrainLayer extends GridLayer {
  private readonly colors: MapColors;

  constructor(colors: MapColors) {
    super({tileSize: TILE_SIZE, minZoom: 6, maxZoom: 20});
    this.colors = colors;
  }

  protected createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * PIXEL_RATIO;
    const context = canvas.getContext('2d')!;
    context.scale(CELL_SIZE * PIXEL_RATIO, CELL_SIZE * PIXEL_RATIO);
    context.translate(-MARGIN_CELLS, -MARGIN_CELLS);

    const elevations = sampleElevations(tile);
    context.fillStyle = this.colors.woodland;
    context.fill(traceContour(elevations, WOODLAND_LEVEL), 'evenodd');
    context.strokeStyle = this.colors.contour;
    context.lineWidth = 1 / CELL_SIZE;
    for (const level of CONTOUR_LEVELS) {
      context.stroke(traceContour(elevations, level));
    }
    return canvas;
  }
}
