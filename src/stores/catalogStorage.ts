import {range} from 'lodash-es';

import type {CatalogEntry, TrackSummary} from '../domain/catalog';
import {storage} from '../storage';

/** Increase this when `StoredCatalog` or `createSearchText` changes. */
const FORMAT_VERSION = 1;
/** At most 4 KB an entry keeps a chunk under Android's 2 MB value limit. */
export const CHUNK_SIZE = 250;
export const MANIFEST_KEY = 'catalog/manifest';

export interface StoredCatalog {
  entries: CatalogEntry[];
  cursor: string | null;
  syncedAt: number | null;
  unsyncedTracks: TrackSummary[];
}

interface Manifest extends Omit<StoredCatalog, 'entries'> {
  formatVersion: number;
  entryCount: number;
}

/** The entries that storage holds, for finding the chunks that changed. */
let storedEntries: CatalogEntry[] = [];

export function getChunkKey(chunkIndex: number): string {
  return `catalog/chunk/${chunkIndex}`;
}

function countChunks(entryCount: number): number {
  return Math.ceil(entryCount / CHUNK_SIZE);
}

function getChunk(entries: CatalogEntry[], chunkIndex: number): CatalogEntry[] {
  return entries.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE);
}

async function readCatalog(): Promise<StoredCatalog | null> {
  const manifestJson = await storage.getItem(MANIFEST_KEY);
  const {formatVersion, entryCount, ...syncState}: Manifest = JSON.parse(
    manifestJson ?? '{}',
  );
  if (formatVersion !== FORMAT_VERSION) {
    return null;
  }
  const keys = range(countChunks(entryCount)).map(getChunkKey);
  const values = await storage.getMany(keys);
  const entries = keys.flatMap<CatalogEntry>(key =>
    JSON.parse(values[key] ?? '[]'),
  );
  return entries.length === entryCount ? {...syncState, entries} : null;
}

/** Resolves to null when the stored catalog is absent, partial or unreadable. */
export async function loadCatalog(): Promise<StoredCatalog | null> {
  const storedCatalog = await readCatalog().catch(() => null);
  storedEntries = storedCatalog?.entries ?? [];
  return storedCatalog;
}

/**
 * Writes the changed chunks and the manifest in one transaction, so that the
 * stored cursor always matches the stored entries. Calls must not overlap.
 */
export async function saveCatalog({
  entries,
  ...syncState
}: StoredCatalog): Promise<void> {
  const manifest: Manifest = {
    ...syncState,
    formatVersion: FORMAT_VERSION,
    entryCount: entries.length,
  };
  const values: Record<string, string> = {
    [MANIFEST_KEY]: JSON.stringify(manifest),
  };
  const chunkCount = countChunks(
    Math.max(entries.length, storedEntries.length),
  );
  for (const chunkIndex of range(chunkCount)) {
    const chunk = getChunk(entries, chunkIndex);
    const storedChunk = getChunk(storedEntries, chunkIndex);
    if (
      chunk.length !== storedChunk.length ||
      chunk.some((entry, index) => entry !== storedChunk[index])
    ) {
      values[getChunkKey(chunkIndex)] = JSON.stringify(chunk);
    }
  }
  await storage.setMany(values);
  storedEntries = entries;
}
