import type {CatalogEntry} from './catalog';
import type {Coordinates} from './coordinates';
import {getDistanceKm} from './distance';

const METRES_PER_KM = 1000;

function sortByName(entries: CatalogEntry[]): CatalogEntry[] {
  return entries.slice().sort((first, second) => {
    if (first.searchText === second.searchText) {
      return 0;
    }
    return first.searchText < second.searchText ? -1 : 1;
  });
}

/**
 * Sorts by distance from `origin`, to the metre. Each sort key packs a distance
 * and an index into one integer: a typed array sorts without a comparator,
 * which is several times faster on an engine without a JIT compiler.
 */
function sortByDistance(
  entries: CatalogEntry[],
  origin: Coordinates,
): CatalogEntry[] {
  const entryCount = entries.length;
  const sortKeys = new Float64Array(entryCount);
  for (let index = 0; index < entryCount; index++) {
    const metres = getDistanceKm(origin, entries[index].track) * METRES_PER_KM;
    sortKeys[index] = Math.round(metres) * entryCount + index;
  }
  sortKeys.sort();
  return entries.map((_, index) => entries[sortKeys[index] % entryCount]);
}

/** Sorts nearest first, or by name when there is no `origin`. */
export function sortTracks(
  entries: CatalogEntry[],
  origin: Coordinates | null,
): CatalogEntry[] {
  return origin ? sortByDistance(entries, origin) : sortByName(entries);
}
