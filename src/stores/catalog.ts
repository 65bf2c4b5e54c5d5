import {difference, noop} from 'lodash-es';
import {create} from 'zustand';

import type {ApiClient} from '../api/client';
import {ApiError, unwrap} from '../api/errors';
import {
  applyChanges,
  type Catalog,
  createCatalog,
  replaceTracks,
  type TrackSummary,
} from '../domain/catalog';
import {storage} from '../storage';
import {createCatalogStorage} from './catalogStorage';
import {coalesceCalls} from './coalesceCalls';

const EXPIRED_CURSOR_STATUS = 410;
const EMPTY_CATALOG = createCatalog([]);

interface CatalogContent {
  /** Exactly the server's catalog at `cursor`. */
  syncedCatalog: Catalog;
  cursor: string | null;
  /** When a sync last completed. Null until the first one has. */
  syncedAt: number | null;
  /**
   * Summaries that arrived outside a sync. They carry no revision and may be
   * out of order, so they last only until a later sync completes.
   */
  unsyncedTracks: TrackSummary[];
}

interface CatalogState extends CatalogContent {
  /** `syncedCatalog` with `unsyncedTracks` applied: what screens show. */
  catalog: Catalog;
  isRestored: boolean;
  /** The number of changes that the server has yet to send. */
  remainingCount: number;
  syncError: unknown;
}

export const useCatalogStore = create<CatalogState>(() => ({
  catalog: EMPTY_CATALOG,
  syncedCatalog: EMPTY_CATALOG,
  cursor: null,
  syncedAt: null,
  unsyncedTracks: [],
  isRestored: false,
  remainingCount: 0,
  syncError: null,
}));

const {getState, setState} = useCatalogStore;
const {loadCatalog, saveCatalog} = createCatalogStorage(storage);

function setContent(changes: Partial<CatalogContent>): void {
  const {syncedCatalog, unsyncedTracks} = {...getState(), ...changes};
  setState({...changes, catalog: replaceTracks(syncedCatalog, unsyncedTracks)});
}

const storeContent = coalesceCalls(() => {
  const {syncedCatalog, cursor, syncedAt, unsyncedTracks} = getState();
  const {entries} = syncedCatalog;
  // A failed write leaves the previous catalog stored, and the next includes it.
  return saveCatalog({entries, cursor, syncedAt, unsyncedTracks}).catch(noop);
});

export async function restoreCatalog(): Promise<void> {
  const storedCatalog = await loadCatalog();
  if (storedCatalog) {
    const {entries, ...syncState} = storedCatalog;
    setContent({...syncState, syncedCatalog: createCatalog(entries)});
  }
  setState({isRestored: true});
}

/** With `isReplacement`, the current catalog stays until the last page. */
async function downloadChanges(
  api: ApiClient,
  isReplacement: boolean,
): Promise<void> {
  let syncedCatalog = isReplacement ? EMPTY_CATALOG : getState().syncedCatalog;
  let cursor = isReplacement ? null : getState().cursor;
  let hasMore = true;
  while (hasMore) {
    const supersededTracks = getState().unsyncedTracks;
    const page = await unwrap(
      api.http.GET('/tracks', {params: {query: {cursor}}}),
    );
    syncedCatalog = applyChanges(syncedCatalog, page);
    ({cursor, hasMore} = page);
    setState({remainingCount: page.remainingCount});
    if (!hasMore) {
      setContent({
        syncedCatalog,
        cursor,
        syncedAt: Date.now(),
        unsyncedTracks: difference(getState().unsyncedTracks, supersededTracks),
      });
    } else if (!isReplacement) {
      setContent({syncedCatalog, cursor});
    }
    await storeContent();
  }
}

/**
 * Restores the stored catalog if necessary, then downloads what changed. It
 * reports a failure in `syncError`, and never rejects.
 */
export const syncCatalog = coalesceCalls(async (api: ApiClient) => {
  if (!getState().isRestored) {
    await restoreCatalog();
  }
  setState({syncError: null});
  await downloadChanges(api, false)
    .catch((error: unknown) => {
      if (error instanceof ApiError && error.status === EXPIRED_CURSOR_STATUS) {
        return downloadChanges(api, true);
      }
      throw error;
    })
    .catch((syncError: unknown) => setState({syncError}));
});

/**
 * Shows a changed track at once, and stores it. A track that the catalog lacks
 * is ignored: only `syncCatalog` adds and removes tracks.
 */
export async function applyTrackSummary(track: TrackSummary): Promise<void> {
  const {syncedCatalog, unsyncedTracks} = getState();
  if (syncedCatalog.indexById.has(track.id)) {
    const otherTracks = unsyncedTracks.filter(({id}) => id !== track.id);
    setContent({unsyncedTracks: [...otherTracks, track]});
    await storeContent();
  }
}
