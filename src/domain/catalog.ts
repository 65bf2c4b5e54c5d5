import type {Schemas} from '../api/types';
import {projectLat} from './mapRegion';
import {getClosingMinutes} from './openingStatus';
import {createSearchText} from './search';
import {createServiceMask} from './services';

export type TrackSummary = Schemas['TrackSummary'];

/** A summary, with the values that are too slow to derive for each query. */
export interface CatalogEntry {
  track: TrackSummary;
  searchText: string;
  serviceMask: number;
  closingMinutes: number[] | null;
  mercatorY: number;
}

/** An immutable set of tracks. The order of `entries` has no meaning. */
export interface Catalog {
  entries: CatalogEntry[];
  indexById: ReadonlyMap<string, number>;
}

export function createCatalogEntry(track: TrackSummary): CatalogEntry {
  return {
    track,
    searchText: createSearchText(track.name),
    serviceMask: createServiceMask(track.services),
    closingMinutes: getClosingMinutes(track.hours),
    mercatorY: projectLat(track.lat),
  };
}

export function createCatalog(entries: CatalogEntry[]): Catalog {
  const indexById = new Map<string, number>();
  entries.forEach((entry, index) => indexById.set(entry.track.id, index));
  return {entries, indexById};
}

export function findTrack(
  {entries, indexById}: Catalog,
  trackId: string,
): TrackSummary | undefined {
  const index = indexById.get(trackId);
  return index === undefined ? undefined : entries[index].track;
}

/**
 * Returns `catalog` with a page of changes applied. Unaffected entries keep
 * their index, so that storage rewrites only the chunks that changed.
 */
export function applyChanges(
  catalog: Catalog,
  {tracks, removedIds}: Pick<Schemas['CatalogPage'], 'tracks' | 'removedIds'>,
): Catalog {
  if (tracks.length === 0 && removedIds.length === 0) {
    return catalog;
  }
  const entries = catalog.entries.slice();
  const indexById = new Map(catalog.indexById);
  for (const track of tracks) {
    const index = indexById.get(track.id) ?? entries.length;
    entries[index] = createCatalogEntry(track);
    indexById.set(track.id, index);
  }
  for (const trackId of removedIds) {
    const index = indexById.get(trackId);
    if (index !== undefined) {
      const lastEntry = entries[entries.length - 1];
      entries[index] = lastEntry;
      indexById.set(lastEntry.track.id, index);
      entries.pop();
      indexById.delete(trackId);
    }
  }
  return {entries, indexById};
}

/** Replaces tracks that `catalog` holds, and ignores the other `tracks`. */
export function replaceTracks(
  catalog: Catalog,
  tracks: TrackSummary[],
): Catalog {
  if (tracks.length === 0) {
    return catalog;
  }
  const entries = catalog.entries.slice();
  for (const track of tracks) {
    const index = catalog.indexById.get(track.id);
    if (index !== undefined) {
      entries[index] = createCatalogEntry(track);
    }
  }
  return {entries, indexById: catalog.indexById};
}
