import type {TrackSummary} from '../../src/domain/catalog';
import {createErrorResponse, type RecordedRequest} from './fakeServer';
import {TIME_ZONES_2027} from './trackFactories';

interface Change {
  trackId: string;
  /** Null for a removed track. */
  track: TrackSummary | null;
  revision: number;
}

/** The server's catalog protocol: the latest change of each track, in pages. */
export function createFakeCatalog(
  initialTracks: TrackSummary[] = [],
  pageSize = 2000,
) {
  const changes = new Map<string, Change>();
  let epoch = 1;
  let revision = 0;

  function recordChange(trackId: string, track: TrackSummary | null): void {
    // Reinsertion keeps the map in revision order.
    changes.delete(trackId);
    changes.set(trackId, {trackId, track, revision: ++revision});
  }

  function saveTrack(track: TrackSummary): void {
    recordChange(track.id, track);
  }

  function getTracks(): TrackSummary[] {
    return [...changes.values()].flatMap(({track}) => track ?? []);
  }

  /** Starts a new epoch, which has no record of removed tracks. */
  function rebuildCatalog(): void {
    const tracks = getTracks();
    changes.clear();
    epoch++;
    tracks.forEach(saveTrack);
  }

  function answerPageRequest({query}: RecordedRequest) {
    const [cursorEpoch, cursorRevision] = query
      .get('cursor')
      ?.split(':')
      .map(Number) ?? [epoch, 0];
    if (cursorEpoch !== epoch) {
      return createErrorResponse(410, 'cursor_expired');
    }
    const remaining = [...changes.values()].filter(
      change => change.revision > cursorRevision,
    );
    const page = remaining.splice(0, pageSize);
    return {
      tracks: page.flatMap(({track}) => track ?? []),
      removedIds: page.flatMap(({track, trackId}) => (track ? [] : trackId)),
      cursor: `${epoch}:${page.at(-1)?.revision ?? cursorRevision}`,
      hasMore: remaining.length > 0,
      remainingCount: remaining.length,
    };
  }

  initialTracks.forEach(saveTrack);
  return {
    getTracks,
    saveTrack,
    removeTrack: (trackId: string) => recordChange(trackId, null),
    rebuildCatalog,
    routes: {
      'GET /tracks': answerPageRequest,
      'GET /time-zones': () =>
        Object.entries(TIME_ZONES_2027).map(([timeZone, offsets]) => ({
          timeZone,
          offsets,
        })),
    },
  };
}
