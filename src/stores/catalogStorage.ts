import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {range} from 'lodash-es';

import type {CatalogEntry, TrackSummary} from '../domain/catalog';

/** Increase this when `StoredCatalog` or `createCatalogEntry` changes. */
const FORMAT_VERSION = 2;
/** At most 4 KB an entry keeps a chunk under Android's 2 MB value limit. */
export const CHUNK_SIZE = 250;
export const MANIFEST_KEY = 'catalog/manifest';

interface StoredCatalog {
  entries: CatalogEntry[];
  cursor: string | null;
  syncedAt: number | null;
  unsyncedTracks: TrackSummary[];
}

interface Manifest extends Omit<StoredCatalog, 'entries'> {
  formatVersion: number;
  entryCount: number;
}

type Database = Pick<AsyncStorage, 'getItem' | 'getMany' | 'setMany'>;

export interface CatalogStorage {
  /** Resolves to null when the catalog is absent, partial or unreadable. */
  loadCatalog(): Promise<StoredCatalog | null>;
  /**
   * Writes the changed chunks and the manifest in one transaction, so that the
   * stored cursor always matches the stored entries. Calls must not overlap.
   */
  saveCatalog(catalog: StoredCatalog): Promise<void>;
}

export function getChunkKey(chunkIndex: number): string {
  return `catalog/chunk/${chunkIndex}`;
}

function countChunks(entryCount: number): number {
  return Math.ceil(entryCount / CHUNK_SIZE);
}

function getChunk(entries: CatalogEntry[], chunkIndex: number): CatalogEntry[] {
  return entries.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE);
}

async function readCatalog(database: Database): Promise<StoredCatalog | null> {
  const manifestJson = await database.getItem(MANIFEST_KEY);
  const {formatVersion, entryCount, ...syncState}: Manifest = JSON.parse(
    manifestJson ?? '{}',
  );
  if (formatVersion !== FORMAT_VERSION) {
    return null;
  }
  const keys = range(countChunks(entryCount)).map(getChunkKey);
  const values = await database.getMany(keys);
  const entries = keys.flatMap<CatalogEntry>(key =>
    JSON.parse(values[key] ?? '[]'),
  );
  return entries.length === entryCount ? {...syncState, entries} : null;
}

/** Returns the JSON of each chunk that differs from `storedEntries`, by key. */
function serializeChangedChunks(
  entries: CatalogEntry[],
  storedEntries: CatalogEntry[],
): Record<string, string> {
  const values: Record<string, string> = {};
  const entryCount = Math.max(entries.length, storedEntries.length);
  for (const chunkIndex of range(countChunks(entryCount))) {
    const chunk = getChunk(entries, chunkIndex);
    const storedChunk = getChunk(storedEntries, chunkIndex);
    if (
      chunk.length !== storedChunk.length ||
      chunk.some((entry, index) => entry !== storedChunk[index])
    ) {
      values[getChunkKey(chunkIndex)] = JSON.stringify(chunk);
    }
  }
  return values;
}

export function createCatalogStorage(database: Database): CatalogStorage {
  let storedEntries: CatalogEntry[] = [];
  return {
    async loadCatalog() {
      const storedCatalog = await readCatalog(database).catch(() => null);
      storedEntries = storedCatalog?.entries ?? [];
      return storedCatalog;
    },
    async saveCatalog({entries, ...syncState}) {
      const manifest: Manifest = {
        ...syncState,
        formatVersion: FORMAT_VERSION,
        entryCount: entries.length,
      };
      await database.setMany({
        ...serializeChangedChunks(entries, storedEntries),
        [MANIFEST_KEY]: JSON.stringify(manifest),
      });
      storedEntries = entries;
    },
  };
}
