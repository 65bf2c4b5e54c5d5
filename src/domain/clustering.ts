import type {CatalogEntry, TrackSummary} from './catalog';
import type {Coordinates, MapRegion} from './coordinates';
import {getDistanceKm} from './distance';
import {projectLat} from './mapRegion';

/** Markers closer than this, in points, would overlap. */
const MARKER_SPACING = 52;
/** Cells beyond each edge, so that a short pan reveals no gap. */
const MARGIN_CELL_COUNT = 1;
/** Zooming in does not usefully separate tracks that are closer than this. */
const SAME_SITE_RADIUS_KM = 0.05;

const {ceil, floor, hypot, log2, max} = Math;

/** One marker: a single track, or several that are close at this zoom. */
export interface Cluster {
  position: Coordinates;
  tracks: TrackSummary[];
}

interface Cell {
  tracks: TrackSummary[];
  latSum: number;
  lngSum: number;
}

/**
 * Groups the tracks in and around `region` by square cells of `cellSize`
 * degrees. The grid is fixed to the globe, so that panning keeps the groups.
 */
function groupByCell(
  entries: CatalogEntry[],
  region: MapRegion,
  cellSize: number,
): Cell[] {
  const getRow = (lat: number): number => floor(projectLat(lat) / cellSize);
  const firstRow = getRow(region.lat - region.latDelta / 2) - MARGIN_CELL_COUNT;
  const lastRow = getRow(region.lat + region.latDelta / 2) + MARGIN_CELL_COUNT;
  const firstColumn =
    floor((region.lng - region.lngDelta / 2) / cellSize) - MARGIN_CELL_COUNT;
  const west = firstColumn * cellSize;
  const columnCount =
    ceil(region.lngDelta / cellSize) + 1 + 2 * MARGIN_CELL_COUNT;

  const cells = new Map<number, Cell>();
  entries.forEach(({track, mercatorY}) => {
    const row = floor(mercatorY / cellSize);
    if (row < firstRow || row > lastRow) {
      return;
    }
    const {lat, lng} = track;
    const column = floor(((lng - west + 720) % 360) / cellSize);
    if (column >= columnCount) {
      return;
    }
    const key = row * columnCount + column;
    const cell = cells.get(key);
    if (cell) {
      cell.tracks.push(track);
      cell.latSum += lat;
      cell.lngSum += lng;
    } else {
      cells.set(key, {tracks: [track], latSum: lat, lngSum: lng});
    }
  });
  return [...cells.values()];
}

/** Merges each cell into a larger one whose marker it would overlap. */
function mergeCells(cells: Cell[], spacingDegrees: number): Cluster[] {
  const placed: {cluster: Cluster; y: number}[] = [];
  cells.sort((first, second) => second.tracks.length - first.tracks.length);
  for (const {tracks, latSum, lngSum} of cells) {
    const position = {lat: latSum / tracks.length, lng: lngSum / tracks.length};
    // A single track's pin stands above its position.
    const yOffset = tracks.length === 1 ? spacingDegrees / 2 : 0;
    const y = projectLat(position.lat) + yOffset;
    const overlapped = placed.find(
      other =>
        hypot(other.cluster.position.lng - position.lng, other.y - y) <
        spacingDegrees,
    );
    if (overlapped) {
      overlapped.cluster.tracks = overlapped.cluster.tracks.concat(tracks);
    } else {
      placed.push({cluster: {position, tracks}, y});
    }
  }
  return placed.map(({cluster}) => cluster);
}

/**
 * Returns the markers for a map that is `mapWidth` points wide. Their number
 * depends on the map's size, and not on the number of `entries`.
 */
export function clusterTracks(
  entries: CatalogEntry[],
  region: MapRegion,
  mapWidth: number,
): Cluster[] {
  const spacingDegrees = (MARKER_SPACING * region.lngDelta) / mapWidth;
  const cellSize = 360 / 2 ** max(floor(log2(360 / spacingDegrees)), 1);
  return mergeCells(groupByCell(entries, region, cellSize), spacingDegrees);
}

/** Tells whether the tracks of `cluster` share one site. */
export function isSingleSite({position, tracks}: Cluster): boolean {
  return tracks.every(
    track => getDistanceKm(position, track) <= SAME_SITE_RADIUS_KM,
  );
}
